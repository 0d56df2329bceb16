import type { Firestore, Query } from 'firebase-admin/firestore';
import { getAttendanceId } from '../../../domain/schemas/attendance';
import { dateSchema } from '../../../domain/schemas/primitives';
import {
  getDailyRouteCollection,
  getPointCollection,
  getStopCollection,
  type DayKey,
} from '../ingestion/location-collections';
import { processWorkDate } from '../ingestion/process-upload';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { rethrowIfTransient } from '../platform/transient-errors';
import { deleteDocuments } from './delete-documents';

/** The collections that hold what was computed from points. */
export function listDerivedCollections(firestore: Firestore): Query<unknown>[] {
  return [
    getDailyRouteCollection(firestore),
    getStopCollection(firestore),
    getCollection(firestore, 'GeofenceEvent'),
  ];
}

/** Counts points whose trigger event was lost. A failure that no retry can cure must not keep them past retention. */
async function processRemainingPoints(
  server: Server,
  dayKey: DayKey,
): Promise<void> {
  try {
    await processWorkDate(server, dayKey);
  } catch (error) {
    rethrowIfTransient(error, 'Upload cannot be processed', dayKey);
  }
}

function finalizeAttendance(
  firestore: Firestore,
  { userId, workDate }: DayKey,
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
  { userId, workDate }: DayKey,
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
  server: Server,
  { orgId, userId }: Omit<DayKey, 'workDate'>,
  cutoff: number,
): Promise<void> {
  const { firestore } = server;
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
      const dayKey = { orgId, userId, workDate };
      await processRemainingPoints(server, dayKey);
      await finalizeAttendance(firestore, dayKey);
      await deleteDerivedDocuments(firestore, dayKey);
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
