import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  leading?: ReactNode;
}

/** One of the choices in a `ChipRow`. */
export function Chip({
  label,
  isSelected,
  onPress,
  count,
  leading,
}: ChipProps): JSX.Element {
  const { colors } = useTheme();
  const textColor = isSelected ? 'background' : 'textPrimary';
  const fillStyle = isSelected
    ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
    : { backgroundColor: colors.sheet, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, fillStyle]}>
        {leading}
        <Typography variant="secondary" weight="medium" color={textColor}>
          {label}
        </Typography>
        {count !== undefined && (
          <Typography variant="secondary" weight="bold" color={textColor}>
            {count}
          </Typography>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
