import * as logger from 'firebase-functions/logger';
import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import type { Organisation } from '../../../domain/schemas/organisation';
import { HOUR_MS } from '../../../domain/time/durations';
import { describeError } from '../platform/describe-error';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { formatAlert } from './alert-text';
import type { PushSender } from './push-sender';

/** An older event came from a backlog. It goes to the inbox only. */
const MAX_PUSH_AGE_MS = HOUR_MS;

async function readAdminIds(
  { firestore }: Server,
  orgId: string,
): Promise<string[]> {
  const { docs } = await getCollection(firestore, 'User')
    .where('orgId', '==', orgId)
    .where('role', '==', 'admin')
    .where('active', '==', true)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

/** Pushes the recent alerts among `events` to the organisation's admins. Logs failures and never rejects. */
export async function sendAlerts(
  server: Server,
  pushSender: PushSender,
  { orgId, timeZone }: Organisation,
  events: readonly GeofenceEvent[],
): Promise<void> {
  const alerts = events.filter(
    event => event.isAlert && event.createdAt - event.ts <= MAX_PUSH_AGE_MS,
  );
  if (alerts.length === 0) {
    return;
  }

  function logFailure(error: unknown): void {
    logger.warn('Push delivery failed', { orgId, ...describeError(error) });
  }

  async function sendToAdmin(adminId: string): Promise<void> {
    const language = await pushSender.getLanguage(adminId);
    for (const alert of alerts) {
      const { title, body } = formatAlert(alert, language, timeZone);
      const subject = { userId: alert.userId, ts: alert.ts };
      await pushSender.send(adminId, title, body, subject).catch(logFailure);
    }
  }

  try {
    const adminIds = await readAdminIds(server, orgId);
    await Promise.all(adminIds.map(id => sendToAdmin(id).catch(logFailure)));
  } catch (error) {
    logFailure(error);
  }
}
