// How a change of team, role or status alters a User document.
import { getCurrentTerms } from '../../../domain/consent/consent-status';
import { listWidenedTerms } from '../../../domain/consent/widened-terms';
import type { Organisation, Team } from '../../../domain/schemas/organisation';
import type { Settings } from '../../../domain/schemas/settings';
import type { MembershipPeriod, User } from '../../../domain/schemas/user';
import { addDays } from '../../../domain/time/calendar-date';
import { getTeamHours } from '../../../domain/time/work-schedule';
import {
  readOrganisation,
  readSettings,
  type OrganisationScope,
} from '../platform/organisation-data';
import { getCurrentWorkDate } from '../settings/current-work-date';
import { getEffectiveDate } from '../settings/effective-date';

export interface StaffingContext {
  now: number;
  organisation: Organisation;
  settings: Settings;
}

export async function readStaffingContext(
  scope: OrganisationScope,
  now: number,
): Promise<StaffingContext> {
  const organisation = await readOrganisation(scope);
  return { now, organisation, settings: await readSettings(scope) };
}

function getMemberWorkDate(
  user: User,
  { now, organisation: { timeZone }, settings }: StaffingContext,
): string {
  return getCurrentWorkDate(now, timeZone, getTeamHours(settings, user.teamId));
}

/** Removes every date after `lastDate` from `periods`. */
function truncatePeriods(
  periods: readonly MembershipPeriod[],
  lastDate: string,
): MembershipPeriod[] {
  return periods
    .filter(({ startDate }) => startDate <= lastDate)
    .map(period =>
      period.endDate === null || period.endDate > lastDate
        ? { ...period, endDate: lastDate }
        : period,
    );
}

/** Closes the open period. The current work date still belongs to it. */
export function endMembership(user: User, context: StaffingContext): User {
  const lastDate = getMemberWorkDate(user, context);
  const periods = user.membershipPeriods.map(period =>
    period.endDate === null ? { ...period, leftAt: context.now } : period,
  );
  return { ...user, membershipPeriods: truncatePeriods(periods, lastDate) };
}

/** Opens a period in the user's team from `startDate`, in place of any that reaches that date. */
function openPeriod(
  user: User,
  start: Pick<MembershipPeriod, 'startDate' | 'joinedAt'>,
): User {
  const { teamId, teamName } = user;
  return {
    ...user,
    membershipPeriods: [
      ...truncatePeriods(user.membershipPeriods, addDays(start.startDate, -1)),
      { ...start, endDate: null, teamId, teamName },
    ],
  };
}

/** Opens a period from the current work date. Admins have none. */
export function startMembership(user: User, context: StaffingContext): User {
  return user.role === 'admin'
    ? user
    : openPeriod(user, {
        startDate: getMemberWorkDate(user, context),
        joinedAt: context.now,
      });
}

/** The `hoursVersion` of `user` after a change to `next`: raised when their hours widen. */
export function getNextHoursVersion(
  user: User,
  settings: Settings,
  next: { settings: Settings; teamId: string | null },
): number {
  const widenedTerms = listWidenedTerms(
    getCurrentTerms(settings, user),
    getCurrentTerms(next.settings, next),
  );
  return user.hoursVersion + (widenedTerms.length > 0 ? 1 : 0);
}

/** Changes the current team and leaves the periods as they are. */
export function setTeam(
  user: User,
  team: Team | null,
  settings: Settings,
): User {
  const teamId = team?.id ?? null;
  return {
    ...user,
    teamId,
    teamName: team?.name ?? null,
    hoursVersion: getNextHoursVersion(user, settings, { settings, teamId }),
  };
}

/** Moves an employee from the first date that the move can change, and never before their latest period. */
export function moveToTeam(
  user: User,
  team: Team | null,
  { now, organisation, settings }: StaffingContext,
): User {
  const movedUser = setTeam(user, team, settings);
  const date = getEffectiveDate(
    now,
    organisation,
    getTeamHours(settings, user.teamId),
    getTeamHours(settings, movedUser.teamId),
  );
  const latestStartDate = user.membershipPeriods.at(-1)?.startDate ?? date;
  const startDate = date > latestStartDate ? date : latestStartDate;
  return openPeriod(movedUser, { startDate });
}
