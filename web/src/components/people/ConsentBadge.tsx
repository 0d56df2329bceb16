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

const APPEARANCES = {
  given: { icon: ShieldCheck, tone: 'accent' },
  outdated: { icon: ShieldAlert, tone: 'warning' },
  withdrawn: { icon: ShieldOff, tone: 'neutral' },
  missing: { icon: Shield, tone: 'neutral' },
  replaced: { icon: History, tone: 'neutral' },
} as const;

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
  const { icon: Icon, tone } = APPEARANCES[status];
  return (
    <Badge color={tone} leftSection={<Icon size={13} />}>
      {label ?? t(`consent.status.${status}`)}
    </Badge>
  );
}
