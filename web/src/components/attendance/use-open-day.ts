import { z } from 'zod';
import { dateSchema, idSchema } from '../../../../domain/schemas/primitives';
import { useUrlFilters } from '../../hooks/use-url-filters';

export interface DayKey {
  userId: string;
  date: string;
}

const filtersSchema = z.object({
  person: idSchema.nullable().catch(null),
  day: dateSchema.nullable().catch(null),
});

/** The day that `DayDrawer` shows, which is the URL's `person` and `day`. */
export function useOpenDay(): [DayKey | null, (day: DayKey | null) => void] {
  const [{ person, day }, updateFilters] = useUrlFilters(filtersSchema);
  return [
    person === null || day === null ? null : { userId: person, date: day },
    next =>
      updateFilters({ person: next?.userId ?? null, day: next?.date ?? null }),
  ];
}
