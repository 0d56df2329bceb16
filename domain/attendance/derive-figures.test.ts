import fc from 'fast-check';
import {
  buildAttendance,
  buildInputs,
  buildInterval,
  buildTrackedDay,
} from '../../dev/fixtures/attendance-builders';
import { buildUser } from '../../dev/fixtures/document-builders';
import { MONDAY, parseTime } from '../../dev/fixtures/point-builders';
import type { AttendanceInputs, Interval } from '../schemas/attendance';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { deriveFigures, getCurrentFigures } from './derive-figures';

const NO_CORRECTION = { clockIn: null, clockOut: null, distanceKm: null };
const MORNING = buildTrackedDay(buildInterval('09:00', '11:00'));
const OPEN_ENTRY = { start: parseTime('09:00'), end: null };

function derive(overrides: Partial<AttendanceInputs>) {
  return deriveFigures(buildInputs(overrides));
}

describe('status', () => {
  test.each([
    ['13:00', 'present'],
    ['12:59', 'partial'],
    ['09:00', 'partial'],
  ])('tracking from 09:00 to %s is %s', (endTime, status) => {
    const tracked = buildTrackedDay(buildInterval('09:00', endTime));

    expect(derive({ tracked }).status).toBe(status);
  });

  test('time between sessions is not covered', () => {
    const tracked = buildTrackedDay(buildInterval('09:00', '17:00'), {
      intervals: [
        buildInterval('09:00', '10:00'),
        buildInterval('16:00', '17:00'),
      ],
    });

    expect(derive({ tracked })).toMatchObject({
      status: 'partial',
      coveredMs: 2 * HOUR_MS,
      workedMs: 8 * HOUR_MS,
    });
  });

  test('a break alone is an absence', () => {
    expect(derive({ breaks: [buildInterval('09:00', '10:00')] })).toMatchObject(
      {
        status: 'absent',
        clockIn: null,
        workedMs: 0,
      },
    );
  });
});

describe('manual time', () => {
  test('counts once where it overlaps tracked time', () => {
    const manualEntries = [buildInterval('10:00', '13:00')];

    expect(derive({ tracked: MORNING, manualEntries })).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('13:00'),
      coveredMs: 4 * HOUR_MS,
      status: 'present',
      source: 'manual',
    });
  });

  test('a clock-out an hour after the shift counts as recorded', () => {
    expect(
      derive({ manualEntries: [buildInterval('09:00', '18:00')] }),
    ).toMatchObject({ clockOut: parseTime('18:00'), flags: [] });
  });

  test.each([
    ['no clock-out', OPEN_ENTRY],
    ['a clock-out over an hour late', buildInterval('09:00', '18:01')],
  ])('an entry with %s ends with the shift and is flagged', (_, entry) => {
    expect(derive({ manualEntries: [entry] })).toMatchObject({
      clockOut: parseTime('17:00'),
      flags: ['missingClockOut'],
    });
  });

  test('an entry that starts before the shift is flagged', () => {
    const entry = { start: parseTime('08:59'), end: parseTime('17:00') };

    expect(derive({ manualEntries: [entry] }).flags).toEqual([
      'clockInBeforeShift',
    ]);
  });

  test.each([
    ['09:05', '17:05', []],
    ['08:55', '16:55', []],
    ['09:06', '17:00', ['manualTimeUnconfirmed']],
    ['09:00', '17:06', ['manualTimeUnconfirmed']],
    ['09:00', '16:54', ['manualTimeUnconfirmed']],
  ])(
    '09:00 to 17:00, received at %s and %s, has the flags %j',
    (start, end, flags) => {
      const entry = {
        ...buildInterval('09:00', '17:00'),
        receivedAt: buildInterval(start, end),
      };

      expect(derive({ manualEntries: [entry] }).flags).toEqual(flags);
    },
  );

  test('a corrected clock-in needs no confirmation', () => {
    const entry = {
      ...buildInterval('09:00', '17:00'),
      receivedAt: buildInterval('11:00', '17:00'),
    };
    const correction = {
      clockIn: parseTime('11:00'),
      clockOut: null,
      distanceKm: null,
    };

    expect(derive({ manualEntries: [entry], correction }).flags).toEqual([]);
  });

  test('an open entry shows the time so far while the shift runs', () => {
    const record = buildAttendance(buildUser(), MONDAY, {
      tracked: null,
      manualEntries: [OPEN_ENTRY],
    });

    expect(getCurrentFigures(record, parseTime('10:30'))).toMatchObject({
      workedMs: 90 * MINUTE_MS,
      status: 'partial',
      flags: [],
      needsReview: false,
    });
  });
});

