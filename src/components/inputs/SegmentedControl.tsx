import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): JSX.Element {
  const { colors, scheme } = useTheme();
  const selectedStyle = {
    backgroundColor: scheme === 'dark' ? colors.track : colors.control,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row gap="sm" style={[styles.segment, isSelected && selectedStyle]}>
              {Icon && <Icon size={16} color={colors[color]} />}
              <Typography
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Typography>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  target: { flex: 1, minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
