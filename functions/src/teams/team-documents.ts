import type { DocumentReference } from 'firebase-admin/firestore';
import type { Team } from '../../../domain/schemas/organisation';
import type { User } from '../../../domain/schemas/user';
import { queryMembers } from '../members/member-documents';
import { getCollection } from '../platform/collections';
import type { OrganisationScope } from '../platform/organisation-data';
import { readDocuments } from '../platform/read-documents';

export function getTeamReference(
  { firestore }: OrganisationScope,
  teamId: string,
): DocumentReference<Team> {
  return getCollection(firestore, 'Team').doc(teamId);
}

/** Includes deactivated members, who return to their team on reactivation. */
export function readTeamMembers(
  scope: OrganisationScope,
  teamId: string,
): Promise<User[]> {
  return readDocuments(
    scope,
    queryMembers(scope).where('teamId', '==', teamId),
  );
}
