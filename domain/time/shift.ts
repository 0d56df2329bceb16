import type { WorkHours } from '../schemas/settings';
import { addDays, getWeekday } from './calendar-date';
import { toInstant, toLocalDate } from './time-zone';

/** The half-open interval from `start` to `end`, in epoch milliseconds. */
export interface Shift {
  /** The date on which the shift starts. */
  workDate: string;
  start: number;
  end: number;
}

/** Returns the shift that starts on `workDate`, or null when there is none. */
export type ShiftLookup = (workDate: string) => Shift | null;

const NEXT_SHIFT_SEARCH_DAYS = 400;

/** The shift that `hours` would give `workDate`, work day or not. */
export function buildShift(
  workDate: string,
  { workStart, workEnd }: Pick<WorkHours, 'workStart' | 'workEnd'>,
  timeZone: string,
): Shift {
  const endDate = workEnd <= workStart ? addDays(workDate, 1) : workDate;
  return {
    workDate,
    start: toInstant(workDate, workStart, timeZone),
    end: toInstant(endDate, workEnd, timeZone),
  };
}

/** The shifts of a weekly pattern, without holidays or leave. */
export function createWeeklyShiftLookup(
  hours: WorkHours,
  timeZone: string,
): ShiftLookup {
  return workDate =>
    hours.workDays.includes(getWeekday(workDate))
      ? buildShift(workDate, hours, timeZone)
      : null;
}

/** The shift in progress at `instant`. It may have started the day before. */
export function findShiftAt(
  instant: number,
  timeZone: string,
  getShift: ShiftLookup,
): Shift | null {
  const date = toLocalDate(instant, timeZone);
  return (
    [getShift(addDays(date, -1)), getShift(date)].find(
      shift => shift !== null && shift.start <= instant && instant < shift.end,
    ) ?? null
  );
}

/** The first shift that starts after `instant`. */
export function findNextShift(
  instant: number,
  timeZone: string,
  getShift: ShiftLookup,
): Shift | null {
  const date = toLocalDate(instant, timeZone);
  for (let dayOffset = 0; dayOffset < NEXT_SHIFT_SEARCH_DAYS; dayOffset += 1) {
    const shift = getShift(addDays(date, dayOffset));
    if (shift !== null && shift.start > instant) {
      return shift;
    }
  }
  return null;
}
