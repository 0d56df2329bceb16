import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import { useAttendanceText } from '../../../../src/hooks/use-attendance-text';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { getDayStatus } from '../../../../src/themes/day-status';

/** Everything that a day's cell shows with symbols, in words. */
export function useDayLabel(): (day: DailyAttendance) => string {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const { describeTimes } = useAttendanceText();
  return day =>
    [
      formatDate(day.date, 'long'),
      t(`status.${getDayStatus(day)}`),
      describeTimes(day),
      day.needsReview && t('flagged'),
      day.measured && t('corrected'),
      day.isApproved && t('approved'),
    ]
      .filter(Boolean)
      .join(' · ');
}
