import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../domain/schemas/organisation';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { WorkHoursEditor } from '../../components/inputs/WorkHoursEditor';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useTeamHoursForm } from '../../hooks/use-team-forms';

interface TeamHoursSheetProps {
  team: Team;
  memberCount: number;
  onSaved: () => void;
  onClose: () => void;
}

export function TeamHoursSheet({
  team,
  memberCount,
  onSaved,
  onClose,
}: TeamHoursSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const {
    form,
    submission,
    hours,
    setHours,
    setHasOwnHours,
    organisationNote,
    consentWarning,
  } = useTeamHoursForm(team, memberCount, onSaved);

  return (
    <FormSheet
      icon={Clock}
      title={t('team.hours')}
      subtitle={team.name}
      submitLabel={t('common:save')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <SwitchRow
        title={t('team.ownHours')}
        subtitle={organisationNote}
        value={hours !== null}
        onChange={setHasOwnHours}
      />
      {hours !== null && (
        <WorkHoursEditor
          value={hours}
          onChange={setHours}
          error={form.formState.errors.hours?.workDays?.message}
        />
      )}
      {consentWarning !== null && (
        <Notice tone="warning" icon={ShieldAlert} message={consentWarning} />
      )}
    </FormSheet>
  );
}
