import fc from 'fast-check';
import { buildPoint, parseTime } from '../../dev/fixtures/point-builders';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import { findStops } from '../summary/stops';
import type { TrackPoint } from '../summary/track-point';
import {
  getFixIntervalSec,
  isStationary,
  keepFix,
  type Sampling,
  type SamplingSettings,
} from './sampling';

function sample(fixes: TrackPoint[], overrides?: Partial<SamplingSettings>) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const keptFixes: TrackPoint[] = [];
  let sampling: Sampling | null = null;
  let wasEverStationary = false;
  for (const fix of fixes) {
    const next = keepFix(sampling, fix, settings);
    if (next !== null) {
      sampling = next;
      keptFixes.push(fix);
      wasEverStationary ||= isStationary(sampling, settings);
    }
  }
  return {
    keptFixes,
    wasEverStationary,
    isStationary: isStationary(sampling, settings),
    bearingDeg: sampling?.position.bearingDeg,
  };
}

const FIRST_FIX = buildPoint('09:00', 0);

describe('the keep rule', () => {
  test.each([
    ['drops a fix 49 m and 59 s later', '09:00:59', 49, 1],
    ['keeps a fix that moved distanceFilterM', '09:00:15', 50.01, 2],
    ['keeps a fix once intervalSec has elapsed', '09:01:00', 0, 2],
    ['drops a fix with the time of the last point', '09:00:00', 500, 1],
    ['drops a fix from before the last point', '08:59:00', 500, 1],
  ])('%s', (_title, time, northM, expectedCount) => {
    const { keptFixes } = sample([FIRST_FIX, buildPoint(time, northM)]);

    expect(keptFixes).toHaveLength(expectedCount);
  });

  test('keeps a departure that is shorter than distanceFilterM', () => {
    const fixes = [FIRST_FIX, buildPoint('09:10', 0), buildPoint('09:15', 60)];

    const result = sample(fixes, { distanceFilterM: 200, intervalSec: 600 });

    expect(result).toMatchObject({ keptFixes: fixes, isStationary: false });
  });
});

describe('stationary detection', () => {
  test.each([
    ['starts after stationaryMin within 50 m', '09:05:00', 49, true],
    ['does not start a second earlier', '09:04:59', 0, false],
    ['does not start beyond 50 m', '09:05:00', 51, false],
  ])('%s', (_title, time, northM, expected) => {
    const fixes = [FIRST_FIX, buildPoint(time, northM)];

    expect(sample(fixes).isStationary).toBe(expected);
  });

  test('is not ended by an inaccurate fix far away', () => {
    const stray = buildPoint('09:10', 2000, { accuracyM: 900 });

    const result = sample([FIRST_FIX, buildPoint('09:05', 0), stray]);

    expect(result.isStationary).toBe(true);
  });

  test('happens exactly when the server finds a stop in the kept fixes', () => {
    const stepArbitrary = fc.record({
      delaySec: fc.integer({ min: 1, max: 120 }),
      northM: fc.integer({ min: 0, max: 90 }),
      accuracyM: fc.constantFrom(10, 10, 150),
    });
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
      steps => {
        let ts = parseTime('09:00');
        const fixes = steps.map(({ delaySec, northM, accuracyM }) =>
          buildPoint((ts += delaySec * 1000), northM, { accuracyM }),
        );

        const { keptFixes, wasEverStationary } = sample(fixes);

        expect(findStops(keptFixes, 5).length > 0).toBe(wasEverStationary);
      },
    );
    fc.assert(property, { seed: 41 });
  });
});

test('a step of a few metres keeps the previous bearing', () => {
  const fixes = [
    FIRST_FIX,
    buildPoint('09:01', -100),
    buildPoint('09:02', -95),
  ];

  expect(sample(fixes).bearingDeg).toBeCloseTo(180);
});

test.each([
  [false, 30, 15],
  [false, 600, 150],
  [true, 30, 300],
])(
  'stationary %s with intervalSec %d asks for a fix every %d s',
  (isStationaryNow, intervalSec, expected) => {
    const settings = { ...DEFAULT_SETTINGS, intervalSec };

    expect(getFixIntervalSec(isStationaryNow, settings)).toBe(expected);
  },
);
