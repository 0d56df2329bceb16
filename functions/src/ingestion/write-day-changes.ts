// Stops and events have deterministic ids, and only those that changed are written.
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { RouteStop } from '../../../domain/route/recorded-route';
import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import type { GeofenceTransition } from '../../../domain/summary/geofence-transitions';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';
import { getStopCollection, type DayKey } from './location-collections';

export interface DayWriter {
  server: Server;
  transaction: Transaction;
  dayKey: DayKey;
}

export function getEventKey({
  ts,
  geofence,
  type,
}: GeofenceTransition): string {
  return `${ts}_${geofence.geofenceId}_${type}`;
}

export function writeStopChanges(
  { server, transaction, dayKey }: DayWriter,
  storedStops: readonly RouteStop[],
  stops: readonly RouteStop[],
): void {
  const collection = getStopCollection(server.firestore);
  const getStopId = (start: number) => `${dayKey.userId}_${start}`;
  const unmatchedStops = new Map(storedStops.map(stop => [stop.start, stop]));
  for (const stop of stops) {
    if (!isDeepStrictEqual(stop, unmatchedStops.get(stop.start))) {
      const id = getStopId(stop.start);
      transaction.set(collection.doc(id), { id, ...dayKey, ...stop });
    }
    unmatchedStops.delete(stop.start);
  }
  for (const start of unmatchedStops.keys()) {
    transaction.delete(collection.doc(getStopId(start)));
  }
}

/** Returns the events that it created. */
export function writeEventChanges(
  { server, transaction, dayKey }: DayWriter,
  userName: string,
  storedKeys: readonly string[],
  transitions: readonly GeofenceTransition[],
): GeofenceEvent[] {
  const collection = getCollection(server.firestore, 'GeofenceEvent');
  const getEventId = (key: string) => `${dayKey.userId}_${key}`;
  const unmatchedKeys = new Set(storedKeys);
  const createdEvents: GeofenceEvent[] = [];
  for (const transition of transitions) {
    const key = getEventKey(transition);
    if (!unmatchedKeys.delete(key)) {
      const event = {
        id: getEventId(key),
        ...dayKey,
        userName,
        ...toEventFields(transition),
        createdAt: server.getTime(),
      };
      transaction.set(collection.doc(event.id), event);
      createdEvents.push(event);
    }
  }
  for (const key of unmatchedKeys) {
    transaction.delete(collection.doc(getEventId(key)));
  }
  return createdEvents;
}

function toEventFields({ type, ts, geofence }: GeofenceTransition) {
  const { geofenceId, name, autoClockIn, alertEnter, alertExit } = geofence;
  return {
    type,
    ts,
    geofenceId,
    geofenceName: name,
    autoClockIn,
    alertEnter,
    alertExit,
    isAlert: type === 'enter' ? alertEnter : alertExit,
  };
}
