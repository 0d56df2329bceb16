import type { TrackPoint } from './track-point';

/** One session's points in time order. */
export type Session = [TrackPoint, ...TrackPoint[]];

/** A total order, so that no result depends on the order of arrival. */
function comparePoints(first: TrackPoint, second: TrackPoint): number {
  return (
    first.ts - second.ts ||
    first.accuracyM - second.accuracyM ||
    first.lat - second.lat ||
    first.lng - second.lng ||
    Number(first.sessionId > second.sessionId) -
      Number(first.sessionId < second.sessionId) ||
    Number(second.mocked) - Number(first.mocked)
  );
}

/** Sorts by `ts`. Of several points with one `ts`, the most accurate stays. */
export function sortUniquePoints(points: readonly TrackPoint[]): TrackPoint[] {
  return [...points]
    .sort(comparePoints)
    .filter((point, index, sorted) => point.ts !== sorted[index - 1]?.ts);
}

/** Where sessions overlap, the earlier one is cut off at the later one's first point. */
export function splitSessions(sortedPoints: readonly TrackPoint[]): Session[] {
  const sessions: Session[] = [];
  const startedSessionIds = new Set<string>();
  for (const point of sortedPoints) {
    const session = sessions.at(-1);
    if (session?.[0].sessionId === point.sessionId) {
      session.push(point);
    } else if (!startedSessionIds.has(point.sessionId)) {
      startedSessionIds.add(point.sessionId);
      sessions.push([point]);
    }
  }
  return sessions;
}
