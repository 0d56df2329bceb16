import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

function buildFormatters({ language = 'en', ...overrides } = {}) {
  return createFormatters({
    t: createI18n(language).getFixedT(language, 'format'),
    language,
    timeZone: 'Pacific/Auckland',
    distanceUnit: 'km',
    ...overrides,
  });
}

const NOON_UTC = Date.parse('2027-01-11T12:00Z');

test('dates and times are those of the organisation’s zone', () => {
  expect(buildFormatters().formatDateTime(NOON_UTC)).toBe('12 Jan 2027, 01:00');
});

test('distances follow the organisation’s unit', () => {
  const { formatDistance } = buildFormatters({ distanceUnit: 'mi' });

  expect(formatDistance(16.09344)).toBe('10.0 mi');
});

test('Spanish numbers have a decimal comma', () => {
  expect(buildFormatters({ language: 'es' }).formatDistance(7.8)).toBe(
    '7,8 km',
  );
});

test.each([
  [38, '38 min'],
  [59.6, '1 h'],
  [138, '2 h 18 min'],
])('%d minutes read as %s', (minutes, expectedText) => {
  expect(buildFormatters().formatDuration(minutes * 60_000)).toBe(expectedText);
});

test.each([
  [[1, 2, 3, 4, 5], 'Monday to Friday'],
  [[0, 5, 6], 'Friday to Sunday'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('work days %j read as %s', (workDays, expectedText) => {
  expect(buildFormatters().formatWorkDays(workDays)).toBe(expectedText);
});

test.each([
  [0.5, 'Just now'],
  [3, '3 min ago'],
  [60, '00:00'],
  [61, '11 Jan'],
])('last seen %d minutes ago reads as %s', (minutes, expectedText) => {
  const instant = NOON_UTC - minutes * 60_000;

  expect(buildFormatters().formatLastSeen(instant, NOON_UTC)).toBe(
    expectedText,
  );
});
