import type { RecordedRoute } from '../../../domain/route/recorded-route';
import type { AttendanceInputs } from '../../../domain/schemas/attendance';
import type { TimeEntry } from '../../../domain/schemas/tracking';
import { HOUR_MS } from '../../../domain/time/durations';
import { deriveTodayFigures, type TodaySources } from './today-figures';

const DATE = '2027-01-12';

function parseTime(time: string): number {
  return Date.parse(`${DATE}T${time}:00Z`);
}

const shift = { start: parseTime('09:00'), end: parseTime('17:00') };

const route: RecordedRoute = {
  date: DATE,
  sessions: [
    ['09:00', '12:00'].map(time => ({
      ts: parseTime(time),
      lat: 52,
      lng: -1,
      accuracyM: 10,
    })),
  ],
  stops: [],
  distanceKm: 8,
  flags: [],
};

const emptyInputs: AttendanceInputs = {
  shift,
  tracked: null,
  manualEntries: [],
  breaks: [],
  correction: null,
};

const uploadedInputs: AttendanceInputs = {
  ...emptyInputs,
  tracked: {
    clockIn: parseTime('09:20'),
    clockOut: parseTime('10:00'),
    source: 'geofence',
    distanceKm: 3,
    gapDistanceKm: 0,
    intervals: [{ start: parseTime('09:00'), end: parseTime('10:00') }],
    flags: [],
  },
};

function buildEntry(
  kind: TimeEntry['kind'],
  start: string,
  end: string,
): TimeEntry {
  return {
    id: 'entry',
    orgId: 'org',
    userId: 'user',
    workDate: DATE,
    kind,
    startedAt: parseTime(start),
    endedAt: parseTime(end),
  };
}

function deriveAtNoon(sources: Partial<TodaySources>) {
  return deriveTodayFigures(
    {
      shift,
      serverInputs: undefined,
      route: null,
      timeEntries: [],
      ...sources,
    },
    parseTime('12:00'),
  );
}

test('a day with nothing recorded has no clock-in', () => {
  expect(deriveAtNoon({})).toMatchObject({ clockIn: null, distanceKm: 0 });
});

test('without the server, the figures come from the route on the phone', () => {
  expect(deriveAtNoon({ route })).toMatchObject({
    clockIn: parseTime('09:00'),
    clockOut: parseTime('12:00'),
    distanceKm: 8,
  });
});

test('unsent points extend the server’s day and count once', () => {
  expect(deriveAtNoon({ route, serverInputs: uploadedInputs })).toMatchObject({
    clockOut: parseTime('12:00'),
    distanceKm: 8,
    coveredMs: 3 * HOUR_MS,
  });
});

test('the server’s geofence clock-in replaces the first point', () => {
  expect(deriveAtNoon({ route, serverInputs: uploadedInputs }).clockIn).toBe(
    parseTime('09:20'),
  );
});

test('an unsent clock-out closes the entry that is open on the server', () => {
  const figures = deriveAtNoon({
    serverInputs: {
      ...emptyInputs,
      manualEntries: [{ start: parseTime('09:00'), end: null }],
    },
    timeEntries: [buildEntry('manual', '09:00', '11:00')],
  });

  expect(figures.clockOut).toBe(parseTime('11:00'));
});

test('an unsent break is left out of the covered time', () => {
  const timeEntries = [buildEntry('break', '10:00', '11:00')];

  expect(deriveAtNoon({ route, timeEntries }).coveredMs).toBe(2 * HOUR_MS);
});

test('an entry that another phone left open has no clock-out yet', () => {
  const manualEntries = [{ start: parseTime('09:00'), end: null }];

  const figures = deriveAtNoon({
    serverInputs: { ...emptyInputs, manualEntries },
  });

  expect(figures.isClockedIn).toBe(true);
});
