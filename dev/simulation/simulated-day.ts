// An 8-hour shift with 3 hours of driving, through the real engine with default settings.
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { getPositionNorth } from '../fixtures/point-builders';
import { startPhone } from './simulated-phone';

export const SHIFT_MS = 8 * HOUR_MS;
const DRIVING_MS = 3 * HOUR_MS;
const TRIP_COUNT = 6;
const SPEED_MPS = 11;

/** `readProfile` reads User, Organisation, Settings and Consent. */
const REQUESTS_PER_PROFILE = 4;
const REQUESTS_PER_USER_AND_SETTINGS = 2;

interface DayCounts {
  fixCount: number;
  pointCount: number;
  /** Commits of DeviceStatus, with or without points. Each starts one function call. */
  uploadCount: number;
  /** TrackingSession writes. */
  recordCount: number;
  /** Requests of the 15-minute background check. Each is billed as about one document read. */
  readCount: number;
}

/** `partCount` durations that sum to `totalMs`, the longest at most three times the shortest. */
function splitDuration(totalMs: number, partCount: number, seed: number) {
  const weights = fc.sample(fc.noBias(fc.integer({ min: 100, max: 300 })), {
    seed,
    numRuns: partCount,
  });
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map(weight => Math.round((totalMs * weight) / weightSum));
}

/** The phone is in the background all day. `seed` sets the length of each trip and visit. */
export async function simulateDay(seed: number): Promise<DayCounts> {
  const phone = await startPhone({ isForeground: false });
  const { controls, device, link } = phone;
  const { startWatch } = device.locationSource;
  let fixCount = 0;
  device.locationSource.startWatch = (options, onFix, onError) =>
    startWatch(
      options,
      fix => {
        fixCount += 1;
        onFix(fix);
      },
      onError,
    );

  const tripsMs = splitDuration(DRIVING_MS, TRIP_COUNT, seed);
  const visitsMs = splitDuration(SHIFT_MS - DRIVING_MS, TRIP_COUNT, seed + 1);
  controls.setPosition(getPositionNorth(0));
  await phone.setToggle(true);
  for (const [index, tripMs] of tripsMs.entries()) {
    const start = controls.getCurrentFix() ?? getPositionNorth(0);
    controls.followPath([start, getPositionNorth(1e6)], SPEED_MPS);
    await controls.advanceTime(tripMs);
    controls.standStill();
    await controls.advanceTime(visitsMs[index] ?? 0);
  }
  await controls.advanceTime(MINUTE_MS);
  phone.kill();

  const countRequests = (kind: string) =>
    link.requests.filter(request => request.kind === kind).length;
  return {
    fixCount,
    pointCount: phone.server.listPoints().length,
    uploadCount: countRequests('batch'),
    recordCount: countRequests('record'),
    readCount:
      countRequests('read') +
      REQUESTS_PER_PROFILE * countRequests('profile') +
      REQUESTS_PER_USER_AND_SETTINGS * countRequests('userAndSettings'),
  };
}
