import { useMemo } from 'react';
import { parsePath, useLocation, useSearchParams } from 'react-router';
import { z } from 'zod';

type Filters = Record<string, string | number | null>;

type UrlFilters<Values> = [
  filters: Values,
  updateFilters: (changes: Partial<Values>) => void,
  clearFilters: () => void,
];

/** The parameter that `SearchInput` writes. */
export const searchFilterSchema = z.object({ search: z.string().catch('') });

/**
 * State that lives in the URL's query. Every field of `schema` needs a `.catch()`
 * default, which a missing or invalid value gets. Defaults stay out of the URL.
 */
export function useUrlFilters<Values extends Filters>(
  schema: z.ZodType<Values>,
): UrlFilters<Values> {
  const { pathname } = useLocation();
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = useMemo(
    () => schema.parse(Object.fromEntries(searchParams)),
    [schema, searchParams],
  );

  function updateFilters(changes: Partial<Filters>): void {
    // The router renders in a transition, so `searchParams` can lack the latest change.
    const currentPath = parsePath(window.location.hash.slice(1));
    if (currentPath.pathname !== pathname) {
      return;
    }
    const defaults = schema.parse({});
    const nextParams = new URLSearchParams(currentPath.search);
    for (const [key, value = null] of Object.entries(changes)) {
      if (value === null || value === defaults[key]) {
        nextParams.delete(key);
      } else {
        nextParams.set(key, String(value));
      }
    }
    setSearchParams(nextParams, { replace: true });
  }

  return [filters, updateFilters, () => updateFilters(schema.parse({}))];
}
