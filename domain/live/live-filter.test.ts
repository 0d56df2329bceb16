import { buildLivePerson } from '../../dev/fixtures/live-builders';
import {
  EMPTY_LIVE_FILTER,
  filterLivePeople,
  type LiveFilter,
} from './live-filter';

const installations = { teamId: 'team1', teamName: 'Installations' };
const people = [
  buildLivePerson({ name: 'Ana Núñez', ...installations }, 'noSignal'),
  buildLivePerson({ name: 'José Ibáñez' }, 'stationary'),
  buildLivePerson({ name: 'Maya Okafor', ...installations }, 'moving'),
  buildLivePerson({ name: 'Tom Reilly' }, 'moving'),
];

function listNames(filter: Partial<LiveFilter>): string[] {
  return filterLivePeople(people, {
    ...EMPTY_LIVE_FILTER,
    ...filter,
  }).people.map(({ user }) => user.name);
}

test('lists moving people first and grey ones last', () => {
  expect(listNames({})).toEqual([
    'Maya Okafor',
    'Tom Reilly',
    'José Ibáñez',
    'Ana Núñez',
  ]);
});

test('the off filter includes people without a signal', () => {
  expect(listNames({ state: 'off' })).toEqual(['Ana Núñez']);
});

test('search ignores accents, case, spaces and word order', () => {
  expect(listNames({ searchText: ' IBANEZ  jose ' })).toEqual(['José Ibáñez']);
});

test('search matches the team’s name', () => {
  expect(listNames({ searchText: 'install' })).toEqual([
    'Maya Okafor',
    'Ana Núñez',
  ]);
});

test('counts follow the team filter but not the state filter', () => {
  const { counts } = filterLivePeople(people, {
    ...EMPTY_LIVE_FILTER,
    teamId: 'team1',
    state: 'moving',
  });

  expect(counts).toEqual({ all: 2, moving: 1, stationary: 0, off: 1 });
});
