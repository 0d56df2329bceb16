// Stands in for the demo employees' phones. The real ingestion code derives every result.
import { getBearingDeg } from '../../domain/geo/coordinate';
import type {
  DeviceStatus,
  TrackingSession,
} from '../../domain/schemas/tracking';
import type { User } from '../../domain/schemas/user';
import { listDates } from '../../domain/time/calendar-date';
import { MINUTE_MS } from '../../domain/time/durations';
import type { Shift } from '../../domain/time/shift';
import { toLocalDate } from '../../domain/time/time-zone';
import { createShiftLookup } from '../../domain/time/work-schedule';
import { getPointCollection } from '../../functions/src/ingestion/location-collections';
import { processUpload } from '../../functions/src/ingestion/process-upload';
import { getCollection } from '../../functions/src/platform/collections';
import type { Server } from '../../functions/src/platform/server';
import type { PushSender } from '../../functions/src/push/push-sender';
import { planDay, type PlannedPoint } from './day-plan';
import { withTime, type Demo } from './demo';
import { EMPLOYEE_KEYS, type EmployeeKey } from './demo-people';

const DEVICE_ID = 'demo-phone';

/** A plan that ends this long before its shift means that the person switched off. */
const EARLY_END_MS = 15 * MINUTE_MS;

interface Upload {
  session: TrackingSession;
  /** The session's points so far, of which `newPoints` are the last. */
  points: PlannedPoint[];
  newPoints: PlannedPoint[];
}

export function getDemoConsentId(user: User): string {
  return `${user.id}_consent1`;
}

/** Uploads what each employee has recorded since their last upload, up to the server's time. */
export async function uploadDuePoints(
  server: Server,
  pushSender: PushSender,
  demo: Demo,
): Promise<void> {
  await Promise.all(
    EMPLOYEE_KEYS.map(key => uploadForEmployee(server, pushSender, demo, key)),
  );
}

async function uploadForEmployee(
  server: Server,
  pushSender: PushSender,
  { organisation, settings, employees, calendar }: Demo,
  key: EmployeeKey,
): Promise<void> {
  const user = employees[key];
  const statuses = getCollection(server.firestore, 'DeviceStatus');
  const status = (await statuses.doc(user.id).get()).data();
  if (!user.active || (status && !isScripted(status))) {
    return;
  }

  const now = server.getTime();
  const uploadedUntil = status?.position?.ts ?? organisation.createdAt;
  const uploads = listDates({
    startDate: toLocalDate(uploadedUntil, organisation.timeZone),
    endDate: toLocalDate(now, organisation.timeZone),
  })
    .map(createShiftLookup({ organisation, user, settings }))
    .filter(shift => shift !== null)
    .map(shift => {
      const plan = planDay({ key, shift, calendar });
      const points = plan.filter(({ ts }) => ts <= now);
      const newPoints = points.filter(({ ts }) => ts > uploadedUntil);
      const session = buildSession(user, shift, plan, now);
      return { session, points, newPoints };
    })
    .filter(({ newPoints }) => newPoints.length > 0);

  for (const upload of uploads) {
    await storeUpload(server, pushSender, upload);
  }
  const latestStatus = uploads.flatMap(buildStatuses).at(-1);
  if (latestStatus !== undefined) {
    await statuses.doc(user.id).set(latestStatus);
  }
}

/** False once the person has used another phone or withdrawn their consent. */
function isScripted({ deviceId, position }: DeviceStatus): boolean {
  return deviceId === DEVICE_ID && position !== null;
}

function buildSession(
  user: User,
  shift: Shift,
  plan: PlannedPoint[],
  now: number,
): TrackingSession {
  const lastTs = plan.at(-1)?.ts ?? shift.start;
  const endReason = lastTs < shift.end - EARLY_END_MS ? 'user' : 'workEnd';
  return {
    id: `${user.id}_${shift.workDate}`,
    orgId: user.orgId,
    userId: user.id,
    consentId: getDemoConsentId(user),
    deviceId: DEVICE_ID,
    workDate: shift.workDate,
    startedAt: plan[0]?.ts ?? shift.start,
    endedAt: lastTs <= now ? lastTs : null,
    endReason: lastTs <= now ? endReason : null,
  };
}

async function storeUpload(
  server: Server,
  pushSender: PushSender,
  { session, newPoints }: Upload,
): Promise<void> {
  const { firestore } = server;
  const { id: sessionId, orgId, userId, consentId, workDate } = session;
  const points = getPointCollection(firestore, userId);
  const batch = firestore.batch();
  batch.set(
    getCollection(firestore, 'TrackingSession').doc(sessionId),
    session,
  );
  for (const point of newPoints) {
    const id = `${sessionId}_${point.ts}`;
    batch.set(points.doc(id), {
      ...point,
      id,
      orgId,
      userId,
      sessionId,
      consentId,
      workDate,
      mocked: false,
    });
  }
  await batch.commit();

  const sentAt = session.endedAt ?? server.getTime();
  await processUpload(withTime(server, sentAt), pushSender, {
    orgId,
    userId,
    workDate,
    sentAt,
    updatedAt: sentAt,
  });
}

/** The status after `upload`, or none when it has no point. */
function buildStatuses({ session, points }: Upload): DeviceStatus[] {
  const [last, previous] = points.slice(-2).reverse();
  if (last === undefined) {
    return [];
  }
  const { ts, lat, lng, accuracyM, battery, stationary } = last;
  const bearingDeg = previous ? getBearingDeg(previous, last) : null;
  const openState = stationary ? 'stationary' : 'tracking';
  const endedState = session.endReason === 'user' ? 'off' : 'paused';
  return [
    {
      orgId: session.orgId,
      userId: session.userId,
      deviceId: DEVICE_ID,
      state: session.endedAt === null ? openState : endedState,
      position: { ts, lat, lng, accuracyM, bearingDeg },
      consentId: session.consentId,
      battery,
      sessionStartedAt: session.startedAt,
      // `storeUpload` has processed the points, so the trigger has nothing to do.
      workDate: null,
      sentAt: ts,
      updatedAt: ts,
    },
  ];
}
