import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { deviceStatusSchema } from '../../../domain/schemas/tracking';
import type { Server } from '../platform/server';
import type { PushSender } from '../push/push-sender';
import { describeError } from './describe-error';
import { processUpload } from './process-upload';

const TRANSIENT_CODES = new Set<unknown>([
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
]);

const uploadSchema = deviceStatusSchema.pick({
  orgId: true,
  workDate: true,
  sentAt: true,
  updatedAt: true,
});

/**
 * Handles one write of `DeviceStatus/{userId}`; `data` is undefined for a
 * deletion. Rejects, which makes the platform retry, only when a retry can help.
 */
export async function handleStatusWrite(
  server: Server,
  pushSender: PushSender,
  userId: string,
  data: unknown,
): Promise<void> {
  if (data === undefined) {
    return;
  }
  try {
    const { workDate, ...upload } = uploadSchema.parse(data);
    if (workDate !== null) {
      await processUpload(server, pushSender, { ...upload, userId, workDate });
    }
  } catch (error) {
    const errorFields = describeError(error);
    if (TRANSIENT_CODES.has(errorFields.code)) {
      throw error;
    }
    logger.error('Upload cannot be processed', { userId, ...errorFields });
  }
}
