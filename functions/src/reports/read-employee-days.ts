import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import {
  listAttendanceDays,
  type AttendanceDaysInput,
} from '../../../domain/attendance/list-attendance-days';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { EmployeeDays } from '../../../domain/reports/employee-days';
import { countDays } from '../../../domain/time/calendar-date';
import { getCollection } from '../platform/collections';
import { readRevisions } from '../settings/revisions';
import { isInRequestedTeam, type ReportContext } from './report-context';
import {
  listPageRanges,
  listReportQueries,
  readGroups,
} from './report-queries';

type Revisions = AttendanceDaysInput['revisions'];

export async function readEmployeeDays(
  context: ReportContext,
): Promise<EmployeeDays[]> {
  const { scope, request, users } = context;
  const revisions = await readRevisions(scope, request);
  assertRowLimit(context, revisions);

  const collection = getCollection(scope.firestore, 'Attendance');
  const employees = users.map(user => ({
    user,
    days: [] as DailyAttendance[],
  }));
  for (const range of listPageRanges(context)) {
    const recordsByUser = await readGroups(
      listReportQueries(context, collection, 'date', range),
      record => record.userId,
    );
    for (const { user, days } of employees) {
      const records = recordsByUser.get(user.id) ?? [];
      days.push(...listDays(context, { user, revisions, records, range }));
    }
  }
  return employees;
}

/** Counts rows from the schedule alone, before any attendance is read. */
function assertRowLimit(context: ReportContext, revisions: Revisions): void {
  const { users, request: range } = context;
  if (users.length * countDays(range) <= LIMITS.reportRows) {
    return;
  }
  let rowCount = 0;
  for (const user of users) {
    const days = listDays(context, { user, revisions, records: [], range });
    rowCount += days.filter(day => day.status !== 'holiday').length;
    if (rowCount > LIMITS.reportRows) {
      throw new DomainError('reportTooLarge');
    }
  }
}

function listDays(
  { organisation, request, now }: ReportContext,
  input: Omit<AttendanceDaysInput, 'organisation' | 'now'>,
): DailyAttendance[] {
  return listAttendanceDays({ ...input, organisation, now }).filter(day =>
    isInRequestedTeam(request, day.teamId),
  );
}
