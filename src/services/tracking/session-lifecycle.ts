// Opens and ends TrackingSession documents to match a decision.
import type {
  EndReason,
  TrackingSession,
} from '../../../domain/schemas/tracking';
import { MINUTE_MS } from '../../../domain/time/durations';
import { isRecordingState, type TrackingDecision } from './decide-tracking';
import type { OffReason } from './tracking-contract';
import {
  getOpenSession,
  getSessionLastPoint,
  type UserStorage,
} from './user-storage';

/** A restart this soon after the last point continues the session. */
const RESUME_WINDOW_MS = 15 * MINUTE_MS;

/** A clock that is set back further starts a new session, whose points follow the new time. */
const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;

const END_REASONS: Record<OffReason, EndReason> = {
  user: 'user',
  consentRequired: 'consentWithdrawn',
  consentWithdrawn: 'consentWithdrawn',
  consentOutdated: 'consentWithdrawn',
  permissionMissing: 'permissionLost',
  otherPhone: 'interrupted',
  queueFull: 'interrupted',
};

function saveSession(storage: UserStorage, session: TrackingSession): void {
  storage.outbox.put({ collection: 'TrackingSession', document: session });
  storage.state.update({ session });
}

/** Ends the open session, no later than its shift and no earlier than its last point. */
export function endSession(
  storage: UserStorage,
  endReason: EndReason,
  time: number,
): void {
  const session = getOpenSession(storage);
  if (session !== null) {
    const endedAt = Math.max(
      Math.min(time, storage.state.get().sessionShiftEnd),
      getSessionLastPoint(storage)?.position.ts ?? session.startedAt,
    );
    saveSession(storage, { ...session, endedAt, endReason });
  }
}

/** Null when `decision` lets `session` continue. */
function findEndReason(
  session: TrackingSession,
  { state, stored, consent, workDate, now }: TrackingDecision,
): EndReason | null {
  const isInterruptedEarly = now < stored.sessionShiftEnd;
  switch (state.kind) {
    case 'off':
      return isInterruptedEarly ? END_REASONS[state.reason] : 'workEnd';
    case 'waitingForPermission':
      return isInterruptedEarly ? 'permissionLost' : 'workEnd';
    case 'paused':
      return state.reason === 'break' || state.reason === 'dayOff'
        ? 'user'
        : 'workEnd';
    default:
      if (session.workDate !== workDate) {
        return 'workEnd';
      }
      return session.consentId === consent?.id ? null : 'consentWithdrawn';
  }
}

function endSessionIfDue(
  storage: UserStorage,
  session: TrackingSession,
  decision: TrackingDecision,
): void {
  const { now, isRestart, blocker } = decision;
  const lastActivityTime =
    getSessionLastPoint(storage)?.recordedAt ?? session.startedAt;
  const idleMs = now - lastActivityTime;
  const isLateRestart = isRestart && idleMs > RESUME_WINDOW_MS;

  if (isLateRestart || idleMs < -MAX_CLOCK_CORRECTION_MS) {
    // Android kills the process when a permission is revoked.
    const isRevoked = blocker !== null && blocker !== 'consent';
    const endReason = isRevoked ? 'permissionLost' : 'interrupted';
    endSession(storage, endReason, session.startedAt);
    return;
  }
  const endReason = findEndReason(session, decision);
  if (endReason !== null) {
    endSession(storage, endReason, now);
  }
}

/** Afterwards, a session is open exactly when `decision` allows recording. */
export function updateSession(
  storage: UserStorage,
  decision: TrackingDecision,
  ids: { deviceId: string; createId: () => string },
): void {
  const { state, consent, currentShift, profile, now } = decision;
  const session = getOpenSession(storage);
  if (session !== null) {
    endSessionIfDue(storage, session, decision);
  }
  if (!isRecordingState(state) || consent === null || currentShift === null) {
    return;
  }
  if (storage.state.get().sessionShiftEnd !== currentShift.end) {
    storage.state.update({ sessionShiftEnd: currentShift.end });
  }
  if (getOpenSession(storage) === null) {
    const { id: userId, orgId } = profile.user;
    saveSession(storage, {
      id: `${userId}_${ids.createId()}`,
      orgId,
      userId,
      consentId: consent.id,
      deviceId: ids.deviceId,
      workDate: currentShift.workDate,
      startedAt: now,
      endedAt: null,
      endReason: null,
    });
  }
}

/** True when another phone began one of `sessions` after this phone last took its turn. */
export function hasLaterSession(
  { state }: UserStorage,
  sessions: readonly TrackingSession[],
): boolean {
  const { deviceId, session: ownSession, toggledOnAt } = state.get();
  const ownStart =
    ownSession !== null &&
    sessions.some(({ workDate }) => workDate === ownSession.workDate)
      ? Math.max(ownSession.startedAt, toggledOnAt)
      : toggledOnAt;
  // Two phones can resume at the same instant, and exactly one must give way.
  return sessions.some(
    other =>
      other.deviceId !== deviceId &&
      (other.startedAt > ownStart ||
        (other.startedAt === ownStart && other.deviceId > (deviceId ?? ''))),
  );
}
