// The collections of positions that only the server reads.
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  dayFlagSchema,
  trackedDaySchema,
} from '../../../domain/schemas/attendance';
import {
  coordinateShape,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../../domain/schemas/primitives';
import { locationPointSchema } from '../../../domain/schemas/tracking';
import { createConverter } from '../platform/collections';
import { packedPointsSchema } from './packed-points';

const dayKeySchema = z.object({
  orgId: idSchema,
  userId: idSchema,
  workDate: dateSchema,
});
/** One person's work date. */
export type DayKey = z.output<typeof dayKeySchema>;

const routeStopShape = {
  start: instantSchema,
  end: instantSchema,
  ...coordinateShape,
  geofenceName: z.string().nullable(),
};

/** `Stop/{userId}_{start}` */
const stopSchema = dayKeySchema.extend({ id: idSchema, ...routeStopShape });

/** `DailyRoute/{userId}_{workDate}`: what playback shows, and what the next upload continues from. */
export const dailyRouteSchema = dayKeySchema.extend({
  /** In time order, with those outside `shifts`. */
  points: packedPointsSchema,
  /** The LocationPoint documents behind `points`, malformed ones included. */
  rawPointCount: z.int(),
  /** One millisecond after the last of those documents. */
  nextTs: z.number(),
  /** Points count only within these. */
  shifts: trackedDaySchema.shape.intervals,
  isClockAhead: z.boolean(),
  stops: z.array(z.object(routeStopShape)),
  /** The ids of this date's GeofenceEvent documents, without the user id. */
  eventKeys: z.array(z.string()),
  distanceKm: z.number(),
  flags: z.array(dayFlagSchema),
});
export type DailyRoute = z.output<typeof dailyRouteSchema>;

export function getPointCollection(firestore: Firestore, userId: string) {
  return firestore
    .collection('User')
    .doc(userId)
    .collection('LocationPoint')
    .withConverter(createConverter(locationPointSchema));
}

export function getStopCollection(firestore: Firestore) {
  return firestore
    .collection('Stop')
    .withConverter(createConverter(stopSchema));
}

export function getDailyRouteCollection(firestore: Firestore) {
  return firestore
    .collection('DailyRoute')
    .withConverter(createConverter(dailyRouteSchema));
}

export function getDailyRouteReference(
  firestore: Firestore,
  { userId, workDate }: Pick<DayKey, 'userId' | 'workDate'>,
) {
  return getDailyRouteCollection(firestore).doc(`${userId}_${workDate}`);
}

/** True while an erasure has begun but has not reached `route` yet. */
export function hasErasedPoints(
  route: DailyRoute,
  erasedBefore: number | null,
): boolean {
  return (route.points[0]?.ts ?? Infinity) <= (erasedBefore ?? -Infinity);
}
