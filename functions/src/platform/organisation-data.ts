// Reads that several handlers share. Each takes part in `transaction` when it is given one.
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { DomainError, type ErrorReason } from '../../../domain/errors';
import type { Organisation, Team } from '../../../domain/schemas/organisation';
import type { Settings } from '../../../domain/schemas/settings';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from './collections';

export interface OrganisationScope {
  firestore: Firestore;
  orgId: string;
  transaction?: Transaction;
}

/** A document of another organisation fails like a missing one, so that ids reveal nothing. */
export async function readOwnDocument<Document extends { orgId: string }>(
  { orgId, transaction }: OrganisationScope,
  reference: DocumentReference<Document>,
  missingReason: ErrorReason,
): Promise<Document> {
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  const document = snapshot.data();
  if (document?.orgId !== orgId) {
    throw new DomainError(missingReason);
  }
  return document;
}

export function readOrganisation(
  scope: OrganisationScope,
): Promise<Organisation> {
  const organisations = getCollection(scope.firestore, 'Organisation');
  return readOwnDocument(scope, organisations.doc(scope.orgId), 'forbidden');
}

export function readSettings(scope: OrganisationScope): Promise<Settings> {
  const settings = getCollection(scope.firestore, 'Settings');
  return readOwnDocument(scope, settings.doc(scope.orgId), 'forbidden');
}

export function readMember(
  scope: OrganisationScope,
  userId: string,
): Promise<User> {
  const users = getCollection(scope.firestore, 'User');
  return readOwnDocument(scope, users.doc(userId), 'memberNotFound');
}

export function readTeam(
  scope: OrganisationScope,
  teamId: string,
): Promise<Team> {
  const teams = getCollection(scope.firestore, 'Team');
  return readOwnDocument(scope, teams.doc(teamId), 'teamNotFound');
}
