import {
  getBearingDeg,
  getDistanceM,
  type Coordinate,
} from '../geo/coordinate';
import type { RoutePoint } from './recorded-route';
import { isSignalGap } from './route-lines';

export interface RoutePosition extends Coordinate {
  /** Null while the person is not known to be moving. */
  bearingDeg: number | null;
}

/** Shorter steps are GPS noise, and have no meaningful direction. */
const MIN_MOVEMENT_M = 20;

/** Binary search for the last point at or before `time`; 0 when there is none. */
function findPointIndex(points: readonly RoutePoint[], time: number): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((points[middleIndex]?.ts ?? Infinity) <= time) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/**
 * The position at `time`, interpolated between points. Across a signal gap and
 * between sessions it stays at the last known point. Null without points.
 */
export function getPositionAt(
  sessions: readonly (readonly RoutePoint[])[],
  time: number,
): RoutePosition | null {
  const startedSessions = sessions.filter(
    ([first]) => first !== undefined && first.ts <= time,
  );
  const points = startedSessions.at(-1) ?? sessions[0] ?? [];
  const index = findPointIndex(points, time);
  const from = points[index];
  const to = points[index + 1];
  if (from === undefined) {
    return null;
  }
  if (to === undefined || time < from.ts || isSignalGap(from, to)) {
    return { lat: from.lat, lng: from.lng, bearingDeg: null };
  }
  const fraction = (time - from.ts) / (to.ts - from.ts);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
    bearingDeg:
      getDistanceM(from, to) < MIN_MOVEMENT_M ? null : getBearingDeg(from, to),
  };
}
