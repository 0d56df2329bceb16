import { toFailure } from './failures';

export type FailureKind = 'offline' | 'forbidden' | 'error';

/** Whether the same request can succeed once the connection is back. */
export function isConnectionReason(reason: string | undefined): boolean {
  return reason === 'offline' || reason === 'unreachable';
}

/** Which of a screen's failure states `error` leads to. */
export function getFailureKind(error: unknown): FailureKind {
  const { reason } = toFailure(error);
  if (isConnectionReason(reason)) {
    return 'offline';
  }
  return reason === 'forbidden' ? 'forbidden' : 'error';
}
