import type { Device } from '../../src/services/device/device';
import type { MessageNotifier } from '../../src/services/device/notifiers';
import type {
  ResumeController,
  Scheduler,
} from '../../src/services/device/scheduler';
import type { Unsubscribe } from '../../src/services/observable';
import type { DeviceStateStore } from './device-state';

const REMINDER_ID = 'wakeUp';

interface ResumeDependencies {
  state: DeviceStateStore;
  scheduler: Scheduler;
  operatingSystem: Device['operatingSystem'];
  messageNotifier: MessageNotifier;
}

export function createStandInResume({
  state,
  scheduler,
  operatingSystem,
  messageNotifier,
}: ResumeDependencies) {
  let cancelTimer: Unsubscribe | undefined;
  let runHeadlessTask: (() => void) | undefined;

  const resumeController: ResumeController = {
    setResumePolicy(resumePolicy) {
      state.update({ resumePolicy });
      return Promise.resolve();
    },
    scheduleWakeUp(time, reminder) {
      cancelTimer?.();
      state.update({ wakeUp: { time, reminder } });
      cancelTimer = scheduler.setTimeout(() => {
        state.update({ wakeUp: null });
        if (operatingSystem === 'android') {
          runHeadlessTask?.();
        } else {
          void messageNotifier.show(REMINDER_ID, reminder);
        }
      }, time - scheduler.getTime());
      return Promise.resolve();
    },
    cancelWakeUp() {
      cancelTimer?.();
      state.update({ wakeUp: null });
      // On iOS, cancelling also removes a reminder that is already showing.
      return messageNotifier.hide(REMINDER_ID);
    },
  };

  return {
    resumeController,
    controls: {
      /** `task` runs when a wake-up is due on Android. */
      setHeadlessTask: (task: () => void) => {
        runHeadlessTask = task;
      },
      /** Whether the operating system would start the app again after a kill. */
      shouldRestartAfterKill: () => {
        const { isToggleOn, isRecording } = state.getValue().resumePolicy;
        return operatingSystem === 'android' ? isToggleOn : isRecording;
      },
    },
  };
}
