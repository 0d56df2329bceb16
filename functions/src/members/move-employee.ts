import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import type { User } from '../../../domain/schemas/user';
import { readMember, readTeam } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import { writeMember } from './member-documents';
import { assertActive } from './member-guards';
import { moveToTeam, readStaffingContext } from './membership';

export function moveEmployee(
  server: Server,
  caller: User,
  { userId, teamId }: CallableRequest<'moveEmployee'>,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const member = await readMember(scope, userId);
    assertActive(member);
    if (member.role === 'admin') {
      throw new DomainError('memberIsAdmin');
    }
    if (member.teamId === teamId) {
      return;
    }
    const team = teamId === null ? null : await readTeam(scope, teamId);
    const context = await readStaffingContext(scope, server.getTime());
    writeMember(scope, moveToTeam(member, team, context));
  });
}
