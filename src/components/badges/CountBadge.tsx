import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Typography } from '../text/Typography';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** The badge's offsets inside its parent. */
  style: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): JSX.Element | null {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Typography
        variant="caption"
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
