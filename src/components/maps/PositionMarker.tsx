import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinate } from '../../../domain/geo/coordinate';
import type { LiveState } from '../../../domain/live/live-person';
import { applyOpacity, RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconCircle } from '../badges/IconCircle';
import { MOTION_APPEARANCES } from '../badges/motion-status';
import { usePlatformViews } from '../platform-views';

const MARKER_SIZE = 48;
/** Each new angle redraws the marker's bitmap on Android, so angles are rounded. */
const BEARING_STEP_DEG = 15;

interface PositionMarkerProps {
  coordinate: Coordinate;
  status: LiveState;
  bearingDeg: number | null;
  accessibilityLabel?: string;
}

export function PositionMarker({
  coordinate,
  status,
  bearingDeg,
  accessibilityLabel,
}: PositionMarkerProps): JSX.Element {
  const { MapMarker } = usePlatformViews();
  const { colors, tones, scheme } = useTheme();
  const { icon, tone } = MOTION_APPEARANCES[status];
  const isMoving = status === 'moving';
  const rotationDeg = isMoving
    ? Math.round((bearingDeg ?? 0) / BEARING_STEP_DEG) * BEARING_STEP_DEG
    : 0;
  return (
    <MapMarker
      coordinate={coordinate}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      zIndex={10}
      appearanceKey={`${scheme}:${status}:${rotationDeg}`}
      accessibilityLabel={accessibilityLabel}
    >
      <View
        style={[
          styles.halo,
          status !== 'off' && {
            backgroundColor: applyOpacity(tones[tone].fill, 0.25),
          },
        ]}
      >
        <View
          style={[
            styles.ring,
            {
              backgroundColor: colors.thumb,
              transform: [{ rotate: `${rotationDeg}deg` }],
            },
          ]}
        >
          <IconCircle
            icon={isMoving ? Navigation2 : icon}
            tone={tone}
            size={24}
            isSolid
            isIconFilled
          />
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  ring: { padding: 3, borderRadius: RADII.pill },
});
