import type { Query } from 'firebase-admin/firestore';
import { DomainError, type ErrorReason } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import {
  readOwnDocument,
  type OrganisationScope,
} from '../platform/organisation-data';
import type { TransactionScope } from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { queryMembers } from './member-documents';

function queryActiveMembers(scope: OrganisationScope): Query<User> {
  return queryMembers(scope).where('active', '==', true);
}

/** Call it in the transaction that adds the member, so that concurrent calls cannot exceed the limit. */
export async function assertMemberCapacity(
  scope: OrganisationScope,
): Promise<void> {
  const countQuery = queryActiveMembers(scope).count();
  const snapshot = await (scope.transaction?.get(countQuery) ??
    countQuery.get());
  if (snapshot.data().count >= LIMITS.membersPerOrganisation) {
    throw new DomainError('memberLimitReached');
  }
}

/** The transaction locks the other admin, so two admins cannot remove each other at once. */
export async function assertNotLastAdmin(
  scope: TransactionScope,
  member: User,
): Promise<void> {
  if (member.role !== 'admin' || !member.active) {
    return;
  }
  const admins = await readDocuments(
    scope,
    queryActiveMembers(scope).where('role', '==', 'admin').limit(2),
  );
  if (admins.every(admin => admin.id === member.id)) {
    throw new DomainError('lastAdmin');
  }
}

/** The member `userId`, when `caller` is that person or an admin of their organisation. */
export async function readPermittedMember(
  { firestore }: Server,
  caller: User,
  userId: string,
  missingReason: ErrorReason,
): Promise<User> {
  if (userId === caller.id) {
    return caller;
  }
  if (caller.role !== 'admin') {
    throw new DomainError('forbidden');
  }
  const reference = getCollection(firestore, 'User').doc(userId);
  const scope = { firestore, orgId: caller.orgId };
  return readOwnDocument(scope, reference, missingReason);
}

export function assertNotDeleted(member: User): void {
  if (member.deletedAt !== null) {
    throw new DomainError('memberDeleted');
  }
}

export function assertActive(member: User): void {
  assertNotDeleted(member);
  if (!member.active) {
    throw new DomainError('memberDeactivated');
  }
}
