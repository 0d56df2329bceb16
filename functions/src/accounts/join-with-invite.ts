import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import type { Invite } from '../../../domain/schemas/invite';
import type { User } from '../../../domain/schemas/user';
import { assertMemberCapacity } from '../members/member-guards';
import { readStaffingContext, startMembership } from '../members/membership';
import { getCollection } from '../platform/collections';
import { readMember, readTeam } from '../platform/organisation-data';
import type { Server } from '../platform/server';
import {
  createOrFindAccount,
  deleteAuthAccount,
  setClaims,
} from './auth-accounts';
import { buildNewUser } from './new-user';

async function readInvite(server: Server, code: string): Promise<Invite> {
  const invites = getCollection(server.firestore, 'Invite');
  const invite = (await invites.doc(code).get()).data();
  if (invite === undefined) {
    throw new DomainError('inviteNotFound', 'code');
  }
  return invite;
}

/** Stores `user` and marks the invite used. False when the invite has been revoked meanwhile. */
function redeemInvite(
  server: Server,
  code: string,
  user: User,
): Promise<boolean> {
  const { firestore } = server;
  const inviteReference = getCollection(firestore, 'Invite').doc(code);
  return firestore.runTransaction(async transaction => {
    const invite = (await transaction.get(inviteReference)).data();
    if (invite === undefined) {
      return false;
    }
    if (invite.usedBy === null) {
      const scope = { firestore, transaction, orgId: invite.orgId };
      await assertMemberCapacity(scope);
      const context = await readStaffingContext(scope, server.getTime());
      const team =
        invite.teamId === null ? null : await readTeam(scope, invite.teamId);
      transaction.update(inviteReference, { usedBy: user.id });
      transaction.create(
        getCollection(firestore, 'User').doc(user.id),
        startMembership(
          { ...user, teamId: invite.teamId, teamName: team?.name ?? null },
          context,
        ),
      );
    }
    return true;
  });
}

/**
 * The invite fixes the account's id, so Auth lets one of any concurrent joins
 * create it. A later call with the same email completes an interrupted join,
 * and passes without a change after a join whose response was lost.
 */
export async function joinWithInvite(
  server: Server,
  request: CallableRequest<'joinWithInvite'>,
): Promise<void> {
  const { auth, firestore } = server;
  const { code, name, email } = request;
  const { orgId, reservedUserId, usedBy, expiresAt } = await readInvite(
    server,
    code,
  );
  if (usedBy !== null) {
    const member = await readMember({ firestore, orgId }, usedBy);
    if (member.email !== email) {
      throw new DomainError('inviteUsed', 'code');
    }
    return;
  }
  if (expiresAt <= server.getTime()) {
    throw new DomainError('inviteExpired', 'code');
  }
  // An early check, so that a full organisation creates no account.
  await assertMemberCapacity({ firestore, orgId });

  const account = await createOrFindAccount(auth, reservedUserId, request);
  if (account.uid !== reservedUserId) {
    throw new DomainError('emailInUse', 'email');
  }
  if (account.email !== email) {
    throw new DomainError('inviteUsed', 'code');
  }

  const user = buildNewUser(
    { id: reservedUserId, orgId, role: 'employee', name, email },
    server.getTime(),
  );
  await setClaims(auth, user);
  if (!(await redeemInvite(server, code, user))) {
    await deleteAuthAccount(auth, user.id);
    throw new DomainError('inviteNotFound', 'code');
  }
}
