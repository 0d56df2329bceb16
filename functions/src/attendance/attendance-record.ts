// Every change to an Attendance document is computed here. A caller reads the
// Organisation in the transaction that writes the result, so that an approval
// cannot commit in between.
import { isDeepStrictEqual } from 'node:util';
import { findApprovedPeriod } from '../../../domain/attendance/approved-periods';
import {
  deriveFigures,
  hasUnreviewedFlag,
} from '../../../domain/attendance/derive-figures';
import {
  getAttendanceId,
  trackedDaySchema,
  type Attendance,
  type AttendanceInputs,
  type DayFlag,
  type Interval,
  type TrackedDay,
} from '../../../domain/schemas/attendance';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';

export interface EmployeeDay {
  user: Pick<User, 'id' | 'orgId' | 'erasedBefore'>;
  organisation: Pick<Organisation, 'approvedPeriods'>;
  date: string;
  shift: Interval;
}

/** `tracked` summarises all of the date's points after `user.erasedBefore`, and no others. */
export function applyTrackedDay(
  existing: Attendance | undefined,
  day: EmployeeDay & { tracked: TrackedDay },
): Attendance {
  if (existing?.finalized) {
    return existing;
  }
  const record = existing ?? createRecord(day);
  const erasure = getErasure(record, day.user.erasedBefore);
  const tracked = trackedDaySchema.parse(day.tracked);
  return updateInputs({ ...record, erasure }, day, {
    tracked: erasure ? appendTrackedDay(erasure.tracked, tracked) : tracked,
  });
}

/** On an approved date, `changes` are deferred and the figures stay as they are. */
export function updateInputs(
  existing: Attendance | undefined,
  day: EmployeeDay,
  changes: Partial<AttendanceInputs>,
): Attendance {
  const record = existing ?? createRecord(day);
  const inputs = { ...getLatestInputs(record), ...changes };
  if (findApprovedPeriod(day.organisation, day.date) === undefined) {
    const shift = { start: day.shift.start, end: day.shift.end };
    return applyInputs(record, { ...inputs, shift });
  }
  return isDeepStrictEqual(inputs, getLatestInputs(record))
    ? record
    : deferInputs(record, inputs);
}

export function applyDeferredInputs(record: Attendance): Attendance {
  return applyInputs(record, getLatestInputs(record));
}

/** Accepts `flags`, which are those that the admin was shown. */
export function markFlagsReviewed(
  record: Attendance,
  flags: readonly DayFlag[],
): Attendance {
  const reviewedFlags = [...new Set([...record.reviewedFlags, ...flags])];
  return {
    ...record,
    reviewedFlags,
    needsReview: hasUnreviewedFlag(record.flags, reviewedFlags),
  };
}

function getLatestInputs(record: Attendance): AttendanceInputs {
  return record.deferredInputs ?? record.inputs;
}

function createRecord({ user, date, shift }: EmployeeDay): Attendance {
  const inputs: AttendanceInputs = {
    shift: { start: shift.start, end: shift.end },
    tracked: null,
    manualEntries: [],
    breaks: [],
    correction: null,
  };
  return {
    id: getAttendanceId(user.id, date),
    orgId: user.orgId,
    userId: user.id,
    date,
    ...deriveFigures(inputs),
    inputs,
    deferredInputs: null,
    erasure: null,
    reviewedFlags: [],
    needsReview: false,
    finalized: false,
  };
}

function applyInputs(record: Attendance, inputs: AttendanceInputs): Attendance {
  const figures = deriveFigures(inputs);
  return {
    ...record,
    ...figures,
    inputs,
    deferredInputs: null,
    needsReview: hasUnreviewedFlag(figures.flags, record.reviewedFlags),
  };
}

/** Each further change needs a review again. */
function deferInputs(record: Attendance, inputs: AttendanceInputs): Attendance {
  const flag: DayFlag = 'changedAfterApproval';
  return {
    ...record,
    deferredInputs: inputs,
    flags: [...new Set([...record.flags, flag])],
    reviewedFlags: record.reviewedFlags.filter(other => other !== flag),
    needsReview: true,
  };
}

/** The first upload after an erasure finds the erased points' figures in the record, and keeps them. */
function getErasure(
  record: Attendance,
  erasedBefore: number | null,
): Attendance['erasure'] {
  const { tracked } = getLatestInputs(record);
  const isNewErasure =
    erasedBefore !== null &&
    erasedBefore !== record.erasure?.erasedBefore &&
    tracked?.intervals.some(({ start }) => start <= erasedBefore);
  return isNewErasure && tracked ? { erasedBefore, tracked } : record.erasure;
}

/** `earlier` decides the clock-in, so a flag about the clock-in of `later` does not apply. */
function appendTrackedDay(earlier: TrackedDay, later: TrackedDay): TrackedDay {
  const laterFlags = later.flags.filter(flag => flag !== 'lateGeofenceClockIn');
  return {
    clockIn: earlier.clockIn,
    clockOut: Math.max(earlier.clockOut, later.clockOut),
    source: earlier.source,
    distanceKm: earlier.distanceKm + later.distanceKm,
    gapDistanceKm: earlier.gapDistanceKm + later.gapDistanceKm,
    intervals: [...earlier.intervals, ...later.intervals],
    flags: [...new Set([...earlier.flags, ...laterFlags])],
  };
}
