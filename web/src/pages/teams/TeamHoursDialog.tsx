import { Switch } from '@mantine/core';
import { ShieldAlert } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../domain/schemas/organisation';
import { useTeamHoursForm } from '../../../../src/hooks/use-team-forms';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Notice } from '../../components/feedback/Notice';
import { WorkHoursFields } from '../../components/forms/WorkHoursFields';

interface TeamHoursDialogProps {
  team: Team;
  memberCount: number;
  onClose: () => void;
}

export function TeamHoursDialog({
  team,
  memberCount,
  onClose,
}: TeamHoursDialogProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const {
    form,
    submission,
    hours,
    setHours,
    setHasOwnHours,
    organisationNote,
    consentWarning,
  } = useTeamHoursForm(team, memberCount, onClose);
  return (
    <FormDialog
      title={t('team.hours')}
      message={team.name}
      submitLabel={t('common:save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Switch
        data-autofocus
        label={t('team.ownHours')}
        description={organisationNote}
        checked={hours !== null}
        onChange={event => setHasOwnHours(event.currentTarget.checked)}
      />
      {hours !== null && (
        <WorkHoursFields
          value={hours}
          errors={form.formState.errors.hours}
          onChange={setHours}
        />
      )}
      {consentWarning && (
        <Notice tone="warning" icon={ShieldAlert}>
          {consentWarning}
        </Notice>
      )}
    </FormDialog>
  );
}
