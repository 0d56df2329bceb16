import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberAction } from '../../domain/admin/members';
import { doHoursNeedConsent } from '../../domain/admin/settings-effects';
import type { User } from '../../domain/schemas/user';
import { getTeamHours } from '../../domain/time/work-schedule';
import {
  useDeactivateEmployeeMutation,
  useMoveEmployeeMutation,
  useReactivateEmployeeMutation,
  useSetMemberRoleMutation,
} from '../redux/endpoints/people-endpoints';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';
import { useToast } from './use-toast';

/** The actions that need a confirmation and no other input. */
export type AccessAction = Extract<
  MemberAction,
  'makeAdmin' | 'removeAdmin' | 'deactivate' | 'reactivate'
>;

/** The confirmation of `action`. `changeAccess` rejects with a `Failure`. */
export function useAccessChange(
  { id: userId, name }: User,
  action: AccessAction,
) {
  const { t } = useTranslation('people');
  const { showToast } = useToast();
  const [setMemberRole] = useSetMemberRoleMutation();
  const [deactivateEmployee] = useDeactivateEmployeeMutation();
  const [reactivateEmployee] = useReactivateEmployeeMutation();
  const requests = {
    makeAdmin: () => setMemberRole({ userId, role: 'admin' }),
    removeAdmin: () => setMemberRole({ userId, role: 'employee' }),
    deactivate: () => deactivateEmployee({ userId }),
    reactivate: () => reactivateEmployee({ userId }),
  };

  return {
    title: t(`confirm.${action}.title`, { name }),
    message: t(`confirm.${action}.message`),
    confirmLabel: t(`confirm.${action}.action`),
    isDestructive: action === 'deactivate' || action === 'removeAdmin',
    changeAccess: async () => {
      await requests[action]().unwrap();
      showToast(t(`confirm.${action}.done`, { name }));
    },
  };
}

/** The choice of a new team for `member`. `moveMember` rejects with a `Failure`. */
export function useMemberMove(member: User) {
  const { t } = useTranslation('people');
  const { settings } = useProfile();
  const { formatWorkHours } = useFormatters();
  const { showToast } = useToast();
  const [moveEmployee] = useMoveEmployeeMutation();
  const [teamId, setTeamId] = useState(member.teamId);
  const hours = getTeamHours(settings, teamId);

  return {
    teamId,
    setTeamId,
    hoursNote: t('move.hours', { hours: formatWorkHours(hours) }),
    consentWarning: doHoursNeedConsent(settings, member.teamId, hours)
      ? t('move.needsConsent', { name: member.name })
      : null,
    moveMember: async () => {
      await moveEmployee({ userId: member.id, teamId }).unwrap();
      showToast(t('move.done'));
    },
  };
}
