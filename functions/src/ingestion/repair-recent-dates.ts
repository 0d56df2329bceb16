// A lost trigger event is repaired by the date's next upload. After the date's
// last upload, this job does it.
import { instantSchema } from '../../../domain/schemas/primitives';
import { addDays, listDates } from '../../../domain/time/calendar-date';
import { DAY_MS } from '../../../domain/time/durations';
import { toLocalDate } from '../../../domain/time/time-zone';
import { getCollection } from '../platform/collections';
import { readOrganisation } from '../platform/organisation-data';
import { runForMembers } from '../platform/organisation-jobs';
import type { Server } from '../platform/server';
import type { PushSender } from '../push/push-sender';
import { handleStatusWrite } from './handle-status-write';

const REPAIRED_DATE_COUNT = 7;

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

/** Processes the latest work dates of everyone who uploaded recently. A date without new points costs no write. */
export async function repairRecentDates(
  server: Server,
  pushSender: PushSender,
  orgId: string,
): Promise<void> {
  const { firestore, getTime } = server;
  const { timeZone } = await readOrganisation({ firestore, orgId });
  const now = getTime();
  const today = toLocalDate(now, timeZone);
  const workDates = listDates({
    startDate: addDays(today, 1 - REPAIRED_DATE_COUNT),
    endDate: today,
  });
  const userIds = await listRecentUploaderIds(server, orgId);
  await runForMembers(userIds, async userId => {
    for (const workDate of workDates) {
      const upload = { orgId, workDate, sentAt: now, updatedAt: now };
      await handleStatusWrite(server, pushSender, userId, upload);
    }
  });
}
