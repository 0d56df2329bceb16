export type SortValue = string | number | null;

const collator = new Intl.Collator(undefined, { numeric: true });

function compareValues(
  first: string | number,
  second: string | number,
): number {
  return typeof first === 'number' && typeof second === 'number'
    ? first - second
    : collator.compare(String(first), String(second));
}

/** A stable sort. Rows whose value is null come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getValue: (row: Row) => SortValue,
  isDescending: boolean,
): Row[] {
  return rows
    .map(row => ({ row, value: getValue(row) }))
    .sort(({ value: first }, { value: second }) =>
      first === null || second === null
        ? Number(first === null) - Number(second === null)
        : compareValues(first, second) * (isDescending ? -1 : 1),
    )
    .map(({ row }) => row);
}
