import type { Feature, FeatureCollection, Polygon } from 'geojson';
import { useMemo, type JSX } from 'react';
import {
  getCircleBounds,
  type Coordinate,
} from '../../../../domain/geo/coordinate';
import { usePanelTheme } from '../../hooks/use-panel-theme';
import { MapLayers, type MapLayer } from './MapLayers';

interface Circle extends Coordinate {
  radiusM: number;
}

interface GeofenceCirclesProps {
  /** Memoise it. */
  circles: readonly Circle[];
  isEmphasized?: boolean;
}

const SEGMENT_COUNT = 72;

function toPolygon(circle: Circle): Feature<Polygon> {
  const { north, east } = getCircleBounds(circle, circle.radiusM);
  const ring = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    return [
      circle.lng + (east - circle.lng) * Math.cos(angle),
      circle.lat + (north - circle.lat) * Math.sin(angle),
    ];
  });
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export function GeofenceCircles({
  circles,
  isEmphasized = false,
}: GeofenceCirclesProps): JSX.Element {
  const { colors } = usePanelTheme();
  const data = useMemo<FeatureCollection>(
    () => ({ type: 'FeatureCollection', features: circles.map(toPolygon) }),
    [circles],
  );
  const layers = useMemo<MapLayer[]>(
    () => [
      {
        type: 'fill',
        paint: {
          'fill-color': colors.accent,
          'fill-opacity': isEmphasized ? 0.25 : 0.14,
        },
      },
      {
        type: 'line',
        paint: {
          'line-color': colors.accentText,
          'line-width': isEmphasized ? 2.5 : 1.25,
          'line-opacity': isEmphasized ? 1 : 0.6,
        },
      },
    ],
    [colors, isEmphasized],
  );
  return <MapLayers data={data} layers={layers} />;
}
