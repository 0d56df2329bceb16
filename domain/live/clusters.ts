import Supercluster from 'supercluster';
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
import { TILE_SIZE_PT, type Viewport } from './viewport';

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

function createCluster(
  people: LocatedPerson[],
  [lng = 0, lat = 0]: number[],
): Cluster {
  const state = LIVE_STATES.find(key =>
    people.some(person => person.state === key),
  );
  return {
    id: `cluster_${people[0]?.user.id}`,
    lat,
    lng,
    state: state ?? 'off',
    people,
  };
}

/** The markers inside `viewport`. People whose markers would overlap become one cluster. */
export function layOutMarkers(
  people: readonly LivePerson[],
  { bounds, zoom }: Viewport,
): MarkerLayout {
  // Positions change far more often than the zoom, so only the current level is indexed.
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<{ person: LocatedPerson; order: number }>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE_PT,
    radius: CLUSTER_RADIUS_PT / 2 ** (zoom - level),
  }).load(
    people.filter(isLocated).map((person, order) => ({
      type: 'Feature',
      properties: { person, order },
      geometry: {
        type: 'Point',
        coordinates: [person.position.lng, person.position.lat],
      },
    })),
  );

  const layout: MarkerLayout = { people: [], clusters: [] };
  const { west, south, east, north } = bounds;
  for (const { properties, geometry } of index.getClusters(
    [west, south, east, north],
    level,
  )) {
    if ('cluster_id' in properties) {
      // The index reorders its leaves whenever anyone moves.
      const members = index
        .getLeaves(properties.cluster_id, Infinity)
        .sort(
          (first, second) => first.properties.order - second.properties.order,
        )
        .map(leaf => leaf.properties.person);
      layout.clusters.push(createCluster(members, geometry.coordinates));
    } else {
      layout.people.push(properties.person);
    }
  }
  return layout;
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
