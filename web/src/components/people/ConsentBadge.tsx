import { Badge } from '@mantine/core';
import {
  History,
  Shield,
  ShieldAlert,
  ShieldCheck,
  ShieldOff,
} from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsentRecord } from '../../../../domain/admin/consent-records';
import { CONSENT_STATUS_TONES } from '../../../../src/themes/status-tones';

const ICONS = {
  given: ShieldCheck,
  outdated: ShieldAlert,
  withdrawn: ShieldOff,
  missing: Shield,
  replaced: History,
};

interface ConsentBadgeProps {
  status: ConsentRecord['status'];
  /** Default: the name of `status`. */
  label?: string;
}

export function ConsentBadge({
  status,
  label,
}: ConsentBadgeProps): JSX.Element {
  const { t } = useTranslation('people');
  const Icon = ICONS[status];
  return (
    <Badge
      color={CONSENT_STATUS_TONES[status]}
      leftSection={<Icon size={13} />}
    >
      {label ?? t(`consent.status.${status}`)}
    </Badge>
  );
}
