import BackgroundTimer from 'react-native-background-timer';
import type { Scheduler } from '../services/device/scheduler';

// The library's `start` and `runBackgroundTimer` hold an untimed wake lock; `setTimeout` holds none.
export const backgroundScheduler: Scheduler = {
  getTime: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timeoutId);
  },
};
