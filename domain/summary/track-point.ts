import type { RoutePoint } from '../route/recorded-route';

/** The fields of a LocationPoint that a summary uses. */
export interface TrackPoint extends RoutePoint {
  sessionId: string;
  mocked: boolean;
}

const MAX_DISTANCE_ACCURACY_M = 50;
const MAX_PRESENCE_ACCURACY_M = 100;

export function isAccurateForDistance({
  accuracyM,
}: Pick<RoutePoint, 'accuracyM'>): boolean {
  return accuracyM <= MAX_DISTANCE_ACCURACY_M;
}

/** True for points that spans, stops and geofence events use. */
export function isAccurateForPresence({
  accuracyM,
}: Pick<RoutePoint, 'accuracyM'>): boolean {
  return accuracyM <= MAX_PRESENCE_ACCURACY_M;
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listConsecutivePairs<Item>(
  items: readonly Item[],
): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
