import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Touchable } from '../buttons/Touchable';
import { InlineError } from '../feedback/InlineError';
import { Column } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { inputStyles } from './input-styles';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Shows only the value; screen readers still announce the label. */
  isCompact?: boolean;
  /** An `ErrorReason`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A field that opens a picker. */
export function SelectField({
  label,
  value,
  onPress,
  icon: Icon,
  isCompact = false,
  error,
  style,
}: SelectFieldProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={style}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[
          inputStyles.box,
          isCompact && styles.compact,
          { backgroundColor: colors.surfaceRaised },
          error !== undefined && { borderColor: colors.danger },
        ]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <View style={[styles.content, !isCompact && styles.labelled]}>
          {!isCompact && (
            <Typography variant="caption" color="textSecondary">
              {label}
            </Typography>
          )}
          <Typography
            variant={isCompact ? 'body' : 'heading'}
            weight={isCompact ? 'medium' : 'regular'}
            numberOfLines={1}
          >
            {value}
          </Typography>
        </View>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
      <InlineError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: SIZES.touchTarget, gap: SPACING.sm },
  content: { flexGrow: 1, flexShrink: 1 },
  labelled: { gap: 2, paddingVertical: 6 },
});
