import { MONDAY, parseTime } from '../../dev/fixtures/point-builders';
import { DomainError } from '../errors';
import { HOUR_MS } from '../time/durations';
import { buildShift } from '../time/shift';
import { assertValidCorrection, resolveCorrection } from './correction-values';

const NO_VALUES = { clockIn: null, clockOut: null, distanceKm: null };

describe('resolveCorrection', () => {
  test.each([
    ['09:00', '17:00', '07:30', '19:00', '03T07:30', '03T19:00'],
    ['09:00', '17:00', '09:00', '00:30', '03T09:00', '04T00:30'],
    ['22:00', '06:00', '21:45', '06:30', '03T21:45', '04T06:30'],
    ['22:00', '06:00', '01:00', '05:00', '04T01:00', '04T05:00'],
    ['00:00', '08:00', '23:50', '08:00', '02T23:50', '03T08:00'],
    ['00:00', '00:00', '00:00', '00:00', '03T00:00', '04T00:00'],
  ])(
    'on a shift from %s to %s, %s to %s means March %s to %s',
    (workStart, workEnd, clockIn, clockOut, expectedIn, expectedOut) => {
      const shift = buildShift(MONDAY, { workStart, workEnd }, 'UTC');

      expect(
        resolveCorrection(
          { clockIn, clockOut, distanceKm: null },
          shift,
          'UTC',
        ),
      ).toEqual({
        clockIn: Date.parse(`2025-03-${expectedIn}Z`),
        clockOut: Date.parse(`2025-03-${expectedOut}Z`),
        distanceKm: null,
      });
    },
  );

  test('the night on which clocks go forward lasts seven hours', () => {
    const hours = { workStart: '22:00', workEnd: '06:00' };
    const shift = buildShift('2025-03-29', hours, 'Europe/London');

    const { clockIn, clockOut } = resolveCorrection(
      { clockIn: '22:00', clockOut: '06:00', distanceKm: null },
      shift,
      'Europe/London',
    );

    expect(Number(clockOut) - Number(clockIn)).toBe(7 * HOUR_MS);
  });
});

describe('assertValidCorrection', () => {
  const now = parseTime('15:00');
  const current = {
    clockIn: parseTime('09:00'),
    clockOut: parseTime('11:00'),
    distanceKm: 4,
  };

  test.each([
    ['correctionEmpty', {}, current],
    ['correctionTimesIncomplete', { clockIn: parseTime('09:00') }, NO_VALUES],
    ['correctionTimesIncomplete', { distanceKm: 5 }, NO_VALUES],
    ['correctionTimesReversed', { clockIn: parseTime('11:00') }, current],
    ['correctionInFuture', { clockOut: parseTime('15:01') }, current],
  ] as const)('fails with %s for %j', (reason, values, currentValues) => {
    expect(() =>
      assertValidCorrection({ ...NO_VALUES, ...values }, currentValues, now),
    ).toThrow(new DomainError(reason));
  });

  test('accepts a distance for a day with a single point', () => {
    const singlePoint = { ...current, clockOut: current.clockIn };

    expect(() =>
      assertValidCorrection({ ...NO_VALUES, distanceKm: 5 }, singlePoint, now),
    ).not.toThrow();
  });
});
