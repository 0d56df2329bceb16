import type { CallableRequest } from '../../../domain/api/requests';
import { hasApprovedDate } from '../../../domain/attendance/approved-periods';
import { DomainError } from '../../../domain/errors';
import type { User } from '../../../domain/schemas/user';
import type { DateRange } from '../../../domain/time/calendar-date';
import { applyDeferredInputs } from '../attendance/attendance-record';
import { writeAttendance } from '../attendance/attendance-store';
import { getCollection } from '../platform/collections';
import { readOrganisation } from '../platform/organisation-data';
import {
  runOrganisationTransaction,
  type TransactionScope,
} from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { writePeriodChange } from './period-store';

/** Keeps one transaction below Firestore's 10 MiB. */
const DEFERRED_PAGE_SIZE = 500;

/** The first page of deferred days commits together with the reopening. Further pages follow it. */
export async function reopenPeriod(
  server: Server,
  caller: User,
  { periodId, reason }: CallableRequest<'reopenPeriod'>,
): Promise<void> {
  let remainingRange = await runOrganisationTransaction(
    server,
    caller,
    async scope => {
      const organisation = await readOrganisation(scope);
      const period = organisation.approvedPeriods.find(
        other => other.id === periodId,
      );
      if (period === undefined) {
        throw new DomainError('periodNotFound');
      }
      const range = { startDate: period.startDate, endDate: period.endDate };
      const nextRange = await applyDeferredPage(scope, range);
      const approvedPeriods = organisation.approvedPeriods.filter(
        other => other !== period,
      );
      writePeriodChange(
        scope,
        { ...organisation, approvedPeriods },
        {
          type: 'reopened',
          ...range,
          actor: { id: caller.id, name: caller.name },
          reason,
          createdAt: server.getTime(),
        },
      );
      return nextRange;
    },
  );

  while (remainingRange !== null) {
    const range = remainingRange;
    remainingRange = await runOrganisationTransaction(
      server,
      caller,
      async scope =>
        hasApprovedDate(await readOrganisation(scope), range)
          ? null
          : applyDeferredPage(scope, range),
    );
  }
}

/** Returns `range` when it may hold more deferred days, and null when it is done. */
async function applyDeferredPage(
  scope: TransactionScope,
  range: DateRange,
): Promise<DateRange | null> {
  const records = await readDocuments(
    scope,
    getCollection(scope.firestore, 'Attendance')
      .where('orgId', '==', scope.orgId)
      .where('flags', 'array-contains', 'changedAfterApproval')
      .where('date', '>=', range.startDate)
      .where('date', '<=', range.endDate)
      .limit(DEFERRED_PAGE_SIZE),
  );
  for (const record of records) {
    writeAttendance(scope, applyDeferredInputs(record));
  }
  return records.length === DEFERRED_PAGE_SIZE ? range : null;
}
