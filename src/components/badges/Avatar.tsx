import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../domain/initials';
import type { LiveState } from '../../../domain/live/live-person';
import { RADII, SIZES, THEMES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Typography } from '../text/Typography';
import { IconCircle } from './IconCircle';
import { MOTION_APPEARANCES } from './motion-status';

interface AvatarProps {
  name: string;
  status?: LiveState;
  size?: number;
  /** Adds the status symbol, which overhangs the lower right corner by 4 pt. */
  hasStatusIcon?: boolean;
  /** Uses a white face in both themes. */
  isOnMap?: boolean;
}

export function Avatar({
  name,
  status,
  size = SIZES.touchTarget,
  hasStatusIcon = true,
  isOnMap = false,
}: AvatarProps): JSX.Element {
  const { colors, tones } = useTheme();
  const appearance = status && MOTION_APPEARANCES[status];
  const faceColors = isOnMap
    ? {
        fill: THEMES.light.colors.background,
        text: THEMES.light.colors.textPrimary,
      }
    : { fill: colors.surfaceRaised, text: colors.textPrimary };
  const borderColor = appearance ? tones[appearance.tone].fill : colors.border;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        style={[
          styles.ring,
          { borderColor, backgroundColor: colors.background },
        ]}
      >
        <View style={[styles.face, { backgroundColor: faceColors.fill }]}>
          <Typography
            variant={size > SIZES.control ? 'title' : 'secondary'}
            weight="bold"
            allowFontScaling={false}
            style={{ color: faceColors.text }}
          >
            {getInitials(name)}
          </Typography>
        </View>
      </View>
      {appearance && hasStatusIcon && (
        <View style={[styles.status, { backgroundColor: colors.background }]}>
          <IconCircle {...appearance} isSolid isIconFilled size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  status: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: RADII.pill,
  },
});
