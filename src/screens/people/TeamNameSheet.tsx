import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../domain/schemas/organisation';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useTeamNameForm } from '../../hooks/use-team-forms';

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
  const { form, submission } = useTeamNameForm(team, onSaved);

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
