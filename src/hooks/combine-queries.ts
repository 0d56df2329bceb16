/** The part of an RTK Query hook's result that screens use. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** One result that has data once every query has. Its `refetch` repeats the failed ones. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: Query<Data[Key]>;
}): Query<Data> {
  const entries: [string, Query<unknown>][] = Object.entries(queries);
  const results = entries.map(([, query]) => query);
  const failedResults = results.filter(({ error }) => error !== undefined);
  const isComplete = results.every(
    ({ currentData }) => currentData !== undefined,
  );
  const data = Object.fromEntries(
    entries.map(([key, query]) => [key, query.currentData]),
  );
  return {
    currentData: isComplete ? (data as Data) : undefined,
    error: failedResults[0]?.error,
    isFetching: results.some(({ isFetching }) => isFetching),
    refetch: () => failedResults.forEach(query => query.refetch()),
  };
}

/** `query` with `currentData` in place of its own. */
export function replaceQueryData<Data>(
  { error, isFetching, refetch }: Query<unknown>,
  currentData: Data | undefined,
): Query<Data> {
  return { currentData, error, isFetching, refetch };
}
