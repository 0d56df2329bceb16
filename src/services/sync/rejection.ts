import { z } from 'zod';
import { toFailure } from '../firebase/failures';

export const rejectionReasonSchema = z.enum(['clockAhead', 'forbidden']);
export type RejectionReason = z.output<typeof rejectionReasonSchema>;

export interface Rejection {
  reason: RejectionReason;
  /** The server's time. */
  rejectedAt: number;
}

/** True when the security rules denied a request. Every other failure is retried. */
export function isDenial(error: unknown): boolean {
  return toFailure(error).reason === 'forbidden';
}
