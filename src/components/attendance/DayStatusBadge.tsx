import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_STATUS_TONES, type DayStatus } from '../../themes/day-status';
import { Badge } from '../badges/Badge';
import { DayStatusSymbol } from './DayStatusSymbol';

interface DayStatusBadgeProps {
  status: DayStatus;
}

export function DayStatusBadge({ status }: DayStatusBadgeProps): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <Badge
      label={t(`status.${status}`)}
      tone={DAY_STATUS_TONES[status]}
      leading={<DayStatusSymbol status={status} />}
    />
  );
}
