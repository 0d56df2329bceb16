import type { GeofenceEvent } from '../schemas/geofence';
import type { GeofenceLookup, GeofenceVersion } from './geofence-lookup';
import type { Session } from './sessions';
import { isAccurateForPresence, listConsecutivePairs } from './track-point';

/** An entry or exit, with the version of the geofence that was valid at `ts`. */
export interface GeofenceTransition {
  type: GeofenceEvent['type'];
  ts: number;
  geofence: GeofenceVersion;
}

/** The geofences that contain the point at `ts`. */
interface Observation {
  ts: number;
  geofenceIds: Set<string>;
}

function listObservations(
  session: Session,
  lookup: GeofenceLookup,
): Observation[] {
  return session.filter(isAccurateForPresence).map(point => ({
    ts: point.ts,
    geofenceIds: new Set(
      lookup
        .findContaining(point, point.ts)
        .map(({ geofenceId }) => geofenceId),
    ),
  }));
}

/** The changes to `insideIds` on which both observations agree: exits, then entries, each by id. */
function findAgreedTransitions(
  [first, second]: [Observation, Observation],
  insideIds: ReadonlySet<string>,
  lookup: GeofenceLookup,
): GeofenceTransition[] {
  const exitedIds = [...insideIds].filter(
    id => !first.geofenceIds.has(id) && !second.geofenceIds.has(id),
  );
  const enteredIds = [...first.geofenceIds].filter(
    id => second.geofenceIds.has(id) && !insideIds.has(id),
  );
  return [...exitedIds.sort(), ...enteredIds.sort()].flatMap(id => {
    const geofence = lookup.findVersion(id, first.ts);
    const type = insideIds.has(id) ? 'exit' : 'enter';
    // Deleting a geofence is not an exit from it.
    return geofence && lookup.findVersion(id, second.ts)
      ? [{ type, ts: first.ts, geofence }]
      : [];
  });
}

/**
 * The day starts outside every geofence, and the state carries across its
 * sessions. Returns the first `maxCount` transitions.
 */
export function findGeofenceTransitions(
  sessions: readonly Session[],
  lookup: GeofenceLookup,
  maxCount: number,
): GeofenceTransition[] {
  const pairs = sessions.flatMap(session =>
    listConsecutivePairs(listObservations(session, lookup)),
  );
  const insideIds = new Set<string>();
  const transitions: GeofenceTransition[] = [];
  for (const pair of pairs) {
    for (const transition of findAgreedTransitions(pair, insideIds, lookup)) {
      if (transitions.length === maxCount) {
        return transitions;
      }
      transitions.push(transition);
      if (transition.type === 'enter') {
        insideIds.add(transition.geofence.geofenceId);
      } else {
        insideIds.delete(transition.geofence.geofenceId);
      }
    }
  }
  return transitions;
}
