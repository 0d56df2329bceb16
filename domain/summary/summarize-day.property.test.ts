import fc from 'fast-check';
import {
  geofencesArbitrary,
  pointsArbitrary,
} from '../../dev/fixtures/point-arbitraries';
import { buildGeofenceVersion } from '../../dev/fixtures/point-builders';
import { getDistanceM } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import { createGeofenceLookup } from './geofence-lookup';
import { summarizeDay, type DayInput, type DaySummary } from './summarize-day';

const RUN_OPTIONS = { seed: 20250303, numRuns: 200 };

const dayArbitrary = fc.record({
  points: pointsArbitrary,
  geofences: geofencesArbitrary,
  stationaryMin: fc.integer({ min: 2, max: 10 }),
});

function checkEveryDay(check: (summary: DaySummary, day: DayInput) => void) {
  fc.assert(
    fc.property(dayArbitrary, day => {
      check(summarizeDay(day) as DaySummary, day);
    }),
    RUN_OPTIONS,
  );
}

test('order and repetition of points change nothing', () => {
  checkEveryDay((summary, day) => {
    const points = [...[...day.points].reverse(), ...day.points];
    expect(summarizeDay({ ...day, points })).toEqual(summary);
  });
});

test('each geofence alternates between entry and exit, starting with an entry', () => {
  checkEveryDay(({ transitions }, { geofences }) => {
    for (const { geofenceId } of geofences) {
      const types = transitions
        .filter(({ geofence }) => geofence.geofenceId === geofenceId)
        .map(({ type }) => type);
      expect(types).toEqual(
        types.map((_, index) => (index % 2 ? 'exit' : 'enter')),
      );
    }
  });
});

test('later points never withdraw an event', () => {
  checkEveryDay(({ transitions }, day) => {
    const cutoff = day.points[0]?.ts ?? 0;
    const points = day.points.filter(({ ts }) => ts <= cutoff);
    const earlier = summarizeDay({ ...day, points })?.transitions ?? [];
    expect(transitions.slice(0, earlier.length)).toEqual(earlier);
  });
});

test('stops last stationaryMin or longer and do not overlap', () => {
  checkEveryDay(({ stops }, { stationaryMin }) => {
    stops.forEach(({ start, end }, index) => {
      expect(end - start).toBeGreaterThanOrEqual(stationaryMin * MINUTE_MS);
      expect(start).toBeGreaterThan(stops[index - 1]?.end ?? 0);
    });
  });
});

test('the distance is at most 55 m/s over the covered time', () => {
  checkEveryDay(({ tracked }) => {
    const coveredMs = tracked.intervals.reduce(
      (sum, { start, end }) => sum + end - start,
      0,
    );
    expect(tracked.distanceKm).toBeLessThanOrEqual((55 * coveredMs) / 1e6);
  });
});

test('the geofence lookup agrees with a direct distance test anywhere on Earth', () => {
  const createDegreesArbitrary = (max: number) =>
    fc.integer({ min: -1e6, max: 1e6 }).map(value => (value / 1e6) * max);
  const caseArbitrary = fc.record({
    lat: createDegreesArbitrary(89.9),
    lng: createDegreesArbitrary(180),
    radiusM: fc.integer({ min: 50, max: 2_000 }),
    latOffset: createDegreesArbitrary(0.02),
    lngOffset: createDegreesArbitrary(0.02),
  });
  fc.assert(
    fc.property(caseArbitrary, ({ latOffset, lngOffset, ...circle }) => {
      const geofence = buildGeofenceVersion(circle);
      const position = {
        lat: circle.lat + latOffset,
        lng: circle.lng + lngOffset,
      };
      const isInside = getDistanceM(geofence, position) <= geofence.radiusM;
      expect(
        createGeofenceLookup([geofence]).findContaining(position, 1),
      ).toEqual(isInside ? [geofence] : []);
    }),
    { ...RUN_OPTIONS, numRuns: 2_000 },
  );
});
