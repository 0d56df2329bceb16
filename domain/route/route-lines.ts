import { SIGNAL_GAP_MS } from '../summary/distance';
import {
  isAccurateForPresence,
  listConsecutivePairs,
} from '../summary/track-point';
import type { RecordedRoute, RoutePoint } from './recorded-route';

export interface RouteLine {
  start: number;
  end: number;
  points: RoutePoint[];
  /** A straight line across a signal gap. The path between its ends is unknown. */
  isGap: boolean;
}

/** Playback changes one line at a time, so a step costs the same on any route. */
export const MAX_POINTS_PER_LINE = 100;

/** Each session's points without the inaccurate ones, unless it has no others. */
export function listDrawnSessions({ sessions }: RecordedRoute): RoutePoint[][] {
  return sessions.map(points => {
    const accuratePoints = points.filter(isAccurateForPresence);
    return accuratePoints.length > 0 ? accuratePoints : points;
  });
}

export function isSignalGap(from: RoutePoint, to: RoutePoint): boolean {
  return to.ts - from.ts > SIGNAL_GAP_MS;
}

/** The lines to draw, in time order. No line joins two sessions. */
export function listRouteLines(route: RecordedRoute): RouteLine[] {
  return listDrawnSessions(route).flatMap(listSessionLines);
}

function listSessionLines(points: RoutePoint[]): RouteLine[] {
  const lines: RouteLine[] = [];
  for (const [from, to] of listConsecutivePairs(points)) {
    const isGap = isSignalGap(from, to);
    const line = lines.at(-1);
    if (line?.isGap === isGap && line.points.length < MAX_POINTS_PER_LINE) {
      line.points.push(to);
      line.end = to.ts;
    } else {
      lines.push({ start: from.ts, end: to.ts, points: [from, to], isGap });
    }
  }
  return lines;
}
