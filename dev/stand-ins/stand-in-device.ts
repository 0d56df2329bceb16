import type { Coordinate } from '../../domain/geo/coordinate';
import type { BatteryReading, Device } from '../../src/services/device/device';
import type { PermissionReport } from '../../src/services/device/permission-gateway';
import { createObservable } from '../../src/services/observable';
import {
  createDeviceStateStore,
  type DeviceStateStore,
  type PermissionAnswers,
} from './device-state';
import { createStandInClock, type ClockOptions } from './stand-in-clock';
import { createStandInLocation } from './stand-in-location';
import { createStandInNotifiers } from './stand-in-notifiers';
import { createStandInPermissions } from './stand-in-permissions';
import { createStandInResume } from './stand-in-resume';
import {
  createMemoryStorage,
  createStandInStorage,
  type StorageBackend,
} from './stand-in-storage';

export interface StandInOptions extends ClockOptions {
  /** Default: Android. */
  operatingSystem?: Device['operatingSystem'];
  /** Default: in memory. */
  storage?: StorageBackend;
  /** Those left out are granted. */
  permissions?: Partial<PermissionReport>;
  /** Those left out are granted when requested. */
  permissionAnswers?: Partial<PermissionAnswers>;
  /** Without one, fixes come only from `controls.emitFix`. */
  position?: Coordinate;
  battery?: BatteryReading;
  isOnline?: boolean;
  isForeground?: boolean;
  languageTags?: string[];
  timeZone?: string;
}

/** A phone for Node and the browser: `device` is the app's side, `controls` the tester's. */
export function createStandInDevice(options: StandInOptions = {}) {
  const { operatingSystem = 'android' } = options;
  const state = createDeviceStateStore();
  const connectivity = createObservable(options.isOnline ?? true);
  const foreground = createObservable(options.isForeground ?? true);
  const clock = createStandInClock(options);
  const storage = createStandInStorage(
    options.storage ?? createMemoryStorage(),
  );
  const location = createStandInLocation(state, clock.systemScheduler);
  const permissions = createStandInPermissions(state, operatingSystem);
  const notifiers = createStandInNotifiers(state);
  const resume = createStandInResume({
    state,
    scheduler: clock.systemScheduler,
    operatingSystem,
    messageNotifier: notifiers.messageNotifier,
  });

  const device: Device = {
    ...createRecorders(state),
    operatingSystem,
    locationSource: location.locationSource,
    trackingNotifier: notifiers.trackingNotifier,
    messageNotifier: notifiers.messageNotifier,
    permissionGateway: permissions.permissionGateway,
    batteryReader: { read: () => Promise.resolve(state.getValue().battery) },
    connectivityMonitor: connectivity,
    foregroundMonitor: foreground,
    openStore: storage.openStore,
    scheduler: clock.appScheduler,
    resumeController: resume.resumeController,
    localeReader: {
      getLanguageTags: () => options.languageTags ?? ['en-GB'],
      getTimeZone: () => options.timeZone ?? 'Europe/London',
    },
  };

  /** Ends what a dead process loses. Storage, permissions and the wake-up remain. */
  function killProcess(): void {
    clock.clearAppTimers();
    location.locationSource.stopWatch();
    notifiers.clearListeners();
    state.update({ isSplashVisible: true });
    // On Android the notification belongs to the process's service. iOS keeps it.
    if (operatingSystem === 'android') {
      state.update({ trackingNotification: null });
    }
  }

  const controls = {
    ...clock.controls,
    ...storage.controls,
    ...location.controls,
    ...permissions.controls,
    ...notifiers.controls,
    ...resume.controls,
    getState: state.getValue,
    subscribe: state.subscribe,
    /** Sets what the phone reports. In Node it does not cut any connection. */
    setOnline: connectivity.setValue,
    setForeground: foreground.setValue,
    setBattery: (battery: BatteryReading) => state.update({ battery }),
    killProcess,
  };

  controls.setPermissions(options.permissions ?? {});
  controls.setPermissionAnswers(options.permissionAnswers ?? {});
  controls.setPosition(options.position ?? null);
  controls.setBattery(options.battery ?? state.getValue().battery);
  return { device, controls };
}

/** The capabilities that only record what they were given. */
function createRecorders({
  getValue,
  update,
}: DeviceStateStore): Pick<
  Device,
  'fileSharer' | 'clipboardWriter' | 'crashReporter' | 'hideSplashScreen'
> {
  return {
    fileSharer: {
      shareFiles(files) {
        update({ sharedFiles: [...getValue().sharedFiles, ...files] });
        return Promise.resolve();
      },
      shareText(text) {
        update({ sharedTexts: [...getValue().sharedTexts, text] });
        return Promise.resolve();
      },
    },
    clipboardWriter: { setText: clipboardText => update({ clipboardText }) },
    crashReporter: {
      recordError(error, context) {
        const report = { message: String(error), context };
        update({ crashReports: [...getValue().crashReports, report] });
      },
    },
    hideSplashScreen() {
      update({ isSplashVisible: false });
      return Promise.resolve();
    },
  };
}
