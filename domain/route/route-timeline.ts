import type { Interval } from '../schemas/attendance';
import { measureDistance } from '../summary/distance';
import { listConsecutivePairs } from '../summary/track-point';
import type { RecordedRoute, RoutePoint, RouteStop } from './recorded-route';
import { isSignalGap } from './route-lines';

export type TimelineItem = Interval &
  (
    | { kind: 'stop'; stopNumber: number; geofenceName: string | null }
    | { kind: 'travel'; distanceKm: number }
    | { kind: 'signalGap' }
    | { kind: 'sharingOff' }
  );

function getSpan(points: readonly RoutePoint[]): Interval {
  return { start: points[0]?.ts ?? 0, end: points.at(-1)?.ts ?? 0 };
}

/** From the route's first point to its last. */
export function getRouteSpan({ sessions }: RecordedRoute): Interval {
  return {
    start: getSpan(sessions[0] ?? []).start,
    end: getSpan(sessions.at(-1) ?? []).end,
  };
}

/** Items in time order that cover the route's span without overlap. */
export function buildTimeline({
  sessions,
  stops,
}: RecordedRoute): TimelineItem[] {
  const stopItems = stops.map(
    ({ start, end, geofenceName }, index): TimelineItem => ({
      kind: 'stop',
      start,
      end,
      stopNumber: index + 1,
      geofenceName,
    }),
  );
  const sharingOffItems = listConsecutivePairs(sessions.map(getSpan)).map(
    ([earlier, next]): TimelineItem => ({
      kind: 'sharingOff',
      start: earlier.end,
      end: next.start,
    }),
  );
  return [
    ...stopItems,
    ...sharingOffItems,
    ...sessions.flatMap(points => listLegs(points, stops)).map(toLegItem),
  ].sort((first, second) => first.start - second.start);
}

interface Leg {
  points: RoutePoint[];
  isGap: boolean;
}

/** The runs of one session's points that lie outside its stops. */
function listLegs(points: RoutePoint[], stops: readonly RouteStop[]): Leg[] {
  const legs: Leg[] = [];
  for (const [from, to] of listConsecutivePairs(points)) {
    if (stops.some(({ start, end }) => start <= from.ts && to.ts <= end)) {
      continue;
    }
    const isGap = isSignalGap(from, to);
    const leg = legs.at(-1);
    if (leg?.isGap === isGap && leg.points.at(-1) === from) {
      leg.points.push(to);
    } else {
      legs.push({ points: [from, to], isGap });
    }
  }
  return legs;
}

function toLegItem({ points, isGap }: Leg): TimelineItem {
  return isGap
    ? { kind: 'signalGap', ...getSpan(points) }
    : {
        kind: 'travel',
        ...getSpan(points),
        distanceKm: measureDistance([points]).distanceKm,
      };
}

export function sumTravelMs(timeline: readonly TimelineItem[]): number {
  return timeline
    .filter(({ kind }) => kind === 'travel')
    .reduce((totalMs, { start, end }) => totalMs + end - start, 0);
}

/** The index of the item in progress at `time`, or -1 once the route has ended. */
export function findTimelineIndex(
  timeline: readonly TimelineItem[],
  time: number,
): number {
  return timeline.findIndex(({ start, end }) => start <= time && time < end);
}

export type TimelinePhase = 'past' | 'current' | 'future';

/** `currentIndex` is the result of `findTimelineIndex`. */
export function getTimelinePhase(
  index: number,
  currentIndex: number,
): TimelinePhase {
  if (index === currentIndex) {
    return 'current';
  }
  return currentIndex === -1 || index < currentIndex ? 'past' : 'future';
}
