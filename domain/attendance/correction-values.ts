import { DomainError } from '../errors';
import type { DayValues } from '../schemas/attendance';
import { addDays } from '../time/calendar-date';
import type { Shift } from '../time/shift';
import { toInstant } from '../time/time-zone';
import { applyCorrection } from './derive-figures';

/** Times are `HH:mm`. Null leaves a figure as it is. */
interface CorrectionInput {
  clockIn: string | null;
  clockOut: string | null;
  distanceKm: number | null;
}

/**
 * Each time means its occurrence nearest to `shift`, so 05:30 on a night shift
 * is the next morning. Of two equally near ones, such as both ends of a 24-hour
 * shift, a clock-in is the earlier and a clock-out the later.
 */
export function resolveCorrection(
  { clockIn, clockOut, distanceKm }: CorrectionInput,
  shift: Shift,
  timeZone: string,
): DayValues {
  const listNearest = (time: string) =>
    listNearestOccurrences(time, shift, timeZone);
  return {
    clockIn: clockIn === null ? null : Math.min(...listNearest(clockIn)),
    clockOut: clockOut === null ? null : Math.max(...listNearest(clockOut)),
    distanceKm,
  };
}

/** Throws unless `correction` changes a figure and leaves a complete day that lies before `now`. */
export function assertValidCorrection(
  correction: DayValues,
  current: DayValues,
  now: number,
): void {
  if (Object.values(correction).every(value => value === null)) {
    throw new DomainError('correctionEmpty');
  }
  const { clockIn, clockOut } = applyCorrection(current, correction);
  if (clockIn === null || clockOut === null) {
    throw new DomainError(
      'correctionTimesIncomplete',
      clockIn === null ? 'clockIn' : 'clockOut',
    );
  }
  for (const field of ['clockIn', 'clockOut'] as const) {
    const instant = correction[field];
    if (instant !== null && instant > now) {
      throw new DomainError('correctionInFuture', field);
    }
    if (instant !== null && clockOut <= clockIn) {
      throw new DomainError('correctionTimesReversed', 'clockOut');
    }
  }
}

function listNearestOccurrences(
  time: string,
  shift: Shift,
  timeZone: string,
): number[] {
  const occurrences = [-1, 0, 1].map(dayOffset =>
    toInstant(addDays(shift.workDate, dayOffset), time, timeZone),
  );
  const getDistanceMs = (instant: number) =>
    Math.max(0, shift.start - instant, instant - shift.end);
  const minDistanceMs = Math.min(...occurrences.map(getDistanceMs));
  return occurrences.filter(
    instant => getDistanceMs(instant) === minDistanceMs,
  );
}
