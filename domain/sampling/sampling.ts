// Which GPS fixes of one session become points, and how often to ask for them.
import {
  getBearingDeg,
  getDistanceM,
  type Coordinate,
} from '../geo/coordinate';
import type { RoutePoint } from '../route/recorded-route';
import type { Settings } from '../schemas/settings';
import type { Position } from '../schemas/tracking';
import { advanceSpan, isStationarySpan, type Span } from '../summary/spans';
import { isAccurateForPresence } from '../summary/track-point';
import { SECOND_MS } from '../time/durations';

export type SamplingSettings = Pick<
  Settings,
  'intervalSec' | 'distanceFilterM' | 'stationaryMin'
>;

export interface Sampling {
  /** The last kept fix. */
  position: Position;
  /** Built from kept fixes only, so it equals the span that the server finds. */
  span: Span | null;
}

const MIN_FIX_INTERVAL_SEC = 15;
const FIXES_PER_INTERVAL = 4;
const STATIONARY_FIX_INTERVAL_SEC = 300;

/** A shorter step is mostly receiver noise, and keeps the previous bearing. */
const MIN_BEARING_DISTANCE_M = 20;

export function isStationary(
  sampling: Pick<Sampling, 'span'> | null,
  { stationaryMin }: SamplingSettings,
): boolean {
  const span = sampling?.span ?? null;
  return span !== null && isStationarySpan(span, stationaryMin);
}

export function getFixIntervalSec(
  isStationaryNow: boolean,
  { intervalSec }: SamplingSettings,
): number {
  return isStationaryNow
    ? STATIONARY_FIX_INTERVAL_SEC
    : Math.max(MIN_FIX_INTERVAL_SEC, intervalSec / FIXES_PER_INTERVAL);
}

function passesKeepRule(
  lastKept: RoutePoint,
  fix: RoutePoint,
  { distanceFilterM, intervalSec }: SamplingSettings,
): boolean {
  return (
    getDistanceM(lastKept, fix) >= distanceFilterM ||
    fix.ts - lastKept.ts >= intervalSec * SECOND_MS
  );
}

function getNextBearingDeg(
  lastKept: Position | undefined,
  fix: Coordinate,
): number | null {
  if (lastKept === undefined) {
    return null;
  }
  return getDistanceM(lastKept, fix) >= MIN_BEARING_DISTANCE_M
    ? getBearingDeg(lastKept, fix)
    : lastKept.bearingDeg;
}

/**
 * The sampling after `fix`, or null when `fix` is not kept. `previous` is null
 * at the start of a session. A fix that ends the stationary state is kept
 * whatever `distanceFilterM` is.
 */
export function keepFix(
  previous: Sampling | null,
  fix: RoutePoint,
  settings: SamplingSettings,
): Sampling | null {
  const { ts, lat, lng, accuracyM } = fix;
  const previousSpan = previous?.span ?? null;
  const bearingDeg = getNextBearingDeg(previous?.position, fix);
  const next: Sampling = {
    position: { ts, lat, lng, accuracyM, bearingDeg },
    span: isAccurateForPresence(fix)
      ? advanceSpan(previousSpan, fix)
      : previousSpan,
  };
  if (previous === null) {
    return next;
  }
  const isDeparture =
    isStationary(previous, settings) && !isStationary(next, settings);
  return ts > previous.position.ts &&
    (isDeparture || passesKeepRule(previous.position, fix, settings))
    ? next
    : null;
}
