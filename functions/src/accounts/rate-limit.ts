import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { DomainError, type ErrorReason } from '../../../domain/errors';
import type { Server } from '../platform/server';

export interface RateLimit {
  /** Identifies one counter: its subject and its time window. */
  key: string;
  maxCount: number;
  /** When Firestore's TTL policy may delete the counter. */
  expiresAt: number;
  reason: ErrorReason;
}

const counterSchema = z.object({ count: z.int() });

function getCounter({ firestore }: Server, key: string): DocumentReference {
  return firestore.collection('RateLimit').doc(key);
}

async function addToCounter(
  server: Server,
  { key, expiresAt }: RateLimit,
  amount: number,
): Promise<void> {
  await getCounter(server, key).set(
    { count: FieldValue.increment(amount), expiresAt: new Date(expiresAt) },
    { merge: true },
  );
}

/** Takes back one counted attempt. */
export function refundAttempt(server: Server, limit: RateLimit): Promise<void> {
  return addToCounter(server, limit, -1);
}

/**
 * Counts one attempt, or fails with the limit's reason. It increments before it
 * reads, so concurrent calls cannot exceed `maxCount` and need no transaction.
 */
export async function countAttempt(
  server: Server,
  limit: RateLimit,
): Promise<void> {
  await addToCounter(server, limit, 1);
  const snapshot = await getCounter(server, limit.key).get();
  if (counterSchema.parse(snapshot.data()).count > limit.maxCount) {
    await refundAttempt(server, limit);
    throw new DomainError(limit.reason);
  }
}
