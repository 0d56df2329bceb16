import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import { HOUR_MS } from './durations';
import {
  buildShift,
  createWeeklyShiftLookup,
  findNextShift,
  findShiftAt,
} from './shift';
import { toInstant, toLocalDate, toLocalTime } from './time-zone';

const NIGHT_HOURS = { workDays: [1], workStart: '22:00', workEnd: '06:00' };
const getDayShift = createWeeklyShiftLookup(DEFAULT_SETTINGS, 'UTC');

function getLengthHours({ start, end }) {
  return (end - start) / HOUR_MS;
}

describe('findShiftAt', () => {
  test('includes the start of a shift', () => {
    const shift = findShiftAt(
      Date.parse('2027-01-11T09:00Z'),
      'UTC',
      getDayShift,
    );

    expect(shift.workDate).toBe('2027-01-11');
  });

  test('excludes the end of a shift', () => {
    const instant = Date.parse('2027-01-11T17:00Z');

    expect(findShiftAt(instant, 'UTC', getDayShift)).toBeNull();
  });

  test('dates a night shift by its start', () => {
    const getShift = createWeeklyShiftLookup(NIGHT_HOURS, 'UTC');
    const shift = findShiftAt(Date.parse('2027-01-12T05:55Z'), 'UTC', getShift);

    expect(shift.workDate).toBe('2027-01-11');
  });

  test('finds a shift at every instant when shifts last 24 hours', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }),
        fc.constantFrom('Europe/London', 'America/Santiago', 'Asia/Kathmandu'),
        fc.constantFrom('00:00', '01:30', '09:00'),
        (instant, timeZone, time) => {
          const getShift = createWeeklyShiftLookup(
            { workDays: [0, 1, 2, 3, 4, 5, 6], workStart: time, workEnd: time },
            timeZone,
          );
          return findShiftAt(instant, timeZone, getShift) !== null;
        },
      ),
      { seed: 11 },
    );
  });
});

test('the shift after Friday’s is Monday’s', () => {
  const shift = findNextShift(
    Date.parse('2027-01-08T09:00Z'),
    'UTC',
    getDayShift,
  );

  expect(shift.workDate).toBe('2027-01-11');
});

describe('daylight saving time', () => {
  test.each([
    ['2027-03-27', 7],
    ['2027-10-30', 9],
  ])('the night of %s in London lasts %d hours', (date, expectedHours) => {
    const shift = buildShift(date, NIGHT_HOURS, 'Europe/London');

    expect(getLengthHours(shift)).toBe(expectedHours);
  });

  test('a skipped time moves forward by the gap', () => {
    const instant = toInstant('2027-03-28', '01:30', 'Europe/London');

    expect(toLocalTime(instant, 'Europe/London')).toBe('02:30');
  });

  test('a repeated time is its first occurrence', () => {
    expect(toInstant('2027-10-31', '01:30', 'Europe/London')).toBe(
      Date.parse('2027-10-31T00:30Z'),
    );
  });
});

test('the local date is that of the given zone', () => {
  const instant = Date.parse('2027-01-11T02:00Z');

  expect(toLocalDate(instant, 'America/Los_Angeles')).toBe('2027-01-10');
});
