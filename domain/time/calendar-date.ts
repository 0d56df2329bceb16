// Arithmetic on `YYYY-MM-DD` dates, which have no time zone and sort as strings.
import { DAY_MS } from './durations';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function toDateString(utcTime: number): string {
  return new Date(utcTime).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(Date.parse(date) + dayCount * DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: Math.max(0, countDays(range)) }, (_, index) =>
    addDays(range.startDate, index),
  );
}

/** Consecutive ranges of `dayCount` days that cover `range`. The last may be shorter. */
export function splitRange(range: DateRange, dayCount: number): DateRange[] {
  return listDates(range)
    .filter((_, index) => index % dayCount === 0)
    .map(startDate => {
      const endDate = addDays(startDate, dayCount - 1);
      return {
        startDate,
        endDate: endDate < range.endDate ? endDate : range.endDate,
      };
    });
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Monday to Sunday around `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = addDays(date, -((getWeekday(date) + 6) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** The calendar month that lies `monthOffset` months from the month of `date`. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  const month = utcDate.getUTCMonth() + monthOffset;
  return {
    startDate: toDateString(Date.UTC(year, month, 1)),
    endDate: toDateString(Date.UTC(year, month + 1, 0)),
  };
}
