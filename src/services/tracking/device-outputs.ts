// The only code that starts or stops the location watch and the notifications.
import type { Device } from '../device/device';
import type { LocationFix, WatchOptions } from '../device/location-source';
import type {
  NotificationContent,
  TrackingNotification,
} from '../device/notifiers';

export interface OutputPlan {
  watch: WatchOptions | null;
  notification: TrackingNotification | null;
  wakeUp: { time: number; reminder: NotificationContent } | null;
}

export const OFF_PLAN: OutputPlan = {
  watch: null,
  notification: null,
  wakeUp: null,
};

type MessageId = 'tracking-stopped' | 'tracking-unsent';

export type DeviceOutputs = ReturnType<typeof createDeviceOutputs>;

/** `onWatchEvent` has no `fix` when the watch reports an error. */
export function createDeviceOutputs(
  device: Device,
  onWatchEvent: (fix?: LocationFix) => void,
) {
  const { locationSource, trackingNotifier, messageNotifier } = device;
  const { resumeController, crashReporter } = device;
  const appliedValues = new Map<string, string>();
  let isDisposed = false;

  /** Calls the phone only when `value` differs from the last one applied. Resolves to false on failure. */
  async function setOutput(
    name: string,
    value: unknown,
    applyValue: () => Promise<void> | void,
  ): Promise<boolean> {
    const json = JSON.stringify(value);
    if (isDisposed || appliedValues.get(name) === json) {
      return true;
    }
    try {
      await applyValue();
      appliedValues.set(name, json);
      return true;
    } catch (error) {
      appliedValues.delete(name);
      crashReporter.recordError(error, `set ${name}`);
      return false;
    }
  }

  function setNotification(notification: TrackingNotification | null) {
    return setOutput('notification', notification, () =>
      notification === null
        ? trackingNotifier.hide()
        : trackingNotifier.show(notification),
    );
  }

  return {
    /** Resolves to false when it cannot be shown. Call it before `apply` starts a watch. */
    showNotification: (notification: TrackingNotification) =>
      setNotification(notification),

    /** Makes the next `showNotification` reach the phone, after a dismissal. */
    invalidateNotification(): void {
      appliedValues.delete('notification');
    },

    /** The watch changes first, so that it never outlives the notification. */
    async apply({ watch, notification, wakeUp }: OutputPlan): Promise<void> {
      const policy = {
        isToggleOn: notification !== null,
        isRecording: watch !== null,
      };
      await setOutput('watch', watch, () =>
        watch === null
          ? locationSource.stopWatch()
          : locationSource.startWatch(watch, onWatchEvent, onWatchEvent),
      );
      await setOutput('resume policy', policy, () =>
        resumeController.setResumePolicy(policy),
      );
      await setOutput('wake-up', wakeUp, () =>
        wakeUp === null
          ? resumeController.cancelWakeUp()
          : resumeController.scheduleWakeUp(wakeUp.time, wakeUp.reminder),
      );
      await setNotification(notification);
    },

    setMessage: (id: MessageId, content: NotificationContent | null) =>
      setOutput(id, content, () =>
        content === null
          ? messageNotifier.hide(id)
          : messageNotifier.show(id, content),
      ),

    dispose(): void {
      isDisposed = true;
      locationSource.stopWatch();
    },
  };
}
