import { deleteAuthAccount } from '../accounts/auth-accounts';
import { getPointCollection } from '../ingestion/location-collections';
import { queryOpenInvites } from '../invites/invite-documents';
import { queryMembers } from '../members/member-documents';
import { readDocuments } from '../platform/read-documents';
import type { Server } from '../platform/server';
import { deleteDocuments } from '../retention/delete-documents';

/**
 * Deletes every account and document of an organisation whose members have lost
 * access already. A User goes after its account and points, so a rerun finds what is left.
 */
export async function eraseOrganisation(
  { firestore, auth }: Server,
  orgId: string,
): Promise<void> {
  const scope = { firestore, orgId };
  for (const invite of await readDocuments(scope, queryOpenInvites(scope))) {
    await deleteAuthAccount(auth, invite.reservedUserId);
  }
  const members = await queryMembers(scope).select().get();
  for (const { id, ref } of members.docs) {
    await deleteAuthAccount(auth, id);
    await deleteDocuments(getPointCollection(firestore, id));
    await ref.delete();
  }
  // Every other document of the organisation has it as its id or as its `orgId`.
  for (const collection of await firestore.listCollections()) {
    await collection.doc(orgId).delete();
    await deleteDocuments(collection.where('orgId', '==', orgId));
  }
}
