// The User document decides access. It changes first on the way out and last on
// the way in, so an interrupted call leaves no access and a repeat completes it.
import type { CallableRequest } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import { readMember } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { clearPosition, writeMember } from './member-documents';
import {
  assertMemberCapacity,
  assertNotDeleted,
  assertNotLastAdmin,
} from './member-guards';
import {
  endMembership,
  readStaffingContext,
  startMembership,
} from './membership';

export async function deactivateEmployee(
  server: Server,
  caller: User,
  { userId }: CallableRequest<'deactivateEmployee'>,
): Promise<void> {
  await runOrganisationTransaction(server, caller, async scope => {
    const member = await readMember(scope, userId);
    assertNotDeleted(member);
    await assertNotLastAdmin(scope, member);
    const context = await readStaffingContext(scope, server.getTime());
    writeMember(scope, { ...endMembership(member, context), active: false });
  });
  await clearPosition(server.firestore, userId);
  await server.auth.updateUser(userId, { disabled: true });
  await server.auth.revokeRefreshTokens(userId);
}

export async function reactivateEmployee(
  server: Server,
  caller: User,
  { userId }: CallableRequest<'reactivateEmployee'>,
): Promise<void> {
  const organisationScope = {
    firestore: server.firestore,
    orgId: caller.orgId,
  };
  const storedMember = await readMember(organisationScope, userId);
  assertNotDeleted(storedMember);
  if (!storedMember.active) {
    await assertMemberCapacity(organisationScope);
  }
  await server.auth.updateUser(userId, { disabled: false });

  await runOrganisationTransaction(server, caller, async scope => {
    const member = await readMember(scope, userId);
    assertNotDeleted(member);
    if (!member.active) {
      await assertMemberCapacity(scope);
      const context = await readStaffingContext(scope, server.getTime());
      writeMember(scope, { ...startMembership(member, context), active: true });
    }
  });
}
