import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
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

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  inverse: { fill: 'textPrimary', content: 'background' },
  danger: { fill: 'dangerTint', content: 'danger' },
  link: { fill: null, content: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = variant === 'link',
  isLoading = false,
  isDisabled = false,
  style,
}: PillButtonProps): JSX.Element {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill !== null && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && Icon && <Icon size={18} color={colors[content]} />}
      <Typography
        variant={isCompact ? 'body' : 'heading'}
        weight={variant === 'link' ? 'medium' : 'bold'}
        color={content}
        align="center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget },
  disabled: { opacity: OPACITY.disabled },
});
