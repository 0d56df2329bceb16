// A lost trigger event is repaired by the date's next upload. After the date's
// last upload, this job does it.
import type { Firestore } from 'firebase-admin/firestore';
import { instantSchema } from '../../../domain/schemas/primitives';
import { DAY_MS } from '../../../domain/time/durations';
import { getCollection } from '../platform/collections';
import { runForMembers } from '../platform/organisation-jobs';
import type { Server } from '../platform/server';
import type { PushSender } from '../push/push-sender';
import { handleStatusWrite } from './handle-status-write';
import {
  getDailyRouteCollection,
  getPointCollection,
} from './location-collections';

/** Twice the job's period, so that one missed run leaves no gap. */
const RECENT_UPLOAD_MS = 2 * DAY_MS;

async function listRecentUploaderIds(
  { firestore, getTime }: Server,
  orgId: string,
): Promise<string[]> {
  const { docs } = await getCollection(firestore, 'DeviceStatus')
    .where('orgId', '==', orgId)
    .select('updatedAt')
    .get();
  const cutoff = getTime() - RECENT_UPLOAD_MS;
  return docs
    .filter(
      doc => (instantSchema.safeParse(doc.get('updatedAt')).data ?? 0) > cutoff,
    )
    .map(({ id }) => id);
}

/** True when the person's routes do not account for all of their points. */
async function hasUnprocessedPoints(
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  const [points, routes] = await Promise.all([
    getPointCollection(firestore, userId).count().get(),
    getDailyRouteCollection(firestore)
      .where('userId', '==', userId)
      .select('rawPointCount')
      .get(),
  ]);
  const processedCount = routes.docs.reduce(
    (sum, route) => sum + Number(route.get('rawPointCount')),
    0,
  );
  return points.data().count !== processedCount;
}

/** The work dates that have points, at one read each. */
async function listWorkDates(
  firestore: Firestore,
  userId: string,
): Promise<string[]> {
  const workDates: string[] = [];
  for (;;) {
    const { docs } = await getPointCollection(firestore, userId)
      .where('workDate', '>', workDates.at(-1) ?? '')
      .orderBy('workDate')
      .select('workDate')
      .limit(1)
      .get();
    const [point] = docs;
    if (point === undefined) {
      return workDates;
    }
    workDates.push(point.get('workDate') as string);
  }
}

/** Processes what the trigger missed of everyone who uploaded recently, whatever its work date. */
export async function repairUploads(
  server: Server,
  pushSender: PushSender,
  orgId: string,
): Promise<void> {
  const { firestore, getTime } = server;
  const now = getTime();
  const userIds = await listRecentUploaderIds(server, orgId);
  await runForMembers(userIds, async userId => {
    if (await hasUnprocessedPoints(firestore, userId)) {
      for (const workDate of await listWorkDates(firestore, userId)) {
        const upload = { orgId, workDate, sentAt: now, updatedAt: now };
        await handleStatusWrite(server, pushSender, userId, upload);
      }
    }
  });
}