describe('breaks', () => {
  test('only the part between clock-in and clock-out is subtracted', () => {
    const breaks = [buildInterval('10:45', '11:45')];

    expect(derive({ tracked: MORNING, breaks }).workedMs).toBe(105 * MINUTE_MS);
  });

  test('a break is not covered time', () => {
    const figures = derive({
      manualEntries: [buildInterval('09:00', '13:00')],
      breaks: [buildInterval('10:00', '10:15')],
    });

    expect(figures.status).toBe('partial');
  });
});

describe('corrections', () => {
  const lateClockOut = { ...NO_CORRECTION, clockOut: parseTime('17:00') };

  test('the status follows the corrected times', () => {
    expect(
      derive({ tracked: MORNING, correction: lateClockOut }),
    ).toMatchObject({
      clockIn: parseTime('09:00'),
      workedMs: 8 * HOUR_MS,
      status: 'present',
    });
  });

  test('a corrected distance of zero replaces only the distance', () => {
    const correction = { ...NO_CORRECTION, distanceKm: 0 };

    expect(derive({ tracked: MORNING, correction })).toEqual({
      ...derive({ tracked: MORNING }),
      distanceKm: 0,
    });
  });

  test('a corrected clock-out clears the missing clock-out flag', () => {
    expect(
      derive({ manualEntries: [OPEN_ENTRY], correction: lateClockOut }).flags,
    ).toEqual([]);
  });

  test('a geofence clock-in after the corrected clock-out yields to the first point', () => {
    const tracked = buildTrackedDay(buildInterval('09:00', '16:00'), {
      clockIn: parseTime('15:00'),
      source: 'geofence',
    });
    const correction = { ...NO_CORRECTION, clockOut: parseTime('14:00') };

    expect(derive({ tracked, correction }).workedMs).toBe(5 * HOUR_MS);
  });
});

test('covered and worked time equal a minute-by-minute count', () => {
  const minutes = Array.from(
    { length: 480 },
    (_, index) => parseTime('09:00') + index * MINUTE_MS,
  );
  const intervalArbitrary = fc
    .tuple(fc.constantFrom(...minutes), fc.constantFrom(...minutes))
    .map(ends => ({ start: Math.min(...ends), end: Math.max(...ends) }));
  const countMs = (included: Interval[], excluded: Interval[]) =>
    minutes.filter(minute => {
      const hasMinute = ({ start, end }: Interval) =>
        start <= minute && minute < end;
      return included.some(hasMinute) && !excluded.some(hasMinute);
    }).length * MINUTE_MS;

  fc.assert(
    fc.property(
      intervalArbitrary,
      fc.array(intervalArbitrary, { maxLength: 4 }),
      fc.array(intervalArbitrary, { maxLength: 4 }),
      (session, manualEntries, breaks) => {
        const intervals = [session, ...manualEntries];
        const span = {
          start: Math.min(...intervals.map(({ start }) => start)),
          end: Math.max(...intervals.map(({ end }) => end)),
        };

        expect(
          derive({ tracked: buildTrackedDay(session), manualEntries, breaks }),
        ).toMatchObject({
          coveredMs: countMs(intervals, breaks),
          workedMs: countMs([span], breaks),
        });
      },
    ),
    { seed: 8 },
  );
});
