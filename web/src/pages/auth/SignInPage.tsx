import { zodResolver } from '@hookform/resolvers/zod';
import { Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../../domain/api/requests';
import type { Failure } from '../../../../domain/errors';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useSignInMutation } from '../../../../src/redux/endpoints/account-endpoints';
import { ErrorNotice } from '../../components/feedback/Notice';
import { Form } from '../../components/forms/Form';
import { useInputProps } from '../../components/forms/use-input-props';
import { AuthLayout } from './AuthLayout';
import { PasswordRecoveryPage } from './PasswordRecoveryPage';

interface SignInPageProps {
  /** Why the session ended, when the person did not sign out. */
  signOutFailure: Failure | null;
}

export function SignInPage({ signOutFailure }: SignInPageProps): JSX.Element {
  const { t } = useTranslation(['auth', 'web', 'common']);
  const [isRecovering, setIsRecovering] = useState(false);
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailProps = useInputProps(form.control, 'email');
  const passwordProps = useInputProps(form.control, 'password');
  const { submit, isSubmitting, formError } = useFormSubmit(form, credentials =>
    signIn(credentials).unwrap(),
  );

  if (isRecovering) {
    return (
      <PasswordRecoveryPage
        initialEmail={emailProps.value}
        onBack={() => setIsRecovering(false)}
      />
    );
  }
  return (
    <AuthLayout title={t('signIn.title')} message={t('web:signIn.subtitle')}>
      <Form onSubmit={submit}>
        <TextInput
          {...emailProps}
          autoFocus
          size="md"
          type="email"
          autoComplete="username"
          label={t('email')}
        />
        <PasswordInput
          {...passwordProps}
          size="md"
          autoComplete="current-password"
          label={t('password')}
          visibilityToggleFocusable
          visibilityToggleButtonProps={{ 'aria-label': t('common:showText') }}
        />
        <ErrorNotice
          error={form.formState.isSubmitted ? formError : signOutFailure}
        />
        <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
          {t('signIn.submit')}
        </Button>
        <Button variant="subtle" onClick={() => setIsRecovering(true)}>
          {t('signIn.forgotPassword')}
        </Button>
      </Form>
      <Text size="xs" c="dimmed" ta="center">
        {t('web:signIn.newcomers')}
      </Text>
    </AuthLayout>
  );
}
