import type { Attendance } from '../schemas/attendance';
import type { Organisation } from '../schemas/organisation';
import type { HoursSettings } from '../schemas/settings';
import type { User } from '../schemas/user';
import {
  addDays,
  isDateInRange,
  listDates,
  type DateRange,
} from '../time/calendar-date';
import { buildShift } from '../time/shift';
import { toLocalDate } from '../time/time-zone';
import {
  findRevision,
  getScheduledDay,
  type ScheduledDay,
} from '../time/work-schedule';
import { findApprovedPeriod } from './approved-periods';
import type { DailyAttendance } from './daily-attendance';
import { deriveMeasuredValues, getCurrentFigures } from './derive-figures';

export interface AttendanceDaysInput {
  organisation: Pick<Organisation, 'timeZone' | 'holidays' | 'approvedPeriods'>;
  user: Pick<User, 'id' | 'membershipPeriods' | 'leavePeriods'>;
  /** Oldest first, from the one in effect on `range.startDate`. */
  revisions: readonly (HoursSettings & { effectiveDate: string })[];
  /** Other people's records are ignored. For many people, pass each their own. */
  records: readonly Attendance[];
  range: DateRange;
  now: number;
}

type ShiftPhase = 'upcoming' | 'inProgress' | 'finished';

/**
 * One person's days in `range`, oldest first: each work day whose shift has
 * started, each holiday and day of leave up to today, and any other day with
 * recorded time.
 */
export function listAttendanceDays(
  input: AttendanceDaysInput,
): DailyAttendance[] {
  const { organisation, user, records, range, now } = input;
  const today = toLocalDate(now, organisation.timeZone);
  const yesterday = addDays(today, -1);
  const recordsByDate = new Map(
    records
      .filter(({ userId }) => userId === user.id)
      .map(record => [record.date, record]),
  );
  const endDate = range.endDate < today ? range.endDate : today;

  return listDates({ startDate: range.startDate, endDate }).flatMap(date => {
    const scheduled = findScheduledDay(input, date);
    const figures = getDayFigures(recordsByDate.get(date), now);
    // A shift lasts at most a day, so only the last two dates need their hours converted.
    const phase =
      date < yesterday ? 'finished' : getShiftPhase(input, scheduled, date);
    const isListed =
      figures.clockIn !== null ||
      (scheduled.kind !== 'notMember' &&
        scheduled.kind !== 'rest' &&
        phase !== 'upcoming' &&
        !isShiftOutsideMembership(input, scheduled, date));
    return isListed
      ? [buildDay(input, { date, scheduled, figures, phase })]
      : [];
  });
}

function findScheduledDay(
  { organisation, user, revisions }: AttendanceDaysInput,
  date: string,
): ScheduledDay {
  const settings = findRevision(revisions, date) ?? revisions[0];
  return settings === undefined
    ? { kind: 'notMember' }
    : getScheduledDay({ organisation, user, settings }, date);
}

/** Nobody is absent from a shift that ended before they joined or started after they left. */
function isShiftOutsideMembership(
  { organisation }: AttendanceDaysInput,
  scheduled: ScheduledDay,
  date: string,
): boolean {
  if (scheduled.kind !== 'work') {
    return false;
  }
  const { startDate, endDate, joinedAt, leftAt } = scheduled.membership;
  if (date !== startDate && date !== endDate) {
    return false;
  }
  const shift = buildShift(date, scheduled.hours, organisation.timeZone);
  return (
    shift.end <= (joinedAt ?? -Infinity) || shift.start >= (leftAt ?? Infinity)
  );
}

function getShiftPhase(
  { organisation, now }: AttendanceDaysInput,
  scheduled: ScheduledDay,
  date: string,
): ShiftPhase {
  if (scheduled.kind !== 'work') {
    return 'finished';
  }
  const shift = buildShift(date, scheduled.hours, organisation.timeZone);
  if (now < shift.start) {
    return 'upcoming';
  }
  return now < shift.end ? 'inProgress' : 'finished';
}

type DayFigures = Omit<
  DailyAttendance,
  | 'userId'
  | 'date'
  | 'teamId'
  | 'teamName'
  | 'status'
  | 'isInProgress'
  | 'note'
  | 'isApproved'
>;

const NO_FIGURES: DayFigures = {
  recordedStatus: 'absent',
  clockIn: null,
  clockOut: null,
  source: null,
  distanceKm: 0,
  coveredMs: 0,
  workedMs: 0,
  flags: [],
  needsReview: false,
  measured: null,
};

function getDayFigures(
  record: Attendance | undefined,
  now: number,
): DayFigures {
  if (record === undefined) {
    return NO_FIGURES;
  }
  const figures = getCurrentFigures(record, now);
  return {
    recordedStatus: figures.status,
    clockIn: figures.clockIn,
    clockOut: figures.clockOut,
    source: figures.clockIn === null ? null : figures.source,
    distanceKm: figures.distanceKm,
    coveredMs: figures.coveredMs,
    workedMs: figures.workedMs,
    flags: figures.flags,
    needsReview: figures.needsReview,
    measured:
      record.inputs.correction && deriveMeasuredValues(record.inputs, now),
  };
}

interface DayParts {
  date: string;
  scheduled: ScheduledDay;
  figures: DayFigures;
  phase: ShiftPhase;
}

function buildDay(
  input: AttendanceDaysInput,
  { date, scheduled, figures, phase }: DayParts,
): DailyAttendance {
  const { kind } = scheduled;
  const membership = kind === 'notMember' ? undefined : scheduled.membership;
  return {
    userId: input.user.id,
    date,
    teamId: membership?.teamId ?? null,
    teamName: membership?.teamName ?? null,
    status:
      kind === 'holiday' || kind === 'leave' ? kind : figures.recordedStatus,
    isInProgress: phase !== 'finished',
    note: findNote(input, kind, date) ?? null,
    isApproved: findApprovedPeriod(input.organisation, date) !== undefined,
    ...figures,
  };
}

function findNote(
  { organisation, user }: AttendanceDaysInput,
  kind: ScheduledDay['kind'],
  date: string,
): string | undefined {
  if (kind === 'holiday') {
    return organisation.holidays.find(holiday => holiday.date === date)?.name;
  }
  return kind === 'leave'
    ? user.leavePeriods.find(leave => isDateInRange(date, leave))?.note
    : undefined;
}
