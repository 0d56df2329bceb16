import { getDistanceM } from '../geo/coordinate';
import { LIMITS } from '../limits';
import type { RecordedRoute, RouteStop } from '../route/recorded-route';
import type { Interval, TrackedDay } from '../schemas/attendance';
import { listDayFlags } from './day-flags';
import { measureDistance } from './distance';
import {
  createGeofenceLookup,
  type GeofenceLookup,
  type GeofenceVersion,
} from './geofence-lookup';
import {
  findGeofenceTransitions,
  type GeofenceTransition,
} from './geofence-transitions';
import { sortUniquePoints, splitSessions, type Session } from './sessions';
import type { Span } from './spans';
import { findStops } from './stops';
import type { TrackPoint } from './track-point';

/** With the point limit, this keeps a stored day within Firestore's 1 MiB. */
export const MAX_TRANSITIONS_PER_DAY = 5_000;

export interface DayInput {
  /** The points of one shift, in any order. */
  points: readonly TrackPoint[];
  stationaryMin: number;
  geofences: readonly GeofenceVersion[];
  /** Only the server can tell, by comparing the phone's clock with its own. */
  isClockAhead?: boolean;
  /** True when a change of hours or team put `points` in more than one shift. */
  hasSeveralShifts?: boolean;
}

export interface DaySummary {
  sessions: Session[];
  stops: RouteStop[];
  transitions: GeofenceTransition[];
  tracked: TrackedDay;
}

type RouteSummary = Pick<DaySummary, 'sessions' | 'stops'> & {
  tracked: Pick<TrackedDay, 'distanceKm' | 'flags'>;
};

/** The sessions that count, from the earliest `LIMITS.pointsPerWorkDate` points. */
export function listSessions(points: readonly TrackPoint[]): Session[] {
  return splitSessions(
    sortUniquePoints(points).slice(0, LIMITS.pointsPerWorkDate),
  );
}

function toInterval(session: Session): Interval {
  return { start: session[0].ts, end: (session.at(-1) ?? session[0]).ts };
}

/** Names the stop after the nearest geofence that contained it when it began. */
function toRouteStop(
  { start, end, mean }: Span,
  lookup: GeofenceLookup,
): RouteStop {
  const [nearest] = lookup
    .findContaining(mean, start)
    .sort(
      (first, second) => getDistanceM(first, mean) - getDistanceM(second, mean),
    );
  return { start, end, ...mean, geofenceName: nearest?.name ?? null };
}

/** Only a geofence that existed at `firstTs` clocks in, so a new one never moves a clock-in. */
function findClockIn(
  firstTs: number,
  transitions: readonly GeofenceTransition[],
  lookup: GeofenceLookup,
): Pick<TrackedDay, 'clockIn' | 'source'> {
  const entry = transitions.find(
    ({ type, geofence }) =>
      type === 'enter' &&
      geofence.autoClockIn &&
      lookup.findVersion(geofence.geofenceId, firstTs) !== undefined,
  );
  return entry === undefined
    ? { clockIn: firstTs, source: 'firstPoint' }
    : { clockIn: entry.ts, source: 'geofence' };
}

/** Everything that a work date's points say, or null without points. See docs/calculation.md. */
export function summarizeDay({
  points,
  stationaryMin,
  geofences,
  isClockAhead = false,
  hasSeveralShifts = false,
}: DayInput): DaySummary | null {
  const sessions = listSessions(points);
  const intervals = sessions.map(toInterval);
  const firstTs = intervals[0]?.start;
  const lastTs = intervals.at(-1)?.end;
  if (firstTs === undefined || lastTs === undefined) {
    return null;
  }

  const lookup = createGeofenceLookup(geofences);
  const stops = sessions
    .flatMap(session => findStops(session, stationaryMin))
    .map(span => toRouteStop(span, lookup));
  const transitions = findGeofenceTransitions(
    sessions,
    lookup,
    MAX_TRANSITIONS_PER_DAY,
  );
  const distance = measureDistance(sessions);
  const { clockIn, source } = findClockIn(firstTs, transitions, lookup);
  const flags = listDayFlags({
    sessions,
    gapDistanceKm: distance.gapDistanceKm,
    clockInDelayMs: clockIn - firstTs,
    isClockAhead,
    hasSeveralShifts,
    isTruncated:
      points.length > LIMITS.pointsPerWorkDate ||
      transitions.length === MAX_TRANSITIONS_PER_DAY,
  });
  return {
    sessions,
    stops,
    transitions,
    tracked: {
      clockIn,
      clockOut: lastTs,
      source,
      ...distance,
      intervals,
      flags,
    },
  };
}

export function toRecordedRoute(
  date: string,
  { sessions, stops, tracked }: RouteSummary,
): RecordedRoute {
  return {
    date,
    sessions: sessions.map(session =>
      session.map(({ ts, lat, lng, accuracyM }) => ({
        ts,
        lat,
        lng,
        accuracyM,
      })),
    ),
    stops,
    distanceKm: tracked.distanceKm,
    flags: tracked.flags,
  };
}
