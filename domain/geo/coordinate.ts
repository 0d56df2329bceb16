export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_DEGREE_LATITUDE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance in metres. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Direction of travel in degrees clockwise from north, for short distances. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const east = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** False for values out of range, and for 0,0, which receivers report on failure. */
export function isValidCoordinate({ lat, lng }: Coordinate): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0)
  );
}

/** The smallest box that contains a circle of `radiusM` around `center`. */
export function getCircleBounds(center: Coordinate, radiusM: number): Bounds {
  const latitudeDelta = radiusM / METRES_PER_DEGREE_LATITUDE;
  const longitudeDelta =
    latitudeDelta / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latitudeDelta,
    west: center.lng - longitudeDelta,
    north: center.lat + latitudeDelta,
    east: center.lng + longitudeDelta,
  };
}

/**
 * The box that contains every coordinate with `marginM` around it, or null for
 * an empty list. The margin gives a single coordinate a box to zoom to.
 */
export function getBounds(
  coordinates: readonly Coordinate[],
  marginM = 150,
): Bounds | null {
  return coordinates.reduce<Bounds | null>((bounds, coordinate) => {
    const next = getCircleBounds(coordinate, marginM);
    return bounds === null
      ? next
      : {
          south: Math.min(bounds.south, next.south),
          west: Math.min(bounds.west, next.west),
          north: Math.max(bounds.north, next.north),
          east: Math.max(bounds.east, next.east),
        };
  }, null);
}
