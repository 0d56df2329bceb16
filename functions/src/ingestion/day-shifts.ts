// Which of a work date's points lie in work hours. The phone checks this too,
// but the server does not rely on it.
import type { Interval } from '../../../domain/schemas/attendance';
import type {
  Settings,
  SettingsRevision,
} from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { addDays } from '../../../domain/time/calendar-date';
import { createWeeklyShiftLookup } from '../../../domain/time/shift';
import { toInstant } from '../../../domain/time/time-zone';
import {
  findMembership,
  getTeamHours,
} from '../../../domain/time/work-schedule';
import type { OrganisationScope } from '../platform/organisation-data';
import { readRevisions } from '../settings/revisions';

interface MemberDay {
  user: User;
  workDate: string;
  timeZone: string;
}

/** The longest range that any shift of `workDate` can reach. */
export function getWorkDateRange(workDate: string, timeZone: string): Interval {
  return {
    start: toInstant(workDate, '00:00', timeZone),
    end: toInstant(addDays(workDate, 2), '00:00', timeZone),
  };
}

export function filterByShifts<Point extends { ts: number }>(
  points: readonly Point[],
  shifts: readonly Interval[],
): Point[] {
  return points.filter(({ ts }) =>
    shifts.some(({ start, end }) => start <= ts && ts < end),
  );
}

/** True when no single one of `shifts` holds all of `points`. */
export function spansSeveralShifts(
  points: readonly { ts: number }[],
  shifts: readonly Interval[],
): boolean {
  return shifts.every(
    shift => filterByShifts(points, [shift]).length < points.length,
  );
}

/** The teams that the person had on `workDate`, with the one that a move on that date replaced. */
function listTeamIds({ user, workDate }: MemberDay): (string | null)[] {
  const periods = user.membershipPeriods;
  if (findMembership(periods, workDate) === undefined) {
    return [];
  }
  const previousDate = addDays(workDate, -1);
  return periods
    .filter(
      ({ startDate, endDate }) =>
        startDate <= workDate && previousDate <= (endDate ?? workDate),
    )
    .map(({ teamId }) => teamId);
}

/** Ignores holidays and leave, since one that is entered later must not discard recorded work. */
function listShifts(day: MemberDay, settings: Settings): Interval[] {
  return listTeamIds(day).flatMap(teamId => {
    const hours = getTeamHours(settings, teamId);
    return createWeeklyShiftLookup(hours, day.timeZone)(day.workDate) ?? [];
  });
}

/** Phones follow `revision` from its creation, also when it is effective only after `day`. */
function listFollowedShifts(
  day: MemberDay,
  revision: SettingsRevision,
): Interval[] {
  const shifts = listShifts(day, revision);
  return revision.effectiveDate <= day.workDate
    ? shifts
    : shifts
        .filter(({ end }) => end > revision.createdAt)
        .map(({ start, end }) => ({
          start: Math.max(start, revision.createdAt),
          end,
        }));
}

/**
 * The shifts within which `points` count. Other hours than those of `settings`
 * that phones followed during that date apply too, and are read only when a point needs them.
 */
export async function readCountedShifts(
  scope: OrganisationScope,
  day: MemberDay,
  settings: Settings,
  points: readonly { ts: number }[],
): Promise<Interval[]> {
  const shifts = listShifts(day, settings);
  if (filterByShifts(points, shifts).length === points.length) {
    return shifts;
  }
  const revisions = await readRevisions(scope, {
    startDate: addDays(day.workDate, -1),
    // A shift ends by the next date, and a change made then can be deferred by one more.
    endDate: addDays(day.workDate, 2),
  });
  return revisions.flatMap(revision => listFollowedShifts(day, revision));
}
