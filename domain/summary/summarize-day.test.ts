import {
  buildGeofenceVersion,
  buildPoint,
  buildPoints,
  getPositionNorth,
  parseTime,
} from '../../dev/fixtures/point-builders';
import { LIMITS } from '../limits';
import type { GeofenceVersion } from './geofence-lookup';
import {
  MAX_TRANSITIONS_PER_DAY,
  summarizeDay,
  toRecordedRoute,
  type DaySummary,
} from './summarize-day';
import type { TrackPoint } from './track-point';

const DEPOT = buildGeofenceVersion();
const SECOND_SESSION = { sessionId: 'session2' };

function summarize(
  points: TrackPoint[],
  geofences: GeofenceVersion[] = [],
): DaySummary {
  return summarizeDay({ points, stationaryMin: 5, geofences }) as DaySummary;
}

function formatTime(instant: number): string {
  return new Date(instant).toISOString().slice(11, 16);
}

function listStops(points: TrackPoint[]): string[] {
  return summarize(points).stops.map(
    ({ start, end }) => `${formatTime(start)}-${formatTime(end)}`,
  );
}

function listEvents(points: TrackPoint[], geofences = [DEPOT]): string[] {
  return summarize(points, geofences).transitions.map(
    ({ type, geofence, ts }) =>
      `${type} ${geofence.geofenceId} ${formatTime(ts)}`,
  );
}

test('a day without points has no summary', () => {
  expect(
    summarizeDay({ points: [], stationaryMin: 5, geofences: [] }),
  ).toBeNull();
});

describe('sessions', () => {
  test('the most accurate of several points with one timestamp stays', () => {
    const accuratePoint = buildPoint('09:00', 30, { accuracyM: 5 });
    const { sessions } = summarize([buildPoint('09:00', 0), accuratePoint]);
    expect(sessions).toEqual([[accuratePoint]]);
  });

  test('an overlapping session cuts the earlier one off', () => {
    const { tracked } = summarize([
      ...buildPoints('09:00', [0, 0, 0, 0, 0]),
      ...buildPoints('09:01:30', [900, 900], SECOND_SESSION),
    ]);
    expect(tracked.intervals).toEqual([
      { start: parseTime('09:00'), end: parseTime('09:01') },
      { start: parseTime('09:01:30'), end: parseTime('09:02:30') },
    ]);
  });

  test('two sessions 10 km apart give 0 km and no line between them', () => {
    const summary = summarize([
      buildPoint('12:00', 0),
      buildPoint('13:00', 10_000, SECOND_SESSION),
    ]);
    const route = toRecordedRoute('2025-03-03', summary);
    expect(route.distanceKm).toBe(0);
    expect(route.sessions.map(session => session.length)).toEqual([1, 1]);
  });
});

describe('distance', () => {
  test('a point with an accuracy of 900 m adds nothing', () => {
    const { tracked } = summarize([
      buildPoint('09:00', 0),
      buildPoint('09:01', 2_000, { accuracyM: 900 }),
      buildPoint('09:02', 0),
    ]);
    expect(tracked.distanceKm).toBe(0);
  });

  test.each([
    [50, 1],
    [50.1, 0],
  ])('an accuracy of %d m gives %d km', (accuracyM, expectedKm) => {
    const { tracked } = summarize(
      buildPoints('09:00', [0, 1_000], { accuracyM }),
    );
    expect(tracked.distanceKm).toBeCloseTo(expectedKm);
  });

  test.each([
    [3_290, 3.29],
    [3_310, 0],
  ])('a move of %d m in one minute gives %d km', (northM, expectedKm) => {
    const { tracked } = summarize(buildPoints('09:00', [0, northM]));
    expect(tracked.distanceKm).toBeCloseTo(expectedKm);
  });

  test('the second point of a skipped pair starts the next pair', () => {
    const { tracked } = summarize(buildPoints('09:00', [0, 9_000, 9_500]));
    expect(tracked.distanceKm).toBeCloseTo(0.5);
  });

  test.each([
    ['09:15:00', 0],
    ['09:15:01', 2],
  ])(
    'a pair from 09:00 to %s has %d km of gap distance',
    (time, expectedKm) => {
      const { tracked } = summarize([
        buildPoint('09:00', 0),
        buildPoint(time, 2_000),
      ]);
      expect(tracked.gapDistanceKm).toBeCloseTo(expectedKm);
    },
  );
});

