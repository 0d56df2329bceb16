import { combineQueries, type Query } from './combine-queries';

function buildQuery(overrides: Partial<Query<string>>): Query<string> {
  return { isFetching: false, refetch: jest.fn(), ...overrides };
}

test('there is no data until every query has some', () => {
  const query = combineQueries({
    first: buildQuery({ currentData: 'a' }),
    second: buildQuery({ isFetching: true }),
  });

  expect(query).toMatchObject({ currentData: undefined, isFetching: true });
});

test('the data has each query’s under its key', () => {
  const query = combineQueries({
    first: buildQuery({ currentData: 'a' }),
    second: buildQuery({ currentData: 'b' }),
  });

  expect(query.currentData).toEqual({ first: 'a', second: 'b' });
});

test('a retry repeats only the failed query', () => {
  const loaded = buildQuery({ currentData: 'a' });
  const failed = buildQuery({ error: { reason: 'offline' } });

  combineQueries({ loaded, failed }).refetch();

  expect(failed.refetch).toHaveBeenCalledTimes(1);
  expect(loaded.refetch).not.toHaveBeenCalled();
});
