import { Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { Report } from '../../../../domain/reports/report';
import { matchesSearch } from '../../../../domain/text-search';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { NoMatches } from '../../components/feedback/EmptyState';
import { SearchInput } from '../../components/forms/SearchInput';
import { DataTable, type Column } from '../../components/table/DataTable';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import {
  COLUMN_NAMESPACES,
  getRowPath,
  listDayColumns,
  listSiteVisitColumns,
  listTimesheetColumns,
  type ReportRow,
} from './report-columns';

/** A narrower window leaves out the Team column. */
const WIDE_WINDOW_QUERY = '(min-width: 1400px)';

const MIN_TABLE_WIDTHS = {
  distance: 700,
  attendance: 740,
  timesheet: 980,
  siteVisits: 700,
};

export function ReportTable({ report }: { report: Report }): JSX.Element {
  const { t } = useTranslation(COLUMN_NAMESPACES);
  const navigate = useNavigate();
  const { startDate } = report;
  const context = { ...useFormatters(), t, startDate };
  const tableProps = {
    label: t(`type.${report.type}`),
    minWidth: MIN_TABLE_WIDTHS[report.type],
    onRowClick: (row: ReportRow) => void navigate(getRowPath(row, startDate)),
  };

  switch (report.type) {
    case 'timesheet':
      return (
        <SearchableTable
          {...tableProps}
          rows={report.rows}
          columns={listTimesheetColumns(report.currency, context)}
        />
      );
    case 'siteVisits':
      return (
        <SearchableTable
          {...tableProps}
          rows={report.rows}
          columns={listSiteVisitColumns(context)}
        />
      );
    default:
      return (
        <SearchableTable
          {...tableProps}
          rows={report.rows}
          columns={listDayColumns(report.type, context)}
        />
      );
  }
}

interface SearchableTableProps<Row> {
  label: string;
  minWidth: number;
  rows: readonly Row[];
  columns: Column<Row>[];
  onRowClick: (row: Row) => void;
}

function getSearchText(row: ReportRow): string {
  return [
    row.employee,
    row.team,
    'site' in row ? row.site : '',
    'email' in row ? row.email : '',
  ].join(' ');
}

function SearchableTable<Row extends ReportRow>({
  rows,
  columns,
  ...tableProps
}: SearchableTableProps<Row>): JSX.Element {
  const { t } = useTranslation('webPayroll');
  const isWide = useMediaQuery(WIDE_WINDOW_QUERY, false, {
    getInitialValueInEffect: false,
  });
  const [{ search }, , clearSearch] = useUrlFilters(searchFilterSchema);
  // Rows have no id, and two visits can agree in every field.
  const indexesByRow = useMemo(
    () => new Map(rows.map((row, index) => [row, index])),
    [rows],
  );
  const matchingRows = useMemo(
    () =>
      search === ''
        ? rows
        : rows.filter(row => matchesSearch(getSearchText(row), search)),
    [rows, search],
  );

  return (
    <>
      <Group justify="space-between" wrap="nowrap" mb={-8}>
        <SearchInput label={t('reports.search')} />
        <Text role="status" c="dimmed" ta="right">
          {matchingRows.length === rows.length
            ? t('reports.rowCount', { count: rows.length })
            : t('reports.matchCount', {
                count: matchingRows.length,
                total: rows.length,
              })}
        </Text>
      </Group>
      {matchingRows.length === 0 ? (
        <NoMatches onClear={clearSearch} />
      ) : (
        <DataTable
          {...tableProps}
          columns={columns.filter(({ key }) => isWide || key !== 'team')}
          rows={matchingRows}
          rowHeight={52}
          getRowKey={row => String(indexesByRow.get(row))}
        />
      )}
    </>
  );
}
