import { Box, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report, SiteTotal } from '../../../../domain/reports/report';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useReportSummary } from '../../../../src/hooks/use-report-summary';
import { TimesheetTotals } from '../../components/attendance/TimesheetTotals';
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
  return (
    <Group align="stretch">
      <Box flex="3 1 27rem" miw={0} {...CARD_STYLE}>
        {report.type === 'timesheet' ? (
          <TimesheetTotals label={formatDateRange(report)} report={report} />
        ) : (
          <DailyTotals report={report} />
        )}
      </Box>
      {report.type === 'siteVisits' && <SiteTotals sites={report.siteTotals} />}
    </Group>
  );
});

function DailyTotals({ report }: { report: Report }): JSX.Element {
  const { formatDateRange } = useFormatters();
  const { total, secondary, bars } = useReportSummary(report);
  return (
    <Group h="100%" gap="xl" wrap="nowrap">
      <Stack>
        <Figure size="large" label={formatDateRange(report)} {...total} />
        <Figure {...secondary} />
      </Stack>
      <DailyBarChart bars={bars} />
    </Group>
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
      flex="2 1 17rem"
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
