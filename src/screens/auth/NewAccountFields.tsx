import User from 'lucide-react-native/icons/user';
import type { JSX } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import {
  EMAIL_FIELD,
  NEXT_KEY,
  PASSWORD_FIELD,
} from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { Section } from '../../components/layout/Section';

export const EMPTY_ACCOUNT = { name: '', email: '', password: '' };

interface NewAccountFieldsProps {
  /** Runs when the return key is pressed in the last field. */
  onComplete: () => void;
}

/** Needs a `FormProvider` whose form has the fields of `EMPTY_ACCOUNT`. */
export function NewAccountFields({
  onComplete,
}: NewAccountFieldsProps): JSX.Element {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<typeof EMPTY_ACCOUNT>();
  return (
    <Section title={t('account')}>
      <FormTextField
        {...NEXT_KEY}
        control={control}
        name="name"
        label={t('name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD}
        {...NEXT_KEY}
        control={control}
        name="email"
        label={t('email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD}
        control={control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', { length: LIMITS.minPasswordLength })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={onComplete}
      />
    </Section>
  );
}
