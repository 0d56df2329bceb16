import { convertFromKm } from '../../../domain/distance-unit';
import type {
  DayRow,
  Report,
  ReportType,
  SiteTotal,
  SiteVisitRow,
  TimesheetRow,
} from '../../../domain/reports/report';
import { roundToHundredths } from '../../../domain/reports/rounding';
import type { DistanceUnit } from '../../../domain/schemas/settings';
import type { TextFile } from '../../../domain/text-file';
import { HOUR_MS } from '../../../domain/time/durations';
import { writeCsv, type CsvCell } from './write-csv';

/** Each column's header and cell, in the order of the file. */
type Columns<Row> = Record<string, (row: Row) => CsvCell>;

const FILE_NAMES: Record<ReportType, string> = {
  attendance: 'attendance',
  distance: 'distance',
  timesheet: 'timesheet',
  siteVisits: 'site-visits',
};

const DISTANCE_HEADERS: Record<DistanceUnit, string> = {
  km: 'distanceKm',
  mi: 'distanceMi',
};

const DAY_COLUMNS: Columns<DayRow | SiteVisitRow> = {
  date: row => row.date,
  employee: row => row.employee,
  team: row => row.team,
};

const ATTENDANCE_CSV_COLUMNS: Columns<DayRow> = {
  ...DAY_COLUMNS,
  clockIn: row => row.clockIn,
  clockOut: row => row.clockOut,
  status: row => row.status,
  distanceKm: row => formatDecimal(row.distanceKm),
};

const DISTANCE_CSV_COLUMNS: Columns<DayRow> = {
  ...DAY_COLUMNS,
  distanceKm: row => formatDecimal(row.distanceKm),
};

export function toCsvFile(report: Report): TextFile {
  return {
    name: `${FILE_NAMES[report.type]}_${report.startDate}_${report.endDate}.csv`,
    mimeType: 'text/csv',
    content: writeReport(report),
  };
}

function writeReport(report: Report): string {
  switch (report.type) {
    case 'attendance':
      return writeRows(ATTENDANCE_CSV_COLUMNS, report.rows);
    case 'distance':
      return writeRows(DISTANCE_CSV_COLUMNS, report.rows);
    case 'timesheet':
      return writeRows(
        getTimesheetColumns(report.distanceUnit, report.currency),
        report.rows,
      );
    case 'siteVisits':
      return writeRows(getSiteVisitColumns(report.siteTotals), report.rows);
  }
}

function getTimesheetColumns(
  unit: DistanceUnit,
  currency: string,
): Columns<TimesheetRow> {
  return {
    employee: row => row.employee,
    email: row => row.email,
    team: row => row.team,
    daysWorked: row => row.workedDayCount,
    daysAbsent: row => row.absentDayCount,
    daysLeave: row => row.leaveDayCount,
    daysHoliday: row => row.holidayCount,
    hours: row => formatHours(row.workedMs),
    [DISTANCE_HEADERS[unit]]: row =>
      formatDecimal(convertFromKm(row.distanceKm, unit)),
    mileagePay: row => formatDecimal(row.mileagePay),
    currency: () => currency,
  };
}

/** Totals are columns, so that every row is a visit and sorting or summing stays safe. */
function getSiteVisitColumns(siteTotals: SiteTotal[]): Columns<SiteVisitRow> {
  const totals = new Map(siteTotals.map(total => [total.geofenceId, total]));
  return {
    ...DAY_COLUMNS,
    site: row => row.site,
    arrived: row => row.arrivedAt,
    left: row => row.leftAt,
    exitRecorded: row => row.hasExit,
    hours: row => formatHours(row.durationMs),
    siteTotalVisits: row => totals.get(row.geofenceId)?.visitCount ?? 0,
    siteTotalHours: row =>
      formatHours(totals.get(row.geofenceId)?.durationMs ?? 0),
  };
}

function writeRows<Row>(columns: Columns<Row>, rows: Row[]): string {
  const cellGetters = Object.values(columns);
  return writeCsv(
    Object.keys(columns),
    rows.map(row => cellGetters.map(getCell => getCell(row))),
  );
}

function formatDecimal(value: number): string {
  return roundToHundredths(value).toFixed(2);
}

function formatHours(durationMs: number): string {
  return formatDecimal(durationMs / HOUR_MS);
}
