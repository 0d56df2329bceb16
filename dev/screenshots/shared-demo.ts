import { MINUTE_MS } from '../../domain/time/durations';
import type { Demo } from '../demo/demo';
import { prepareDemo } from '../demo/prepare-demo';

const POSITION_REFRESH_MS = MINUTE_MS;

const preparations = new Map<
  boolean,
  { demo: Promise<Demo>; startTime: number }
>();

/** Scenarios that run side by side share one seeding, and one upload of new positions a minute. */
export function getSharedDemo(hasLongNames: boolean): Promise<Demo> {
  const last = preparations.get(hasLongNames);
  if (last !== undefined && Date.now() - last.startTime < POSITION_REFRESH_MS) {
    return last.demo;
  }
  // One at a time, because transactions in the emulator lock whole collections.
  const earlierDemos = [...preparations.values()].map(({ demo }) => demo);
  const demo = Promise.allSettled(earlierDemos).then(() =>
    prepareDemo({ hasLongNames }),
  );
  preparations.set(hasLongNames, { demo, startTime: Date.now() });
  return demo;
}
