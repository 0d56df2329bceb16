import { useState, type JSX } from 'react';
import {
  getMonthRange,
  isDateInRange,
  type DateRange,
} from '../../../domain/time/calendar-date';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useTheme } from '../../themes/use-theme';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface DateCalendarProps {
  /** A single date is a range of one day. */
  selection: DateRange | null;
  maxDate?: string;
  onDatePress: (date: string) => void;
}

export function DateCalendar({
  selection,
  maxDate,
  onDatePress,
}: DateCalendarProps): JSX.Element {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(
    getMonthRange(selection?.startDate ?? today),
  );

  function renderDay(date: string): JSX.Element {
    const isSelected = selection !== null && isDateInRange(date, selection);
    const isEdge = date === selection?.startDate || date === selection?.endDate;
    const isAllowed = maxDate === undefined || date <= maxDate;
    const selectedFill = isEdge ? colors.accent : colors.accentTint;
    const todayFill = date === today ? colors.surfaceRaised : undefined;
    return (
      <DayCell
        date={date}
        label={formatDate(date, 'long')}
        isSelected={isSelected}
        fill={isSelected ? selectedFill : todayFill}
        textColor={isEdge ? 'onAccent' : undefined}
        onPress={isAllowed ? () => onDatePress(date) : undefined}
      />
    );
  }

  return (
    <MonthGrid
      month={month}
      maxDate={maxDate}
      onMonthChange={setMonth}
      renderDay={renderDay}
    />
  );
}
