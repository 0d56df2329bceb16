import type { CallableRequest } from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { Team } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { writeMember } from '../members/member-documents';
import { getCollection } from '../platform/collections';
import {
  readTeam,
  type OrganisationScope,
} from '../platform/organisation-data';
import { runOrganisationTransaction } from '../platform/organisation-transaction';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { getTeamReference, readTeamMembers } from './team-documents';

function readTeams(scope: OrganisationScope): Promise<Team[]> {
  const teams = getCollection(scope.firestore, 'Team');
  return readDocuments(scope, teams.where('orgId', '==', scope.orgId));
}

function assertUniqueName({ id, name }: Team, teams: readonly Team[]): void {
  const isTaken = teams.some(
    team => team.id !== id && team.name.toLowerCase() === name.toLowerCase(),
  );
  if (isTaken) {
    throw new DomainError('teamNameTaken', 'name');
  }
}

function applyTeamName(member: User, { id, name }: Team): User {
  return {
    ...member,
    teamName: name,
    membershipPeriods: member.membershipPeriods.map(period =>
      period.teamId === id ? { ...period, teamName: name } : period,
    ),
  };
}

export function createTeam(
  server: Server,
  caller: User,
  { name }: CallableRequest<'createTeam'>,
): Promise<CallableResponse<'createTeam'>> {
  return runOrganisationTransaction(server, caller, async scope => {
    const teams = await readTeams(scope);
    if (teams.length >= LIMITS.teamsPerOrganisation) {
      throw new DomainError('teamLimitReached');
    }
    const reference = getCollection(scope.firestore, 'Team').doc();
    const team = { id: reference.id, orgId: scope.orgId, name };
    assertUniqueName(team, teams);
    scope.transaction.create(reference, team);
    return { teamId: team.id };
  });
}

/** People who have left the team keep the name that it had then. */
export function renameTeam(
  server: Server,
  caller: User,
  { teamId, name }: CallableRequest<'renameTeam'>,
): Promise<void> {
  return runOrganisationTransaction(server, caller, async scope => {
    const team = { ...(await readTeam(scope, teamId)), name };
    assertUniqueName(team, await readTeams(scope));
    for (const member of await readTeamMembers(scope, teamId)) {
      writeMember(scope, applyTeamName(member, team));
    }
    scope.transaction.set(getTeamReference(scope, teamId), team);
  });
}
