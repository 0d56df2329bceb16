// One pass of the engine: read every input, decide, and make the phone match.
import {
  getFixIntervalSec,
  isStationary,
} from '../../../domain/sampling/sampling';
import type { LocationFix } from '../device/location-source';
import type { StoredPoint } from '../sync/point-log';
import {
  decideTracking,
  isRecordingState,
  type TrackingDecision,
  type TrackingInputs,
} from './decide-tracking';
import type { OutputPlan } from './device-outputs';
import { readBattery, readPermissions } from './device-readings';
import type { EngineContext } from './engine-context';
import type { StopCause } from './notification-content';
import { recordFix } from './point-recorder';
import { updateSession } from './session-lifecycle';
import type { TrackingBlocker } from './tracking-contract';
import { getSessionLastPoint } from './user-storage';

interface PassResult {
  decision: TrackingDecision;
  point: StoredPoint | null;
}

type Observations = Pick<
  TrackingInputs,
  'now' | 'permissions' | 'canShowNotification' | 'isRestart'
>;

function decide(
  { storage, profile }: EngineContext,
  { now, permissions, canShowNotification, isRestart }: Observations,
): TrackingDecision {
  return decideTracking({
    now,
    permissions,
    canShowNotification,
    isRestart,
    profile,
    stored: storage.state.get(),
    isStationary: isStationary(getSessionLastPoint(storage), profile.settings),
    isQueueFull: storage.queue.isFull(),
  });
}

export async function readBlocker(
  context: EngineContext,
): Promise<TrackingBlocker | null> {
  const { device } = context;
  return decide(context, {
    permissions: await readPermissions(device),
    now: device.scheduler.getTime(),
    canShowNotification: true,
    isRestart: false,
  }).blocker;
}

function planOutputs(
  { texts, breakMenuEndsAt }: EngineContext,
  decision: TrackingDecision,
): OutputPlan {
  const { state, profile, now } = decision;
  const isStationaryNow = state.kind === 'stationary';
  const fixIntervalSec = getFixIntervalSec(isStationaryNow, profile.settings);
  const resumesAt = state.kind === 'paused' ? state.resumesAt : null;
  return {
    watch: isRecordingState(state)
      ? { fixIntervalSec, isStationary: isStationaryNow }
      : null,
    notification: texts.buildTrackingNotification(
      decision,
      now < breakMenuEndsAt,
    ),
    wakeUp:
      resumesAt === null
        ? null
        : { time: resumesAt, reminder: texts.buildReminder() },
  };
}

/** Shows the notification before anything else starts, and decides again if that fails. */
async function decideWithNotification(
  context: EngineContext,
  observations: Observations,
): Promise<TrackingDecision> {
  const decision = decide(context, observations);
  const { notification } = planOutputs(context, decision);
  if (
    notification === null ||
    (await context.outputs.showNotification(notification))
  ) {
    return decision;
  }
  return decide(context, { ...observations, canShowNotification: false });
}

/** Null unless sharing is stopping although the toggle is on. */
function findStopCause(
  { state, stored }: TrackingDecision,
  plan: OutputPlan,
): StopCause | null {
  if (!stored.isToggleOn || plan.notification !== null) {
    return null;
  }
  return state.kind === 'off' && state.reason !== 'user'
    ? state.reason
    : 'permissionMissing';
}

async function updateStoppedMessage(
  { outputs, texts, device }: EngineContext,
  decision: TrackingDecision,
  plan: OutputPlan,
): Promise<void> {
  const cause = findStopCause(decision, plan);
  // In the foreground, Home gives the reason.
  if (plan.notification !== null || device.foregroundMonitor.getValue()) {
    await outputs.setMessage('tracking-stopped', null);
  } else if (cause !== null) {
    const message = texts.buildStoppedMessage(cause);
    await outputs.setMessage('tracking-stopped', message);
  }
}

function saveState(
  { storage }: EngineContext,
  { state, stored }: TrackingDecision,
): void {
  const reportedState =
    state.kind === 'waitingForPermission' ? 'off' : state.kind;
  if (reportedState !== stored.reportedState) {
    // DeviceStatus now belongs to the other phone.
    if (!stored.isReplacedByOtherPhone) {
      storage.outbox.markStatusChanged();
    }
    storage.state.update({ reportedState });
  }
  if (state.kind === 'off' && stored.isToggleOn) {
    storage.state.update({ isToggleOn: false });
  }
}

/**
 * `fix` is recorded only when this pass finds that it may be, so a missed
 * timer or event cannot cause a point. Resolves to null after disposal.
 */
export async function runPass(
  context: EngineContext,
  isRestart: boolean,
  fix?: LocationFix,
): Promise<PassResult | null> {
  const { device, storage, deviceId } = context;
  const { createId } = context.gateway;
  const [permissions, battery] = await Promise.all([
    readPermissions(device),
    readBattery(device),
  ]);
  const now = device.scheduler.getTime();
  const before = await decideWithNotification(context, {
    now,
    permissions,
    canShowNotification: true,
    isRestart,
  });
  if (context.isDisposed) {
    return null;
  }

  context.battery = battery;
  updateSession(storage, before, { deviceId, createId });
  const point = fix
    ? recordFix({ storage, decision: before, battery, createId }, fix)
    : null;
  // A new session or point can change the stationary state or fill the queue.
  const decision = decide(context, before);
  updateSession(storage, decision, { deviceId, createId });
  saveState(context, decision);

  const plan = planOutputs(context, decision);
  await context.outputs.apply(plan);
  await updateStoppedMessage(context, decision, plan);
  return context.isDisposed ? null : { decision, point };
}
