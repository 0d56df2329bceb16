import { assertUnlocked } from '../../../domain/attendance/approved-periods';
import { assertValidCorrection } from '../../../domain/attendance/correction-values';
import {
  applyCorrection,
  getCurrentFigures,
} from '../../../domain/attendance/derive-figures';
import { DomainError } from '../../../domain/errors';
import type { Attendance, DayValues } from '../../../domain/schemas/attendance';
import {
  markFlagsReviewed,
  updateInputs,
} from '../attendance/attendance-record';
import type { StoredDay } from '../attendance/attendance-store';

const NO_VALUES: DayValues = {
  clockIn: null,
  clockOut: null,
  distanceKm: null,
};

export function getCurrentValues(
  { record }: StoredDay,
  now: number,
): DayValues {
  if (record === undefined) {
    return NO_VALUES;
  }
  const { clockIn, clockOut, distanceKm } = getCurrentFigures(record, now);
  return { clockIn, clockOut, distanceKm };
}

/** A day off can be corrected only when it has recorded time, because that time is paid. */
export function assertCorrectable(
  day: StoredDay,
  values: DayValues,
  now: number,
): void {
  assertUnlocked(day.organisation, day.date);
  const currentValues = getCurrentValues(day, now);
  if (day.kind !== 'work' && currentValues.clockIn === null) {
    throw new DomainError('notAWorkDay');
  }
  assertValidCorrection(values, currentValues, now);
}

/** Adds `values` to the day's earlier corrections. The admin has looked at the day, so its flags count as reviewed. */
export function correctDay(
  day: StoredDay,
  values: DayValues,
  now: number,
): Attendance {
  const record = updateInputs(day.record, day, {
    correction: applyCorrection(
      day.record?.inputs.correction ?? NO_VALUES,
      values,
    ),
  });
  return markFlagsReviewed(record, getCurrentFigures(record, now).flags);
}
