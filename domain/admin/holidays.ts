import type { Holiday } from '../schemas/organisation';

/** Both lists start with the holiday nearest to `today`, which counts as upcoming. */
export function splitHolidays(
  holidays: readonly Holiday[],
  today: string,
): Record<'upcoming' | 'past', Holiday[]> {
  const oldestFirst = [...holidays].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  return {
    upcoming: oldestFirst.filter(({ date }) => date >= today),
    past: oldestFirst.filter(({ date }) => date < today).reverse(),
  };
}
