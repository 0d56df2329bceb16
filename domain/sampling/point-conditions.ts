// The conditions that firestore.rules puts on the time of a location.
import type { Consent } from '../schemas/consent';
import { DAY_MS, MINUTE_MS } from '../time/durations';

/** `givenAt` is the server's time and a point's `ts` is the phone's. */
const CONSENT_START_TOLERANCE_MS = 5 * MINUTE_MS;

const MAX_CLOCK_LEAD_MS = DAY_MS;

export function isCoveredByConsent(
  ts: number,
  { givenAt, withdrawnAt }: Pick<Consent, 'givenAt' | 'withdrawnAt'>,
): boolean {
  return (
    ts >= givenAt - CONSENT_START_TOLERANCE_MS &&
    (withdrawnAt === null || ts <= withdrawnAt)
  );
}

export function isErased(ts: number, erasedBefore: number | null): boolean {
  return erasedBefore !== null && ts <= erasedBefore;
}

export function isTooFarAhead(ts: number, referenceTime: number): boolean {
  return ts > referenceTime + MAX_CLOCK_LEAD_MS;
}
