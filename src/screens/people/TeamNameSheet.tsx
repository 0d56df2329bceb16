import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../../domain/api/requests';
import type { Team } from '../../../domain/schemas/organisation';
import { useToast } from '../../hooks/use-toast';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { FormSheet } from '../../components/sheets/FormSheet';
import {
  useCreateTeamMutation,
  useRenameTeamMutation,
} from '../../redux/endpoints/people-endpoints';

interface TeamNameSheetProps {
  /** Null creates a team. */
  team: Team | null;
  onSaved: () => void;
  onClose: () => void;
}

export function TeamNameSheet({
  team,
  onSaved,
  onClose,
}: TeamNameSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { showToast } = useToast();
  const [createTeam] = useCreateTeamMutation();
  const [renameTeam] = useRenameTeamMutation();
  const form = useForm({
    resolver: zodResolver(requestSchemas.createTeam),
    defaultValues: { name: team?.name ?? '' },
  });
  const submission = useFormSubmit(form, async ({ name }) => {
    await (
      team === null
        ? createTeam({ name })
        : renameTeam({ teamId: team.id, name })
    ).unwrap();
    onSaved();
    showToast(t('team.saved'));
  });

  return (
    <FormSheet
      icon={Users}
      title={t(team === null ? 'team.create' : 'team.rename')}
      submitLabel={t(team === null ? 'team.createAction' : 'common:save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('team.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
