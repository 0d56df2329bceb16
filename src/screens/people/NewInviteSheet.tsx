import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, type JSX } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { EMAIL_FIELD } from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useInviteForm } from '../../hooks/use-invite-actions';
import { useGetTeamsQuery } from '../../redux/endpoints/people-endpoints';
import { InviteCodeSheet } from './InviteCodeSheet';
import { TeamField } from './TeamField';

interface NewInviteSheetProps {
  onClose: () => void;
}

export function NewInviteSheet({ onClose }: NewInviteSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const teams = useGetTeamsQuery().currentData ?? [];
  const { form, submission, sentInvite } = useInviteForm();

  useEffect(() => {
    if (sentInvite !== undefined) {
      Keyboard.dismiss();
    }
  }, [sentInvite]);

  return (
    <FormSheet
      icon={UserPlus}
      title={t('invite.title')}
      subtitle={t('invite.subtitle', { days: LIMITS.inviteValidityDays })}
      submitLabel={t('invite.send')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_FIELD}
        autoComplete="off"
        autoFocus
        control={form.control}
        name="email"
        label={t('invite.email')}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      {teams.length > 0 && (
        <Controller
          control={form.control}
          name="teamId"
          render={({ field, fieldState }) => (
            <TeamField
              teams={teams}
              noTeamLabel={t('groups.noTeam')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {sentInvite !== undefined && (
        <InviteCodeSheet {...sentInvite} onClose={onClose} />
      )}
    </FormSheet>
  );
}
