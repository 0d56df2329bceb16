import { Group, Text } from '@mantine/core';
import type { TFunction } from 'i18next';
import { Power } from 'lucide-react';
import type {
  DayRow,
  Report,
  SiteVisitRow,
  TimesheetRow,
} from '../../../../domain/reports/report';
import { NO_VALUE } from '../../../../src/hooks/use-attendance-text';
import type { Formatters } from '../../../../src/i18n/formatters';
import { getDayStatus } from '../../../../src/themes/day-status';
import { getEmployeePath } from '../../app/paths';
import {
  DayStatusBadge,
  FlagSymbol,
} from '../../components/attendance/DayStatus';
import { PersonCell } from '../../components/people/PersonCell';
import type { Column } from '../../components/table/DataTable';

export type ReportRow = Report['rows'][number];

export const COLUMN_NAMESPACES = [
  'reports',
  'attendance',
  'webPayroll',
] as const;

interface ColumnContext extends Formatters {
  t: TFunction<typeof COLUMN_NAMESPACES>;
  /** The report's first date. */
  startDate: string;
}

/** The row's day, or for a timesheet row the month of the report's `startDate`. */
export function getRowPath(row: ReportRow, startDate: string): string {
  return getEmployeePath(
    row.userId,
    'attendance',
    'date' in row ? { date: row.date } : { month: startDate },
  );
}

function createTextColumn<Key extends string>(
  key: Key,
  header: string,
  width?: number,
): Column<Record<Key, string | null>> {
  return {
    key,
    header,
    width,
    render: row => row[key] || NO_VALUE,
    getSortValue: row => row[key] || null,
  };
}

function createNumberColumn<Key extends string>(
  key: Key,
  header: string,
  width: number,
  formatValue: (value: number) => string,
): Column<Record<Key, number>> {
  return {
    key,
    header,
    width,
    align: 'right',
    render: row => (
      <Text span c={row[key] === 0 ? 'dimmed' : undefined}>
        {formatValue(row[key])}
      </Text>
    ),
    getSortValue: row => row[key],
  };
}

function createDateColumn({
  t,
  formatDate,
}: ColumnContext): Column<{ date: string }> {
  return {
    ...createTextColumn('date', t('column.date'), 120),
    render: row => formatDate(row.date, 'short'),
  };
}

function createEmployeeColumn({
  t,
  startDate,
}: ColumnContext): Column<ReportRow> {
  return {
    ...createTextColumn('employee', t('column.employee')),
    width: '25%',
    render: row => (
      <PersonCell
        name={row.employee}
        path={getRowPath(row, startDate)}
        detail={'email' in row ? row.email : null}
      />
    ),
  };
}

function createStatusColumn({ t }: ColumnContext): Column<DayRow> {
  return {
    key: 'status',
    header: t('column.status'),
    width: 150,
    getSortValue: row => t(`attendance:status.${getDayStatus(row)}`),
    render: row => (
      <Group gap="xs" wrap="nowrap">
        <DayStatusBadge status={getDayStatus(row)} />
        {row.flags.length > 0 && (
          <FlagSymbol
            label={row.flags
              .map(flag => t(`attendance:flags.${flag}`))
              .join(' ')}
          />
        )}
      </Group>
    ),
  };
}

export function listDayColumns(
  type: 'distance' | 'attendance',
  context: ColumnContext,
): Column<DayRow>[] {
  const { t, formatDistance } = context;
  const timeColumns = [
    createTextColumn('clockIn', t('attendance:clockIn'), 100),
    createTextColumn('clockOut', t('attendance:clockOut'), 104),
  ];
  return [
    createDateColumn(context),
    createEmployeeColumn(context),
    createTextColumn('team', t('column.team')),
    ...(type === 'attendance' ? timeColumns : []),
    createStatusColumn(context),
    createNumberColumn('distanceKm', t('column.distance'), 112, formatDistance),
  ];
}

export function listTimesheetColumns(
  currency: string,
  context: ColumnContext,
): Column<TimesheetRow>[] {
  const { t, formatNumber, formatDuration, formatDistance, formatMoney } =
    context;
  return [
    createEmployeeColumn(context),
    createTextColumn('team', t('column.team')),
    createNumberColumn('workedMs', t('column.hours'), 116, formatDuration),
    createNumberColumn('distanceKm', t('column.distance'), 104, formatDistance),
    createNumberColumn('mileagePay', t('totals.mileagePay'), 156, amount =>
      formatMoney(amount, currency),
    ),
    createNumberColumn(
      'workedDayCount',
      t('webPayroll:reports.workedDays'),
      72,
      formatNumber,
    ),
    createNumberColumn(
      'absentDayCount',
      t('attendance:status.absent'),
      96,
      formatNumber,
    ),
    createNumberColumn(
      'leaveDayCount',
      t('attendance:status.leave'),
      96,
      formatNumber,
    ),
    createNumberColumn(
      'holidayCount',
      t('attendance:status.holiday'),
      100,
      formatNumber,
    ),
  ];
}

export function listSiteVisitColumns(
  context: ColumnContext,
): Column<SiteVisitRow>[] {
  const { t, formatDuration } = context;
  return [
    createDateColumn(context),
    createEmployeeColumn(context),
    createTextColumn('site', t('column.site')),
    createTextColumn('arrivedAt', t('webPayroll:reports.arrived'), 92),
    {
      ...createTextColumn('leftAt', t('webPayroll:reports.left'), 84),
      render: ({ leftAt, hasExit }) => (
        <Group gap={6} wrap="nowrap">
          {leftAt}
          {!hasExit && (
            <Power
              role="img"
              aria-label={t('noExit')}
              size={13}
              color="var(--color-text-secondary)"
            >
              <title>{t('noExit')}</title>
            </Power>
          )}
        </Group>
      ),
    },
    createNumberColumn('durationMs', t('column.duration'), 116, formatDuration),
  ];
}
