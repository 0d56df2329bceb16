import { Badge } from '@mantine/core';
import { Flag } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DAY_STATUS_SHAPES,
  DAY_STATUS_TONES,
  type DayStatus,
} from '../../../../src/themes/day-status';

/** Tells a status by shape, so that colour is never the only signal. */
export function DayStatusSymbol({
  status,
  size = 10,
}: {
  status: DayStatus;
  size?: number;
}): JSX.Element {
  const { outline, fill } = DAY_STATUS_SHAPES[status];
  const color = `var(--tone-${DAY_STATUS_TONES[status]}-text)`;
  return (
    <svg aria-hidden viewBox="0 0 10 10" width={size} height={size}>
      <path
        d={outline}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {fill && <path d={fill} fill={color} />}
    </svg>
  );
}

export function DayStatusBadge({ status }: { status: DayStatus }): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <Badge
      color={DAY_STATUS_TONES[status]}
      leftSection={<DayStatusSymbol status={status} />}
    >
      {t(`status.${status}`)}
    </Badge>
  );
}

/** Without `label` it is decorative. */
export function FlagSymbol({
  label,
  size = 14,
}: {
  label?: string;
  size?: number;
}): JSX.Element {
  return (
    <Flag
      role={label && 'img'}
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color="var(--color-warning)"
      fill="var(--tone-warning-fill)"
    >
      {label && <title>{label}</title>}
    </Flag>
  );
}
