import {
  EARTH_RADIUS_M,
  getDistanceM,
  METRES_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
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

const CELL_SIZE_M = 1_000;
/** More than the cells along Earth's diameter. */
const CELLS_PER_AXIS = 2 ** 14;

/** Metres from Earth's centre. */
function toCartesian({ lat, lng }: Coordinate) {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lng * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function listAxisCells(centerM: number, radiusM: number): number[] {
  const cells: number[] = [];
  const last = Math.floor((centerM + radiusM) / CELL_SIZE_M);
  for (
    let cell = Math.floor((centerM - radiusM) / CELL_SIZE_M);
    cell <= last;
    cell += 1
  ) {
    cells.push(cell);
  }
  return cells;
}

function toCellKey(x: number, y: number, z: number): number {
  return (x * CELLS_PER_AXIS + y) * CELLS_PER_AXIS + z;
}

function getCellKey(position: Coordinate): number {
  const { x, y, z } = toCartesian(position);
  return toCellKey(
    Math.floor(x / CELL_SIZE_M),
    Math.floor(y / CELL_SIZE_M),
    Math.floor(z / CELL_SIZE_M),
  );
}

/** The cells that the cube around `version` touches. */
function listCellKeys(version: GeofenceVersion): number[] {
  const center = toCartesian(version);
  const keys: number[] = [];
  for (const x of listAxisCells(center.x, version.radiusM)) {
    for (const y of listAxisCells(center.y, version.radiusM)) {
      for (const z of listAxisCells(center.z, version.radiusM)) {
        keys.push(toCellKey(x, y, z));
      }
    }
  }
  return keys;
}

function isValidAt(version: GeofenceVersion, ts: number): boolean {
  return version.validFrom <= ts && ts < (version.validTo ?? Infinity);
}

/** The difference in latitude rules most geofences out without trigonometry. */
function isInside(position: Coordinate, version: GeofenceVersion): boolean {
  const northM = (position.lat - version.lat) * METRES_PER_DEGREE_LATITUDE;
  return (
    Math.abs(northM) <= version.radiusM &&
    getDistanceM(version, position) <= version.radiusM
  );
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

/**
 * Groups `versions` by the cells of a grid, so that a point is tested against few
 * of them. A grid in space needs no special case at the antimeridian or the poles.
 */
export function createGeofenceLookup(
  versions: readonly GeofenceVersion[],
): GeofenceLookup {
  const versionsByCell = new Map<number, GeofenceVersion[]>();
  const versionsById = new Map<string, GeofenceVersion[]>();
  for (const version of versions) {
    addToGroup(versionsById, version.geofenceId, version);
    for (const key of listCellKeys(version)) {
      addToGroup(versionsByCell, key, version);
    }
  }
  return {
    findContaining: (position, ts) =>
      (versionsByCell.get(getCellKey(position)) ?? []).filter(
        version => isValidAt(version, ts) && isInside(position, version),
      ),
    findVersion: (geofenceId, ts) =>
      versionsById.get(geofenceId)?.find(version => isValidAt(version, ts)),
  };
}
