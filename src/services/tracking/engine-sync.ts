// Connects the uploader to one employee's engine.
import { DAY_MS, SECOND_MS } from '../../../domain/time/durations';
import { reportIfUnexpected } from '../firebase/failures';
import { createUploadLoop } from '../sync/upload-loop';
import { createUploader } from '../sync/uploader';
import type { EngineContext } from './engine-context';
import { applyServerConsent, isPointAllowed } from './restrictions';
import { buildStatusReport } from './tracking-snapshot';

export function createEngineSync(
  context: EngineContext,
  onProgress: () => void,
) {
  const { device, storage, gateway, requests, outputs, texts } = context;
  const { queue, outbox } = storage;
  const hasUnsentData = () =>
    queue.getPendingCount() + outbox.getPendingCount() > 0;

  async function reloadRestrictions(consentIds: string[]): Promise<void> {
    await requests.run(context.refreshProfile);
    for (const consentId of consentIds) {
      const consent = await requests.run(() => gateway.readConsent(consentId));
      applyServerConsent(storage, consent);
    }
  }

  const uploader = createUploader({
    queue,
    outbox,
    gateway,
    requests,
    reloadRestrictions,
    buildStatus: () =>
      buildStatusReport({ ...context, now: device.scheduler.getTime() }),
    isPointAllowed: point => isPointAllowed(storage, context.profile, point),
    onProgress() {
      if (!hasUnsentData()) {
        void outputs.setMessage('tracking-unsent', null);
      }
      onProgress();
    },
  });

  const loop = createUploadLoop(device, {
    ...uploader,
    getIntervalMs: () => context.profile.settings.intervalSec * SECOND_MS,
  });

  return {
    ...loop,

    /** Applies the retention period by the server's time, since a wrong clock is a cause of rejections. */
    async purgeRejected(): Promise<void> {
      if (
        queue.getRejectedCount() === 0 ||
        !device.connectivityMonitor.getValue()
      ) {
        return;
      }
      try {
        const serverTime = await requests.run(gateway.readServerTime);
        const { retentionDays } = context.profile.settings;
        queue.purgeRejected(serverTime - retentionDays * DAY_MS);
        onProgress();
      } catch (error) {
        reportIfUnexpected(
          device.crashReporter,
          error,
          'purge rejected points',
        );
      }
    },

    /** The last upload before the process may end. A notification says what remains. */
    async flushAfterStop(): Promise<void> {
      await loop.flush();
      if (hasUnsentData() && !context.isDisposed) {
        const message = texts.buildUnsentMessage(queue.getPendingCount());
        await outputs.setMessage('tracking-unsent', message);
      }
    },

    dispose(): void {
      loop.dispose();
      requests.abort();
    },
  };
}
