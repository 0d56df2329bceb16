import { deleteAuthAccount } from '../accounts/auth-accounts';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { deleteDocuments } from '../retention/delete-documents';
import { eraseLocationHistory } from './erase-location-history';

const COLLECTIONS_DELETED_WITH_ACCOUNT = [
  'PushMessage',
  'RouteView',
  'TimeEntry',
  'TrackingSession',
];

/** These have the user's id as their document id. */
const DOCUMENTS_DELETED_WITH_ACCOUNT = ['DeviceStatus', 'PushDevice'];

async function withdrawConsents(server: Server, userId: string): Promise<void> {
  const { docs } = await getCollection(server.firestore, 'Consent')
    .where('userId', '==', userId)
    .where('withdrawnAt', '==', null)
    .get();
  const withdrawnAt = new Date(server.getTime());
  await Promise.all(docs.map(({ ref }) => ref.update({ withdrawnAt })));
}

/** User, Attendance and Correction stay for payroll, and Consent as the record of what was agreed. */
export async function eraseAccount(
  server: Server,
  userId: string,
): Promise<void> {
  const { firestore } = server;
  await deleteAuthAccount(server.auth, userId);
  await withdrawConsents(server, userId);
  await eraseLocationHistory(server, userId);
  await Promise.all([
    ...COLLECTIONS_DELETED_WITH_ACCOUNT.map(name =>
      deleteDocuments(firestore.collection(name).where('userId', '==', userId)),
    ),
    ...DOCUMENTS_DELETED_WITH_ACCOUNT.map(name =>
      firestore.collection(name).doc(userId).delete(),
    ),
    deleteDocuments(
      getCollection(firestore, 'Invite').where('usedBy', '==', userId),
    ),
  ]);
}
