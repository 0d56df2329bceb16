import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type JSX, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconButton } from '../buttons/IconButton';
import { InlineError } from '../feedback/InlineError';
import { Column } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { inputStyles } from './input-styles';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  hint?: string;
  /** An `ErrorReason`. */
  error?: string;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** With `secureTextEntry`, it has a button that reveals the text. */
export function TextField({
  label,
  icon: Icon,
  hint,
  error,
  onBlur,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, placeholder, multiline } = inputProps;
  const isLabelRaised = isFocused || Boolean(value || placeholder || multiline);
  return (
    <Column gap="sm" style={style}>
      <View
        style={[
          inputStyles.box,
          { backgroundColor: colors.surfaceRaised },
          isFocused && { borderColor: colors.accentText },
          error !== undefined && { borderColor: colors.danger },
        ]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <View style={styles.content}>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            keyboardAppearance={scheme}
            cursorColor={colors.accentText}
            maxFontSizeMultiplier={2}
            {...inputProps}
            secureTextEntry={secureTextEntry && !isRevealed}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              inputStyles.text,
              styles.input,
              multiline && styles.multiline,
              { color: colors.textPrimary },
            ]}
          />
          <View
            aria-hidden
            style={[styles.label, !isLabelRaised && styles.restingLabel]}
          >
            <Typography
              variant={isLabelRaised ? 'caption' : 'heading'}
              weight="regular"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Typography>
          </View>
        </View>
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hideText' : 'showText')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={inputStyles.trailingButton}
          />
        )}
      </View>
      <InlineError error={error} />
      {error === undefined && hint !== undefined && (
        <Typography
          variant="secondary"
          color="textSecondary"
          style={styles.hint}
        >
          {hint}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The label lies over the input's padding, so that a press on it focuses the input.
  label: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  restingLabel: { bottom: 6, justifyContent: 'center' },
  input: { minHeight: SIZES.control, paddingTop: 23, paddingBottom: 6 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  hint: { paddingHorizontal: SPACING.xs },
});
