import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Report } from '../../../domain/reports/report';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Typography } from '../../components/text/Typography';
import { ReportLine } from './ReportLine';
import { ReportSummaryCard } from './ReportSummaryCard';

const VALUE_COLUMN_KEYS = {
  distance: 'column.distance',
  attendance: 'column.status',
  timesheet: 'column.hours',
  siteVisits: 'column.duration',
} as const;

interface ReportOverviewProps {
  report: Report;
}

/** What stands above a report's rows: its totals and the table's heading. */
export function ReportOverview({ report }: ReportOverviewProps): JSX.Element {
  const { t } = useTranslation('reports');

  if (report.rows.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        tone="neutral"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <View>
      <ReportSummaryCard report={report} />
      <ReportLine
        dateText={report.type === 'timesheet' ? undefined : t('column.date')}
        title={t('column.employee')}
      >
        <Typography variant="secondary" color="textSecondary">
          {t(VALUE_COLUMN_KEYS[report.type])}
        </Typography>
      </ReportLine>
    </View>
  );
}
