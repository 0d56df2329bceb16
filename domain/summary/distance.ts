import { getDistanceM } from '../geo/coordinate';
import type { RoutePoint } from '../route/recorded-route';
import type { TrackedDay } from '../schemas/attendance';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { isAccurateForDistance, listConsecutivePairs } from './track-point';

/** A pair of points further apart in time than this spans a signal gap. */
export const SIGNAL_GAP_MS = 15 * MINUTE_MS;

const MAX_SPEED_MPS = 55;
const METRES_PER_KM = 1_000;

type DayDistance = Pick<TrackedDay, 'distanceKm' | 'gapDistanceKm'>;

/** Sums accurate, plausible pairs of points. No pair joins two sessions. */
export function measureDistance(
  sessions: readonly (readonly RoutePoint[])[],
): DayDistance {
  const pairs = sessions.flatMap(session =>
    listConsecutivePairs(session.filter(isAccurateForDistance)),
  );
  let totalM = 0;
  let gapM = 0;
  for (const [from, to] of pairs) {
    const distanceM = getDistanceM(from, to);
    const durationMs = to.ts - from.ts;
    if (distanceM / (durationMs / SECOND_MS) <= MAX_SPEED_MPS) {
      totalM += distanceM;
      gapM += durationMs > SIGNAL_GAP_MS ? distanceM : 0;
    }
  }
  return {
    distanceKm: totalM / METRES_PER_KM,
    gapDistanceKm: gapM / METRES_PER_KM,
  };
}
