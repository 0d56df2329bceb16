import { browserSessionPersistence } from 'firebase/auth';
import {
  createAppRuntime,
  type AppRuntime,
} from '../../../src/runtime/app-runtime';
import type { CrashReporter } from '../../../src/services/device/device';
import type { PermissionReport } from '../../../src/services/device/permission-gateway';
import { createObservable } from '../../../src/services/observable';
import type { SiteName } from '../../demo/town';
import { town } from '../../demo/town-in-browser';
import { getEmulatorConfig } from '../../emulators/emulator-config';
import { TEST_PASSWORD } from '../../fixtures/document-builders';
import { createStandInDevice } from '../../stand-ins/stand-in-device';
import { connectNetworkSwitch } from './network-switch';
import type { PhoneOptions } from './phone-options';

export type PreviewPhone = ReturnType<typeof createPreviewPhone>;

declare global {
  interface Window {
    /** How the desk page and Playwright reach the phone. */
    phone: PreviewPhone;
  }
}

const PERMISSIONS_KEY = 'system/permissions';

/** The real app on a stand-in phone. Its storage is the tab's, so each tab is another phone. */
export function createPreviewPhone(options: PhoneOptions) {
  const { device, controls } = createDevice(options);
  const firebaseConfig = getEmulatorConfig(browserSessionPersistence);
  const runtime = createObservable<AppRuntime | null>(null);
  let currentProcess = new AbortController();

  /** The promises of a killed app go on in the page, but a dead process reports no error. */
  function createRuntime(): AppRuntime {
    const { signal } = currentProcess;
    const crashReporter: CrashReporter = {
      recordError(error, context) {
        if (!signal.aborted) {
          device.crashReporter.recordError(error, context);
        }
      },
    };
    return createAppRuntime({
      device: { ...device, crashReporter },
      firebaseConfig,
    });
  }

  function startApp(): AppRuntime {
    const running = runtime.getValue() ?? createRuntime();
    runtime.setValue(running);
    return running;
  }

  async function killApp(): Promise<void> {
    const running = runtime.getValue();
    runtime.setValue(null);
    currentProcess.abort();
    currentProcess = new AbortController();
    await running?.dispose();
    controls.killProcess();
  }

  async function signOut(): Promise<void> {
    const { session, tracking } = startApp();
    await tracking.prepareSignOut();
    await session.signOut();
  }

  connectNetworkSwitch(device.connectivityMonitor);
  controls.setHeadlessTask(() => void startApp().tracking.refreshAndSync());
  startApp();

  return {
    device,
    /** Null while the app is killed. */
    runtime,
    controls: {
      ...controls,
      killApp,
      startApp: () => void startApp(),
      signOut,
      /** Signs in without the form. */
      signIn: (email: string) =>
        startApp().session.signIn({ email, password: TEST_PASSWORD }),
      /** Changes permissions as a person does: leaves the app and returns to it. */
      changeSystemSettings: (changes: Partial<PermissionReport>) => {
        controls.setForeground(false);
        controls.setPermissions(changes);
        controls.setForeground(true);
      },
      /** Travels the streets between two of the town's sites as the clock runs. */
      driveRoute: (from: SiteName, to: SiteName, speedMps?: number) =>
        controls.followPath(town.getRoute(from, to), speedMps),
      getTrackingSnapshot: () =>
        runtime.getValue()?.tracking.getValue() ?? null,
    },
  };
}

/** A stand-in device at the depot, whose permissions survive a reload of the page. */
function createDevice(options: PhoneOptions) {
  const storedPermissions = sessionStorage.getItem(PERMISSIONS_KEY);
  const standIn = createStandInDevice({
    position: town.getSite('Depot'),
    ...options,
    storage: sessionStorage,
    permissions:
      storedPermissions === null
        ? options.permissions
        : (JSON.parse(storedPermissions) as PermissionReport),
  });
  standIn.controls.subscribe(({ permissions }) =>
    sessionStorage.setItem(PERMISSIONS_KEY, JSON.stringify(permissions)),
  );
  return standIn;
}
