import type { DailyAttendance } from './daily-attendance';

interface AttendanceTotals {
  dayCounts: Record<DailyAttendance['status'], number>;
  workedMs: number;
  distanceKm: number;
}

/** A shift in progress with nothing recorded is not yet an absence. */
export function isAwaitingClockIn(
  day: Pick<DailyAttendance, 'status' | 'isInProgress'>,
): boolean {
  return day.isInProgress && day.status === 'absent';
}

export function sumAttendanceDays(
  days: readonly DailyAttendance[],
): AttendanceTotals {
  const totals: AttendanceTotals = {
    dayCounts: { present: 0, partial: 0, absent: 0, holiday: 0, leave: 0 },
    workedMs: 0,
    distanceKm: 0,
  };
  for (const day of days) {
    totals.dayCounts[day.status] += isAwaitingClockIn(day) ? 0 : 1;
    totals.workedMs += day.workedMs;
    totals.distanceKm += day.distanceKm;
  }
  return totals;
}

/** For calendars, where a running shift adds its time and distance but has no status to count yet. */
export function sumCalendarDays(
  days: readonly DailyAttendance[],
): AttendanceTotals {
  const { dayCounts } = sumAttendanceDays(
    days.filter(day => !day.isInProgress),
  );
  return { ...sumAttendanceDays(days), dayCounts };
}
