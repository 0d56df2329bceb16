import {
  getCircleBounds,
  getDistanceM,
  type Coordinate,
} from '../geo/coordinate';
import type { EditableGeofence } from '../schemas/geofence';

/** A geofence as it was from `validFrom` until just before `validTo`. */
export interface GeofenceVersion extends EditableGeofence {
  geofenceId: string;
  validFrom: number;
  /** Null for the current version. */
  validTo: number | null;
}

export interface GeofenceLookup {
  /** The versions that are valid at `ts` and contain `position`. */
  findContaining: (position: Coordinate, ts: number) => GeofenceVersion[];
  findVersion: (geofenceId: string, ts: number) => GeofenceVersion | undefined;
}

/** About 220 m. Unlike a grid, bands need no special case at the antimeridian or the poles. */
const BAND_HEIGHT_DEG = 0.002;

function getBandIndex(lat: number): number {
  return Math.floor(lat / BAND_HEIGHT_DEG);
}

function isValidAt(version: GeofenceVersion, ts: number): boolean {
  return version.validFrom <= ts && ts < (version.validTo ?? Infinity);
}

function addToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

/** Groups `versions` into bands of latitude, so that a point is tested against few of them. */
export function createGeofenceLookup(
  versions: readonly GeofenceVersion[],
): GeofenceLookup {
  const versionsByBand = new Map<number, GeofenceVersion[]>();
  const versionsById = new Map<string, GeofenceVersion[]>();
  for (const version of versions) {
    addToGroup(versionsById, version.geofenceId, version);
    const { south, north } = getCircleBounds(version, version.radiusM);
    const lastBand = getBandIndex(north);
    for (let band = getBandIndex(south); band <= lastBand; band += 1) {
      addToGroup(versionsByBand, band, version);
    }
  }
  return {
    findContaining: (position, ts) =>
      (versionsByBand.get(getBandIndex(position.lat)) ?? []).filter(
        version =>
          isValidAt(version, ts) &&
          getDistanceM(version, position) <= version.radiusM,
      ),
    findVersion: (geofenceId, ts) =>
      versionsById.get(geofenceId)?.find(version => isValidAt(version, ts)),
  };
}
