import { useTranslation } from 'react-i18next';
import {
  getConsentStatus,
  type ConsentStatus,
} from '../../domain/consent/consent-status';
import type { Consent } from '../../domain/schemas/consent';
import type { User } from '../../domain/schemas/user';
import { useGetConsentsQuery } from '../redux/endpoints/privacy-endpoints';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';

interface ConsentSummary {
  /** The latest one, or null when the member has never agreed. */
  consent: Consent | null;
  status: ConsentStatus;
  label: string;
}

/** Undefined until the member's consents have loaded. */
export function useConsentSummary(member: User): ConsentSummary | undefined {
  const { t } = useTranslation('people');
  const { settings } = useProfile();
  const { formatDateOf } = useFormatters();
  const consents = useGetConsentsQuery(member.id).currentData;

  if (consents === undefined) {
    return undefined;
  }
  const [consent = null] = consents;
  const status = getConsentStatus(consent, settings, member);
  const date =
    consent && formatDateOf(consent.withdrawnAt ?? consent.givenAt, 'withYear');
  return { consent, status, label: t(`consent.summary.${status}`, { date }) };
}
