import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity, RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface CardProps extends ViewProps {
  tone?: Tone;
  isOutlined?: boolean;
}

export function Card({
  tone = 'neutral',
  isOutlined = false,
  style,
  ...viewProps
}: CardProps): JSX.Element {
  const { colors, tones } = useTheme();
  const neutralStyle = isOutlined
    ? { backgroundColor: colors.sheet, borderColor: colors.border }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
  const toneStyle = {
    backgroundColor: tones[tone].tint,
    borderColor: applyOpacity(tones[tone].fill, 0.35),
  };
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tone === 'neutral' ? neutralStyle : toneStyle,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg - 1,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
