import { isAwaitingClockIn } from '../attendance/attendance-totals';
import { listDates, type DateRange } from '../time/calendar-date';
import type { DayRow, SiteVisitRow, TimesheetRow } from './report';
import { roundToHundredths } from './rounding';

interface DayRowTotals {
  presentCount: number;
  partialCount: number;
  /** Without leave, and without shifts in progress. */
  absentCount: number;
  leaveCount: number;
  distanceKm: number;
}

type TimesheetTotals = Omit<
  TimesheetRow,
  'userId' | 'employee' | 'team' | 'email'
>;

interface SiteVisitTotals {
  visitCount: number;
  siteCount: number;
  durationMs: number;
}

function sumBy<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => number,
): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

export function sumDayRows(rows: readonly DayRow[]): DayRowTotals {
  const statuses = rows
    .filter(row => !isAwaitingClockIn(row))
    .map(row => row.timeOff ?? row.status);
  const countStatus = (status: (typeof statuses)[number]) =>
    statuses.filter(other => other === status).length;
  return {
    presentCount: countStatus('present'),
    partialCount: countStatus('partial'),
    absentCount: countStatus('absent'),
    leaveCount: countStatus('leave'),
    distanceKm: sumBy(rows, row => row.distanceKm),
  };
}

/** The total pay is the sum of what each person is paid. */
export function sumTimesheetRows(
  rows: readonly TimesheetRow[],
): TimesheetTotals {
  return {
    workedDayCount: sumBy(rows, row => row.workedDayCount),
    absentDayCount: sumBy(rows, row => row.absentDayCount),
    leaveDayCount: sumBy(rows, row => row.leaveDayCount),
    holidayCount: sumBy(rows, row => row.holidayCount),
    workedMs: sumBy(rows, row => row.workedMs),
    distanceKm: sumBy(rows, row => row.distanceKm),
    mileagePay: roundToHundredths(sumBy(rows, row => row.mileagePay)),
  };
}

export function sumSiteVisitRows(
  rows: readonly SiteVisitRow[],
): SiteVisitTotals {
  return {
    visitCount: rows.length,
    siteCount: new Set(rows.map(row => row.geofenceId)).size,
    durationMs: sumBy(rows, row => row.durationMs),
  };
}

/** One entry for every date of `range`, so that a chart has no gaps. */
export function listDailyTotals<Row extends { date: string }, Totals>(
  report: DateRange & { rows: readonly Row[] },
  sumRows: (rows: readonly Row[]) => Totals,
): (Totals & { date: string })[] {
  const rowsByDate = new Map<string, Row[]>(
    listDates(report).map(date => [date, []]),
  );
  for (const row of report.rows) {
    rowsByDate.get(row.date)?.push(row);
  }
  return [...rowsByDate].map(([date, rows]) => ({ ...sumRows(rows), date }));
}
