import type { WorkHours } from '../../../domain/schemas/settings';
import {
  createWeeklyShiftLookup,
  findShiftAt,
} from '../../../domain/time/shift';
import { toLocalDate } from '../../../domain/time/time-zone';

/** The work date of the shift of `hours` in progress at `now`, or else that day's date. */
export function getCurrentWorkDate(
  now: number,
  timeZone: string,
  hours: WorkHours,
): string {
  const getShift = createWeeklyShiftLookup(hours, timeZone);
  return (
    findShiftAt(now, timeZone, getShift)?.workDate ?? toLocalDate(now, timeZone)
  );
}
