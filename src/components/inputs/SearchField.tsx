import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { IconButton } from '../buttons/IconButton';
import { inputStyles } from './input-styles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  style,
}: SearchFieldProps): JSX.Element {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  return (
    <View
      style={[
        inputStyles.box,
        styles.box,
        { backgroundColor: colors.surfaceRaised },
        style,
      ]}
    >
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        cursorColor={colors.accentText}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        style={[inputStyles.text, styles.input, { color: colors.textPrimary }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('clear')}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={inputStyles.trailingButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: SIZES.touchTarget, borderWidth: 0 },
  input: { flex: 1, minHeight: SIZES.touchTarget },
});
