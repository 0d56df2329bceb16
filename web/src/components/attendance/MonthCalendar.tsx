import { UnstyledButton } from '@mantine/core';
import { Lock, Pencil } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import {
  getWeekRange,
  isDateInRange,
  listDates,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import { useAttendanceText } from '../../../../src/hooks/use-attendance-text';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { WEEKDAYS_FROM_MONDAY } from '../../../../src/i18n/formatters';
import {
  DAY_STATUS_TONES,
  getDayStatus,
} from '../../../../src/themes/day-status';
import { DayStatusSymbol, FlagSymbol } from './DayStatus';
import classes from './MonthCalendar.module.css';
import { useDayLabel } from './use-day-label';

interface MonthCalendarProps {
  month: DateRange;
  days: readonly DailyAttendance[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

export function MonthCalendar({
  month,
  days,
  selectedDate,
  onSelect,
}: MonthCalendarProps): JSX.Element {
  const { formatWeekday } = useFormatters();
  const dates = listDates({
    startDate: getWeekRange(month.startDate).startDate,
    endDate: month.endDate,
  });

  return (
    <div className={classes.calendar}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => (
        <div key={weekday} aria-hidden className={classes.weekday}>
          {formatWeekday(weekday, 'shortWeekday')}
        </div>
      ))}
      {dates.map(date => {
        const day = days.find(other => other.date === date);
        if (day !== undefined) {
          return (
            <DayButton
              key={date}
              day={day}
              isSelected={date === selectedDate}
              onClick={() => onSelect(date)}
            />
          );
        }
        return isDateInRange(date, month) ? (
          <div key={date} aria-hidden className={classes.emptyDay}>
            {new Date(date).getUTCDate()}
          </div>
        ) : (
          <div key={date} />
        );
      })}
    </div>
  );
}

interface DayButtonProps {
  day: DailyAttendance;
  isSelected: boolean;
  onClick: () => void;
}

function DayButton({ day, isSelected, onClick }: DayButtonProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const { describeTimes } = useAttendanceText();
  const label = useDayLabel()(day);
  const status = getDayStatus(day);

  return (
    <UnstyledButton
      aria-pressed={isSelected}
      title={label}
      className={classes.day}
      bg={`var(--tone-${DAY_STATUS_TONES[status]}-tint)`}
      onClick={onClick}
    >
      <span className={classes.heading}>
        <b>{new Date(day.date).getUTCDate()}</b>
        {day.isApproved && <Lock size={11} />}
        {day.measured && <Pencil size={11} />}
        {day.needsReview && <FlagSymbol size={12} />}
        <DayStatusSymbol status={status} size={12} />
      </span>
      <span className={classes.figure}>
        {day.clockIn === null
          ? t(`status.${status}`)
          : formatDuration(day.workedMs)}
      </span>
      <span className={classes.times}>
        {day.clockIn === null ? day.note : describeTimes(day)}
      </span>
    </UnstyledButton>
  );
}
