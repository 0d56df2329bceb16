import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Typography } from '../text/Typography';

export const STOP_NUMBER_SIZE = 28;

interface StopNumberProps {
  value: number;
  isActive?: boolean;
}

export function StopNumber({
  value,
  isActive = false,
}: StopNumberProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {
          backgroundColor: isActive ? colors.accent : colors.textPrimary,
          borderColor: colors.background,
        },
      ]}
    >
      <Typography
        variant="caption"
        weight="bold"
        color={isActive ? 'onAccent' : 'background'}
        allowFontScaling={false}
      >
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
