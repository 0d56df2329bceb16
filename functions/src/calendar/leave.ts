import { randomUUID } from 'node:crypto';
import type { CallableRequest } from '../../../domain/api/requests';
import { assertUnlocked } from '../../../domain/attendance/approved-periods';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { Organisation } from '../../../domain/schemas/organisation';
import type { LeavePeriod, User } from '../../../domain/schemas/user';
import { doRangesOverlap } from '../../../domain/time/calendar-date';
import { getCollection } from '../platform/collections';
import { readMember, readOrganisation } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';

export function addLeave(
  server: Server,
  caller: User,
  { userId, startDate, endDate, note }: CallableRequest<'addLeave'>,
): Promise<void> {
  const leave = { id: randomUUID(), startDate, endDate, note };
  return updateLeave(server, caller, userId, (periods, organisation) => {
    assertUnlocked(organisation, startDate, endDate);
    if (periods.some(period => doRangesOverlap(period, leave))) {
      throw new DomainError('leaveOverlaps');
    }
    if (periods.length >= LIMITS.leavePeriodsPerMember) {
      throw new DomainError('leaveLimitReached');
    }
    return [...periods, leave].sort((first, second) =>
      first.startDate.localeCompare(second.startDate),
    );
  });
}

/** A repeated call passes. */
export function removeLeave(
  server: Server,
  caller: User,
  { userId, leaveId }: CallableRequest<'removeLeave'>,
): Promise<void> {
  return updateLeave(server, caller, userId, (periods, organisation) => {
    const leave = periods.find(period => period.id === leaveId);
    if (leave !== undefined) {
      assertUnlocked(organisation, leave.startDate, leave.endDate);
    }
    return periods.filter(period => period !== leave);
  });
}

function updateLeave(
  server: Server,
  caller: User,
  userId: string,
  update: (periods: LeavePeriod[], organisation: Organisation) => LeavePeriod[],
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const user = await readMember(scope, userId);
    const organisation = await readOrganisation(scope);
    scope.transaction.update(
      getCollection(scope.firestore, 'User').doc(userId),
      {
        leavePeriods: update(user.leavePeriods, organisation),
      },
    );
  });
}
