import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { doHoursNeedConsent } from '../../domain/admin/settings-effects';
import { requestSchemas } from '../../domain/api/requests';
import type { Team } from '../../domain/schemas/organisation';
import { workHoursSchema } from '../../domain/schemas/settings';
import { getTeamHours } from '../../domain/time/work-schedule';
import {
  useCreateTeamMutation,
  useDeleteTeamMutation,
  useRenameTeamMutation,
} from '../redux/endpoints/people-endpoints';
import { useSetTeamHoursMutation } from '../redux/endpoints/settings-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';
import { useToast } from './use-toast';

const teamHoursFormSchema = z.object({ hours: workHoursSchema.nullable() });

/** Renames `team`, or creates one when it is null. */
export function useTeamNameForm(team: Team | null, onSaved: () => void) {
  const { t } = useTranslation('people');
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
  return { form, submission };
}

/** `hours` is null while the team follows the organisation's. */
export function useTeamHoursForm(
  team: Team,
  memberCount: number,
  onSaved: () => void,
) {
  const { t } = useTranslation('people');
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

  return {
    form,
    submission,
    hours,
    setHours,
    setHasOwnHours: (hasOwnHours: boolean) =>
      setHours(hasOwnHours ? getTeamHours(settings, team.id) : null),
    organisationNote: t('team.organisationHours', {
      hours: formatWorkHours(organisationHours),
    }),
    consentWarning: needsConsent
      ? t('team.hoursNeedConsent', { count: memberCount })
      : null,
  };
}

/** The returned function rejects with a `Failure`. */
export function useDeleteTeam(teamId: string): () => Promise<void> {
  const { t } = useTranslation('people');
  const { showToast } = useToast();
  const [deleteTeam] = useDeleteTeamMutation();
  return async () => {
    await deleteTeam({ teamId }).unwrap();
    showToast(t('team.deleted'));
  };
}
