import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  OPACITY,
  RADII,
  SIZES,
  SPACING,
  type ColorName,
} from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export type IconButtonVariant = 'plain' | 'filled' | 'map';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = 'textPrimary',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): JSX.Element {
  const { colors } = useTheme();
  const variantStyle = {
    plain: null,
    filled: { backgroundColor: colors.surfaceRaised },
    map: {
      backgroundColor: colors.control,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyle,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={variant === 'plain' ? 22 : 20} color={colors[color]} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Typography
            variant="caption"
            weight="bold"
            color="onAccent"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: OPACITY.disabled },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
