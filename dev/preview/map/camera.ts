// Web Mercator, in which the world is a square of 256 points at zoom 0.
import {
  METRES_PER_DEGREE_LATITUDE,
  type Bounds,
  type Coordinate,
} from '../../../domain/geo/coordinate';
import type {
  MapPadding,
  MapViewport,
} from '../../../src/components/maps/map-views';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  /** The world point at the centre of the view. */
  center: Point;
  /** Screen points per world point: 2 to the power of the zoom level. */
  scale: number;
}

const WORLD_SIZE = 256;
const MAX_SCALE = 2 ** 19;
const MIN_FIT_SIZE = 32;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toWorld({ lat, lng }: Coordinate): Point {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: WORLD_SIZE * (0.5 + lng / 360),
    y: WORLD_SIZE * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

export function toScreen(camera: Camera, world: Point): Point {
  return {
    x: (world.x - camera.center.x) * camera.scale + camera.width / 2,
    y: (world.y - camera.center.y) * camera.scale + camera.height / 2,
  };
}

export function toCoordinate(camera: Camera, screen: Point): Coordinate {
  const x = camera.center.x + (screen.x - camera.width / 2) / camera.scale;
  const y = camera.center.y + (screen.y - camera.height / 2) / camera.scale;
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE - 0.5) * 360,
  };
}

export function getPointsPerMetre(camera: Camera, lat: number): number {
  const parallelLengthM =
    360 * METRES_PER_DEGREE_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE);
  return (WORLD_SIZE * camera.scale) / parallelLengthM;
}

/** As the native map does, reports only the area inside the padding. */
export function getViewport(
  camera: Camera,
  { top, right, bottom, left }: MapPadding,
): MapViewport {
  const northWest = toCoordinate(camera, { x: left, y: top });
  const southEast = toCoordinate(camera, {
    x: Math.max(left + MIN_FIT_SIZE, camera.width - right),
    y: Math.max(top + MIN_FIT_SIZE, camera.height - bottom),
  });
  return {
    zoom: Math.log2(camera.scale),
    bounds: {
      north: northWest.lat,
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
    },
  };
}

/** Moves the map's content by `offset` screen points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const { center, scale } = camera;
  return {
    ...camera,
    center: { x: center.x - offset.x / scale, y: center.y - offset.y / scale },
  };
}

/** Multiplies the scale by `factor`, keeping what lies at the screen point `focus` there. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
): Camera {
  const zoomed = { ...camera, scale: clampScale(camera.scale * factor) };
  const moved = toScreen(zoomed, toWorld(toCoordinate(camera, focus)));
  return panCamera(zoomed, { x: focus.x - moved.x, y: focus.y - moved.y });
}

export function fitCamera(
  { width, height }: Size,
  bounds: Bounds,
  { top, right, bottom, left }: MapPadding,
): Camera {
  const min = toWorld({ lat: bounds.north, lng: bounds.west });
  const max = toWorld({ lat: bounds.south, lng: bounds.east });
  const scale = clampScale(
    Math.min(
      Math.max(MIN_FIT_SIZE, width - left - right) / (max.x - min.x),
      Math.max(MIN_FIT_SIZE, height - top - bottom) / (max.y - min.y),
    ),
  );
  const center = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  return panCamera(
    { width, height, center, scale },
    { x: (left - right) / 2, y: (top - bottom) / 2 },
  );
}

export function interpolateCamera(
  from: Camera,
  to: Camera,
  fraction: number,
): Camera {
  const interpolate = (start: number, end: number) =>
    start + (end - start) * fraction;
  return {
    ...to,
    scale: 1 / interpolate(1 / from.scale, 1 / to.scale),
    center: {
      x: interpolate(from.center.x, to.center.x),
      y: interpolate(from.center.y, to.center.y),
    },
  };
}

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(1, scale));
}
