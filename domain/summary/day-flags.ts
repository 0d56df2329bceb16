import { dayFlagSchema, type DayFlag } from '../schemas/attendance';
import { HOUR_MS } from '../time/durations';
import type { Session } from './sessions';
import {
  isAccurateForDistance,
  listConsecutivePairs,
  type TrackPoint,
} from './track-point';

const MAX_GAP_DISTANCE_KM = 1;
const MAX_SILENCE_MS = HOUR_MS;
const MAX_CLOCK_IN_DELAY_MS = HOUR_MS;

interface DayFacts {
  sessions: readonly Session[];
  gapDistanceKm: number;
  /** From the day's first point to its clock-in. */
  clockInDelayMs: number;
  isClockAhead: boolean;
  hasSeveralShifts: boolean;
  isTruncated: boolean;
}

function hasLongSilence(points: readonly TrackPoint[]): boolean {
  return listConsecutivePairs(points).some(
    ([from, to]) => to.ts - from.ts > MAX_SILENCE_MS,
  );
}

/** The reasons why a day's tracked figures need a look. */
export function listDayFlags(facts: DayFacts): DayFlag[] {
  const points = facts.sessions.flat();
  const conditions: Partial<Record<DayFlag, boolean>> = {
    lowAccuracy:
      points.filter(isAccurateForDistance).length < points.length / 2,
    gapDistance: facts.gapDistanceKm > MAX_GAP_DISTANCE_KM,
    // The time between two shifts counts as hours, so an admin must see it.
    longSilence: facts.hasSeveralShifts
      ? hasLongSilence(points)
      : facts.sessions.some(hasLongSilence),
    mockedLocation: points.some(point => point.mocked),
    clockAhead: facts.isClockAhead,
    lateGeofenceClockIn: facts.clockInDelayMs > MAX_CLOCK_IN_DELAY_MS,
    pointLimit: facts.isTruncated,
  };
  return dayFlagSchema.options.filter(flag => conditions[flag]);
}
