// What each upload sends, and what follows from the server's answer.
import { LIMITS } from '../../../domain/limits';
import { isTooFarAhead } from '../../../domain/sampling/point-conditions';
import type { LocationPoint } from '../../../domain/schemas/tracking';
import type { Outbox, OutboxRecord } from './outbox';
import type { StoredPoint } from './point-log';
import type { PointBatch, PointQueue } from './point-queue';
import { isDenial, type Rejection } from './rejection';
import type { RequestRunner } from './request-runner';
import type { StatusReport, SyncGateway } from './sync-gateway';
import type { UploadWork } from './upload-loop';

interface UploaderDependencies {
  queue: PointQueue;
  outbox: Outbox;
  gateway: SyncGateway;
  requests: RequestRunner;
  buildStatus: () => Omit<StatusReport, 'workDate'>;
  /** The rules' conditions for a point, as far as the phone knows them. */
  isPointAllowed: (point: StoredPoint) => boolean;
  /** Reads the profile and these consents again, and removes the points that they exclude. */
  reloadRestrictions: (consentIds: string[]) => Promise<void>;
  onProgress: () => void;
}

/**
 * The batch size after a failure. It doubles with each accepted batch. A full
 * batch may never finish within the timeout on a slow connection.
 */
const RECOVERY_BATCH_SIZE = 50;

export function createUploader({
  queue,
  outbox,
  gateway,
  requests,
  buildStatus,
  isPointAllowed,
  reloadRestrictions,
  onProgress,
}: UploaderDependencies): Omit<UploadWork, 'getIntervalMs'> {
  let batchSize: number = LIMITS.pointsPerBatch;

  const hasUrgentWork = () =>
    outbox.getPendingCount() > 0 || outbox.isStatusPending();

  /** Resolves to false when the rules deny the write. Rejects on any other failure. */
  async function tryWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await requests.run(write);
      return true;
    } catch (error) {
      if (isDenial(error)) {
        return false;
      }
      batchSize = RECOVERY_BATCH_SIZE;
      throw error;
    }
  }

  /**
   * Rejects when the user is signed out or deactivated. The data is not at
   * fault then, and stays pending.
   */
  async function reviewDenial(
    phoneTime: number,
    consentIds: (string | null | undefined)[],
  ): Promise<Rejection> {
    await reloadRestrictions(
      [...new Set(consentIds)].filter(id => typeof id === 'string'),
    );
    const serverTime = await requests.run(gateway.readServerTime);
    const reason = isTooFarAhead(phoneTime, serverTime)
      ? 'clockAhead'
      : 'forbidden';
    return { reason, rejectedAt: serverTime };
  }

  async function sendRecord(record: OutboxRecord): Promise<void> {
    if (await tryWrite(() => gateway.writeRecord(record))) {
      outbox.markSent(record);
    } else if (record.collection === 'Consent') {
      // An active user's withdrawal is denied only when an earlier one is stored.
      await reloadRestrictions([record.document.id]);
      outbox.markSent(record);
    } else {
      const { startedAt, endedAt } = record.document;
      const { reason } = await reviewDenial(endedAt ?? startedAt, []);
      outbox.markRejected(record, reason);
    }
  }

  /** The rules deny a status that would replace that of a phone with a later session. */
  async function isStatusOfOtherPhone(status: StatusReport): Promise<boolean> {
    const deviceId = await requests.run(gateway.readStatusDeviceId);
    return deviceId !== null && deviceId !== status.deviceId;
  }

  /** Resolves to null once `points` are stored. */
  async function writePoints(
    points: LocationPoint[],
    status: StatusReport,
  ): Promise<Rejection | null> {
    if (await tryWrite(() => gateway.writeBatch(points, status))) {
      return null;
    }
    const rejection = await reviewDenial(
      Math.max(status.sentAt, ...points.map(point => point.ts)),
      [points[0]?.consentId, status.consentId],
    );
    const isStored =
      points.length > 0 &&
      (await isStatusOfOtherPhone(status)) &&
      (await tryWrite(() => gateway.writeBatchKeepingStatus(points, status)));
    return isStored ? null : rejection;
  }

  /** With a null `batch`, DeviceStatus goes alone. */
  async function sendBatch(batch: PointBatch | null): Promise<void> {
    const statusRevision = outbox.getStatusRevision();
    const workDate = batch?.points[0]?.workDate ?? null;
    const status = { ...buildStatus(), workDate };
    const { orgId, userId } = status;
    const points = (batch?.points ?? []).map(point => ({
      ...point,
      orgId,
      userId,
    }));

    const rejection = await writePoints(points, status);
    if (rejection === null || batch === null) {
      outbox.markStatusSent(statusRevision);
    }
    if (batch === null) {
      return;
    }
    if (rejection === null) {
      queue.markSynced(batch);
      batchSize = Math.min(2 * batchSize, LIMITS.pointsPerBatch);
    } else {
      // When the review removed points, this does nothing and the rest stay pending.
      queue.markRejected(batch, rejection);
    }
  }

  async function sendNextRequest(): Promise<boolean> {
    const record = outbox.readNext();
    if (record !== undefined) {
      await sendRecord(record);
      return true;
    }
    // A point that the rules will deny must not take valid points with it.
    const batch = queue.readBatch(
      point => `${point.sessionId} ${isPointAllowed(point)}`,
      batchSize,
    );
    await sendBatch(batch);
    const isBatchOutdated =
      batch !== null && batch.removalCount !== queue.getRemovalCount();
    return batch?.hasBacklog === true || isBatchOutdated || hasUrgentWork();
  }

  return {
    hasWork: () => hasUrgentWork() || queue.getPendingCount() > 0,
    async sendNext() {
      const shouldContinue = await sendNextRequest();
      onProgress();
      return shouldContinue;
    },
  };
}
