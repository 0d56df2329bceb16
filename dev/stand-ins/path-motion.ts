import { getDistanceM, type Coordinate } from '../../domain/geo/coordinate';

/** The coordinate `distanceM` along `path`, or null when the path ends before it. */
export function getCoordinateAlong(
  path: readonly Coordinate[],
  distanceM: number,
): Coordinate | null {
  let remainingM = distanceM;
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const segmentM = getDistanceM(from, to);
    if (remainingM < segmentM) {
      const fraction = remainingM / segmentM;
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
      };
    }
    remainingM -= segmentM;
  }
  return null;
}

export function getPathLengthM(path: readonly Coordinate[]): number {
  return path.reduce(
    (lengthM, to, index) => lengthM + getDistanceM(path[index - 1] ?? to, to),
    0,
  );
}
