import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../../domain/reports/report';
import { Card } from '../../components/cards/Card';
import { Section } from '../../components/layout/Section';
import { Column, Row } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Figure } from '../../components/text/Figure';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useReportSummary } from '../../hooks/use-report-summary';
import { DailyBarChart } from './DailyBarChart';

/** The CSV and the web panel have every site. */
const MAX_LISTED_SITE_COUNT = 20;

interface ReportSummaryCardProps {
  report: Report;
}

export function ReportSummaryCard({
  report,
}: ReportSummaryCardProps): JSX.Element {
  const { t } = useTranslation('reports');
  const { formatDateRange, formatDuration } = useFormatters();
  const { total, secondary, bars } = useReportSummary(report);

  return (
    <Column>
      <Card>
        <Row isSpread isWrapping style={styles.totals}>
          <View accessible>
            <Typography variant="caption" color="textSecondary">
              {formatDateRange(report)}
            </Typography>
            <Figure variant="display" {...total} />
          </View>
          <View accessible style={styles.secondary}>
            <Typography variant="caption" color="textSecondary">
              {secondary.label}
            </Typography>
            <Figure variant="heading" value={secondary.value} />
          </View>
        </Row>
        {bars.length > 1 && <DailyBarChart bars={bars} />}
      </Card>
      {report.type === 'siteVisits' && (
        <Section title={t('totals.bySite')}>
          <ListGroup>
            {report.siteTotals.slice(0, MAX_LISTED_SITE_COUNT).map(site => (
              <ListRow
                key={site.geofenceId}
                title={site.site}
                subtitle={t('totals.visitCount', { count: site.visitCount })}
                value={formatDuration(site.durationMs)}
              />
            ))}
          </ListGroup>
          {report.siteTotals.length > MAX_LISTED_SITE_COUNT && (
            <Typography variant="secondary" color="textSecondary">
              {t('totals.listedSites', {
                listedCount: MAX_LISTED_SITE_COUNT,
                siteCount: report.siteTotals.length,
              })}
            </Typography>
          )}
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-start' },
  secondary: { alignItems: 'flex-end', gap: 2 },
});
