import { matchesSearch } from './text-search';

test('ignores case and accents', () => {
  expect(matchesSearch('José Muñoz', 'jose MUNOZ')).toBe(true);
});

test('accepts the words in any order, with extra spaces', () => {
  expect(matchesSearch('Maya Okafor', ' oka  may ')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('Maya Okafor', 'maya reyes')).toBe(false);
});
