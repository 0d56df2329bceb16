import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapMarkerProps } from '../../../src/components/maps/map-views';
import { toScreen, toWorld } from './camera';
import { useCamera } from './camera-context';

/** As on a phone, every marker lies above every polyline and circle. */
const MARKER_Z_INDEX = 10_000;

export function StandInMapMarker(props: MapMarkerProps): ReactElement {
  const { accessibilityLabel, onPress, children } = props;

  return (
    <MarkerPosition {...props}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Pressable>
      ) : (
        <View
          role="img"
          aria-label={accessibilityLabel}
          aria-hidden={accessibilityLabel === undefined}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      )}
    </MarkerPosition>
  );
}

/** The only part of a marker that renders again when the camera moves. */
function MarkerPosition({
  coordinate,
  width,
  height,
  anchor = { x: 0.5, y: 0.5 },
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = toScreen(useCamera(), toWorld(coordinate));

  return (
    <div
      data-testid="map-marker"
      data-lat={coordinate.lat}
      data-lng={coordinate.lng}
      style={{
        position: 'absolute',
        left: Math.round(x - width * anchor.x),
        top: Math.round(y - height * anchor.y),
        width,
        height,
        zIndex: MARKER_Z_INDEX + zIndex,
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {children}
    </div>
  );
}
