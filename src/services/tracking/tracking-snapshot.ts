// What the engine tells the person's screens and the admin's map.
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import { isTooFarAhead } from '../../../domain/sampling/point-conditions';
import type { BatteryReading } from '../device/device';
import type { Profile } from '../session/session-state';
import type { StatusReport } from '../sync/sync-gateway';
import { getEffectiveConsent, type TrackingDecision } from './decide-tracking';
import { isPointAllowed } from './restrictions';
import { listTimeEntries } from './time-entries';
import type { SyncSnapshot, TrackingSnapshot } from './tracking-contract';
import type { UserStorage } from './user-storage';

function buildSyncSnapshot({ queue, outbox }: UserStorage): SyncSnapshot {
  const reason = queue.getRejection() ?? outbox.getRejection();
  return {
    pendingPointCount: queue.getPendingCount(),
    pendingRecordCount: outbox.getPendingCount(),
    rejection: reason && {
      pointCount: queue.getRejectedCount(),
      recordCount: outbox.getRejectedCount(),
      reason,
    },
    isQueueFull: queue.isFull(),
  };
}

export function buildSnapshot(
  storage: UserStorage,
  decision: TrackingDecision,
  battery: BatteryReading | null,
  route: RecordedRoute | null,
): TrackingSnapshot {
  const { isToggleOn, session } = storage.state.get();
  return {
    state: decision.state,
    isToggleOn,
    blocker: decision.blocker,
    permissions: decision.permissions,
    consent: decision.consent,
    consentStatus: decision.consentStatus,
    currentShift: decision.currentShift,
    nextShift: decision.nextShift,
    workDate: decision.workDate,
    route,
    timeEntries: listTimeEntries(storage, decision.workDate),
    suspension: decision.suspension,
    lastFix: storage.sampling.get().lastPoint?.position ?? null,
    stoppedAt: session?.endedAt ?? null,
    battery,
    sync: buildSyncSnapshot(storage),
  };
}

/** The newest point, unless the rules would deny it as a position. */
function findSharedPoint(storage: UserStorage, profile: Profile, now: number) {
  const { lastPoint } = storage.sampling.get();
  const consent = getEffectiveConsent(profile, storage.state.get());
  if (lastPoint === null || consent?.withdrawnAt !== null) {
    return null;
  }
  const { consentId, position } = lastPoint;
  return consentId === consent.id &&
    isPointAllowed(storage, profile, { consentId, ts: position.ts }) &&
    !isTooFarAhead(position.ts, now)
    ? lastPoint
    : null;
}

export function buildStatusReport(context: {
  storage: UserStorage;
  profile: Profile;
  deviceId: string;
  battery: BatteryReading | null;
  now: number;
}): Omit<StatusReport, 'workDate'> {
  const { storage, profile, deviceId, battery, now } = context;
  const { reportedState, session } = storage.state.get();
  const sharedPoint = findSharedPoint(storage, profile, now);
  return {
    orgId: profile.user.orgId,
    userId: profile.user.id,
    deviceId,
    state: reportedState,
    position: sharedPoint?.position ?? null,
    consentId: sharedPoint?.consentId ?? null,
    battery: battery?.percent ?? null,
    sessionStartedAt:
      session === null || isTooFarAhead(session.startedAt, now)
        ? null
        : session.startedAt,
    sentAt: now,
  };
}
