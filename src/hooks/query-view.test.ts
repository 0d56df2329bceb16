import { DomainError } from '../../domain/errors';
import type { Query } from './combine-queries';
import { getQueryView } from './query-view';

const OFFLINE = new DomainError('offline');

function getView(query: Partial<Query<string[]>>) {
  return getQueryView({ isFetching: false, refetch: jest.fn(), ...query });
}

test('being offline without data is a failure that can be retried', () => {
  expect(getView({ error: OFFLINE })).toEqual({
    type: 'failure',
    kind: 'offline',
    canRetry: true,
  });
});

test('a retry in progress shows as loading', () => {
  expect(getView({ error: OFFLINE, isFetching: true })).toEqual({
    type: 'loading',
  });
});

test('a failed refresh keeps the earlier data and says why it is out of date', () => {
  expect(getView({ currentData: [], error: OFFLINE })).toEqual({
    type: 'data',
    data: [],
    refreshFailure: 'offline',
  });
});

test('a refusal hides the earlier data and offers no retry', () => {
  const error = new DomainError('forbidden');

  expect(getView({ currentData: ['route'], error })).toEqual({
    type: 'failure',
    kind: 'forbidden',
    canRetry: false,
  });
});
