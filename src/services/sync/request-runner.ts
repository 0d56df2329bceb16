import { DomainError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time/durations';
import type { Scheduler } from '../device/scheduler';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface RequestRunner {
  /** Rejects with `unreachable` on a timeout or on `abort`, and then ignores the response. */
  run: <Result>(request: () => Promise<Result>) => Promise<Result>;
  /** Fails every request in progress and every later one. */
  abort: () => void;
}

/** It uses `scheduler`, because Android suspends JavaScript's own timers in the background. */
export function createRequestRunner(scheduler: Scheduler): RequestRunner {
  const failCallbacks = new Set<() => void>();
  let isAborted = false;

  return {
    async run(request) {
      if (isAborted) {
        throw new DomainError('unreachable');
      }
      let failRequest = () => {};
      const failure = new Promise<never>((_resolve, reject) => {
        failRequest = () => reject(new DomainError('unreachable'));
      });
      const cancelTimer = scheduler.setTimeout(failRequest, REQUEST_TIMEOUT_MS);
      failCallbacks.add(failRequest);
      try {
        return await Promise.race([request(), failure]);
      } finally {
        cancelTimer();
        failCallbacks.delete(failRequest);
      }
    },
    abort() {
      isAborted = true;
      failCallbacks.forEach(failRequest => failRequest());
    },
  };
}
