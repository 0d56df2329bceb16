import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../domain/api/requests';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InlineError } from '../../components/feedback/InlineError';
import { EMAIL_FIELD } from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Typography } from '../../components/text/Typography';
import { useLanguage } from '../../hooks/use-language';
import type { StackScreenProps } from '../../navigation/route-params';
import { useRequestPasswordResetMutation } from '../../redux/endpoints/account-endpoints';

const recoverySchema = signInSchema.pick({ email: true });

export function PasswordRecoveryScreen({
  navigation,
  route,
}: StackScreenProps<'PasswordRecovery'>): JSX.Element {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [requestReset, resetRequest] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: route.params,
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ email }) =>
    requestReset({ email, language }).unwrap(),
  );

  return (
    <ScrollScreen header={<StackHeader title={t('recovery.title')} />}>
      {resetRequest.isSuccess ? (
        <EmptyState
          icon={MailCheck}
          title={t('recovery.sentTitle')}
          message={t('recovery.sentMessage', {
            email: resetRequest.originalArgs?.email,
          })}
        >
          <PillButton
            label={t('recovery.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
          <PillButton
            variant="link"
            label={t('recovery.sendAgain')}
            onPress={resetRequest.reset}
          />
        </EmptyState>
      ) : (
        <>
          <Typography color="textSecondary">
            {t('recovery.introduction')}
          </Typography>
          <FormTextField
            {...EMAIL_FIELD}
            control={form.control}
            name="email"
            label={t('email')}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <InlineError error={formError} />
          <PillButton
            label={t('recovery.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      )}
    </ScrollScreen>
  );
}
