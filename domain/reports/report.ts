import type { AttendanceStatus, DayFlag } from '../schemas/attendance';
import type { DistanceUnit } from '../schemas/settings';
import type { DateRange } from '../time/calendar-date';

export const REPORT_TYPES = [
  'distance',
  'attendance',
  'timesheet',
  'siteVisits',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

interface EmployeeColumns {
  userId: string;
  employee: string;
  /** Empty without a team. */
  team: string;
}

/** One employee on one work day. Times are `HH:mm` in the organisation's zone. */
export interface DayRow extends EmployeeColumns {
  date: string;
  clockIn: string | null;
  clockOut: string | null;
  status: AttendanceStatus;
  isInProgress: boolean;
  /** Screens show this instead of `status`. The CSV has only `status`. */
  timeOff: 'holiday' | 'leave' | null;
  distanceKm: number;
  flags: DayFlag[];
}

export interface TimesheetRow extends EmployeeColumns {
  email: string;
  workedDayCount: number;
  absentDayCount: number;
  leaveDayCount: number;
  holidayCount: number;
  workedMs: number;
  distanceKm: number;
  mileagePay: number;
}

export interface SiteVisitRow extends EmployeeColumns {
  date: string;
  geofenceId: string;
  site: string;
  arrivedAt: string;
  leftAt: string;
  /** False when tracking ended on site; `leftAt` is then the last point. */
  hasExit: boolean;
  durationMs: number;
}

export interface SiteTotal {
  geofenceId: string;
  site: string;
  visitCount: number;
  durationMs: number;
}

/** Rows are ordered by date, then name. */
export type Report = DateRange & { distanceUnit: DistanceUnit } & (
    | { type: 'distance' | 'attendance'; rows: DayRow[] }
    | { type: 'timesheet'; rows: TimesheetRow[]; currency: string }
    | { type: 'siteVisits'; rows: SiteVisitRow[]; siteTotals: SiteTotal[] }
  );
