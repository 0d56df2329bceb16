import type { Unsubscribe } from '../observable';
import type { NotificationContent } from './notifiers';

export interface Scheduler {
  /** The phone's clock, in epoch milliseconds. */
  getTime: () => number;
  /** Runs in the background too, but may be late and ends with the process. */
  setTimeout: (callback: () => void, delayMs: number) => Unsubscribe;
}

/** Brings the tracking engine back when its process is asleep or dead. */
export interface ResumeController {
  /**
   * Android restarts the app after a kill or reboot while `isToggleOn`.
   * iOS relaunches it on a significant location change while `isRecording`.
   */
  setResumePolicy: (policy: {
    isToggleOn: boolean;
    isRecording: boolean;
  }) => Promise<void>;
  /**
   * Android wakes the app at `time`; iOS shows `reminder` then.
   * Replaces the previous wake-up.
   */
  scheduleWakeUp: (
    time: number,
    reminder: NotificationContent,
  ) => Promise<void>;
  cancelWakeUp: () => Promise<void>;
}
