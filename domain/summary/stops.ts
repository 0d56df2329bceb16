import { getDistanceM } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import type { Session } from './sessions';
import {
  advanceSpan,
  isStationarySpan,
  mergeSpans,
  SPAN_RADIUS_M,
  type Span,
} from './spans';
import { isAccurateForPresence } from './track-point';

function splitSpans(session: Session): Span[] {
  const spans: Span[] = [];
  for (const point of session.filter(isAccurateForPresence)) {
    const span = advanceSpan(spans.at(-1) ?? null, point);
    if (span.pointCount > 1) {
      spans.pop();
    }
    spans.push(span);
  }
  return spans;
}

function isSameStop(stop: Span, next: Span, stationaryMin: number): boolean {
  return (
    next.start - stop.end < stationaryMin * MINUTE_MS &&
    getDistanceM(stop.mean, next.mean) <= SPAN_RADIUS_M
  );
}

/** The stationary spans of `session`, merged where GPS noise split one stop. */
export function findStops(session: Session, stationaryMin: number): Span[] {
  const stationarySpans = splitSpans(session).filter(span =>
    isStationarySpan(span, stationaryMin),
  );
  const stops: Span[] = [];
  for (const span of stationarySpans) {
    const previous = stops.at(-1);
    if (previous !== undefined && isSameStop(previous, span, stationaryMin)) {
      stops[stops.length - 1] = mergeSpans(previous, span);
    } else {
      stops.push(span);
    }
  }
  return stops;
}
