import { Group } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { sumCalendarDays } from '../../../../domain/attendance/attendance-totals';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import { HOUR_MS } from '../../../../domain/time/durations';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { DayStatusSymbol } from './DayStatus';
import { Figure } from './Figure';

const COUNTED_STATUSES = [
  'present',
  'partial',
  'absent',
  'leave',
  'holiday',
] as const;

/** It is also the legend of the status symbols. */
export function MonthTotals({
  days,
}: {
  days: readonly DailyAttendance[];
}): JSX.Element {
  const { t } = useTranslation(['attendance', 'webPayroll']);
  const { formatNumber, formatDistanceValue, distanceUnit } = useFormatters();
  const { dayCounts, workedMs, distanceKm } = sumCalendarDays(days);

  return (
    <Group
      role="group"
      aria-label={t('webPayroll:attendance.totals')}
      justify="space-between"
      gap="sm"
      px="lg"
      py="sm"
      bdrs="lg"
      bg="var(--color-surface)"
    >
      {COUNTED_STATUSES.map(status => (
        <Figure
          key={status}
          label={t(`status.${status}`)}
          symbol={<DayStatusSymbol status={status} />}
          value={formatNumber(dayCounts[status])}
        />
      ))}
      <Figure
        label={t('worked')}
        value={formatNumber(workedMs / HOUR_MS, 1)}
        unit="h"
      />
      <Figure
        label={t('distance')}
        value={formatDistanceValue(distanceKm)}
        unit={distanceUnit}
      />
    </Group>
  );
}
