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
import { CONSENT_STATUS_TONES } from '../../themes/status-tones';

type RecordStatus = ConsentRecord['status'];

export const CONSENT_ICONS: Record<RecordStatus, LucideIcon> = {
  given: ShieldCheck,
  outdated: ShieldAlert,
  withdrawn: ShieldOff,
  missing: Shield,
  replaced: History,
};

export function ConsentBadge({
  status,
}: {
  status: RecordStatus;
}): JSX.Element {
  const { t } = useTranslation('people');
  return (
    <Badge
      icon={CONSENT_ICONS[status]}
      tone={CONSENT_STATUS_TONES[status]}
      label={t(`consent.status.${status}`)}
    />
  );
}
