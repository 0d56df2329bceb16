// The phone's stationary state and the server's stops both come from spans.
import { getDistanceM, type Coordinate } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';

export const SPAN_RADIUS_M = 50;

/** A first point, and the points that follow within `SPAN_RADIUS_M` of it. */
export interface Span {
  /** The position of the first point. */
  anchor: Coordinate;
  start: number;
  end: number;
  mean: Coordinate;
  pointCount: number;
}

type TimedCoordinate = Coordinate & { ts: number };

function startSpan({ lat, lng, ts }: TimedCoordinate): Span {
  const position = { lat, lng };
  return {
    anchor: position,
    start: ts,
    end: ts,
    mean: position,
    pointCount: 1,
  };
}

/** Brings `degrees` into -180 to 180, so that a mean across the antimeridian is right. */
function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** One span with the points of both. */
export function mergeSpans(earlier: Span, later: Span): Span {
  const pointCount = earlier.pointCount + later.pointCount;
  const laterWeight = later.pointCount / pointCount;
  const latitudeDelta = later.mean.lat - earlier.mean.lat;
  const longitudeDelta = wrapLongitude(later.mean.lng - earlier.mean.lng);
  return {
    anchor: earlier.anchor,
    start: earlier.start,
    end: later.end,
    mean: {
      lat: earlier.mean.lat + latitudeDelta * laterWeight,
      lng: wrapLongitude(earlier.mean.lng + longitudeDelta * laterWeight),
    },
    pointCount,
  };
}

/** The span that holds `point`: `span` extended, or a new one with `pointCount` 1. */
export function advanceSpan(span: Span | null, point: TimedCoordinate): Span {
  return span !== null && getDistanceM(span.anchor, point) <= SPAN_RADIUS_M
    ? mergeSpans(span, startSpan(point))
    : startSpan(point);
}

export function isStationarySpan(span: Span, stationaryMin: number): boolean {
  return span.end - span.start >= stationaryMin * MINUTE_MS;
}
