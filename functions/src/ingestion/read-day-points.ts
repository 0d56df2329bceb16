import type {
  DocumentData,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';
import { isValidCoordinate } from '../../../domain/geo/coordinate';
import { LIMITS } from '../../../domain/limits';
import type { Interval } from '../../../domain/schemas/attendance';
import { locationPointSchema } from '../../../domain/schemas/tracking';
import type { TrackPoint } from '../../../domain/summary/track-point';
import {
  getPointCollection,
  type DailyRoute,
  type DayKey,
} from './location-collections';
import { hashSessionId } from './packed-points';

export type DayPoints = Pick<DailyRoute, 'points' | 'rawPointCount' | 'nextTs'>;

/** One beyond the limit, which is how `summarizeDay` knows to flag the day. */
const MAX_RAW_POINT_COUNT = LIMITS.pointsPerWorkDate + 1;

const trackPointSchema = locationPointSchema.pick({
  ts: true,
  lat: true,
  lng: true,
  accuracyM: true,
  sessionId: true,
  mocked: true,
});

/** An empty list for a malformed document. */
function parseTrackPoint(data: DocumentData): TrackPoint[] {
  const point = trackPointSchema.safeParse(data).data;
  return point && isValidCoordinate(point)
    ? [{ ...point, sessionId: hashSessionId(point.sessionId) }]
    : [];
}

function filterByTime(query: Query, start: number, end: number): Query {
  return query
    .where('ts', '>=', new Date(start))
    .where('ts', '<', new Date(end));
}

/** `known` and the points after it, or `known` itself when there are none. */
async function appendPoints(
  dayQuery: Query,
  known: DayPoints,
  end: number,
): Promise<DayPoints> {
  if (known.rawPointCount >= MAX_RAW_POINT_COUNT) {
    return known;
  }
  const { docs } = await filterByTime(dayQuery, known.nextTs, end)
    .orderBy('ts')
    .select(...trackPointSchema.keyof().options)
    .limit(MAX_RAW_POINT_COUNT - known.rawPointCount)
    .get();
  const lastTs = docs.at(-1)?.get('ts') as Timestamp | undefined;
  if (lastTs === undefined) {
    return known;
  }
  return {
    points: known.points.concat(
      docs.flatMap(document => parseTrackPoint(document.data())),
    ),
    rawPointCount: known.rawPointCount + docs.length,
    nextTs: lastTs.toMillis() + 1,
  };
}

/**
 * A work date's points within `range`, or null when `known` has them all.
 * Usually only the points after `known` are read. When a count shows that
 * earlier ones arrived late, the whole date is read again.
 *
 * These reads take no transaction's locks, so they never delay an upload.
 * Points are immutable, and one that arrives meanwhile has its own trigger event.
 */
export async function readDayPoints(
  firestore: Firestore,
  { userId, workDate }: DayKey,
  range: Interval,
  known: DayPoints | undefined,
): Promise<DayPoints | null> {
  const dayQuery = getPointCollection(firestore, userId)
    .withConverter(null)
    .where('workDate', '==', workDate);
  if (known !== undefined) {
    const [appended, earlierCount] = await Promise.all([
      appendPoints(dayQuery, known, range.end),
      filterByTime(dayQuery, range.start, known.nextTs).count().get(),
    ]);
    if (earlierCount.data().count === known.rawPointCount) {
      return appended === known ? null : appended;
    }
  }
  const empty = { points: [], rawPointCount: 0, nextTs: range.start };
  const all = await appendPoints(dayQuery, empty, range.end);
  return all === empty ? null : all;
}
