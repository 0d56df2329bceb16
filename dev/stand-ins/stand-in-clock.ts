import type { Scheduler } from '../../src/services/device/scheduler';

export interface ClockOptions {
  /** Epoch milliseconds. Default: the host's time. */
  startTime?: number;
  /** A manual clock moves only through the controls. A real one also runs by itself. */
  clock?: 'real' | 'manual';
  /** Awaited after each timer of `advanceTime`. Default: one turn of the event loop. */
  waitForIdle?: () => Promise<unknown>;
}

/** The app's timers end with its process. The system's drive the GPS and wake-ups. */
type TimerOwner = 'app' | 'system';

interface Timer {
  owner: TimerOwner;
  dueTime: number;
  callback: () => void;
}

/** `setTimeout` takes at most a signed 32-bit delay. */
const MAX_HOST_DELAY_MS = 2 ** 31 - 1;

export function createStandInClock({
  startTime = Date.now(),
  clock = 'real',
  waitForIdle = yieldToEventLoop,
}: ClockOptions) {
  const getHostTime = () => (clock === 'real' ? Date.now() : 0);
  const timers = new Set<Timer>();
  let offsetMs = startTime - getHostTime();
  let areAppTimersSuspended = false;
  let hostTimer: ReturnType<typeof setTimeout> | undefined;

  const getTime = () => getHostTime() + offsetMs;

  function setTime(time: number): void {
    offsetMs = time - getHostTime();
    scheduleHostTimer();
  }

  function findNextTimer(): Timer | undefined {
    return [...timers]
      .filter(timer => timer.owner === 'system' || !areAppTimersSuspended)
      .sort((left, right) => left.dueTime - right.dueTime)[0];
  }

  function runTimer(timer: Timer): void {
    timers.delete(timer);
    setTime(Math.max(getTime(), timer.dueTime));
    timer.callback();
  }

  function scheduleHostTimer(): void {
    clearTimeout(hostTimer);
    const timer = clock === 'real' ? findNextTimer() : undefined;
    if (timer !== undefined) {
      hostTimer = setTimeout(
        () =>
          timer.dueTime <= getTime() ? runTimer(timer) : scheduleHostTimer(),
        Math.min(timer.dueTime - getTime(), MAX_HOST_DELAY_MS),
      );
    }
  }

  function createScheduler(owner: TimerOwner): Scheduler {
    return {
      getTime,
      setTimeout(callback, delayMs) {
        const timer = { owner, dueTime: getTime() + delayMs, callback };
        timers.add(timer);
        scheduleHostTimer();
        return () => {
          timers.delete(timer);
          scheduleHostTimer();
        };
      },
    };
  }

  async function advanceTo(endTime: number): Promise<void> {
    await waitForIdle();
    let timer = findNextTimer();
    while (timer !== undefined && timer.dueTime <= endTime) {
      runTimer(timer);
      await waitForIdle();
      timer = findNextTimer();
    }
    setTime(Math.max(getTime(), endTime));
  }

  const getAppTimers = () => [...timers].filter(({ owner }) => owner === 'app');

  return {
    appScheduler: createScheduler('app'),
    systemScheduler: createScheduler('system'),
    clearAppTimers: () => {
      getAppTimers().forEach(timer => timers.delete(timer));
      scheduleHostTimer();
    },
    controls: {
      getTime,
      /** Sets the clock without running the timers in between. */
      setTime,
      /** Runs every timer and GPS fix up to `endTime`, in order. */
      advanceTo,
      advanceTime: (durationMs: number) => advanceTo(getTime() + durationMs),
      /** While true, the app's timers do not fire, and fixes still arrive. */
      setTimersSuspended: (isSuspended: boolean) => {
        areAppTimersSuspended = isSuspended;
        scheduleHostTimer();
      },
      /** The time left on each of the app's timers, shortest first. */
      getTimerDelays: () =>
        getAppTimers()
          .map(timer => timer.dueTime - getTime())
          .sort((left, right) => left - right),
    },
  };
}

/** Lets pending promises settle, without the minimum delay of `setTimeout`. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
