import { deviceStatusSchema } from '../../../domain/schemas/tracking';
import type { Server } from '../platform/server';
import { rethrowIfTransient } from '../platform/transient-errors';
import type { PushSender } from '../push/push-sender';
import { processUpload } from './process-upload';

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
    rethrowIfTransient(error, 'Upload cannot be processed', { userId });
  }
}
