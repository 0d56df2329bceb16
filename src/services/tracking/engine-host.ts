// Keeps one engine running for the signed-in employee, and only an upload for an admin.
import type { i18n } from 'i18next';
import type { Device } from '../device/device';
import type { LocationFix } from '../device/location-source';
import { createObservable, observeValue } from '../observable';
import type { ProfileScope, SessionService } from '../session/session-contract';
import type { Profile, SessionState } from '../session/session-state';
import { createRequestRunner } from '../sync/request-runner';
import type { CreateSyncGateway } from '../sync/sync-gateway';
import { createBacklogUpload, type BacklogUpload } from './backlog-upload';
import { createDeviceOutputs, OFF_PLAN } from './device-outputs';
import type { EngineContext } from './engine-context';
import { createNotificationTexts } from './notification-content';
import { createTaskQueue } from './task-queue';
import type { TrackingSnapshot } from './tracking-contract';
import { createTrackingEngine, type TrackingEngine } from './tracking-engine';
import { openUserStorage, type UserStorage } from './user-storage';

export interface HostDependencies {
  device: Device;
  session: Pick<SessionService, 'getValue' | 'subscribe' | 'refreshProfile'>;
  i18n: i18n;
  createGateway: CreateSyncGateway;
}

export type Change = (context: EngineContext) => Promise<void> | void;

export function createEngineHost({
  device,
  session,
  i18n: i18nInstance,
  createGateway,
}: HostDependencies) {
  const snapshot = createObservable<TrackingSnapshot | null>(null);
  const runInOrder = createTaskQueue();
  const texts = createNotificationTexts(i18nInstance);
  const outputs = createDeviceOutputs(device, requestReconcile);
  let engine: TrackingEngine | null = null;
  let backlogUpload: BacklogUpload | null = null;
  let latestUserId: string | null = null;
  let isDisposed = false;

  function enqueueTask(task: () => Promise<void> | void): void {
    runInOrder(() => (isDisposed ? undefined : task())).catch(error =>
      device.crashReporter.recordError(error, 'run tracking task'),
    );
  }

  function requestReconcile(fix?: LocationFix): void {
    enqueueTask(() => engine?.reconcile(fix));
  }

  async function refreshProfile(scope?: ProfileScope): Promise<void> {
    await session.refreshProfile(scope);
    // A changed profile has queued its task by now.
    await runInOrder(() => undefined);
  }

  function createContext(profile: Profile): EngineContext {
    const gateway = createGateway(profile.user);
    const storage = openUserStorage(device, profile.user.id);
    const deviceId = storage.state.get().deviceId ?? gateway.createId();
    storage.state.update({ deviceId });
    return {
      device,
      outputs,
      texts,
      gateway,
      requests: createRequestRunner(device.scheduler),
      storage,
      deviceId,
      refreshProfile,
      profile,
      battery: null,
      breakMenuEndsAt: 0,
      isDisposed: false,
    };
  }

  async function stopEngine(state: SessionState): Promise<void> {
    const isOwnChoice = state.status === 'signedOut' && state.failure === null;
    const wasToggleOn = engine?.context.storage.state.get().isToggleOn;
    engine?.close(isOwnChoice ? 'user' : 'permissionLost');
    engine = null;
    snapshot.setValue(null);
    await outputs.apply(OFF_PLAN);
    if (wasToggleOn && !isOwnChoice) {
      const message = texts.buildStoppedMessage('signedOut');
      await outputs.setMessage('tracking-stopped', message);
    }
  }

  function updateBacklogUpload(admin: Profile | null): void {
    if (backlogUpload?.context.profile.user.id !== admin?.user.id) {
      backlogUpload?.dispose();
      backlogUpload = admin && createBacklogUpload(createContext(admin));
    }
    if (admin !== null) {
      backlogUpload?.update(admin);
    }
  }

  async function followSession(state: SessionState): Promise<void> {
    const profile = state.status === 'signedIn' ? state.profile : null;
    latestUserId = profile?.user.id ?? latestUserId;
    if (profile?.user.role !== 'employee') {
      await stopEngine(state);
      updateBacklogUpload(profile);
      return;
    }
    updateBacklogUpload(null);
    if (engine !== null && engine.context.profile.user.id !== profile.user.id) {
      await stopEngine(state);
    }
    engine ??= createTrackingEngine(createContext(profile), {
      enqueueTask,
      publish: snapshot.setValue,
    });
    engine.context.profile = profile;
    await engine.reconcile();
  }

  const handleChange = () => requestReconcile();
  i18nInstance.on('languageChanged', handleChange);
  const unsubscribes = [
    observeValue(session, state => enqueueTask(() => followSession(state))),
    device.foregroundMonitor.subscribe(handleChange),
    device.connectivityMonitor.subscribe(handleChange),
    () => i18nInstance.off('languageChanged', handleChange),
  ];

  return {
    snapshot,

    /** Runs `change` and then a pass, in the task queue. Resolves to null when no employee is signed in. */
    runCommand: (change?: Change) =>
      runInOrder(async () => {
        const currentEngine = isDisposed ? null : engine;
        if (currentEngine !== null) {
          await change?.(currentEngine.context);
          await currentEngine.reconcile();
        }
        return currentEngine;
      }),

    /** The storage of the last user who was signed in, for when no engine has it open. */
    openLatestStorage: (): UserStorage | null =>
      backlogUpload?.context.storage ??
      (latestUserId === null ? null : openUserStorage(device, latestUserId)),

    dispose(): void {
      isDisposed = true;
      unsubscribes.forEach(unsubscribe => unsubscribe());
      engine?.dispose();
      backlogUpload?.dispose();
      outputs.dispose();
    },
  };
}
