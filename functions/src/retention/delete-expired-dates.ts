import type { Firestore, Query } from 'firebase-admin/firestore';
import { getAttendanceId } from '../../../domain/schemas/attendance';
import { dateSchema } from '../../../domain/schemas/primitives';
import {
  getDailyRouteCollection,
  getPointCollection,
  getStopCollection,
} from '../ingestion/location-collections';
import { getCollection } from '../platform/collections';
import { deleteDocuments } from './delete-documents';

/** The collections that hold what was computed from points. */
export function listDerivedCollections(firestore: Firestore): Query<unknown>[] {
  return [
    getDailyRouteCollection(firestore),
    getStopCollection(firestore),
    getCollection(firestore, 'GeofenceEvent'),
  ];
}

function finalizeAttendance(
  firestore: Firestore,
  userId: string,
  workDate: string,
): Promise<void> {
  const reference = getCollection(firestore, 'Attendance').doc(
    getAttendanceId(userId, workDate),
  );
  return firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { finalized: true });
    }
  });
}

async function deleteDerivedDocuments(
  firestore: Firestore,
  userId: string,
  workDate: string,
): Promise<void> {
  await Promise.all(
    listDerivedCollections(firestore).map(collection =>
      deleteDocuments(
        collection
          .where('userId', '==', userId)
          .where('workDate', '==', workDate),
      ),
    ),
  );
}

/**
 * Deletes each of a person's work dates whose first point is before `cutoff`.
 * That point goes last, so that the next run finds a date that this one left unfinished.
 */
export async function deleteExpiredDates(
  firestore: Firestore,
  userId: string,
  cutoff: number,
): Promise<void> {
  const points = getPointCollection(firestore, userId);
  const firstPointQuery = points
    .where('ts', '<', new Date(cutoff))
    .orderBy('ts')
    .select('ts', 'workDate')
    .limit(1);
  for (;;) {
    const [firstPoint] = (await firstPointQuery.get()).docs;
    if (firstPoint === undefined) {
      return;
    }
    const workDate = dateSchema.safeParse(firstPoint.get('workDate')).data;
    if (workDate !== undefined) {
      await finalizeAttendance(firestore, userId, workDate);
      await deleteDerivedDocuments(firestore, userId, workDate);
      await deleteDocuments(
        points
          .where('workDate', '==', workDate)
          .orderBy('ts')
          .startAfter(firstPoint),
        'ts',
      );
    }
    await firstPoint.ref.delete();
  }
}
