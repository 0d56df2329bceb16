import { deriveFigures } from '../../../domain/attendance/derive-figures';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import type {
  AttendanceFigures,
  AttendanceInputs,
  Interval,
  TrackedDay,
} from '../../../domain/schemas/attendance';
import type { TimeEntry } from '../../../domain/schemas/tracking';

export interface TodaySources {
  shift: Interval;
  /** From the server's Attendance. Undefined when there is none, or no network. */
  serverInputs: AttendanceInputs | undefined;
  route: RecordedRoute | null;
  timeEntries: readonly TimeEntry[];
}

interface TodayFigures extends AttendanceFigures {
  /** A manual entry is open, so `clockOut` is provisional. */
  isClockedIn: boolean;
}

function listSessionIntervals(route: RecordedRoute): Interval[] {
  return route.sessions.flatMap(points => {
    const [first] = points;
    const last = points.at(-1);
    return first && last ? [{ start: first.ts, end: last.ts }] : [];
  });
}

function mergeTrackedDay(
  server: TrackedDay | null,
  route: RecordedRoute | null,
): TrackedDay | null {
  const intervals = route ? listSessionIntervals(route) : [];
  if (route === null || intervals.length === 0) {
    return server;
  }
  const local: TrackedDay = {
    clockIn: Math.min(...intervals.map(({ start }) => start)),
    clockOut: Math.max(...intervals.map(({ end }) => end)),
    source: 'firstPoint',
    distanceKm: route.distanceKm,
    gapDistanceKm: 0,
    intervals,
    flags: route.flags,
  };
  // Only the server knows geofence clock-ins and the points of another phone.
  return server === null
    ? local
    : {
        ...server,
        clockOut: Math.max(server.clockOut, local.clockOut),
        distanceKm: Math.max(server.distanceKm, local.distanceKm),
        intervals: [...server.intervals, ...intervals],
      };
}

/** The phone's version of an entry is the newer one. */
function mergeEntries<Entry extends { start: number }>(
  server: readonly Entry[] = [],
  local: readonly Entry[],
): Entry[] {
  return [
    ...server.filter(
      ({ start }) => !local.some(entry => entry.start === start),
    ),
    ...local,
  ];
}

/** The server's figures, brought up to date with what this phone has not uploaded yet. */
export function deriveTodayFigures(
  { shift, serverInputs, route, timeEntries }: TodaySources,
  now: number,
): TodayFigures {
  const manualEntries = timeEntries
    .filter(({ kind }) => kind === 'manual')
    .map(({ startedAt, endedAt }) => ({ start: startedAt, end: endedAt }));
  const breaks = timeEntries
    .filter(({ kind }) => kind === 'break')
    .map(({ startedAt, endedAt }) => ({
      start: startedAt,
      end: endedAt ?? now,
    }));
  const inputs = {
    shift,
    tracked: mergeTrackedDay(serverInputs?.tracked ?? null, route),
    manualEntries: mergeEntries(serverInputs?.manualEntries, manualEntries),
    breaks: mergeEntries(serverInputs?.breaks, breaks),
    correction: serverInputs?.correction ?? null,
  };
  const hasCorrectedClockOut = (inputs.correction?.clockOut ?? null) !== null;
  return {
    ...deriveFigures(inputs, now),
    isClockedIn:
      !hasCorrectedClockOut &&
      inputs.manualEntries.some(({ end }) => end === null),
  };
}
