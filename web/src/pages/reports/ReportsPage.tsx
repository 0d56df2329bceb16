import { Button, Group, SegmentedControl } from '@mantine/core';
import { ChartColumn, Download } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { REPORT_TYPES } from '../../../../domain/reports/report';
import { idSchema } from '../../../../domain/schemas/primitives';
import { useToastAction } from '../../../../src/hooks/use-toast';
import {
  useBuildReportQuery,
  useExportReportMutation,
} from '../../../../src/redux/endpoints/report-endpoints';
import { RangeMenu } from '../../components/dates/RangeMenu';
import { useUrlRange } from '../../components/dates/use-url-range';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Page } from '../../components/layout/Page';
import { downloadFile } from '../../download-file';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';
import { ScopeSelect } from './ScopeSelect';

const SKELETON_HEIGHTS = [176, 40, 52, 52, 52, 52];

const filtersSchema = z.object({
  type: z.enum(REPORT_TYPES).catch('distance'),
  team: idSchema.nullable().catch(null),
  user: idSchema.nullable().catch(null),
});

export function ReportsPage(): JSX.Element {
  const { t } = useTranslation(['reports', 'webPayroll']);
  const [{ type, team, user }, updateFilters] = useUrlFilters(filtersSchema);
  const [range, setRange] = useUrlRange('thisWeek');
  // `ScopeSelect` shows a person or a team, never both.
  const teamId = user === null ? team : null;
  const request = { type, ...range, teamId, userId: user };
  const query = useBuildReportQuery(request);
  const [exportReport] = useExportReportMutation();
  const csvExport = useToastAction(async () =>
    downloadFile(await exportReport(request).unwrap()),
  );

  return (
    <Page
      title={t('title')}
      description={t('webPayroll:reports.description')}
      actions={
        <Button
          leftSection={<Download size={16} />}
          disabled={!query.currentData?.rows.length}
          loading={csvExport.isPending}
          onClick={() => csvExport.run()}
        >
          {t('export')}
        </Button>
      }
    >
      <Group gap="xs">
        <SegmentedControl
          mr="auto"
          aria-label={t('typeLabel')}
          data={REPORT_TYPES.map(value => ({
            value,
            label: t(`type.${value}`),
          }))}
          value={type}
          onChange={value => updateFilters({ type: value })}
        />
        <Group gap="xs">
          <RangeMenu value={range} onChange={setRange} />
          <ScopeSelect
            value={request}
            onChange={scope =>
              updateFilters({ team: scope.teamId, user: scope.userId })
            }
          />
        </Group>
      </Group>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {report =>
          report.rows.length === 0 ? (
            <EmptyState
              icon={ChartColumn}
              tone="neutral"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <>
              <ReportSummary report={report} />
              <ReportTable report={report} />
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
