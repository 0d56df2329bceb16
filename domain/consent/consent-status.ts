import type { Consent, ConsentTerms } from '../schemas/consent';
import type { Settings } from '../schemas/settings';
import type { User } from '../schemas/user';
import { getTeamHours } from '../time/work-schedule';

export type ConsentStatus = 'given' | 'withdrawn' | 'outdated' | 'missing';

/** The status of a person whose latest consent is `consent`. Only `given` allows tracking. */
export function getConsentStatus(
  consent: Consent | null,
  settings: Pick<Settings, 'consentVersion'>,
  user: Pick<User, 'hoursVersion'>,
): ConsentStatus {
  if (consent === null) {
    return 'missing';
  }
  if (consent.withdrawnAt !== null) {
    return 'withdrawn';
  }
  return consent.version === settings.consentVersion &&
    consent.hoursVersion === user.hoursVersion
    ? 'given'
    : 'outdated';
}

/** The terms that this person is asked to agree to now. */
export function getCurrentTerms(
  settings: Settings,
  user: Pick<User, 'teamId'>,
): ConsentTerms {
  const { intervalSec, distanceFilterM, retentionDays } = settings;
  return {
    ...getTeamHours(settings, user.teamId),
    intervalSec,
    distanceFilterM,
    retentionDays,
  };
}
