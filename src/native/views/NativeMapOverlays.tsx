import { useMemo, type JSX } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
} from '../../components/maps/map-views';
import { toLatLng } from './map-geometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_STROKE_WIDTH = 1.5;

export function NativeMapMarker({
  coordinate,
  width,
  height,
  anchor = CENTER_ANCHOR,
  appearanceKey,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): JSX.Element {
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={anchor}
      centerOffset={{
        x: (CENTER_ANCHOR.x - anchor.x) * width,
        y: (CENTER_ANCHOR.y - anchor.y) * height,
      }}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      {/* Android redraws the marker's bitmap when its child is replaced. */}
      <View key={appearanceKey} collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}

export function NativeMapPolyline({
  coordinates,
  color,
  width,
  isDashed = false,
  zIndex,
}: MapPolylineProps): JSX.Element {
  // A day's route has thousands of points, and playback renders every frame.
  const path = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return (
    <Polyline
      coordinates={path}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? [1, width * 2] : undefined}
      zIndex={zIndex}
    />
  );
}

export function NativeMapCircle({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircleProps): JSX.Element {
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusM}
      strokeColor={strokeColor}
      strokeWidth={CIRCLE_STROKE_WIDTH}
      fillColor={fillColor}
    />
  );
}
