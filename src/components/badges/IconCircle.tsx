import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  /** Uses the tone's fill instead of its tint. */
  isSolid?: boolean;
  isIconFilled?: boolean;
}

export function IconCircle({
  icon: Icon,
  tone = 'accent',
  size = SIZES.touchTarget,
  isSolid = false,
  isIconFilled = false,
}: IconCircleProps): JSX.Element {
  const { colors, tones } = useTheme();
  const { text, tint, fill } = tones[tone];
  const iconColor = isSolid ? colors.onAccent : text;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: isSolid ? fill : tint },
      ]}
    >
      <Icon
        size={Math.round(
          size * (isIconFilled && size >= SIZES.touchTarget ? 0.4 : 0.5),
        )}
        color={iconColor}
        fill={isIconFilled ? iconColor : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
