import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Bounds, Coordinate } from '../../../domain/geo/coordinate';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  bounds: Bounds;
  /** Web Mercator zoom level for 256 pt tiles. */
  zoom: number;
}

export interface MapCanvasHandle {
  /** Fits `bounds` inside the area that `padding` leaves. */
  fitBounds: (bounds: Bounds, options: { isAnimated: boolean }) => void;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** Shown at first. With null, the map shows its default region. */
  initialBounds: Bounds | null;
  /** The edges that headers and sheets cover. */
  padding: MapPadding;
  isInteractive?: boolean;
  accessibilityLabel: string;
  onPress?: (coordinate: Coordinate) => void;
  /** Runs after the first layout and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** Android draws a marker to a bitmap, so its size is fixed. */
  width: number;
  height: number;
  /** The fraction of the size that lies on `coordinate`. Default: the centre. */
  anchor?: { x: number; y: number };
  /** Changes whenever `children` look different, so that the bitmap is redrawn. */
  appearanceKey: string;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapPolylineProps {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex?: number;
}

export interface MapCircleProps {
  center: Coordinate;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapViews {
  MapCanvas: ComponentType<MapCanvasProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
  MapCircle: ComponentType<MapCircleProps>;
}
