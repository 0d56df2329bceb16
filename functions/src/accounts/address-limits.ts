import { createHash } from 'node:crypto';
import { LIMITS } from '../../../domain/limits';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { Server } from '../platform/server';
import { countAttempt, refundAttempt, type RateLimit } from './rate-limit';

const WINDOW_MS = LIMITS.attemptWindowMin * MINUTE_MS;

function getAddressLimit(
  server: Server,
  action: string,
  address: string,
): RateLimit {
  const windowIndex = Math.floor(server.getTime() / WINDOW_MS);
  const addressHash = createHash('sha256').update(address).digest('hex');
  return {
    key: `${action}_${addressHash}_${windowIndex}`,
    maxCount: LIMITS.attemptsPerAddress,
    expiresAt: (windowIndex + 1) * WINDOW_MS,
    reason: 'tooManyAttempts',
  };
}

/** Every attempt counts. A null `address` has no limit. */
export async function limitNewOrganisations(
  server: Server,
  address: string | null,
  createOrganisation: () => Promise<void>,
): Promise<void> {
  if (address !== null) {
    await countAttempt(server, getAddressLimit(server, 'create', address));
  }
  await createOrganisation();
}

/** Only failures stay counted, so a whole company can join from one network. */
export async function limitFailedJoins(
  server: Server,
  address: string | null,
  joinOrganisation: () => Promise<void>,
): Promise<void> {
  if (address === null) {
    return joinOrganisation();
  }
  const limit = getAddressLimit(server, 'join', address);
  await countAttempt(server, limit);
  await joinOrganisation();
  await refundAttempt(server, limit);
}
