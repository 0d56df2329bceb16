// What a person can ask for, from a screen or from the notification.
import { DomainError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time/durations';
import type { TrackingNotifierEvent } from '../device/notifiers';
import type { EngineContext } from './engine-context';
import {
  createEngineHost,
  type Change,
  type HostDependencies,
} from './engine-host';
import { readBlocker } from './engine-pass';
import { giveConsent } from './give-consent';
import type { NotificationActionId } from './notification-content';
import { removePoints, withdrawConsent } from './restrictions';
import { getSchedulePosition } from './schedule-position';
import {
  clockIn,
  clockOut,
  endSuspension,
  startBreak,
  startDayOff,
  type TimeEntryContext,
} from './time-entries';
import type { TrackingService } from './tracking-contract';
import type { TrackingEngine } from './tracking-engine';

/** While the notification offers durations it has no Stop action, so that is brief. */
const BREAK_MENU_DURATION_MS = 30 * SECOND_MS;

function turnOff({ storage }: EngineContext): void {
  storage.state.update({ isToggleOn: false });
}

async function turnOn(context: EngineContext): Promise<void> {
  const { storage, device } = context;
  if (
    !storage.state.get().isToggleOn &&
    (await readBlocker(context)) === null
  ) {
    storage.state.update({
      isToggleOn: true,
      toggledOnAt: device.scheduler.getTime(),
      isReplacedByOtherPhone: false,
    });
  }
}

function changeTime(command: (context: TimeEntryContext) => void): Change {
  return ({ storage, profile, device, gateway }) => {
    const now = device.scheduler.getTime();
    command({
      ...getSchedulePosition(profile, now),
      storage,
      user: profile.user,
      now,
      createId: gateway.createId,
    });
  };
}

const NOTIFICATION_ACTIONS: Record<NotificationActionId, Change> = {
  stop: turnOff,
  chooseBreak: context => {
    const now = context.device.scheduler.getTime();
    context.breakMenuEndsAt = now + BREAK_MENU_DURATION_MS;
  },
  break15: changeTime(context => startBreak(context, 15)),
  break30: changeTime(context => startBreak(context, 30)),
  break60: changeTime(context => startBreak(context, 60)),
  dayOff: changeTime(startDayOff),
  resume: changeTime(endSuspension),
};

function isActionId(actionId: string): actionId is NotificationActionId {
  return actionId in NOTIFICATION_ACTIONS;
}

async function applyNotifierEvent(
  context: EngineContext,
  event: TrackingNotifierEvent,
): Promise<void> {
  context.breakMenuEndsAt = 0;
  context.outputs.invalidateNotification();
  if (event.type === 'actionPressed' && isActionId(event.actionId)) {
    try {
      await NOTIFICATION_ACTIONS[event.actionId](context);
    } catch (error) {
      // The shift ended while the notification showed. The pass that follows updates it.
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }
}

/** The tracking service over any `SyncGateway`. */
export function createTrackingCommands(
  dependencies: HostDependencies,
): TrackingService {
  const host = createEngineHost(dependencies);

  async function requireEngine(change?: Change): Promise<TrackingEngine> {
    const engine = await host.runCommand(change);
    if (engine === null) {
      throw new DomainError('signInRequired');
    }
    return engine;
  }

  async function runChange(change: Change): Promise<void> {
    await requireEngine(change);
  }

  const unsubscribe = dependencies.device.trackingNotifier.subscribe(
    async event => {
      const engine = await host.runCommand(context =>
        applyNotifierEvent(context, event),
      );
      // Android may end the process as soon as this listener settles.
      if (engine?.context.storage.state.get().isToggleOn === false) {
        await engine.sync.flushAfterStop();
      }
    },
  );

  return {
    getValue: host.snapshot.getValue,
    subscribe: host.snapshot.subscribe,
    clockIn: () => runChange(changeTime(clockIn)),
    clockOut: () => runChange(changeTime(clockOut)),
    startBreak: durationMin =>
      runChange(changeTime(context => startBreak(context, durationMin))),
    startDayOff: () => runChange(changeTime(startDayOff)),
    endSuspension: () => runChange(changeTime(endSuspension)),

    async refresh() {
      await host.runCommand();
    },

    async refreshAndSync() {
      const engine = await host.runCommand();
      await engine?.waitForPoll();
      await engine?.sync.flush();
    },

    setToggle: isOn => runChange(isOn ? turnOn : turnOff),

    giveConsent: async () => giveConsent((await requireEngine()).context),

    withdrawConsent: () =>
      runChange(context => {
        const { storage, profile, device } = context;
        withdrawConsent(storage, profile, device.scheduler.getTime());
        turnOff(context);
      }),

    async retryRejected() {
      const { sync } = await requireEngine(({ storage }) => {
        storage.queue.retryRejected();
        storage.outbox.retryRejected();
      });
      await sync.flush();
      await host.runCommand();
    },

    async prepareSignOut() {
      const engine = await host.runCommand(turnOff);
      await engine?.sync.flushAfterStop();
    },

    async eraseLocalHistory() {
      const engine = await host.runCommand(context => {
        turnOff(context);
        removePoints(context.storage, () => true);
      });
      // Deleting an account can end the session before this call.
      const storage = engine === null ? host.openLatestStorage() : null;
      if (storage !== null) {
        removePoints(storage, () => true);
      }
    },

    dispose() {
      unsubscribe();
      host.dispose();
    },
  };
}
