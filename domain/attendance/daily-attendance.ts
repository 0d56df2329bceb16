import type {
  AttendanceSource,
  AttendanceStatus,
  DayFlag,
  DayValues,
} from '../schemas/attendance';

/** One person's day as calendars and reports show it. */
export interface DailyAttendance {
  userId: string;
  date: string;
  teamId: string | null;
  teamName: string | null;
  /** While `isInProgress`, the status so far. */
  status: AttendanceStatus | 'holiday' | 'leave';
  /** The status from recorded time alone, also on a holiday or leave. */
  recordedStatus: AttendanceStatus;
  isInProgress: boolean;
  /** The holiday's name or the leave's note. */
  note: string | null;
  clockIn: number | null;
  clockOut: number | null;
  /** Null when nothing was recorded. */
  source: AttendanceSource | null;
  distanceKm: number;
  coveredMs: number;
  workedMs: number;
  flags: DayFlag[];
  needsReview: boolean;
  /** The figures without corrections, or null when the day has no correction. */
  measured: DayValues | null;
  isApproved: boolean;
}
