import type {
  Attendance,
  AttendanceFigures,
  AttendanceInputs,
  AttendanceStatus,
  DayFlag,
  DayValues,
  Interval,
  ManualEntry,
} from '../schemas/attendance';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { measureDifferenceMs } from './intervals';

/** A manual clock-out later than this after the shift counts as forgotten. */
export const MAX_CLOCK_OUT_DELAY_MS = HOUR_MS;

/** The server's clock confirms a manual time that it received within this delay, or this early. */
const MAX_RECEIPT_OFFSET_MS = 5 * MINUTE_MS;

type CurrentFigures = AttendanceFigures & { needsReview: boolean };

/**
 * What a day's inputs mean for pay. Without `now`, the shift counts as finished,
 * so the stored figures need no update when it ends.
 */
export function deriveFigures(
  inputs: AttendanceInputs,
  now = Infinity,
): AttendanceFigures {
  const { shift, tracked, manualEntries, breaks, correction } = inputs;
  const coverage = [
    ...(tracked?.intervals ?? []),
    ...listManualIntervals(inputs, now),
  ];
  const values = applyCorrection(deriveMeasuredValues(inputs, now), correction);
  const { clockOut } = values;
  const clockIn = correction?.clockIn ?? getUsableClockIn(values, coverage);
  const workedMs =
    clockIn === null || clockOut === null
      ? 0
      : measureDifferenceMs([{ start: clockIn, end: clockOut }], breaks);
  const hasCorrectedTime =
    (correction?.clockIn ?? correction?.clockOut ?? null) !== null;
  const coveredMs = hasCorrectedTime
    ? workedMs
    : measureDifferenceMs(coverage, breaks);
  return {
    clockIn,
    clockOut,
    source: tracked && manualEntries.length === 0 ? tracked.source : 'manual',
    status: clockIn === null ? 'absent' : getWorkedStatus(coveredMs, shift),
    distanceKm: values.distanceKm ?? 0,
    coveredMs,
    workedMs,
    flags: listFlags(inputs, now),
  };
}

/** The clock times and distance from tracking and manual entries, without corrections. */
export function deriveMeasuredValues(
  inputs: AttendanceInputs,
  now = Infinity,
): DayValues {
  const { tracked } = inputs;
  const intervals = [
    ...(tracked ? [{ start: tracked.clockIn, end: tracked.clockOut }] : []),
    ...listManualIntervals(inputs, now),
  ];
  if (intervals.length === 0) {
    return { clockIn: null, clockOut: null, distanceKm: 0 };
  }
  return {
    clockIn: Math.min(...intervals.map(({ start }) => start)),
    clockOut: Math.max(...intervals.map(({ end }) => end)),
    distanceKm: tracked?.distanceKm ?? 0,
  };
}

/** Each figure of `correction` that is not null replaces that of `values`. */
export function applyCorrection(
  values: DayValues,
  correction: DayValues | null,
): DayValues {
  return {
    clockIn: correction?.clockIn ?? values.clockIn,
    clockOut: correction?.clockOut ?? values.clockOut,
    distanceKm: correction?.distanceKm ?? values.distanceKm,
  };
}

/**
 * The figures to show at `now`. While its shift runs, an open manual entry
 * counts up to `now` and is not yet a forgotten clock-out.
 */
export function getCurrentFigures(
  record: Attendance,
  now: number,
): CurrentFigures {
  const { inputs, reviewedFlags } = record;
  const isClockedIn =
    now < inputs.shift.end &&
    inputs.manualEntries.some(({ end }) => end === null);
  if (!isClockedIn) {
    return record;
  }
  const figures = deriveFigures(inputs, now);
  return {
    ...figures,
    needsReview: hasUnreviewedFlag(figures.flags, reviewedFlags),
  };
}

export function hasUnreviewedFlag(
  flags: readonly DayFlag[],
  reviewedFlags: readonly DayFlag[],
): boolean {
  return flags.some(flag => !reviewedFlags.includes(flag));
}

/** A later upload can move a geofence clock-in past a corrected clock-out. The first recorded time then applies. */
function getUsableClockIn(
  { clockIn, clockOut }: DayValues,
  coverage: readonly Interval[],
): number | null {
  return clockIn !== null && clockOut !== null && clockIn > clockOut
    ? Math.min(clockOut, ...coverage.map(({ start }) => start))
    : clockIn;
}

function getWorkedStatus(coveredMs: number, shift: Interval): AttendanceStatus {
  return coveredMs * 2 >= shift.end - shift.start ? 'present' : 'partial';
}

/** The entry's clock-out, or null when it has none that counts. */
function getClockOut({ end }: ManualEntry, shift: Interval): number | null {
  return end !== null && end <= shift.end + MAX_CLOCK_OUT_DELAY_MS ? end : null;
}

function listManualIntervals(
  { manualEntries, shift }: AttendanceInputs,
  now: number,
): Interval[] {
  return manualEntries.map(entry => ({
    start: entry.start,
    end: Math.max(
      entry.start,
      getClockOut(entry, shift) ?? Math.min(now, shift.end),
    ),
  }));
}

function isUnconfirmed(time: number | null, receivedAt?: number): boolean {
  return (
    time !== null &&
    receivedAt !== undefined &&
    Math.abs(receivedAt - time) > MAX_RECEIPT_OFFSET_MS
  );
}

function listFlags(
  { shift, tracked, manualEntries, correction }: AttendanceInputs,
  now: number,
): DayFlag[] {
  const flags = [...(tracked?.flags ?? [])];
  // A corrected time replaces the entries' own, and so their flags.
  const clockIns = (correction?.clockIn ?? null) === null ? manualEntries : [];
  const clockOuts =
    (correction?.clockOut ?? null) === null ? manualEntries : [];
  if (
    now >= shift.end &&
    clockOuts.some(entry => getClockOut(entry, shift) === null)
  ) {
    flags.push('missingClockOut');
  }
  // The app offers no clock-in before the shift, so the hours changed or the entry was backdated.
  if (clockIns.some(entry => entry.start < shift.start)) {
    flags.push('clockInBeforeShift');
  }
  if (
    clockIns.some(entry =>
      isUnconfirmed(entry.start, entry.receivedAt?.start),
    ) ||
    clockOuts.some(entry => isUnconfirmed(entry.end, entry.receivedAt?.end))
  ) {
    flags.push('manualTimeUnconfirmed');
  }
  return flags;
}
