import {
  getCircleBounds,
  METRES_PER_DEGREE_LATITUDE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinate,
} from '../geo/coordinate';

const TILE_SIZE_PT = 256;

export interface Viewport {
  /** `west` is greater than `east` when the view crosses the antimeridian. */
  bounds: Bounds;
  /** Web Mercator zoom level for tiles of `TILE_SIZE_PT`. */
  zoom: number;
}

/** A Web Mercator position in points, with `y` growing to the north. */
export interface MapPoint {
  x: number;
  y: number;
}

interface Circle extends Coordinate {
  radiusM: number;
}

const MIN_VISIBLE_RADIUS_PT = 4;

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/**
 * `viewport` with a margin on every side. A map reports only the area inside its
 * padding, and a pan or a lowered sheet reveals more before the next report.
 */
export function addOverscan({ bounds, zoom }: Viewport): Viewport {
  const { south, west, north, east } = bounds;
  const height = north - south;
  const width = east - west + (east < west ? 360 : 0);
  const longitudes =
    width >= 180
      ? { west: -180, east: 180 }
      : {
          west: wrapLongitude(west - width / 2),
          east: wrapLongitude(east + width / 2),
        };
  return {
    bounds: { south: south - height, north: north + height, ...longitudes },
    zoom,
  };
}

export function toMapPoint({ lat, lng }: Coordinate, zoom: number): MapPoint {
  const worldRadiusPt = (TILE_SIZE_PT * 2 ** zoom) / (2 * Math.PI);
  return {
    x: worldRadiusPt * lng * RADIANS_PER_DEGREE,
    y: worldRadiusPt * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

/** The size of the circle's radius on screen. */
export function getRadiusPt({ lat, radiusM }: Circle, zoom: number): number {
  const parallelLengthM =
    360 * METRES_PER_DEGREE_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE);
  return (radiusM / parallelLengthM) * TILE_SIZE_PT * 2 ** zoom;
}

/** Whether the circle of `radiusM` around `center` reaches into `bounds`. */
export function isInBounds(
  center: Coordinate,
  bounds: Bounds,
  radiusM = 0,
): boolean {
  const { south, west, north, east } = getCircleBounds(center, radiusM);
  const isInLongitude =
    bounds.west <= bounds.east
      ? east >= bounds.west && west <= bounds.east
      : east >= bounds.west || west <= bounds.east;
  return isInLongitude && north >= bounds.south && south <= bounds.north;
}

/** False for a circle that is out of view, or too small to see at this zoom. */
export function isCircleVisible(
  circle: Circle,
  { bounds, zoom }: Viewport,
): boolean {
  return (
    isInBounds(circle, bounds, circle.radiusM) &&
    getRadiusPt(circle, zoom) >= MIN_VISIBLE_RADIUS_PT
  );
}
