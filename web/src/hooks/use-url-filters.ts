import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import type { z } from 'zod';

type Filters = Record<string, string | number | null>;

/**
 * State that lives in the URL's query. Every field of `schema` needs a `.catch()`
 * default, which a missing or invalid value gets. Defaults stay out of the URL.
 */
export function useUrlFilters<Values extends Filters>(
  schema: z.ZodType<Values>,
): [Values, (changes: Partial<Values>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = useMemo(
    () => schema.parse(Object.fromEntries(searchParams)),
    [schema, searchParams],
  );

  function updateFilters(changes: Partial<Filters>): void {
    const defaults = schema.parse({});
    const nextParams = new URLSearchParams(searchParams);
    for (const [key, value = null] of Object.entries(changes)) {
      if (value === null || value === defaults[key]) {
        nextParams.delete(key);
      } else {
        nextParams.set(key, String(value));
      }
    }
    setSearchParams(nextParams, { replace: true });
  }

  return [filters, updateFilters];
}
