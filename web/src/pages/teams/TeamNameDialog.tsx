import { TextInput } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../domain/schemas/organisation';
import { useTeamNameForm } from '../../../../src/hooks/use-team-forms';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { useInputProps } from '../../components/forms/use-input-props';

interface TeamNameDialogProps {
  /** Null creates a team. */
  team: Team | null;
  onClose: () => void;
}

export function TeamNameDialog({
  team,
  onClose,
}: TeamNameDialogProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { form, submission } = useTeamNameForm(team, onClose);
  return (
    <FormDialog
      title={t(team === null ? 'team.create' : 'team.rename')}
      submitLabel={t(team === null ? 'team.createAction' : 'common:save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <TextInput
        {...useInputProps(form.control, 'name')}
        data-autofocus
        label={t('team.name')}
      />
    </FormDialog>
  );
}
