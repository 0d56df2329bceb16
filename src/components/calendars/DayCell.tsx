import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, type ColorName } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { COMPACT_FONT_SCALE, Typography } from '../text/Typography';

interface DayCellProps {
  date: string;
  label: string;
  /** Without it, the cell is disabled. */
  onPress?: () => void;
  isSelected?: boolean;
  fill?: string;
  textColor?: ColorName;
  above?: ReactNode;
  below?: ReactNode;
}

export function DayCell({
  date,
  label,
  onPress,
  isSelected,
  fill,
  textColor = onPress ? 'textPrimary' : 'textSecondary',
  above,
  below,
}: DayCellProps): JSX.Element {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={onPress === undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        {above}
        <Typography
          weight={fill === undefined ? 'regular' : 'bold'}
          color={textColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Typography>
        {below}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: SIZES.touchTarget + 2, padding: 2 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: RADII.input,
  },
});
