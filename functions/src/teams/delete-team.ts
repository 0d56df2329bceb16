import type { CallableRequest } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import type { User } from '../../../domain/schemas/user';
import { queryOpenInvites } from '../invites/invite-documents';
import { writeMember } from '../members/member-documents';
import { setTeam } from '../members/membership';
import { readSettings, readTeam } from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import type { Server } from '../platform/server';
import {
  readNextRevisionTimes,
  writeSettings,
} from '../settings/write-settings';
import { getTeamReference, readTeamMembers } from './team-documents';
import { applyTeamHours } from './team-hours';

/** A team without active members is empty. Its former members and open invites lose the team. */
export function deleteTeam(
  server: Server,
  caller: User,
  { teamId }: CallableRequest<'deleteTeam'>,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const { transaction } = scope;
    await readTeam(scope, teamId);
    const members = await readTeamMembers(scope, teamId);
    if (members.some(member => member.active)) {
      throw new DomainError('teamNotEmpty');
    }
    const settings = await readSettings(scope);
    const next = applyTeamHours(settings, teamId, null);
    const now = server.getTime();
    const times = await readNextRevisionTimes(scope, now, next, teamId);
    const invites = await transaction.get(
      queryOpenInvites(scope).where('teamId', '==', teamId),
    );

    transaction.delete(getTeamReference(scope, teamId));
    for (const member of members) {
      writeMember(scope, setTeam(member, null, settings));
    }
    for (const invite of invites.docs) {
      transaction.update(invite.ref, { teamId: null });
    }
    if (teamId in settings.teamHours) {
      writeSettings(scope, next, times);
    }
  });
}
