import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../domain/attendance/daily-attendance';
import { useFormatters } from '../../hooks/use-formatters';
import { DAY_STATUS_TONES, getDayStatus } from '../../themes/day-status';
import { useTheme } from '../../themes/use-theme';
import { DayCell } from '../calendars/DayCell';
import { DayStatusSymbol } from './DayStatusSymbol';

interface AttendanceDayCellProps {
  date: string;
  day: DailyAttendance | undefined;
  isToday: boolean;
  onPress: () => void;
}

export function AttendanceDayCell({
  date,
  day,
  isToday,
  onPress,
}: AttendanceDayCellProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { colors, tones } = useTheme();
  const dateLabel = useFormatters().formatDate(date, 'long');
  const todayAppearance = isToday
    ? ({ fill: colors.textPrimary, textColor: 'background' } as const)
    : null;

  if (day === undefined) {
    return <DayCell date={date} label={dateLabel} {...todayAppearance} />;
  }
  const status = getDayStatus(day);
  return (
    <DayCell
      date={date}
      label={`${dateLabel}, ${t(`status.${status}`)}`}
      fill={tones[DAY_STATUS_TONES[status]].tint}
      {...todayAppearance}
      onPress={onPress}
      below={
        <DayStatusSymbol
          status={status}
          color={isToday ? colors.background : undefined}
        />
      }
    />
  );
}
