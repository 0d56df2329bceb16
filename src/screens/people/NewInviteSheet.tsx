import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { JSX } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { requestSchemas } from '../../../domain/api/requests';
import { LIMITS } from '../../../domain/limits';
import { EMAIL_FIELD } from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useLanguage } from '../../hooks/use-language';
import {
  useCreateInviteMutation,
  useGetTeamsQuery,
} from '../../redux/endpoints/people-endpoints';
import { InviteCodeSheet } from './InviteCodeSheet';
import { TeamField } from './TeamField';

const inviteFormSchema = requestSchemas.createInvite.omit({ language: true });

interface NewInviteSheetProps {
  onClose: () => void;
}

export function NewInviteSheet({ onClose }: NewInviteSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const teams = useGetTeamsQuery().currentData ?? [];
  const [createInvite, { data: sentInvite }] = useCreateInviteMutation();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', teamId: null },
  });
  const submission = useFormSubmit(form, async values => {
    await createInvite({ ...values, language }).unwrap();
    Keyboard.dismiss();
  });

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
