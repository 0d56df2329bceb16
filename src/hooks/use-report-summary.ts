import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';
import type { DayRow, Report } from '../../domain/reports/report';
import {
  listDailyTotals,
  sumDayRows,
  sumSiteVisitRows,
  sumTimesheetRows,
} from '../../domain/reports/report-totals';
import { HOUR_MS } from '../../domain/time/durations';
import type { DateRange } from '../../domain/time/calendar-date';
import type { Formatters } from '../i18n/formatters';
import { useFormatters } from './use-formatters';

export interface ChartBar {
  date: string;
  value: number;
  valueText: string;
}

interface ReportSummary {
  total: { value: string; unit?: string };
  secondary: { label: string; value: string };
  /** One per date. Empty for the Timesheet, whose rows have no date. */
  bars: ChartBar[];
}

interface Wording extends Formatters {
  t: TFunction<'reports'>;
}

type DayReport = DateRange & { rows: DayRow[] };

function summarizeDistance(report: DayReport, wording: Wording): ReportSummary {
  const { t, distanceUnit, formatDistance, formatDistanceValue } = wording;
  const { distanceKm } = sumDayRows(report.rows);
  const workDayCount = new Set(report.rows.map(row => row.date)).size;
  return {
    total: { value: formatDistanceValue(distanceKm), unit: distanceUnit },
    secondary: {
      label: t('totals.perWorkDay'),
      value: formatDistance(distanceKm / Math.max(1, workDayCount)),
    },
    bars: listDailyTotals(report, sumDayRows).map(day => ({
      date: day.date,
      value: day.distanceKm,
      valueText: formatDistanceValue(day.distanceKm),
    })),
  };
}

function summarizeAttendance(
  report: DayReport,
  { t, formatNumber }: Wording,
): ReportSummary {
  const { presentCount, partialCount, absentCount } = sumDayRows(report.rows);
  return {
    total: { value: formatNumber(presentCount), unit: t('totals.daysPresent') },
    secondary: {
      label: t('totals.partialAndAbsent'),
      value: `${formatNumber(partialCount)} · ${formatNumber(absentCount)}`,
    },
    bars: listDailyTotals(report, sumDayRows).map(day => ({
      date: day.date,
      value: day.presentCount,
      valueText: formatNumber(day.presentCount),
    })),
  };
}

function summarizeTimesheet(
  report: Extract<Report, { type: 'timesheet' }>,
  { t, formatNumber, formatMoney }: Wording,
): ReportSummary {
  const { workedMs, mileagePay } = sumTimesheetRows(report.rows);
  return {
    total: { value: formatNumber(workedMs / HOUR_MS, 1), unit: 'h' },
    secondary: {
      label: t('totals.mileagePay'),
      value: formatMoney(mileagePay, report.currency),
    },
    bars: [],
  };
}

function summarizeSiteVisits(
  report: Extract<Report, { type: 'siteVisits' }>,
  { t, formatNumber, formatDuration }: Wording,
): ReportSummary {
  const { visitCount, durationMs } = sumSiteVisitRows(report.rows);
  return {
    total: {
      value: formatNumber(visitCount),
      unit: t('totals.visits', { count: visitCount }),
    },
    secondary: {
      label: t('totals.timeOnSite'),
      value: formatDuration(durationMs),
    },
    bars: listDailyTotals(report, sumSiteVisitRows).map(day => ({
      date: day.date,
      value: day.visitCount,
      valueText: formatNumber(day.visitCount),
    })),
  };
}

/** A report's headline figures and chart, for the phone and the web panel. */
export function useReportSummary(report: Report): ReportSummary {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();

  return useMemo(() => {
    const wording = { ...formatters, t };
    switch (report.type) {
      case 'distance':
        return summarizeDistance(report, wording);
      case 'attendance':
        return summarizeAttendance(report, wording);
      case 'timesheet':
        return summarizeTimesheet(report, wording);
      case 'siteVisits':
        return summarizeSiteVisits(report, wording);
    }
  }, [report, formatters, t]);
}
