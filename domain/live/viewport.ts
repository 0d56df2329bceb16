import {
  getCircleBounds,
  METRES_PER_DEGREE_LATITUDE,
  type Bounds,
  type Coordinate,
} from '../geo/coordinate';

export const TILE_SIZE_PT = 256;

export interface Viewport {
  /** `west` is greater than `east` when the view crosses the antimeridian. */
  bounds: Bounds;
  /** Web Mercator zoom level for tiles of `TILE_SIZE_PT`. */
  zoom: number;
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

/** The size of the circle's radius on screen. */
export function getRadiusPt({ lat, radiusM }: Circle, zoom: number): number {
  const parallelLengthM =
    360 * METRES_PER_DEGREE_LATITUDE * Math.cos((lat * Math.PI) / 180);
  return (radiusM / parallelLengthM) * TILE_SIZE_PT * 2 ** zoom;
}

/** False for a circle that is out of view, or too small to see at this zoom. */
export function isCircleVisible(
  circle: Circle,
  { bounds, zoom }: Viewport,
): boolean {
  const { south, west, north, east } = getCircleBounds(circle, circle.radiusM);
  const isInLongitude =
    bounds.west <= bounds.east
      ? east >= bounds.west && west <= bounds.east
      : east >= bounds.west || west <= bounds.east;
  return (
    isInLongitude &&
    north >= bounds.south &&
    south <= bounds.north &&
    getRadiusPt(circle, zoom) >= MIN_VISIBLE_RADIUS_PT
  );
}
