import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsentRecord } from '../../../domain/admin/consent-records';
import { Badge } from '../../components/badges/Badge';
import type { Tone } from '../../themes/tokens';

type RecordStatus = ConsentRecord['status'];

export const CONSENT_APPEARANCES: Record<
  RecordStatus,
  { icon: LucideIcon; tone: Tone }
> = {
  given: { icon: ShieldCheck, tone: 'accent' },
  outdated: { icon: ShieldAlert, tone: 'warning' },
  // Saying no is allowed, so neither of these looks like a fault.
  withdrawn: { icon: ShieldOff, tone: 'neutral' },
  missing: { icon: Shield, tone: 'neutral' },
  replaced: { icon: History, tone: 'neutral' },
};

export function ConsentBadge({
  status,
}: {
  status: RecordStatus;
}): JSX.Element {
  const { t } = useTranslation('people');
  return (
    <Badge
      {...CONSENT_APPEARANCES[status]}
      label={t(`consent.status.${status}`)}
    />
  );
}
