// When uploads run. uploader.ts decides what each one sends.
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import type { Device } from '../device/device';
import { reportIfUnexpected } from '../firebase/failures';
import type { Unsubscribe } from '../observable';

export interface UploadWork {
  hasWork: () => boolean;
  /** Sends one request. Resolves to true when the next must follow at once. */
  sendNext: () => Promise<boolean>;
  getIntervalMs: () => number;
}

interface UploadLoop {
  /** Uploads as soon as the interval or the backoff allows. */
  schedule: () => void;
  /** Uploads now, or joins the upload in progress. Resolves on success and on failure. */
  flush: () => Promise<void>;
  dispose: () => void;
}

type LoopDevice = Pick<
  Device,
  'scheduler' | 'connectivityMonitor' | 'crashReporter'
>;

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function createUploadLoop(
  { scheduler, connectivityMonitor, crashReporter }: LoopDevice,
  work: UploadWork,
): UploadLoop {
  let activeRun: Promise<void> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let wait = { start: 0, durationMs: 0 };
  let cancelTimer: Unsubscribe | undefined;
  let isDisposed = false;

  const canSend = () =>
    !isDisposed && connectivityMonitor.getValue() && work.hasWork();

  async function sendAll(): Promise<void> {
    const start = scheduler.getTime();
    try {
      let shouldContinue = true;
      while (shouldContinue && canSend()) {
        shouldContinue = await work.sendNext();
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
      wait = { start, durationMs: work.getIntervalMs() };
    } catch (error) {
      wait = { start: scheduler.getTime(), durationMs: retryDelayMs };
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      reportIfUnexpected(crashReporter, error, 'upload');
    }
  }

  function flush(): Promise<void> {
    if (activeRun === null && canSend()) {
      cancelTimer?.();
      activeRun = sendAll().finally(() => {
        activeRun = null;
        schedule();
      });
    }
    return activeRun ?? Promise.resolve();
  }

  // Every new point calls this, which makes up for a timer that is late.
  function schedule(): void {
    if (activeRun !== null || !canSend()) {
      return;
    }
    const elapsedMs = scheduler.getTime() - wait.start;
    // A negative value means that the clock was set back.
    if (elapsedMs < 0 || elapsedMs >= wait.durationMs) {
      void flush();
    } else {
      cancelTimer?.();
      cancelTimer = scheduler.setTimeout(schedule, wait.durationMs - elapsedMs);
    }
  }

  const unsubscribe = connectivityMonitor.subscribe(isOnline => {
    if (isOnline) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      void flush();
    }
  });

  return {
    schedule,
    flush,
    dispose() {
      isDisposed = true;
      unsubscribe();
      cancelTimer?.();
    },
  };
}
