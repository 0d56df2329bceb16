import { DomainError } from '../../../domain/errors';
import { buildDayRows } from '../../../domain/reports/day-rows';
import type { Report } from '../../../domain/reports/report';
import { sumVisitsBySite } from '../../../domain/reports/site-visits';
import { buildTimesheet } from '../../../domain/reports/timesheet';
import type { User } from '../../../domain/schemas/user';
import type { TextFile } from '../../../domain/text-file';
import type { Server } from '../platform/server';
import { readEmployeeDays } from './read-employee-days';
import { readSiteVisitRows } from './read-site-visits';
import { readReportContext, type ReportRequest } from './report-context';
import { toCsvFile } from './report-csv';

/** Cloud Functions drops a response over 32 MB. Long names reach that before the row limit. */
const MAX_RESPONSE_BYTES = 31_000_000;

export async function buildReport(
  server: Server,
  caller: User,
  request: ReportRequest,
): Promise<Report> {
  const report = await readReport(server, caller.orgId, request);
  assertResponseSize(report.rows);
  return report;
}

export async function exportReport(
  server: Server,
  caller: User,
  request: ReportRequest,
): Promise<TextFile> {
  const file = toCsvFile(await readReport(server, caller.orgId, request));
  assertResponseSize([file]);
  return file;
}

async function readReport(
  server: Server,
  orgId: string,
  request: ReportRequest,
): Promise<Report> {
  const context = await readReportContext(server, orgId, request);
  const { organisation, settings } = context;
  const { type, startDate, endDate } = request;
  const heading = { startDate, endDate, distanceUnit: settings.distanceUnit };
  if (type === 'siteVisits') {
    const rows = await readSiteVisitRows(context);
    return { ...heading, type, rows, siteTotals: sumVisitsBySite(rows) };
  }
  const employees = await readEmployeeDays(context);
  if (type === 'timesheet') {
    const timesheet = buildTimesheet(employees, organisation, settings);
    return { ...heading, type, ...timesheet };
  }
  const rows = buildDayRows(type, employees, organisation.timeZone);
  return { ...heading, type, rows };
}

function assertResponseSize(parts: object[]): void {
  const byteCount = parts.reduce(
    (total, part) => total + Buffer.byteLength(JSON.stringify(part)),
    0,
  );
  if (byteCount > MAX_RESPONSE_BYTES) {
    throw new DomainError('reportTooLarge');
  }
}
