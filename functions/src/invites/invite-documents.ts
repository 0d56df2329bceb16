import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { DomainError } from '../../../domain/errors';
import type { Invite } from '../../../domain/schemas/invite';
import { getCollection } from '../platform/collections';
import {
  readOwnDocument,
  type OrganisationScope,
} from '../platform/organisation-data';

export function getInviteReference(
  { firestore }: OrganisationScope,
  code: string,
): DocumentReference<Invite> {
  return getCollection(firestore, 'Invite').doc(code);
}

/** An open invite is unused. It may have expired. */
export function queryOpenInvites({
  firestore,
  orgId,
}: OrganisationScope): Query<Invite> {
  return getCollection(firestore, 'Invite')
    .where('orgId', '==', orgId)
    .where('usedBy', '==', null);
}

export async function readOpenInvite(
  scope: OrganisationScope,
  code: string,
): Promise<Invite> {
  const reference = getInviteReference(scope, code);
  const invite = await readOwnDocument(scope, reference, 'inviteNotFound');
  if (invite.usedBy !== null) {
    throw new DomainError('inviteUsed');
  }
  return invite;
}
