import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../domain/api/requests';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { Notice } from '../../components/feedback/Notice';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useUnsavedChangesGuard } from '../../components/forms/use-unsaved-changes-guard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Typography } from '../../components/text/Typography';
import { useJoinWithInviteMutation } from '../../redux/endpoints/account-endpoints';
import { InviteCodeField } from './InviteCodeField';
import { EMPTY_ACCOUNT, NewAccountFields } from './NewAccountFields';

export function JoinScreen(): JSX.Element {
  const { t } = useTranslation('auth');
  const [joinWithInvite] = useJoinWithInviteMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.joinWithInvite),
    defaultValues: { code: '', ...EMPTY_ACCOUNT },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, request =>
    joinWithInvite(request).unwrap(),
  );
  const discardSheet = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <ScrollScreen
      header={<StackHeader title={t('join.title')} />}
      footer={
        <>
          <InlineError error={formError} />
          <PillButton
            label={t('join.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Typography color="textSecondary">{t('join.introduction')}</Typography>
      <FormProvider {...form}>
        <InviteCodeField onSubmitEditing={() => form.setFocus('name')} />
        <NewAccountFields onComplete={submit} />
      </FormProvider>
      <Notice tone="accent" icon={ShieldCheck} message={t('join.privacy')} />
      {discardSheet}
    </ScrollScreen>
  );
}
