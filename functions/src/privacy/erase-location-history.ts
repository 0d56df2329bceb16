import { instantSchema } from '../../../domain/schemas/primitives';
import { getPointCollection } from '../ingestion/location-collections';
import { clearPosition } from '../members/member-documents';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { deleteDocuments } from '../retention/delete-documents';

// DailyRoute goes last: without it, the next upload writes its stops and events anew.
const DERIVED_COLLECTIONS = ['Stop', 'GeofenceEvent', 'DailyRoute'];

/**
 * Sets and returns `User.erasedBefore`, from which on the rules refuse earlier
 * points and ingestion ignores them. It also covers points from a clock that is ahead.
 */
function markErased(server: Server, userId: string): Promise<number> {
  const { firestore } = server;
  const userReference = getCollection(firestore, 'User').doc(userId);
  const now = server.getTime();
  const futurePointsQuery = getPointCollection(firestore, userId)
    .where('ts', '>', new Date(now))
    .orderBy('ts')
    .select('ts');
  return firestore.runTransaction(async transaction => {
    const user = (await transaction.get(userReference)).data();
    const newestPoint = (await transaction.get(futurePointsQuery)).docs.at(-1);
    const erasedBefore = Math.max(
      now,
      user?.erasedBefore ?? 0,
      instantSchema.safeParse(newestPoint?.get('ts')).data ?? 0,
    );
    if (user !== undefined) {
      transaction.update(userReference, {
        erasedBefore: new Date(erasedBefore),
      });
    }
    return erasedBefore;
  });
}

/** Deletes everything that tells where the person has been. Attendance has no position and stays. */
export async function eraseLocationHistory(
  server: Server,
  userId: string,
): Promise<void> {
  const { firestore } = server;
  const erasedBefore = await markErased(server, userId);
  await clearPosition(firestore, userId);
  for (const name of DERIVED_COLLECTIONS) {
    await deleteDocuments(
      firestore.collection(name).where('userId', '==', userId),
    );
  }
  await deleteDocuments(
    getPointCollection(firestore, userId).where(
      'ts',
      '<',
      new Date(erasedBefore + 1),
    ),
    'ts',
  );
  await deleteDocuments(
    getCollection(firestore, 'PushMessage').where(
      'subjectUserId',
      '==',
      userId,
    ),
  );
}
