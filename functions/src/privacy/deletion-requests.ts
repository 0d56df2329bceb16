import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import type { User } from '../../../domain/schemas/user';
import { queryMembers, writeMember } from '../members/member-documents';
import { assertNotLastAdmin } from '../members/member-guards';
import { endMembership, readStaffingContext } from '../members/membership';
import { getCollection } from '../platform/collections';
import { readMember, readOrganisation } from '../platform/organisation-data';
import {
  runOrganisationTransaction,
  type TransactionScope,
} from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import {
  getJobReference,
  runErasureJob,
  type ErasureJob,
} from './erasure-jobs';

/** Stores the job in one transaction with `revokeAccess`, then runs it. */
async function startErasure(
  server: Server,
  caller: User,
  kind: ErasureJob['kind'],
  revokeAccess?: (scope: TransactionScope) => Promise<void>,
): Promise<void> {
  const targetId = kind === 'organisation' ? caller.orgId : caller.id;
  const job = { kind, targetId, createdAt: server.getTime() };
  await runOrganisationTransaction(server, caller, async scope => {
    await revokeAccess?.(scope);
    scope.transaction.set(getJobReference(scope.firestore, job), job);
  });
  await runErasureJob(server, job);
}

export function deleteLocationHistory(
  server: Server,
  caller: User,
): Promise<void> {
  return startErasure(server, caller, 'locationHistory');
}

export function deleteAccount(server: Server, caller: User): Promise<void> {
  return startErasure(server, caller, 'account', async scope => {
    const member = await readMember(scope, caller.id);
    await assertNotLastAdmin(scope, member);
    const context = await readStaffingContext(scope, server.getTime());
    writeMember(scope, {
      ...endMembership(member, context),
      active: false,
      deletedAt: context.now,
    });
  });
}

export function deleteOrganisation(
  server: Server,
  caller: User,
  { organisationName }: CallableRequest<'deleteOrganisation'>,
): Promise<void> {
  return startErasure(server, caller, 'organisation', async scope => {
    const { firestore, orgId, transaction } = scope;
    const { name } = await readOrganisation(scope);
    if (name.toLowerCase() !== organisationName.toLowerCase()) {
      throw new DomainError('organisationNameMismatch', 'organisationName');
    }
    const members = await transaction.get(queryMembers(scope).select());
    const deletedAt = new Date(server.getTime());
    for (const { ref } of members.docs) {
      transaction.update(ref, { active: false, deletedAt });
    }
    // Without this document, no invite can be redeemed.
    transaction.delete(getCollection(firestore, 'Organisation').doc(orgId));
  });
}
