import type { Interval } from '../schemas/attendance';

/** The length of the union of `intervals`. An interval that ends before it starts is empty. */
function measureUnionMs(intervals: readonly Interval[]): number {
  const sorted = [...intervals].sort(
    (first, second) => first.start - second.start,
  );
  let totalMs = 0;
  let measuredUntil = -Infinity;
  for (const { start, end } of sorted) {
    totalMs += Math.max(0, end - Math.max(start, measuredUntil));
    measuredUntil = Math.max(measuredUntil, end);
  }
  return totalMs;
}

/** The time that lies in at least one of `included` and in none of `excluded`. */
export function measureDifferenceMs(
  included: readonly Interval[],
  excluded: readonly Interval[],
): number {
  return measureUnionMs([...included, ...excluded]) - measureUnionMs(excluded);
}