describe('stops', () => {
  test('a span of stationaryMin is a stop', () => {
    const points = [buildPoint('09:00', 0), buildPoint('09:05', 49)];
    expect(listStops(points)).toEqual(['09:00-09:05']);
  });

  test('a span ends at its own last point', () => {
    const points = [
      ...buildPoints('09:00', [0, 0, 0, 0, 0]),
      buildPoint('09:30', 51),
    ];
    expect(listStops(points)).toEqual([]);
  });

  test('a stop lies at the mean of its points', () => {
    const [stop] = summarize(buildPoints('09:00', [0, 0, 0, 0, 30, 30])).stops;
    expect(stop?.lat).toBeCloseTo(getPositionNorth(10).lat, 9);
  });

  test('a stop across the antimeridian stays there', () => {
    const [stop] = summarize([
      buildPoint('09:00', 0, { lng: 179.9999 }),
      buildPoint('09:05', 0, { lng: -179.9997 }),
    ]).stops;
    expect(stop?.lng).toBeCloseTo(-179.9999, 6);
  });

  test('a point worse than 100 m does not end a span', () => {
    const points = [
      buildPoint('09:00', 0),
      buildPoint('09:03', 800, { accuracyM: 101 }),
      buildPoint('09:06', 0),
    ];
    expect(listStops(points)).toEqual(['09:00-09:06']);
  });

  test.each([
    ['09:09', ['09:00-09:20']],
    ['09:10', ['09:00-09:05', '09:10-09:20']],
  ])(
    'a return at %s after one outlier gives the stops %j',
    (time, expected) => {
      const points = [
        ...buildPoints('09:00', [0, 0, 0, 0, 0, 0, 300]),
        buildPoint(time, 10),
        buildPoint('09:20', 10),
      ];
      expect(listStops(points)).toEqual(expected);
    },
  );

  test('no stop spans two sessions', () => {
    const points = [
      buildPoint('09:00', 0),
      buildPoint('09:30', 0, SECOND_SESSION),
    ];
    expect(listStops(points)).toEqual([]);
  });

  test('a stop takes the name of the nearest geofence that contains it', () => {
    const district = buildGeofenceVersion({
      ...getPositionNorth(500),
      geofenceId: 'district',
      name: 'District',
      radiusM: 2_000,
    });
    const points = [buildPoint('09:00', 0), buildPoint('09:05', 0)];
    const [stop] = summarize(points, [district, DEPOT]).stops;
    expect(stop?.geofenceName).toBe('Depot');
  });
});

describe('geofence events', () => {
  test('one point outside is no exit', () => {
    const points = buildPoints('09:00', [0, 0, 150, 0, 0]);
    expect(listEvents(points)).toEqual(['enter depot 09:00']);
  });

  test('an event has the time of the first of two agreeing points', () => {
    const points = buildPoints('09:00', [500, 99, 99, 101, 101]);
    expect(listEvents(points)).toEqual([
      'enter depot 09:01',
      'exit depot 09:03',
    ]);
  });

  test('points of two sessions do not agree', () => {
    const points = [
      buildPoint('09:00', 0),
      buildPoint('09:01', 0, SECOND_SESSION),
    ];
    expect(listEvents(points)).toEqual([]);
  });

  test('the state carries across sessions', () => {
    const points = [
      ...buildPoints('09:00', [0, 0]),
      ...buildPoints('10:00', [0, 0], SECOND_SESSION),
    ];
    expect(listEvents(points)).toEqual(['enter depot 09:00']);
  });

  test('points worse than 100 m cause no event', () => {
    expect(
      listEvents(buildPoints('09:00', [0, 0], { accuracyM: 101 })),
    ).toEqual([]);
  });

  test('at one time, exits come first and then ids decide', () => {
    const sites = ['b', 'a'].map(geofenceId =>
      buildGeofenceVersion({ geofenceId, ...getPositionNorth(500) }),
    );
    const points = buildPoints('09:00', [0, 0, 500, 500]);
    expect(listEvents(points, [...sites, DEPOT]).slice(1)).toEqual([
      'exit depot 09:02',
      'enter a 09:02',
      'enter b 09:02',
    ]);
  });

  test('each point is tested against the version of its time', () => {
    const versions = [
      { ...DEPOT, validTo: parseTime('09:02') },
      { ...DEPOT, radiusM: 50, validFrom: parseTime('09:02') },
    ];
    expect(
      listEvents(buildPoints('09:00', [80, 80, 80, 80]), versions),
    ).toEqual(['enter depot 09:00', 'exit depot 09:02']);
  });

  test('deleting a geofence is not an exit', () => {
    const deleted = { ...DEPOT, validTo: parseTime('09:03') };
    const points = buildPoints('09:00', [0, 0, 150, 0, 0]);
    expect(listEvents(points, [deleted])).toEqual(['enter depot 09:00']);
  });

  test('a geofence across the antimeridian is entered', () => {
    const points = buildPoints('09:00', [0, 0], { lng: -179.9999 });
    expect(listEvents(points, [{ ...DEPOT, lng: 179.9999 }])).toEqual([
      'enter depot 09:00',
    ]);
  });
});

