import { isValidCoordinate } from '../../../domain/geo/coordinate';
import { isErased } from '../../../domain/sampling/point-conditions';
import { isStationary, keepFix } from '../../../domain/sampling/sampling';
import type { TrackingSession } from '../../../domain/schemas/tracking';
import type { BatteryReading } from '../device/device';
import type { LocationFix } from '../device/location-source';
import type { StoredPoint } from '../sync/point-log';
import type { TrackingDecision } from './decide-tracking';
import {
  getOpenSession,
  getSessionLastPoint,
  type UserStorage,
} from './user-storage';

interface RecordingContext {
  storage: UserStorage;
  decision: TrackingDecision;
  battery: BatteryReading | null;
  createId: () => string;
}

/** The rules' upper bound for `accuracyM` and `speedMps`. */
const MAX_MEASUREMENT = 1e9;

function isMeasurement(value: number | null): boolean {
  return value !== null && value >= 0 && value <= MAX_MEASUREMENT;
}

function isRecordable(
  fix: LocationFix,
  session: TrackingSession,
  { currentShift, profile }: TrackingDecision,
): boolean {
  return (
    isValidCoordinate(fix) &&
    isMeasurement(fix.accuracyM) &&
    currentShift !== null &&
    fix.ts >= Math.max(session.startedAt, currentShift.start) &&
    fix.ts < currentShift.end &&
    !isErased(fix.ts, profile.user.erasedBefore)
  );
}

/** Queues `receivedFix` as a point of the open session. Null when it is dropped. */
export function recordFix(
  { storage, decision, battery, createId }: RecordingContext,
  receivedFix: LocationFix,
): StoredPoint | null {
  // iOS reports fractions of a millisecond, which a Date cannot hold.
  const fix = { ...receivedFix, ts: Math.floor(receivedFix.ts) };
  const session = getOpenSession(storage);
  if (session === null || !isRecordable(fix, session, decision)) {
    return null;
  }
  const { settings } = decision.profile;
  const previous = getSessionLastPoint(storage);
  const sampling = keepFix(previous, fix, settings);
  if (sampling === null) {
    return null;
  }

  const { id: sessionId, consentId, workDate } = session;
  const { ts, lat, lng, accuracyM, speedMps, mocked } = fix;
  const point: StoredPoint = {
    id: createId(),
    sessionId,
    consentId,
    workDate,
    ts,
    lat,
    lng,
    accuracyM,
    speedMps: isMeasurement(speedMps) ? speedMps : null,
    battery: battery?.percent ?? null,
    stationary: isStationary(sampling, settings),
    mocked,
  };
  storage.queue.append(point);
  storage.sampling.update({
    lastPoint: { ...sampling, sessionId, consentId, recordedAt: decision.now },
  });
  if (previous === null) {
    // The marker appears with a session's first point, not an interval later.
    storage.outbox.markStatusChanged();
  }
  return point;
}
