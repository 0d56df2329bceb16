import { z } from 'zod';
import {
  getPresetRange,
  type RangePreset,
} from '../../../../domain/reports/range-presets';
import {
  checkDateRange,
  dateRangeShape,
  dateSchema,
} from '../../../../domain/schemas/primitives';
import type { DateRange } from '../../../../domain/time/calendar-date';
import { useToday } from '../../../../src/hooks/use-now';
import { useUrlFilters } from '../../hooks/use-url-filters';

export const dateRangeSchema = checkDateRange(z.object(dateRangeShape));

const filtersSchema = z.object({
  from: dateSchema.nullable().catch(null),
  to: dateSchema.nullable().catch(null),
});

/** The range in the URL's `from` and `to`, or `defaultPreset` when they are not a valid range. */
export function useUrlRange(
  defaultPreset: RangePreset,
): [DateRange, (range: DateRange) => void] {
  const today = useToday();
  const [{ from, to }, updateFilters] = useUrlFilters(filtersSchema);
  return [
    dateRangeSchema.safeParse({ startDate: from, endDate: to }).data ??
      getPresetRange(defaultPreset, today),
    ({ startDate, endDate }) => updateFilters({ from: startDate, to: endDate }),
  ];
}
