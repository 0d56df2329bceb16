import { useTranslation } from 'react-i18next';
import type { LivePerson } from '../../domain/live/live-person';
import type { User } from '../../domain/schemas/user';
import { isDateInRange } from '../../domain/time/calendar-date';
import { useToday } from './use-now';
import { useProfile } from './use-profile';

/** Returns a function that says in a few words what a member is doing, or why nothing is tracked. */
export function useMemberDescription(): (
  member: User,
  livePerson: LivePerson | undefined,
) => string {
  const { t } = useTranslation(['people', 'liveMap']);
  const viewer = useProfile().user;
  const today = useToday();

  return (member, livePerson) => {
    if (member.deletedAt !== null) {
      return t('member.deleted');
    }
    if (!member.active) {
      return t('member.deactivated');
    }
    if (member.role === 'admin') {
      return t(member.id === viewer.id ? 'member.you' : 'member.admin');
    }
    const isSharing = livePerson !== undefined && livePerson.state !== 'off';
    if (
      !isSharing &&
      member.leavePeriods.some(leave => isDateInRange(today, leave))
    ) {
      return t('member.onLeave');
    }
    return livePerson === undefined
      ? member.email
      : t(`liveMap:activity.${livePerson.activity}`);
  };
}
