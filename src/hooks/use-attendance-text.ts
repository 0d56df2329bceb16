import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../domain/attendance/daily-attendance';
import type { Correction, DayValues } from '../../domain/schemas/attendance';
import { useFormatters } from './use-formatters';

export const NO_VALUE = '–';

interface FigureChange {
  label: string;
  from: string;
  to: string;
}

const FIGURE_LABEL_KEYS = {
  clockIn: 'clockIn',
  clockOut: 'clockOut',
  distanceKm: 'distance',
} as const;

const FIGURE_NAMES = ['clockIn', 'clockOut', 'distanceKm'] as const;

/** The wording of days and corrections, for the phone and the web panel. */
export function useAttendanceText() {
  const { t } = useTranslation('attendance');
  const { formatTime, formatDistance, formatDateTime } = useFormatters();

  function formatFigure(values: DayValues, name: keyof DayValues): string {
    const value = values[name];
    if (value === null) {
      return NO_VALUE;
    }
    return name === 'distanceKm' ? formatDistance(value) : formatTime(value);
  }

  /** "09:01–16:58", "From 09:02", or why there are no times. */
  function describeTimes(day: DailyAttendance): string {
    if (day.clockIn === null) {
      return (
        day.note || t(day.isInProgress ? 'notClockedIn' : 'nothingRecorded')
      );
    }
    return day.isInProgress
      ? t('from', { time: formatTime(day.clockIn) })
      : `${formatFigure(day, 'clockIn')}–${formatFigure(day, 'clockOut')}`;
  }

  return {
    describeTimes,

    /** How the day was clocked in, or why it was not. */
    describeSource: (day: DailyAttendance): string =>
      day.source === null ? describeTimes(day) : t(`source.${day.source}`),

    /** Each figure, with its measured value where a correction changed it. */
    listFigures: (day: DailyAttendance) =>
      FIGURE_NAMES.map(name => ({
        label: t(FIGURE_LABEL_KEYS[name]),
        value: formatFigure(day, name),
        measuredText:
          day.measured && day.measured[name] !== day[name]
            ? t('measured', { value: formatFigure(day.measured, name) })
            : null,
      })),

    listChanges: ({ values, previousValues }: Correction): FigureChange[] =>
      FIGURE_NAMES.filter(name => values[name] !== null).map(name => ({
        label: t(FIGURE_LABEL_KEYS[name]),
        from: formatFigure(previousValues, name),
        to: formatFigure(values, name),
      })),

    /** Who asked and who decided, one line each. */
    listAuthorLines: (correction: Correction): string[] => {
      const { status, requestedBy, requestedAt, decidedBy, decidedAt } =
        correction;
      const request = {
        name: requestedBy.name,
        time: formatDateTime(requestedAt),
      };
      if (status === 'pending' || decidedBy === null || decidedAt === null) {
        return [t('correction.requestedBy', request)];
      }
      if (decidedAt === requestedAt) {
        return [t('correction.editedBy', request)];
      }
      return [
        t('correction.requestedBy', request),
        t(`correction.${status}By`, {
          name: decidedBy.name,
          time: formatDateTime(decidedAt),
        }),
      ];
    },
  };
}
