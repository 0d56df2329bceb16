// While the toggle is on, keeps the phone informed of changes made elsewhere.
import type { TrackingSession } from '../../../domain/schemas/tracking';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { Device } from '../device/device';
import { toFailure } from '../firebase/failures';
import type { Unsubscribe } from '../observable';
import type { RequestRunner } from '../sync/request-runner';
import type { SyncGateway } from '../sync/sync-gateway';
import type { TrackingDecision } from './decide-tracking';

export const POLL_INTERVAL_MS = 15 * MINUTE_MS;

interface MonitorDependencies {
  device: Device;
  gateway: SyncGateway;
  requests: RequestRunner;
  refreshProfile: () => Promise<void>;
  /** Receives the user's sessions of the current work date, from every phone. */
  onSessions: (sessions: TrackingSession[]) => void;
}

export function createServerMonitor({
  device: { connectivityMonitor, foregroundMonitor, crashReporter },
  gateway,
  requests,
  refreshProfile,
  onSessions,
}: MonitorDependencies) {
  let lastPollTime = -Infinity;
  let listenedWorkDate: string | null = null;
  let stopListening: Unsubscribe | null = null;

  /** The next poll follows a network failure, so only other errors are reported. */
  function reportError(error: unknown): void {
    if (toFailure(error).reason === 'unexpected') {
      crashReporter.recordError(error, 'check server');
    }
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

  async function pollServer(workDate: string | null): Promise<void> {
    await requests.run(refreshProfile);
    if (workDate !== null) {
      onSessions(await requests.run(() => gateway.readSessions(workDate)));
    }
  }

  return {
    /** Listens in the foreground, as the session service does, and polls in the background. */
    update({ state, currentShift, now }: TrackingDecision): void {
      const isActive = state.kind !== 'off' && connectivityMonitor.getValue();
      const isForeground = foregroundMonitor.getValue();
      const workDate = currentShift?.workDate ?? null;
      listenTo(isActive && isForeground ? workDate : null);

      // The absolute value keeps polls going after the clock is set back.
      const isPollDue = Math.abs(now - lastPollTime) >= POLL_INTERVAL_MS;
      if (isActive && !isForeground && isPollDue) {
        lastPollTime = now;
        pollServer(workDate).catch(reportError);
      }
    },
    dispose: () => listenTo(null),
  };
}
