import { randomUUID } from 'node:crypto';
import { hasApprovedDate } from '../../../domain/attendance/approved-periods';
import { DomainError } from '../../../domain/errors';
import type { ApprovedPeriod } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { addDays, type DateRange } from '../../../domain/time/calendar-date';
import { createWeeklyShiftLookup } from '../../../domain/time/shift';
import { toLocalDate } from '../../../domain/time/time-zone';
import { queryPendingCorrections } from '../corrections/corrections';
import { readOrganisation, readSettings } from '../platform/organisation-data';
import {
  runOrganisationTransaction,
  type TransactionScope,
} from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { readRevision } from '../settings/revisions';
import { writePeriodChange } from './period-store';

/**
 * The period on the Organisation document is the lock. Every writer of
 * attendance reads that document in its own transaction.
 */
export function approvePeriod(
  server: Server,
  caller: User,
  { startDate, endDate }: DateRange,
): Promise<void> {
  const range = { startDate, endDate };
  const actor = { id: caller.id, name: caller.name };
  return runOrganisationTransaction(server, caller, async scope => {
    const now = server.getTime();
    const organisation = await readOrganisation(scope);
    if (hasApprovedDate(organisation, range)) {
      throw new DomainError('periodOverlaps');
    }
    await assertFinished(scope, endDate, organisation.timeZone, now);
    await assertNoPendingCorrection(scope, range);
    const { distanceUnit, mileageRate, currency } = await readSettings(scope);
    const period: ApprovedPeriod = {
      id: randomUUID(),
      ...range,
      distanceUnit,
      mileageRate,
      currency,
      approvedBy: actor,
      approvedAt: now,
    };
    const approvedPeriods = [...organisation.approvedPeriods, period];
    writePeriodChange(
      scope,
      { ...organisation, approvedPeriods },
      { type: 'approved', ...range, actor, reason: '', createdAt: now },
    );
  });
}

/** Checks the organisation's hours and every team's, since a night shift ends on the next day. */
async function assertFinished(
  scope: TransactionScope,
  endDate: string,
  timeZone: string,
  now: number,
): Promise<void> {
  const revision = await readRevision(scope, endDate);
  const hasUnfinishedShift = [revision, ...Object.values(revision.teamHours)]
    .map(hours => createWeeklyShiftLookup(hours, timeZone))
    .flatMap(getShift => [getShift(addDays(endDate, -1)), getShift(endDate)])
    .some(shift => shift !== null && shift.end > now);
  if (endDate > toLocalDate(now, timeZone) || hasUnfinishedShift) {
    throw new DomainError('periodUnfinished');
  }
}

async function assertNoPendingCorrection(
  scope: TransactionScope,
  { startDate, endDate }: DateRange,
): Promise<void> {
  const corrections = await readDocuments(
    scope,
    queryPendingCorrections(scope)
      .where('date', '>=', startDate)
      .where('date', '<=', endDate)
      .limit(1),
  );
  if (corrections.length > 0) {
    throw new DomainError('periodHasRequests');
  }
}
