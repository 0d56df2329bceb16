// While the toggle is on, keeps the phone informed of changes made elsewhere.
import type { TrackingSession } from '../../../domain/schemas/tracking';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import type { Device } from '../device/device';
import { reportIfUnexpected } from '../firebase/failures';
import type { Unsubscribe } from '../observable';
import type { SessionService } from '../session/session-contract';
import type { RequestRunner } from '../sync/request-runner';
import type { SyncGateway } from '../sync/sync-gateway';
import { isRecordingState, type TrackingDecision } from './decide-tracking';

// WakeUpReceiver.kt runs a pass within this interval before a pause ends.
export const POLL_INTERVAL_MS = 15 * MINUTE_MS;

/** While nothing is recorded, a poll only finds cancelled time off, which ends a pause early. */
const IDLE_POLL_INTERVAL_MS = 4 * HOUR_MS;

interface MonitorDependencies {
  device: Device;
  gateway: SyncGateway;
  requests: RequestRunner;
  refreshProfile: SessionService['refreshProfile'];
  /** Receives the user's sessions of the current work date, from every phone. */
  onSessions: (sessions: TrackingSession[]) => void;
}

function getPollIntervalMs({
  state,
  currentShift,
  now,
}: TrackingDecision): number {
  const mayRecordSoon =
    state.kind === 'paused'
      ? (state.resumesAt ?? Infinity) - now <= POLL_INTERVAL_MS
      : currentShift !== null;
  return mayRecordSoon ? POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

export function createServerMonitor({
  device: { connectivityMonitor, foregroundMonitor, crashReporter },
  gateway,
  requests,
  refreshProfile,
  onSessions,
}: MonitorDependencies) {
  let lastPollTime = -Infinity;
  let lastPoll = Promise.resolve();
  let fullyReadWorkDate: string | null = null;
  let listenedWorkDate: string | null = null;
  let stopListening: Unsubscribe | null = null;

  function reportError(error: unknown): void {
    reportIfUnexpected(crashReporter, error, 'check server');
  }

  function listenTo(workDate: string | null): void {
    if (workDate !== listenedWorkDate) {
      stopListening?.();
      listenedWorkDate = workDate;
      stopListening =
        workDate === null
          ? null
          : gateway.createSessionSource(workDate)(onSessions, reportError);
    }
  }

  /**
   * While recording, the rules deny the first upload after a withdrawal, and
   * Settings signals a change of holidays. So only the first poll of a work
   * date asks for the whole profile.
   */
  async function pollServer(
    workDate: string | null,
    isRecording: boolean,
  ): Promise<void> {
    const scope =
      isRecording && workDate === fullyReadWorkDate ? 'userAndSettings' : 'all';
    await requests.run(() => refreshProfile(scope));
    fullyReadWorkDate = workDate;
    if (workDate !== null) {
      onSessions(await requests.run(() => gateway.readSessions(workDate)));
    }
  }

  return {
    /** Listens in the foreground, as the session service does, and polls in the background. */
    update(decision: TrackingDecision): void {
      const { state, currentShift, now } = decision;
      const isActive = state.kind !== 'off' && connectivityMonitor.getValue();
      const isForeground = foregroundMonitor.getValue();
      const workDate = currentShift?.workDate ?? null;
      listenTo(isActive && isForeground ? workDate : null);

      // The absolute value keeps polls going after the clock is set back.
      const isPollDue =
        Math.abs(now - lastPollTime) >= getPollIntervalMs(decision);
      if (isActive && !isForeground && isPollDue) {
        lastPollTime = now;
        lastPoll = pollServer(workDate, isRecordingState(state)).catch(
          reportError,
        );
      }
    },
    /** Resolves on success and on failure. */
    waitForPoll: () => lastPoll,
    dispose: () => listenTo(null),
  };
}
