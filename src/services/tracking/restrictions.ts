// Withdrawals and erasures, and the points that they exclude from this phone.
import {
  isCoveredByConsent,
  isErased,
  isTooFarAhead,
} from '../../../domain/sampling/point-conditions';
import type { Consent } from '../../../domain/schemas/consent';
import type { Profile } from '../session/session-state';
import { getEffectiveConsent } from './decide-tracking';
import type { UserStorage } from './user-storage';

interface PointStamp {
  ts: number;
  consentId: string;
}

export function removePoints(
  { queue, sampling }: UserStorage,
  shouldRemove: (point: PointStamp) => boolean,
): void {
  queue.removeWhere(shouldRemove);
  const { lastPoint } = sampling.get();
  if (lastPoint && shouldRemove({ ...lastPoint, ts: lastPoint.position.ts })) {
    sampling.update({ lastPoint: null });
  }
}

function saveWithdrawal(
  { state }: UserStorage,
  consentId: string,
  withdrawnAt: number,
): void {
  state.update({
    withdrawals: { ...state.get().withdrawals, [consentId]: withdrawnAt },
  });
}

/** Withdraws on this phone at once, and queues the withdrawal for the server. */
export function withdrawConsent(
  storage: UserStorage,
  profile: Profile,
  now: number,
): void {
  const consent = getEffectiveConsent(profile, storage.state.get());
  if (consent === null || consent.withdrawnAt !== null) {
    return;
  }
  // The receiver's time can lead the phone's, and the last point must stay covered.
  const lastTs = storage.sampling.get().lastPoint?.position.ts ?? now;
  const withdrawnAt = isTooFarAhead(lastTs, now) ? now : Math.max(now, lastTs);
  storage.outbox.put({
    collection: 'Consent',
    document: { id: consent.id, withdrawnAt },
  });
  storage.outbox.markStatusChanged();
  saveWithdrawal(storage, consent.id, withdrawnAt);
}

/** When `consent` was withdrawn elsewhere, removes the points recorded since. */
export function applyServerConsent(
  storage: UserStorage,
  consent: Consent | null,
): void {
  if (consent === null || consent.withdrawnAt === null) {
    return;
  }
  const { id, withdrawnAt } = consent;
  if (withdrawnAt < (storage.state.get().withdrawals[id] ?? Infinity)) {
    removePoints(
      storage,
      ({ consentId, ts }) => consentId === id && ts > withdrawnAt,
    );
    saveWithdrawal(storage, id, withdrawnAt);
  }
}

export function applyProfileRestrictions(
  storage: UserStorage,
  { consent, user: { erasedBefore } }: Profile,
): void {
  applyServerConsent(storage, consent);
  if (erasedBefore !== storage.state.get().erasedBefore) {
    removePoints(storage, ({ ts }) => isErased(ts, erasedBefore));
    storage.state.update({ erasedBefore });
  }
}

/** False when the rules will deny this point. Of an earlier consent, only the withdrawal is known. */
export function isPointAllowed(
  { state }: UserStorage,
  { consent, user }: Profile,
  { ts, consentId }: PointStamp,
): boolean {
  const coverage = {
    givenAt: consentId === consent?.id ? consent.givenAt : -Infinity,
    withdrawnAt: state.get().withdrawals[consentId] ?? null,
  };
  return isCoveredByConsent(ts, coverage) && !isErased(ts, user.erasedBefore);
}
