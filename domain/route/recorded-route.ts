import type { Coordinate } from '../geo/coordinate';
import type { DayFlag } from '../schemas/attendance';

export interface RoutePoint extends Coordinate {
  ts: number;
  accuracyM: number;
}

export interface RouteStop extends Coordinate {
  start: number;
  end: number;
  geofenceName: string | null;
}

/** One work date as maps draw it. */
export interface RecordedRoute {
  date: string;
  /** Each session's points in time order. No line joins two sessions. */
  sessions: RoutePoint[][];
  stops: RouteStop[];
  distanceKm: number;
  flags: DayFlag[];
}
