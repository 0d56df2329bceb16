import {
  getConsentStatus,
  type ConsentStatus,
} from '../consent/consent-status';
import type { Consent } from '../schemas/consent';
import type { Settings } from '../schemas/settings';
import type { User } from '../schemas/user';
import { indexLatestConsents } from './members';

export interface ConsentRecord {
  consent: Consent;
  user: User;
  /** `replaced` is an unwithdrawn consent that a later one follows. */
  status: ConsentStatus | 'replaced';
}

/** One record per consent, in the order of `consents`. */
export function listConsentRecords(
  consents: readonly Consent[],
  members: readonly User[],
  settings: Settings,
): ConsentRecord[] {
  const membersById = new Map(members.map(member => [member.id, member]));
  const latestConsents = indexLatestConsents(consents);
  return consents.flatMap(consent => {
    const user = membersById.get(consent.userId);
    if (user === undefined) {
      return [];
    }
    const isReplaced =
      consent.withdrawnAt === null && latestConsents.get(user.id) !== consent;
    const status = isReplaced
      ? 'replaced'
      : getConsentStatus(consent, settings, user);
    return { consent, user, status };
  });
}
