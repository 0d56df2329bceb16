import { Group } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../../../domain/reports/report';
import { sumTimesheetRows } from '../../../../domain/reports/report-totals';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useReportSummary } from '../../../../src/hooks/use-report-summary';
import { Figure } from './Figure';

interface TimesheetTotalsProps {
  /** Stands above the hours. */
  label: string;
  report: Extract<Report, { type: 'timesheet' }>;
}

export function TimesheetTotals({
  label,
  report,
}: TimesheetTotalsProps): JSX.Element {
  const { t } = useTranslation(['attendance', 'webPayroll']);
  const { formatNumber, formatDistance } = useFormatters();
  const { total, secondary } = useReportSummary(report);
  const { distanceKm, workedDayCount, absentDayCount, leaveDayCount } =
    sumTimesheetRows(report.rows);

  return (
    <Group justify="space-between">
      <Figure size="large" label={label} {...total} />
      <Figure {...secondary} />
      <Figure label={t('distance')} value={formatDistance(distanceKm)} />
      <Figure
        label={t('webPayroll:reports.workedDays')}
        value={formatNumber(workedDayCount)}
      />
      <Figure label={t('status.absent')} value={formatNumber(absentDayCount)} />
      <Figure label={t('status.leave')} value={formatNumber(leaveDayCount)} />
    </Group>
  );
}
