import { findApprovedPeriod } from '../../../domain/attendance/approved-periods';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { WorkHours } from '../../../domain/schemas/settings';
import { addDays } from '../../../domain/time/calendar-date';
import { createWeeklyShiftLookup } from '../../../domain/time/shift';
import { getCurrentWorkDate } from './current-work-date';

/**
 * The first work date on which `nextHours` replace `hours`: the current one, or
 * the next when that is approved or every shift that either gives it has ended.
 */
export function getEffectiveDate(
  now: number,
  organisation: Pick<Organisation, 'timeZone' | 'approvedPeriods'>,
  hours: WorkHours,
  nextHours: WorkHours,
): string {
  const { timeZone } = organisation;
  const date = getCurrentWorkDate(now, timeZone, hours);
  const shifts = [hours, nextHours].flatMap(
    weeklyHours => createWeeklyShiftLookup(weeklyHours, timeZone)(date) ?? [],
  );
  const isFinished = shifts.length > 0 && shifts.every(({ end }) => end <= now);
  const isApproved = findApprovedPeriod(organisation, date) !== undefined;
  return isFinished || isApproved ? addDays(date, 1) : date;
}
