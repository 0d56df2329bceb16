import {
  getBounds,
  getDistanceM,
  type Bounds,
  type Coordinate,
} from '../geo/coordinate';
import {
  isLocated,
  LIVE_STATES,
  type LivePerson,
  type LiveState,
  type LocatedPerson,
} from './live-person';
import { groupByProximity } from './proximity-groups';
import { isInBounds, toMapPoint, type Viewport } from './viewport';

/** Markers closer than this would cover each other. */
const CLUSTER_RADIUS_PT = 56;

/** From this zoom on, or within this distance, zooming in no longer separates people. */
const STREET_ZOOM = 17;
const SAME_LOCATION_M = 20;

export interface Cluster extends Coordinate {
  /** The same for as long as the first of `people` is. */
  id: string;
  /** The most active state among `people`. */
  state: LiveState;
  people: LocatedPerson[];
}

export interface MarkerLayout {
  people: LocatedPerson[];
  clusters: Cluster[];
}

function createCluster(people: LocatedPerson[]): Cluster {
  const state = LIVE_STATES.find(key =>
    people.some(person => person.state === key),
  );
  const getMean = (axis: keyof Coordinate) =>
    people.reduce((sum, { position }) => sum + position[axis], 0) /
    people.length;
  return {
    id: `cluster_${people[0]?.user.id}`,
    lat: getMean('lat'),
    lng: getMean('lng'),
    state: state ?? 'off',
    people,
  };
}

/** The markers inside `viewport`. People whose markers would overlap become one cluster. */
export function layOutMarkers(
  people: readonly LivePerson[],
  { bounds, zoom }: Viewport,
): MarkerLayout {
  // People out of view are grouped too, so that a pan does not change the clusters.
  const groups = groupByProximity(
    people.filter(isLocated),
    ({ position }) => toMapPoint(position, zoom),
    CLUSTER_RADIUS_PT,
  ).filter(group => group.some(({ position }) => isInBounds(position, bounds)));

  return {
    people: groups.filter(group => group.length === 1).flat(),
    clusters: groups.filter(group => group.length > 1).map(createCluster),
  };
}

/** The bounds to zoom to from `zoom`, or null when zooming would not separate the cluster. */
export function getExpansionBounds(
  cluster: Cluster,
  zoom: number,
): Bounds | null {
  const positions = cluster.people.map(({ position }) => position);
  const isOneLocation = positions.every(
    position => getDistanceM(position, cluster) <= SAME_LOCATION_M,
  );
  return isOneLocation || zoom >= STREET_ZOOM
    ? null
    : getBounds(positions, SAME_LOCATION_M);
}
