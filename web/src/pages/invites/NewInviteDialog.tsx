import { TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { useInviteForm } from '../../../../src/hooks/use-invite-actions';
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
  const { form, submission, sentInvite } = useInviteForm();
  const emailProps = useInputProps(form.control, 'email');
  const teamProps = useInputProps(form.control, 'teamId');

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
