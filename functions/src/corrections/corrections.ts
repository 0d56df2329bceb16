import type { Query } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../../domain/api/requests';
import { resolveCorrection } from '../../../domain/attendance/correction-values';
import { DomainError } from '../../../domain/errors';
import type { Correction } from '../../../domain/schemas/attendance';
import type { Actor } from '../../../domain/schemas/primitives';
import type { User } from '../../../domain/schemas/user';
import {
  readStoredDay,
  writeAttendance,
  type StoredDay,
} from '../attendance/attendance-store';
import { getCollection } from '../platform/collections';
import {
  readOwnDocument,
  type OrganisationScope,
} from '../platform/organisation-data';
import {
  runOrganisationTransaction,
  type TransactionScope,
} from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { assertCorrectable, correctDay, getCurrentValues } from './correct-day';

/** Who acts, and when. */
interface Action {
  actor: Actor;
  now: number;
}

export function queryPendingCorrections({
  firestore,
  orgId,
}: OrganisationScope): Query<Correction> {
  return getCollection(firestore, 'Correction')
    .where('orgId', '==', orgId)
    .where('status', '==', 'pending');
}

export function requestCorrection(
  server: Server,
  caller: User,
  request: CallableRequest<'requestCorrection'>,
): Promise<void> {
  const action = createAction(server, caller);
  return runOrganisationTransaction(server, caller, async scope => {
    const day = await readStoredDay(scope, caller.id, request.date);
    const correction = buildCorrection(scope, day, request, action);
    assertCorrectable(day, correction.values, action.now);
    const pendingCorrections = await readDocuments(
      scope,
      queryPendingCorrections(scope)
        .where('userId', '==', caller.id)
        .where('date', '==', request.date),
    );
    if (pendingCorrections.length > 0) {
      throw new DomainError('correctionAlreadyPending');
    }
    writeCorrection(scope, correction);
  });
}

export function editAttendance(
  server: Server,
  caller: User,
  request: CallableRequest<'editAttendance'>,
): Promise<void> {
  const action = createAction(server, caller);
  return runOrganisationTransaction(server, caller, async scope => {
    const day = await readStoredDay(scope, request.userId, request.date);
    const correction = buildCorrection(scope, day, request, action);
    approveCorrection(scope, day, correction, action);
  });
}

export function decideCorrection(
  server: Server,
  caller: User,
  { correctionId, decision, note }: CallableRequest<'decideCorrection'>,
): Promise<void> {
  const action = createAction(server, caller);
  return runOrganisationTransaction(server, caller, async scope => {
    const stored = await readOwnDocument(
      scope,
      getCollection(scope.firestore, 'Correction').doc(correctionId),
      'correctionNotFound',
    );
    if (stored.status !== 'pending') {
      throw new DomainError('correctionAlreadyDecided');
    }
    const correction = { ...stored, decisionNote: note };
    if (decision === 'declined') {
      writeDecision(scope, { ...correction, status: 'declined' }, action);
      return;
    }
    const day = await readStoredDay(scope, stored.userId, stored.date);
    approveCorrection(scope, day, correction, action);
  });
}

function createAction({ getTime }: Server, { id, name }: User): Action {
  return { actor: { id, name }, now: getTime() };
}

function buildCorrection(
  { firestore, orgId }: OrganisationScope,
  day: StoredDay,
  request: CallableRequest<'requestCorrection'>,
  { actor, now }: Action,
): Correction {
  return {
    id: getCollection(firestore, 'Correction').doc().id,
    orgId,
    userId: day.user.id,
    userName: day.user.name,
    date: day.date,
    status: 'pending',
    values: resolveCorrection(request, day.shift, day.organisation.timeZone),
    previousValues: getCurrentValues(day, now),
    reason: request.reason,
    requestedBy: actor,
    requestedAt: now,
    decidedBy: null,
    decidedAt: null,
    decisionNote: '',
  };
}

/** Checks against the day as it is now, since uploads may have changed it after the request. */
function approveCorrection(
  scope: TransactionScope,
  day: StoredDay,
  correction: Correction,
  action: Action,
): void {
  assertCorrectable(day, correction.values, action.now);
  writeAttendance(scope, correctDay(day, correction.values, action.now));
  const previousValues = getCurrentValues(day, action.now);
  writeDecision(
    scope,
    { ...correction, status: 'approved', previousValues },
    action,
  );
}

function writeDecision(
  scope: TransactionScope,
  correction: Correction,
  { actor, now }: Action,
): void {
  writeCorrection(scope, { ...correction, decidedBy: actor, decidedAt: now });
}

function writeCorrection(
  { firestore, transaction }: TransactionScope,
  correction: Correction,
): void {
  transaction.set(
    getCollection(firestore, 'Correction').doc(correction.id),
    correction,
  );
}
