import type { DailyAttendance } from '../attendance/daily-attendance';
import { toLocalTime } from '../time/time-zone';
import { sortByDate, type EmployeeDays } from './employee-days';
import type { DayRow } from './report';

/** A holiday is not a work day. Distance still lists one that has distance, because that is paid. */
function hasDayRow(
  type: 'attendance' | 'distance',
  day: DailyAttendance,
): boolean {
  return (
    day.status !== 'holiday' || (type === 'distance' && day.distanceKm > 0)
  );
}

/** `employees` are in name order. */
export function buildDayRows(
  type: 'attendance' | 'distance',
  employees: readonly EmployeeDays[],
  timeZone: string,
): DayRow[] {
  const formatTime = (instant: number | null) =>
    instant === null ? null : toLocalTime(instant, timeZone);
  const rows = employees.flatMap(({ user, days }) =>
    days
      .filter(day => hasDayRow(type, day))
      .map((day): DayRow => ({
        userId: user.id,
        employee: user.name,
        team: day.teamName ?? '',
        date: day.date,
        clockIn: formatTime(day.clockIn),
        clockOut: formatTime(day.clockOut),
        status: day.recordedStatus,
        isInProgress: day.isInProgress,
        timeOff:
          day.status === 'holiday' || day.status === 'leave'
            ? day.status
            : null,
        distanceKm: day.distanceKm,
        flags: day.flags,
      })),
  );
  return sortByDate(rows);
}
