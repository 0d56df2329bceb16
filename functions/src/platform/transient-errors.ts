import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { describeError } from './describe-error';

const TRANSIENT_CODES = new Set<unknown>([
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
]);

/**
 * Throws `error`, which makes the platform retry, only when a retry can help.
 * Any other error is logged with `message` and `ids`.
 */
export function rethrowIfTransient(
  error: unknown,
  message: string,
  ids: Record<string, string>,
): void {
  const errorFields = describeError(error);
  if (TRANSIENT_CODES.has(errorFields.code)) {
    throw error;
  }
  logger.error(message, { ...ids, ...errorFields });
}
