import type { CallableRequest } from '../../../domain/api/requests';
import type { User } from '../../../domain/schemas/user';
import { setClaims } from '../accounts/auth-accounts';
import { readMember } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { clearPosition, writeMember } from './member-documents';
import { assertActive, assertNotLastAdmin } from './member-guards';
import {
  endMembership,
  readStaffingContext,
  setTeam,
  startMembership,
  type StaffingContext,
} from './membership';

/** Admins have no team and no attendance. */
function promoteMember(member: User, context: StaffingContext): User {
  return {
    ...setTeam(endMembership(member, context), null, context.settings),
    role: 'admin',
    alertsReadAt: context.now,
  };
}

function demoteMember(member: User, context: StaffingContext): User {
  return startMembership({ ...member, role: 'employee' }, context);
}

/** Rules and callables read the role from the User document, so it applies at once. */
export async function setMemberRole(
  server: Server,
  caller: User,
  { userId, role }: CallableRequest<'setMemberRole'>,
): Promise<void> {
  await runOrganisationTransaction(server, caller, async scope => {
    const member = await readMember(scope, userId);
    assertActive(member);
    if (member.role === role) {
      return;
    }
    await assertNotLastAdmin(scope, member);
    const context = await readStaffingContext(scope, server.getTime());
    const changeRole = role === 'admin' ? promoteMember : demoteMember;
    writeMember(scope, changeRole(member, context));
  });
  await setClaims(server.auth, { id: userId, orgId: caller.orgId, role });
  if (role === 'admin') {
    await clearPosition(server.firestore, userId);
  }
}
