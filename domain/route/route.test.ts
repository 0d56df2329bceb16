import fc from 'fast-check';
import { METRES_PER_DEGREE_LATITUDE } from '../geo/coordinate';
import { summarizeDay, toRecordedRoute } from '../summary/summarize-day';
import { listRouteLines, MAX_POINTS_PER_LINE } from './route-lines';
import { getPositionAt } from './route-position';
import { buildTimeline, getRouteSpan, sumTravelMs } from './route-timeline';

const DATE = '2027-01-11';
const ORIGIN = { lat: 52, lng: -1 };

function toTime(clockTime) {
  return Date.parse(`${DATE}T${clockTime}Z`);
}

function buildPoint(clockTime, northM, overrides = {}) {
  return {
    ts: toTime(clockTime),
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE_LATITUDE,
    lng: ORIGIN.lng,
    accuracyM: 10,
    sessionId: 'first',
    mocked: false,
    ...overrides,
  };
}

function buildRoute(points) {
  const summary = summarizeDay({ points, stationaryMin: 5, geofences: [] });
  return toRecordedRoute(DATE, summary);
}

function getNorthM({ lat }) {
  return Math.round((lat - ORIGIN.lat) * METRES_PER_DEGREE_LATITUDE);
}

const twoSessionRoute = buildRoute([
  buildPoint('11:59', -500),
  buildPoint('12:00', 0),
  buildPoint('13:00', 10_000, { sessionId: 'second' }),
  buildPoint('13:01', 10_500, { sessionId: 'second' }),
]);

const signalGapRoute = buildRoute([
  buildPoint('09:00', 0),
  buildPoint('09:01', 500),
  buildPoint('09:17', 5_000),
]);

describe('listRouteLines', () => {
  test('draws no line between two sessions', () => {
    const lines = listRouteLines(twoSessionRoute);

    expect(lines.map(line => line.points.map(getNorthM))).toEqual([
      [-500, 0],
      [10_000, 10_500],
    ]);
  });

  test('marks a pair over 15 minutes apart as a gap', () => {
    const lines = listRouteLines(signalGapRoute);

    expect(lines.map(line => line.isGap)).toEqual([false, true]);
  });

  test('leaves out an inaccurate point', () => {
    const route = buildRoute([
      buildPoint('09:00', 0),
      buildPoint('09:01', 2_000, { accuracyM: 900 }),
      buildPoint('09:02', 100),
    ]);

    expect(listRouteLines(route)[0].points.map(getNorthM)).toEqual([0, 100]);
  });
});

describe('getPositionAt', () => {
  test('interpolates between two points', () => {
    const position = getPositionAt(signalGapRoute.sessions, toTime('09:00:30'));

    expect(getNorthM(position)).toBe(250);
  });

  test('stays at the last known point during a signal gap', () => {
    const position = getPositionAt(signalGapRoute.sessions, toTime('09:10'));

    expect(getNorthM(position)).toBe(500);
  });

  test('stays at the end of a session until the next one starts', () => {
    const position = getPositionAt(twoSessionRoute.sessions, toTime('12:59'));

    expect(getNorthM(position)).toBe(0);
  });
});

describe('buildTimeline', () => {
  const routeWithStops = buildRoute([
    buildPoint('09:00', 0),
    buildPoint('09:10', 0),
    buildPoint('09:12', 1_000),
    buildPoint('09:14', 2_000),
    buildPoint('09:24', 2_000),
  ]);

  test('lists numbered stops with the travel between them', () => {
    expect(buildTimeline(routeWithStops)).toMatchObject([
      { kind: 'stop', stopNumber: 1, start: toTime('09:00') },
      { kind: 'travel', distanceKm: expect.closeTo(2) },
      { kind: 'stop', stopNumber: 2, end: toTime('09:24') },
    ]);
  });

  test('counts only travel as time travelling', () => {
    expect(sumTravelMs(buildTimeline(routeWithStops))).toBe(4 * 60_000);
  });

  test('gives a signal gap its own item', () => {
    expect(buildTimeline(signalGapRoute)[1]).toEqual({
      kind: 'signalGap',
      start: toTime('09:01'),
      end: toTime('09:17'),
    });
  });

  test('gives the time between sessions its own item', () => {
    expect(buildTimeline(twoSessionRoute).map(item => item.kind)).toEqual([
      'travel',
      'sharingOff',
      'travel',
    ]);
  });
});

describe('any route', () => {
  const stepArbitrary = fc.record({
    delaySec: fc.constantFrom(15, 60, 300, 1_200),
    stepM: fc.constantFrom(0, 5, 200),
    accuracyM: fc.constantFrom(10, 10, 80, 500),
    sessionStep: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1),
  });
  const routeArbitrary = fc
    .array(stepArbitrary, { minLength: 2, maxLength: 300, size: 'max' })
    .map(steps => {
      const totals = { ts: toTime('00:00'), northM: 0, sessionNumber: 0 };
      return buildRoute(
        steps.map(({ delaySec, stepM, accuracyM, sessionStep }) =>
          buildPoint('00:00', (totals.northM += stepM), {
            ts: (totals.ts += delaySec * 1_000),
            accuracyM,
            sessionId: `session${(totals.sessionNumber += sessionStep)}`,
          }),
        ),
      );
    });

  test('has a timeline that covers its span without gaps or overlap', () => {
    fc.assert(
      fc.property(routeArbitrary, route => {
        const { start, end } = getRouteSpan(route);
        const timeline = buildTimeline(route);

        expect([...timeline.map(item => item.start), end]).toEqual([
          start,
          ...timeline.map(item => item.end),
        ]);
      }),
      { seed: 7 },
    );
  });

  test('has lines of bounded length', () => {
    fc.assert(
      fc.property(routeArbitrary, route =>
        listRouteLines(route).every(
          line => line.points.length <= MAX_POINTS_PER_LINE,
        ),
      ),
      { seed: 7 },
    );
  });
});