describe('clock-in and clock-out', () => {
  const points = buildPoints('09:00', [500, 500, 0, 0]);

  test('the first entry into an autoClockIn geofence clocks in', () => {
    expect(summarize(points, [DEPOT]).tracked).toMatchObject({
      clockIn: parseTime('09:02'),
      source: 'geofence',
    });
  });

  test.each([
    ['without autoClockIn', { autoClockIn: false }],
    ['created after the first point', { validFrom: parseTime('09:01') }],
  ])('a geofence %s leaves the first point as clock-in', (_, overrides) => {
    expect(
      summarize(points, [{ ...DEPOT, ...overrides }]).tracked,
    ).toMatchObject({
      clockIn: parseTime('09:00'),
      source: 'firstPoint',
    });
  });

  test('points of any accuracy set both times', () => {
    const { tracked } = summarize(
      buildPoints('09:00', [0, 0], { accuracyM: 900 }),
    );
    expect(tracked).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('09:01'),
    });
  });
});

describe('flags', () => {
  const firstPoint = buildPoint('09:00', 500);

  test.each([
    [
      'half the points are poor',
      buildPoints('09:01', [500], { accuracyM: 51 }),
      [],
    ],
    [
      'most points are poor',
      buildPoints('09:01', [500, 500], { accuracyM: 51 }),
      ['lowAccuracy'],
    ],
    ['a gap covers 990 m', [buildPoint('09:20', 1_490)], []],
    ['a gap covers 1,010 m', [buildPoint('09:20', 1_510)], ['gapDistance']],
    ['a session is silent for an hour', [buildPoint('10:00', 500)], []],
    [
      'a session is silent for longer',
      [buildPoint('10:01', 500)],
      ['longSilence'],
    ],
    [
      'hours lie between sessions',
      [buildPoint('15:00', 500, SECOND_SESSION)],
      [],
    ],
    [
      'a point is simulated',
      [buildPoint('09:01', 500, { mocked: true })],
      ['mockedLocation'],
    ],
    [
      'a geofence clocks in after an hour',
      buildPoints('10:00', [0, 0], SECOND_SESSION),
      [],
    ],
    [
      'a geofence clocks in later',
      buildPoints('10:01', [0, 0], SECOND_SESSION),
      ['lateGeofenceClockIn'],
    ],
  ])('when %s', (_, laterPoints, expectedFlags) => {
    const { tracked } = summarize([firstPoint, ...laterPoints], [DEPOT]);
    expect(tracked.flags).toEqual(expectedFlags);
  });
});

describe('limits', () => {
  function buildPointsEachSecond(
    count: number,
    getNorthM = (_index: number) => 0,
  ) {
    return Array.from({ length: count }, (_, index) =>
      buildPoint(parseTime('09:00') + index * 1_000, getNorthM(index)),
    );
  }

  test('a day at the point limit is not flagged', () => {
    const points = buildPointsEachSecond(LIMITS.pointsPerWorkDate);
    expect(summarize(points).tracked.flags).toEqual([]);
  });

  test('a point beyond the limit is left out and flags the day', () => {
    const points = buildPointsEachSecond(LIMITS.pointsPerWorkDate + 1);
    expect(summarize(points).tracked).toMatchObject({
      clockOut: points.at(-2)?.ts,
      flags: ['pointLimit'],
    });
  });

  test('events beyond their limit are left out and flag the day', () => {
    const geofences = Array.from({ length: 1_000 }, (_, index) =>
      buildGeofenceVersion({ geofenceId: `site${index}` }),
    );
    const points = buildPointsEachSecond(20, index =>
      index % 4 < 2 ? 0 : 200,
    );
    const { transitions, tracked } = summarize(points, geofences);
    expect(transitions).toHaveLength(MAX_TRANSITIONS_PER_DAY);
    expect(tracked.flags).toEqual(['pointLimit']);
  });
});
