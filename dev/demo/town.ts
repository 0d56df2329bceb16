import type { FeatureCollection, Geometry, Position } from 'geojson';
import type { Coordinate } from '../../domain/geo/coordinate';

export const SITE_NAMES = [
  'Depot',
  'Elmhurst Clinic',
  'Riverside Offices',
  'Market Hall',
  'Northgate School',
  'Quarry Works',
  'Abbey Hotel',
  'Linden Flats',
] as const;

export type SiteName = (typeof SITE_NAMES)[number];

export type TownFeatureKind =
  | 'park'
  | 'water'
  | 'minorRoad'
  | 'secondaryRoad'
  | 'majorRoad'
  | 'label'
  | 'site'
  | 'route';

interface TownProperties {
  kind: TownFeatureKind;
  name?: string;
  from?: SiteName;
  to?: SiteName;
}

export interface TownFeature extends TownProperties {
  /** A point is one line of one coordinate, and a polygon is its rings. */
  lines: Coordinate[][];
}

/** The made-up town of demo-town.geojson. */
interface Town {
  getFeatures: (kind: TownFeatureKind) => TownFeature[];
  getSite: (name: SiteName) => Coordinate;
  /** The street route between two sites. */
  getRoute: (from: SiteName, to: SiteName) => Coordinate[];
}

export function parseTown(geojson: string): Town {
  const collection = JSON.parse(geojson) as FeatureCollection<
    Geometry,
    TownProperties
  >;
  const features = collection.features.map(({ properties, geometry }) => ({
    ...properties,
    lines: getLines(geometry).map(line => line.map(toCoordinate)),
  }));

  function getSite(name: SiteName): Coordinate {
    const site = features.find(feature => feature.name === name)?.lines[0]?.[0];
    if (site === undefined) {
      throw new Error(`The town has no site named "${name}"`);
    }
    return site;
  }

  const findRoute = (from: SiteName, to: SiteName) =>
    features.find(route => route.from === from && route.to === to)?.lines[0];

  return {
    getFeatures: kind => features.filter(feature => feature.kind === kind),
    getSite,
    getRoute: (from, to) =>
      findRoute(from, to) ?? findRoute(to, from)?.toReversed() ?? [getSite(to)],
  };
}

function getLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    default:
      throw new Error(`Unsupported geometry type ${geometry.type}`);
  }
}

function toCoordinate([lng = 0, lat = 0]: Position): Coordinate {
  return { lat, lng };
}
