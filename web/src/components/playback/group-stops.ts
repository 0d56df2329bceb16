import { getDistanceM } from '../../../../domain/geo/coordinate';
import type { RouteStop } from '../../../../domain/route/recorded-route';

export type NumberedStop = RouteStop & { stopNumber: number };

type StopGroup = [NumberedStop, ...NumberedStop[]];

const SAME_LOCATION_RADIUS_M = 75;

/** Groups return visits, whose markers would otherwise cover each other. */
export function groupStopsByLocation(stops: readonly RouteStop[]): StopGroup[] {
  const groups: StopGroup[] = [];
  stops.forEach((stop, index) => {
    const numberedStop = { ...stop, stopNumber: index + 1 };
    const group = groups.find(
      ([first]) => getDistanceM(first, stop) <= SAME_LOCATION_RADIUS_M,
    );
    if (group) {
      group.push(numberedStop);
    } else {
      groups.push([numberedStop]);
    }
  });
  return groups;
}
