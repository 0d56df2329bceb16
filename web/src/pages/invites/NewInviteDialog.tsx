import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../../domain/api/requests';
import { LIMITS } from '../../../../domain/limits';
import { useFormSubmit } from '../../../../src/hooks/use-form-submit';
import { useLanguage } from '../../../../src/hooks/use-language';
import { useCreateInviteMutation } from '../../../../src/redux/endpoints/people-endpoints';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { useInputProps } from '../../components/forms/use-input-props';
import { InviteCodeDialog } from './InviteCodeDialog';

export function NewInviteDialog({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const { t } = useTranslation('people');
  const [createInvite, { data: sentInvite }] = useCreateInviteMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.createInvite),
    defaultValues: { email: '', teamId: null, language: useLanguage() },
  });
  const emailProps = useInputProps(form.control, 'email');
  const teamProps = useInputProps(form.control, 'teamId');
  const submission = useFormSubmit(form, request =>
    createInvite(request).unwrap(),
  );

  if (sentInvite !== undefined) {
    return <InviteCodeDialog {...sentInvite} onClose={onClose} />;
  }
  return (
    <FormDialog
      title={t('invite.title')}
      message={t('invite.subtitle', { days: LIMITS.inviteValidityDays })}
      submitLabel={t('invite.send')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <TextInput
        {...emailProps}
        data-autofocus
        type="email"
        autoComplete="off"
        label={t('invite.email')}
      />
      <TeamSelect
        {...teamProps}
        label={t('team.label')}
        nullLabel={t('groups.noTeam')}
      />
    </FormDialog>
  );
}
