import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Row } from '../layout/Stack';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  leading,
}: BadgeProps): JSX.Element {
  const { colors, tones } = useTheme();
  const color = tone === 'neutral' ? colors.textPrimary : tones[tone].text;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {Icon && <Icon size={14} color={color} />}
      {leading}
      <Typography
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color }}
      >
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
