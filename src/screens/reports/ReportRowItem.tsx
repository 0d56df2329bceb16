import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  DayRow,
  Report,
  SiteVisitRow,
  TimesheetRow,
} from '../../../domain/reports/report';
import { DayStatusBadge } from '../../components/attendance/DayStatusBadge';
import { Row } from '../../components/layout/Stack';
import { Figure } from '../../components/text/Figure';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import type { Formatters } from '../../i18n/formatters';
import { getDayStatus } from '../../themes/day-status';
import { useTheme } from '../../themes/use-theme';
import { ReportLine } from './ReportLine';

interface ReportRowItemProps {
  report: Report;
  index: number;
}

export function ReportRowItem({
  report,
  index,
}: ReportRowItemProps): JSX.Element | undefined {
  switch (report.type) {
    case 'timesheet': {
      const row = report.rows[index];
      return row && <TimesheetItem row={row} currency={report.currency} />;
    }
    case 'siteVisits': {
      const row = report.rows[index];
      return row && <SiteVisitItem row={row} />;
    }
    default: {
      const row = report.rows[index];
      return row && <DayItem row={row} type={report.type} />;
    }
  }
}

/** On two lines, which leaves the width to the name. */
function formatRowDate(
  date: string,
  formatDate: Formatters['formatDate'],
): string {
  return `${formatDate(date, 'shortWeekday')}\n${formatDate(date, 'dayMonth')}`;
}

interface DayItemProps {
  row: DayRow;
  type: 'distance' | 'attendance';
}

function DayItem({ row, type }: DayItemProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatDistanceValue, distanceUnit } = useFormatters();
  const { userId, date, clockIn, clockOut } = row;
  // While the shift runs, `clockOut` is only the latest point.
  const times = row.isInProgress
    ? t('from', { time: clockIn })
    : `${clockIn}–${clockOut}`;

  return (
    <ReportLine
      dateText={formatRowDate(date, formatDate)}
      title={row.employee}
      subtitle={type === 'attendance' && clockIn !== null ? times : undefined}
      onPress={() => navigation.navigate('DayDetail', { userId, date })}
    >
      <Row gap="sm">
        {row.flags.length > 0 && (
          <Flag aria-label={t('flagged')} size={14} color={colors.warning} />
        )}
        {type === 'attendance' ? (
          <DayStatusBadge status={getDayStatus(row)} />
        ) : (
          <Figure
            variant="heading"
            value={formatDistanceValue(row.distanceKm)}
            unit={distanceUnit}
          />
        )}
      </Row>
    </ReportLine>
  );
}

interface TimesheetItemProps {
  row: TimesheetRow;
  currency: string;
}

function TimesheetItem({ row, currency }: TimesheetItemProps): JSX.Element {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatDuration, formatDistance, formatMoney } = useFormatters();
  const dayCounts = [
    ['days.worked', row.workedDayCount],
    ['days.absent', row.absentDayCount],
    ['days.leave', row.leaveDayCount],
    ['days.holiday', row.holidayCount],
  ] as const;

  return (
    <ReportLine
      title={row.employee}
      subtitle={dayCounts
        .filter(([, count]) => count > 0)
        .map(([key, count]) => t(key, { count }))
        .join(' · ')}
      onPress={() =>
        navigation.navigate('EmployeeDetail', { userId: row.userId })
      }
    >
      <Figure variant="heading" value={formatDuration(row.workedMs)} />
      <Typography variant="secondary" color="textSecondary">
        {`${formatDistance(row.distanceKm)} · ${formatMoney(row.mileagePay, currency)}`}
      </Typography>
    </ReportLine>
  );
}

interface SiteVisitItemProps {
  row: SiteVisitRow;
}

function SiteVisitItem({ row }: SiteVisitItemProps): JSX.Element {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatters();
  const { userId, date } = row;

  return (
    <ReportLine
      dateText={formatRowDate(date, formatDate)}
      title={row.employee}
      subtitle={row.site}
      note={row.hasExit ? undefined : t('noExit')}
      onPress={() => navigation.navigate('DayDetail', { userId, date })}
    >
      <Figure variant="heading" value={formatDuration(row.durationMs)} />
      <Typography variant="secondary" color="textSecondary">
        {`${row.arrivedAt}–${row.leftAt}`}
      </Typography>
    </ReportLine>
  );
}
