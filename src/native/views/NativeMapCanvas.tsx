import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type JSX,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import type { Bounds } from '../../../domain/geo/coordinate';
import type { MapCanvasProps } from '../../components/maps/map-views';
import { useTheme } from '../../themes/use-theme';
import { getMapAppearance } from './map-appearance';
import { toCoordinate, toViewport } from './map-geometry';

/** A fit always ends with a region event, so even an empty map reports its viewport. */
const DEFAULT_BOUNDS: Bounds = { south: -40, west: -100, north: 60, east: 60 };

interface CameraTarget {
  bounds: Bounds;
  isAnimated: boolean;
}

export function NativeMapCanvas({
  ref,
  initialBounds,
  padding,
  isInteractive = true,
  accessibilityLabel,
  onPress,
  onViewportChange,
  style,
  children,
}: MapCanvasProps): JSX.Element {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  const [isMapReady, setIsMapReady] = useState(false);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget>({
    bounds: initialBounds ?? DEFAULT_BOUNDS,
    isAnimated: false,
  });
  // Google Maps ignores a fit before it is ready, and throws on one before layout.
  const canMoveCamera = isMapReady && width > 0;

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: (bounds, { isAnimated }) =>
        setCameraTarget({ bounds, isAnimated }),
    }),
    [],
  );

  useEffect(() => {
    if (canMoveCamera) {
      fitCamera(mapRef.current, cameraTarget);
    }
  }, [canMoveCamera, cameraTarget]);

  function handleRegionChange(region: Region): void {
    // The region is that of the area inside the padding.
    const innerWidth = width - padding.left - padding.right;
    if (innerWidth > 0) {
      onViewportChange?.(toViewport(region, innerWidth));
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <View
      style={[{ backgroundColor: theme.mapColors.land }, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <MapView
        ref={mapRef}
        {...getMapAppearance(theme)}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        mapPadding={padding}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        {children}
      </MapView>
    </View>
  );
}

/** Both map providers fit inside `mapPadding`, so no edge padding is added. */
function fitCamera(
  map: MapView | null,
  { bounds, isAnimated }: CameraTarget,
): void {
  map?.fitToCoordinates(
    [
      { latitude: bounds.south, longitude: bounds.west },
      { latitude: bounds.north, longitude: bounds.east },
    ],
    { animated: isAnimated },
  );
}
