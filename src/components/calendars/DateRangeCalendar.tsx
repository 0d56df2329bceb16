import { useState, type JSX } from 'react';
import type { DateRange } from '../../../domain/time/calendar-date';
import { DateCalendar } from './DateCalendar';

interface DateRangeCalendarProps {
  value: DateRange | null;
  maxDate?: string;
  onChange: (range: DateRange) => void;
}

/** The first press chooses one day, and the second extends it in either direction. */
export function DateRangeCalendar({
  value,
  maxDate,
  onChange,
}: DateRangeCalendarProps): JSX.Element {
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    const otherDate = anchorDate ?? date;
    setAnchorDate(anchorDate === null ? date : null);
    onChange(
      otherDate < date
        ? { startDate: otherDate, endDate: date }
        : { startDate: date, endDate: otherDate },
    );
  }

  return (
    <DateCalendar
      selection={value}
      maxDate={maxDate}
      onDatePress={selectDate}
    />
  );
}
