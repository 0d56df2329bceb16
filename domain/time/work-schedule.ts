// Which hours apply to one person on one date.
import type { Organisation } from '../schemas/organisation';
import type { HoursSettings, WorkHours } from '../schemas/settings';
import type { MembershipPeriod, User } from '../schemas/user';
import { getWeekday, isDateInRange } from './calendar-date';
import { buildShift, type ShiftLookup } from './shift';

export interface WorkSchedule {
  organisation: Pick<Organisation, 'timeZone' | 'holidays'>;
  user: Pick<User, 'membershipPeriods' | 'leavePeriods'>;
  /** The current settings, or for a past date its revision. */
  settings: HoursSettings;
}

export type ScheduledDay =
  | { kind: 'notMember' }
  | {
      kind: 'work' | 'holiday' | 'leave' | 'rest';
      hours: WorkHours;
      membership: MembershipPeriod;
    };

/** The team's own hours, or else the organisation's. */
export function getTeamHours(
  settings: HoursSettings,
  teamId: string | null,
): WorkHours {
  const teamHours = teamId === null ? undefined : settings.teamHours[teamId];
  const { workDays, workStart, workEnd } = teamHours ?? settings;
  return { workDays, workStart, workEnd };
}

/** The last period that includes `date`. */
export function findMembership(
  periods: readonly MembershipPeriod[],
  date: string,
): MembershipPeriod | undefined {
  return periods
    .filter(({ startDate, endDate }) =>
      isDateInRange(date, { startDate, endDate: endDate ?? date }),
    )
    .at(-1);
}

/** The last revision effective on or before `date`. `revisions` are oldest first. */
export function findRevision<Revision extends { effectiveDate: string }>(
  revisions: readonly Revision[],
  date: string,
): Revision | undefined {
  return revisions.filter(({ effectiveDate }) => effectiveDate <= date).at(-1);
}

export function getScheduledDay(
  { organisation, user, settings }: WorkSchedule,
  date: string,
): ScheduledDay {
  const membership = findMembership(user.membershipPeriods, date);
  if (membership === undefined) {
    return { kind: 'notMember' };
  }
  const hours = getTeamHours(settings, membership.teamId);
  if (!hours.workDays.includes(getWeekday(date))) {
    return { kind: 'rest', hours, membership };
  }
  if (organisation.holidays.some(holiday => holiday.date === date)) {
    return { kind: 'holiday', hours, membership };
  }
  if (user.leavePeriods.some(leave => isDateInRange(date, leave))) {
    return { kind: 'leave', hours, membership };
  }
  return { kind: 'work', hours, membership };
}

/** The shifts that this person is expected to work. */
export function createShiftLookup(schedule: WorkSchedule): ShiftLookup {
  return workDate => {
    const day = getScheduledDay(schedule, workDate);
    return day.kind === 'work'
      ? buildShift(workDate, day.hours, schedule.organisation.timeZone)
      : null;
  };
}
