// A path is projected once and only transformed as the camera moves. Its units are
// relative to a nearby origin, because browsers draw with 32-bit floats.
import type { Coordinate } from '../../../domain/geo/coordinate';
import { toScreen, toWorld, type Camera, type Point } from './camera';

const PATH_UNITS_PER_WORLD_POINT = 2 ** 16;

export function toPathData(
  lines: readonly (readonly Coordinate[])[],
  origin: Point,
): string {
  function formatCoordinate(coordinate: Coordinate): string {
    const { x, y } = toWorld(coordinate);
    return [x - origin.x, y - origin.y]
      .map(offset => (offset * PATH_UNITS_PER_WORLD_POINT).toFixed(2))
      .join(' ');
  }
  return lines
    .filter(line => line.length > 0)
    .map(line => `M${line.map(formatCoordinate).join('L')}`)
    .join('');
}

/** The translation and scale from path units to screen points. */
export function getPathTransform(camera: Camera, origin: Point) {
  return {
    ...toScreen(camera, origin),
    scale: camera.scale / PATH_UNITS_PER_WORLD_POINT,
  };
}
