import type { FeatureCollection } from 'geojson';
import type {
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { Theme } from '../../src/themes/tokens';
import geojson from '../demo/demo-town.geojson?raw';
import type { TownFeatureKind } from '../demo/town';

const source = 'town';

function matchKind(kind: TownFeatureKind): FilterSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createAreaLayer(
  kind: TownFeatureKind,
  color: string,
): LayerSpecification {
  return {
    id: kind,
    source,
    type: 'fill',
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

/** `width` is pixels at zoom level 12. */
function createRoadLayer(
  kind: TownFeatureKind,
  color: string,
  width: number,
): LayerSpecification {
  return {
    id: kind,
    source,
    type: 'line',
    filter: matchKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        8,
        width / 6,
        12,
        width,
        18,
        width * 16,
      ],
    },
  };
}

/** The demo town as a base map. Without `glyphs`, MapLibre draws labels in the page's font. */
export function createTownStyle({ mapColors }: Theme): StyleSpecification {
  return {
    version: 8,
    sources: {
      [source]: {
        type: 'geojson',
        data: JSON.parse(geojson) as FeatureCollection,
      },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': mapColors.land },
      },
      createAreaLayer('park', mapColors.park),
      createAreaLayer('water', mapColors.water),
      createRoadLayer('minorRoad', mapColors.roadMinor, 0.9),
      createRoadLayer('secondaryRoad', mapColors.roadMinor, 2),
      createRoadLayer('majorRoad', mapColors.roadMajor, 4),
      {
        id: 'labels',
        source,
        type: 'symbol',
        minzoom: 11,
        filter: [
          'in',
          ['get', 'kind'],
          ['literal', ['label', 'park', 'water']],
        ],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['Noto Sans'],
          'text-size': 11,
        },
        paint: {
          'text-color': mapColors.label,
          'text-halo-color': mapColors.land,
          'text-halo-width': 1,
        },
      },
    ],
  };
}
