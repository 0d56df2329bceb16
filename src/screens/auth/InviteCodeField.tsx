import { useState, type JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '../../../domain/schemas/invite';
import { InlineError } from '../../components/feedback/InlineError';
import { NEXT_KEY } from '../../components/forms/field-presets';
import { inputStyles } from '../../components/inputs/input-styles';
import { InviteCodeCells } from '../../components/inputs/InviteCodeCells';
import { Section } from '../../components/layout/Section';

/** A whole code that is pasted after `previousCode` replaces it. */
function getEditedCode(previousCode: string, text: string): string {
  const characters = normalizeInviteCode(text);
  return characters.length === previousCode.length + INVITE_CODE_LENGTH
    ? characters.slice(previousCode.length)
    : characters.slice(0, INVITE_CODE_LENGTH);
}

interface InviteCodeFieldProps {
  onSubmitEditing: () => void;
}

/** One transparent input lies over the cells, so that typing and pasting work as usual. */
export function InviteCodeField({
  onSubmitEditing,
}: InviteCodeFieldProps): JSX.Element {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<{ code: string }>({ name: 'code' });
  const activeIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);

  return (
    <Section title={t('join.code')}>
      <View>
        <View aria-hidden>
          <InviteCodeCells
            code={value}
            activeIndex={isFocused ? activeIndex : undefined}
            hasError={error !== undefined}
          />
        </View>
        <TextInput
          {...NEXT_KEY}
          ref={ref}
          aria-label={t('join.code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          value={value}
          onChangeText={text => onChange(getEditedCode(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmitEditing}
          style={[StyleSheet.absoluteFill, inputStyles.text, styles.input]}
        />
      </View>
      <InlineError error={error?.message} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  // The small font puts the hidden caret at the end, wherever a press lands.
  input: { color: 'transparent', opacity: 0.02, fontSize: 1 },
});
