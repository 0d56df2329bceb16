import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  OPACITY,
  RADII,
  SIZES,
  SPACING,
  type ColorName,
} from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { CountBadge } from '../badges/CountBadge';
import { Touchable } from './Touchable';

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
      <CountBadge count={badgeCount} style={styles.badge} />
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
  badge: { top: -SPACING.xs, right: -SPACING.xs },
});
