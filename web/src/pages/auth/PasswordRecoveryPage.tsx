import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../../domain/api/requests';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useLanguage } from '../../../../src/hooks/use-language';
import { useRequestPasswordResetMutation } from '../../../../src/redux/endpoints/account-endpoints';
import { ErrorNotice } from '../../components/feedback/Notice';
import { Form } from '../../components/forms/Form';
import { useInputProps } from '../../components/forms/use-input-props';
import { AuthLayout } from './AuthLayout';

interface PasswordRecoveryPageProps {
  initialEmail: string;
  onBack: () => void;
}

export function PasswordRecoveryPage({
  initialEmail,
  onBack,
}: PasswordRecoveryPageProps): JSX.Element {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [requestReset, { isSuccess, originalArgs, reset }] =
    useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema.pick({ email: true })),
    defaultValues: { email: initialEmail },
  });
  const emailProps = useInputProps(form.control, 'email');
  const submission = useFormSubmit(form, ({ email }) =>
    requestReset({ email, language }).unwrap(),
  );

  if (isSuccess) {
    return (
      <AuthLayout
        title={t('recovery.sentTitle')}
        message={t('recovery.sentMessage', { email: originalArgs?.email })}
      >
        <Stack>
          <Button autoFocus size="md" onClick={onBack}>
            {t('recovery.backToSignIn')}
          </Button>
          <Button variant="subtle" onClick={reset}>
            {t('recovery.sendAgain')}
          </Button>
        </Stack>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('recovery.title')}
      message={t('recovery.introduction')}
    >
      <Form onSubmit={submission.submit}>
        <TextInput
          {...emailProps}
          autoFocus
          size="md"
          type="email"
          autoComplete="username"
          label={t('email')}
        />
        <ErrorNotice error={submission.formError} />
        <Button
          type="submit"
          size="md"
          mt="xs"
          loading={submission.isSubmitting}
        >
          {t('recovery.submit')}
        </Button>
        <Button variant="subtle" onClick={onBack}>
          {t('recovery.backToSignIn')}
        </Button>
      </Form>
    </AuthLayout>
  );
}
