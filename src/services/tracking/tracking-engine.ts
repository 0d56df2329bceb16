// One signed-in employee's engine. Every cause of change ends in `reconcile`.
import type { EndReason } from '../../../domain/schemas/tracking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import type { LocationFix } from '../device/location-source';
import type { Unsubscribe } from '../observable';
import { createDayRoute } from './day-route';
import type { TrackingDecision } from './decide-tracking';
import type { EngineContext } from './engine-context';
import { runPass } from './engine-pass';
import { createEngineSync } from './engine-sync';
import { applyProfileRestrictions } from './restrictions';
import { createServerMonitor, POLL_INTERVAL_MS } from './server-monitor';
import { endSession, hasLaterSession } from './session-lifecycle';
import type { TrackingSnapshot } from './tracking-contract';
import { buildSnapshot } from './tracking-snapshot';

interface EngineCallbacks {
  /** Runs `task` in the service's task queue, and reports its failure. */
  enqueueTask: (task: () => Promise<void> | void) => void;
  publish: (snapshot: TrackingSnapshot) => void;
}

export type TrackingEngine = ReturnType<typeof createTrackingEngine>;

const SYNCED_POINT_LIFETIME_MS = 2 * DAY_MS;
const PURGE_INTERVAL_MS = HOUR_MS;

/** The phone sends no event when a permission returns or the battery level changes. */
const SHORT_RECHECK_MS = MINUTE_MS;

/** The delay until the next instant at which time alone can change the state. */
function getRecheckDelayMs(
  { device, breakMenuEndsAt }: EngineContext,
  { now, state, currentShift, nextShift, suspension }: TrackingDecision,
): number {
  const maxDelayMs =
    device.foregroundMonitor.getValue() || state.kind === 'waitingForPermission'
      ? SHORT_RECHECK_MS
      : POLL_INTERVAL_MS;
  const delaysMs = [
    currentShift?.end,
    nextShift?.start,
    suspension?.endsAt,
    breakMenuEndsAt,
  ].map(time => (time !== undefined && time > now ? time - now : Infinity));
  return Math.min(maxDelayMs, ...delaysMs);
}

export function createTrackingEngine(
  context: EngineContext,
  { enqueueTask, publish }: EngineCallbacks,
) {
  const { device, storage } = context;
  const dayRoute = createDayRoute(storage.queue);
  let lastDecision: TrackingDecision | null = null;
  let lastPurgeTime = -Infinity;
  let cancelRecheck: Unsubscribe | undefined;

  const sync = createEngineSync(context, () => enqueueTask(publishSnapshot));
  const monitor = createServerMonitor({
    ...context,
    onSessions: sessions =>
      enqueueTask(async () => {
        const isActive = !context.isDisposed && storage.state.get().isToggleOn;
        if (isActive && hasLaterSession(storage, sessions)) {
          storage.state.update({ isReplacedByOtherPhone: true });
          await reconcile();
        }
      }),
  });

  /** The last point goes too, so that DeviceStatus never repeats an expired position. */
  function purgeBefore(time: number): void {
    const { lastPoint } = storage.sampling.get();
    storage.queue.purgeSynced(time);
    if (lastPoint !== null && lastPoint.position.ts < time) {
      storage.sampling.update({ lastPoint: null });
    }
  }

  function purgeIfDue(now: number): void {
    if (Math.abs(now - lastPurgeTime) >= PURGE_INTERVAL_MS) {
      lastPurgeTime = now;
      purgeBefore(now - SYNCED_POINT_LIFETIME_MS);
      void sync.purgeRejected();
    }
  }

  function publishSnapshot(): void {
    if (lastDecision === null || context.isDisposed) {
      return;
    }
    const route = dayRoute.getRoute(
      lastDecision.workDate,
      context.profile.settings.stationaryMin,
      device.foregroundMonitor.getValue(),
    );
    publish(buildSnapshot(storage, lastDecision, context.battery, route));
  }

  function startUpload(decision: TrackingDecision, isUrgent: boolean): void {
    const previousKind = lastDecision?.state.kind ?? 'off';
    if (decision.state.kind === 'off' && previousKind !== 'off') {
      void sync.flushAfterStop();
    } else if (isUrgent) {
      void sync.flush();
    } else {
      sync.schedule();
    }
  }

  /** Call it from a queued task only, so that passes never overlap. */
  async function reconcile(fix?: LocationFix): Promise<void> {
    if (context.isDisposed) {
      return;
    }
    applyProfileRestrictions(storage, context.profile);
    const result = await runPass(context, lastDecision === null, fix);
    if (result === null) {
      return;
    }
    const { decision, point } = result;
    if (point !== null) {
      dayRoute.addPoint(point);
    }
    cancelRecheck?.();
    cancelRecheck = device.scheduler.setTimeout(
      () => enqueueTask(reconcile),
      getRecheckDelayMs(context, decision),
    );
    purgeIfDue(decision.now);
    monitor.update(decision);
    startUpload(decision, storage.outbox.takeChangeFlag());
    lastDecision = decision;
    publishSnapshot();
  }

  function dispose(): void {
    context.isDisposed = true;
    cancelRecheck?.();
    monitor.dispose();
    sync.dispose();
  }

  return {
    context,
    sync,
    waitForPoll: monitor.waitForPoll,
    reconcile,
    dispose,
    /** For the end of access. Unsent points and records stay for the user's return. */
    close(endReason: EndReason): void {
      if (storage.state.get().reportedState !== 'off') {
        storage.outbox.markStatusChanged();
      }
      endSession(storage, endReason, device.scheduler.getTime());
      storage.state.update({ isToggleOn: false, reportedState: 'off' });
      // No later purge runs for a user who is signed out.
      purgeBefore(Infinity);
      dispose();
    },
  };
}
