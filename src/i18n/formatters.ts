import type { TFunction } from 'i18next';
import { convertFromKm } from '../../domain/distance-unit';
import type { Language } from '../../domain/schemas/primitives';
import type { DistanceUnit, WorkHours } from '../../domain/schemas/settings';
import { addDays, type DateRange } from '../../domain/time/calendar-date';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { toLocalDate, toLocalTime } from '../../domain/time/time-zone';

interface FormatterOptions {
  t: TFunction<'format'>;
  language: Language;
  timeZone: string;
  distanceUnit: DistanceUnit;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

const DATE_STYLES = {
  /** Tuesday 12 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 12 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonth: { month: 'short', year: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Weekday numbers in the order in which screens list them. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = '2023-01-01';

/** Creating an Intl formatter is slow, and lists format thousands of values. */
function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Dates and times are the organisation's, whatever the device's zone. */
export function createFormatters({
  t,
  language,
  timeZone,
  distanceUnit,
}: FormatterOptions) {
  const locale = LOCALES[language];
  // Intl only names a date in UTC here; domain/time does the zone conversion.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormat = memoize(
    (digitCount: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const getMoneyFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }),
  );

  function formatDate(date: string, style: DateStyle): string {
    return capitalize(getDateFormat(style).format(new Date(date)));
  }

  function formatTime(instant: number): string {
    return toLocalTime(instant, timeZone);
  }

  function formatDateOf(instant: number, style: DateStyle): string {
    return formatDate(toLocalDate(instant, timeZone), style);
  }

  function formatNumber(value: number, digitCount = 0): string {
    return getNumberFormat(digitCount).format(value);
  }

  /** The number alone, in the organisation's unit. */
  function formatDistanceValue(distanceKm: number): string {
    return formatNumber(convertFromKm(distanceKm, distanceUnit), 1);
  }

  function getWeekdayName(weekday: number, style: DateStyle): string {
    const date = new Date(addDays(REFERENCE_SUNDAY, weekday));
    return getDateFormat(style).format(date);
  }

  /** "Monday to Friday", "Every day" or "Mon, Wed, Fri". */
  function formatWorkDays(workDays: number[]): string {
    const days = WEEKDAYS_FROM_MONDAY.filter(day => workDays.includes(day));
    const [first = 0] = days;
    const last = days.at(-1) ?? first;
    const spanDayCount = ((last - first + 7) % 7) + 1;
    if (days.length === WEEKDAYS_FROM_MONDAY.length) {
      return t('everyDay');
    }
    if (days.length > 2 && days.length === spanDayCount) {
      return t('dayRange', {
        first: getWeekdayName(first, 'weekday'),
        last: getWeekdayName(last, 'weekday'),
      });
    }
    return capitalize(
      days.map(day => getWeekdayName(day, 'shortWeekday')).join(', '),
    );
  }

  return {
    distanceUnit,
    formatDate,
    formatDateOf,
    formatTime,
    formatNumber,
    formatDistanceValue,
    formatWorkDays,

    formatDateTime: (instant: number) =>
      `${formatDateOf(instant, 'withYear')}, ${formatTime(instant)}`,

    formatDateRange: ({ startDate, endDate }: DateRange) =>
      startDate === endDate
        ? formatDate(endDate, 'withYear')
        : `${formatDate(
            startDate,
            startDate.slice(0, 4) === endDate.slice(0, 4)
              ? 'dayMonth'
              : 'withYear',
          )} – ${formatDate(endDate, 'withYear')}`,

    formatWeekday: (weekday: number, style: 'weekday' | 'shortWeekday') =>
      capitalize(getWeekdayName(weekday, style)),

    formatWorkHours: ({ workDays, workStart, workEnd }: WorkHours) =>
      `${formatWorkDays(workDays)}, ${workStart}–${workEnd}`,

    formatDistance: (distanceKm: number) =>
      `${formatDistanceValue(distanceKm)} ${distanceUnit}`,

    formatMoney: (amount: number, currency: string) =>
      getMoneyFormat(currency).format(amount),

    formatDuration: (durationMs: number): string => {
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('minutes', { minutes });
      }
      return minutes === 0
        ? t('hours', { hours })
        : t('hoursAndMinutes', { hours, minutes });
    },

    /** "Just now", "3 min ago", "11:48" on the same day, or else "11 Jan". */
    formatLastSeen: (instant: number, now: number): string => {
      const ageMs = now - instant;
      if (ageMs < MINUTE_MS) {
        return t('justNow');
      }
      if (ageMs < HOUR_MS) {
        return t('minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
      }
      return toLocalDate(instant, timeZone) === toLocalDate(now, timeZone)
        ? formatTime(instant)
        : formatDateOf(instant, 'dayMonth');
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
