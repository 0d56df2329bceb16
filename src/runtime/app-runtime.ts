import { updateServiceState } from '../redux/slices/service-state-slice';
import type { Device } from '../services/device/device';
import type { FirebaseConfig } from '../services/firebase/firebase-client';
import { observeValue } from '../services/observable';
import type { TrackingService } from '../services/tracking/tracking-contract';
import { createTrackingService } from '../services/tracking/tracking-service';
import { createCoreRuntime, type CoreRuntime } from './core-runtime';

interface AppDependencies {
  device: Device;
  firebaseConfig: FirebaseConfig;
}

export interface AppRuntime extends CoreRuntime {
  device: Device;
  tracking: TrackingService;
}

/** Starts the phone's services. It needs no React, so Android can run it headless. */
export function createAppRuntime({
  device,
  firebaseConfig,
}: AppDependencies): AppRuntime {
  const core = createCoreRuntime(device, firebaseConfig);
  const { firebase, session, store, i18n } = core;
  const tracking = createTrackingService({ device, firebase, session, i18n });
  const unsubscribe = observeValue(tracking, snapshot =>
    store.dispatch(updateServiceState({ tracking: snapshot })),
  );

  return {
    ...core,
    device,
    tracking,
    async dispose() {
      unsubscribe();
      tracking.dispose();
      await core.dispose();
    },
  };
}
