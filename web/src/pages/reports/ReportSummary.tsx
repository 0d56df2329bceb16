import { Flex, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Report,
  SiteTotal,
  TimesheetRow,
} from '../../../../domain/reports/report';
import { sumTimesheetRows } from '../../../../domain/reports/report-totals';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useReportSummary } from '../../../../src/hooks/use-report-summary';
import { Figure } from '../../components/attendance/Figure';
import { DailyBarChart } from './DailyBarChart';

const CARD_STYLE = { p: 'lg', bdrs: 'lg', bg: 'var(--color-surface)' };

/** Memoised, so that a search does not draw the chart again. */
export const ReportSummary = memo(function ReportSummary({
  report,
}: {
  report: Report;
}): JSX.Element {
  const { formatDateRange } = useFormatters();
  const { total, secondary, bars } = useReportSummary(report);
  const hasChart = bars.length > 1;

  return (
    <Group align="stretch">
      <Group flex="3 1 30rem" gap="xl" wrap="nowrap" miw={0} {...CARD_STYLE}>
        <Flex
          direction={hasChart ? 'column' : 'row'}
          align={hasChart ? 'start' : 'center'}
          flex={hasChart ? 'none' : 1}
          justify="space-between"
          gap="md"
          wrap="wrap"
        >
          <Figure size="large" label={formatDateRange(report)} {...total} />
          <Figure {...secondary} />
          {report.type === 'timesheet' && (
            <TimesheetFigures rows={report.rows} />
          )}
        </Flex>
        {hasChart && <DailyBarChart bars={bars} />}
      </Group>
      {report.type === 'siteVisits' && <SiteTotals sites={report.siteTotals} />}
    </Group>
  );
});

function TimesheetFigures({
  rows,
}: {
  rows: readonly TimesheetRow[];
}): JSX.Element {
  const { t } = useTranslation(['attendance', 'webRecords']);
  const { formatNumber, formatDistance } = useFormatters();
  const totals = sumTimesheetRows(rows);
  return (
    <>
      <Figure label={t('distance')} value={formatDistance(totals.distanceKm)} />
      <Figure
        label={t('webRecords:reports.workedDays')}
        value={formatNumber(totals.workedDayCount)}
      />
      <Figure
        label={t('status.absent')}
        value={formatNumber(totals.absentDayCount)}
      />
      <Figure
        label={t('status.leave')}
        value={formatNumber(totals.leaveDayCount)}
      />
    </>
  );
}

function SiteTotals({ sites }: { sites: readonly SiteTotal[] }): JSX.Element {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormatters();
  const maxDurationMs = Math.max(1, ...sites.map(site => site.durationMs));

  return (
    <Stack
      component="section"
      aria-label={t('totals.bySite')}
      tabIndex={0}
      flex="2 1 20rem"
      miw={0}
      mah={208}
      gap="xs"
      style={{ overflowY: 'auto' }}
      {...CARD_STYLE}
    >
      <Title order={2} size="h3">
        {t('totals.bySite')}
      </Title>
      {sites.map(({ geofenceId, site, visitCount, durationMs }) => (
        <div key={geofenceId}>
          <Group gap="xs" wrap="nowrap" mb={2}>
            <Text flex={1} miw={0} title={site} truncate>
              {site}
            </Text>
            <Text size="xs" c="dimmed">
              {t('totals.visitCount', { count: visitCount })}
            </Text>
            <Text fw={700} miw={88} ta="right">
              {formatDuration(durationMs)}
            </Text>
          </Group>
          <Progress
            aria-hidden
            size={4}
            value={(100 * durationMs) / maxDurationMs}
          />
        </div>
      ))}
    </Stack>
  );
}
