import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { doHoursNeedConsent } from '../../../domain/admin/settings-effects';
import type { Team } from '../../../domain/schemas/organisation';
import { workHoursSchema } from '../../../domain/schemas/settings';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/use-toast';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { WorkHoursEditor } from '../../components/inputs/WorkHoursEditor';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { useSetTeamHoursMutation } from '../../redux/endpoints/settings-endpoints';

const teamHoursFormSchema = z.object({ hours: workHoursSchema.nullable() });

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
  const { settings } = useProfile();
  const { formatWorkHours } = useFormatters();
  const { showToast } = useToast();
  const [setTeamHours] = useSetTeamHoursMutation();
  const form = useForm({
    resolver: zodResolver(teamHoursFormSchema),
    defaultValues: { hours: settings.teamHours[team.id] ?? null },
  });
  const {
    field: { value: hours, onChange: setHours },
  } = useController({ control: form.control, name: 'hours' });
  const submission = useFormSubmit(form, async values => {
    await setTeamHours({ teamId: team.id, ...values }).unwrap();
    onSaved();
    showToast(t('team.hoursSaved'));
  });

  const organisationHours = getTeamHours(settings, null);
  const needsConsent =
    memberCount > 0 &&
    doHoursNeedConsent(settings, team.id, hours ?? organisationHours);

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
        subtitle={t('team.organisationHours', {
          hours: formatWorkHours(organisationHours),
        })}
        value={hours !== null}
        onChange={hasOwnHours =>
          setHours(hasOwnHours ? getTeamHours(settings, team.id) : null)
        }
      />
      {hours !== null && (
        <WorkHoursEditor
          value={hours}
          onChange={setHours}
          error={form.formState.errors.hours?.workDays?.message}
        />
      )}
      {needsConsent && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          message={t('team.hoursNeedConsent', { count: memberCount })}
        />
      )}
    </FormSheet>
  );
}
