import {
  getConsentStatus,
  getCurrentTerms,
} from '../../../domain/consent/consent-status';
import { DomainError } from '../../../domain/errors';
import type { Profile } from '../session/session-state';
import { isDenial } from '../sync/rejection';
import type { NewConsent } from '../sync/sync-gateway';
import { getEffectiveConsent } from './decide-tracking';
import type { EngineContext } from './engine-context';

/** The id follows from the previous consent, so a retry cannot create a second one. */
function buildNewConsent({ user, settings, consent }: Profile): NewConsent {
  const { consentVersion: version } = settings;
  const { id: userId, orgId, hoursVersion } = user;
  return {
    id: [userId, version, hoursVersion, consent?.givenAt ?? 0].join('_'),
    orgId,
    userId,
    version,
    hoursVersion,
    terms: getCurrentTerms(settings, user),
    withdrawnAt: null,
  };
}

function hasConsent({ profile, storage }: EngineContext): boolean {
  const consent = getEffectiveConsent(profile, storage.state.get());
  return getConsentStatus(consent, profile.settings, profile.user) === 'given';
}

/** Records consent to the terms in the profile. The rules deny it when they have changed since. */
export async function giveConsent(context: EngineContext): Promise<void> {
  const { device, gateway, requests } = context;
  if (hasConsent(context)) {
    return;
  }
  if (!device.connectivityMonitor.getValue()) {
    throw new DomainError('offline');
  }
  const consent = buildNewConsent(context.profile);
  try {
    await requests.run(() => gateway.writeConsent(consent));
  } catch (error) {
    if (!isDenial(error)) {
      throw error;
    }
  }
  await requests.run(context.refreshProfile);
  if (!hasConsent(context)) {
    throw new DomainError('consentOutdated');
  }
}
