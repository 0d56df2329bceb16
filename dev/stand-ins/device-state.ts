import type { TextFile } from '../../domain/text-file';
import type { BatteryReading } from '../../src/services/device/device';
import type { WatchOptions } from '../../src/services/device/location-source';
import type {
  NotificationContent,
  TrackingNotification,
} from '../../src/services/device/notifiers';
import type {
  PermissionName,
  PermissionReport,
  RequestablePermission,
} from '../../src/services/device/permission-gateway';
import {
  createObservable,
  type Observable,
} from '../../src/services/observable';

/** With `prompt`, a request waits for `controls.answerPrompt`. */
export type PermissionAnswer = 'grant' | 'deny' | 'prompt';

export type PermissionAnswers = Record<RequestablePermission, PermissionAnswer>;

/** What the stand-in phone shows and has recorded. It is serialisable. */
export interface DeviceState {
  permissions: PermissionReport;
  permissionAnswers: PermissionAnswers;
  /** The system prompt that is waiting for an answer. */
  permissionPrompt: RequestablePermission | null;
  requestedPermissions: RequestablePermission[];
  openedSettings: PermissionName[];
  battery: BatteryReading;
  watch: WatchOptions | null;
  trackingNotification: TrackingNotification | null;
  /** Dismissible notifications by id. */
  messages: Record<string, NotificationContent>;
  resumePolicy: { isToggleOn: boolean; isRecording: boolean };
  wakeUp: { time: number; reminder: NotificationContent } | null;
  sharedFiles: TextFile[];
  sharedTexts: string[];
  clipboardText: string | null;
  crashReports: { message: string; context: string }[];
  isSplashVisible: boolean;
}

export interface DeviceStateStore extends Observable<DeviceState> {
  update: (changes: Partial<DeviceState>) => void;
}

export const ALL_PERMISSIONS: PermissionReport = {
  foregroundLocation: true,
  backgroundLocation: true,
  preciseLocation: true,
  locationServices: true,
  notifications: true,
  batteryUnrestricted: true,
};

export const NEW_INSTALL_PERMISSIONS: PermissionReport = {
  ...ALL_PERMISSIONS,
  foregroundLocation: false,
  backgroundLocation: false,
  notifications: false,
};

const INITIAL_STATE: DeviceState = {
  permissions: ALL_PERMISSIONS,
  permissionAnswers: {
    foregroundLocation: 'grant',
    backgroundLocation: 'grant',
    notifications: 'grant',
  },
  permissionPrompt: null,
  requestedPermissions: [],
  openedSettings: [],
  battery: { percent: 78, isCharging: false },
  watch: null,
  trackingNotification: null,
  messages: {},
  resumePolicy: { isToggleOn: false, isRecording: false },
  wakeUp: null,
  sharedFiles: [],
  sharedTexts: [],
  clipboardText: null,
  crashReports: [],
  isSplashVisible: true,
};

export function createDeviceStateStore(): DeviceStateStore {
  const { getValue, setValue, subscribe } = createObservable(INITIAL_STATE);
  return {
    getValue,
    subscribe,
    update: changes => setValue({ ...getValue(), ...changes }),
  };
}
