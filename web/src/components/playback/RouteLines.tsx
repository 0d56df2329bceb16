import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import { useEffect, useMemo, type JSX } from 'react';
import type { Coordinate } from '../../../../domain/geo/coordinate';
import type { RecordedRoute } from '../../../../domain/route/recorded-route';
import { listRouteLines } from '../../../../domain/route/route-lines';
import { usePanelTheme } from '../../hooks/use-panel-theme';
import { useMapState } from '../map/map-context';
import { MapLayers, type MapLayer } from '../map/MapLayers';

interface RouteLinesProps {
  route: RecordedRoute;
  time: number;
  position: Coordinate | null;
}

const LINE_WIDTH = 4;
const TRAVELLED_COUNT_KEY = 'travelledLineCount';

const IS_GAP: ExpressionSpecification = ['boolean', ['get', 'isGap']];
const IS_TRAVELLED: ExpressionSpecification = [
  '<',
  ['get', 'index'],
  ['number', ['global-state', TRAVELLED_COUNT_KEY], 0],
];

function toGeoJson(
  lines: readonly { points: readonly Coordinate[]; isGap: boolean }[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ points, isGap }, index) => ({
      type: 'Feature',
      properties: { index, isGap },
      geometry: {
        type: 'LineString',
        coordinates: points.map(({ lat, lng }) => [lng, lat]),
      },
    })),
  };
}

/** A solid layer for recorded lines and a dashed one for signal gaps. */
function createLayers(
  color: string,
  filter: ExpressionSpecification | true = true,
): MapLayer[] {
  const paint = { 'line-color': color, 'line-width': LINE_WIDTH };
  return [
    {
      type: 'line',
      filter: ['all', filter, ['!', IS_GAP]],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint,
    },
    {
      type: 'line',
      filter: ['all', filter, IS_GAP],
      paint: { ...paint, 'line-dasharray': [1.5, 1.5] },
    },
  ];
}

/**
 * The map gets the route once, and a filter colours the lines that ended before
 * `time`. A playback step sends only the travelled part of the current line.
 */
export function RouteLines({
  route,
  time,
  position,
}: RouteLinesProps): JSX.Element {
  const { map, isStyleLoaded } = useMapState();
  const { colors, tones } = usePanelTheme();
  const lines = useMemo(() => listRouteLines(route), [route]);
  const routeData = useMemo(() => toGeoJson(lines), [lines]);
  const routeLayers = useMemo(
    () => [
      ...createLayers(tones.neutral.fill),
      ...createLayers(colors.accentText, IS_TRAVELLED),
    ],
    [colors, tones],
  );
  const currentLayers = useMemo(
    () => createLayers(colors.accentText),
    [colors],
  );

  const travelledCount = lines.filter(({ end }) => end <= time).length;
  useEffect(() => {
    if (isStyleLoaded) {
      map.setGlobalStateProperty(TRAVELLED_COUNT_KEY, travelledCount);
    }
  }, [map, isStyleLoaded, travelledCount]);

  const currentLines = lines
    .filter(({ start, end }) => start < time && time < end)
    .map(({ points, isGap }) => ({
      isGap,
      points: [
        ...points.filter(({ ts }) => ts <= time),
        ...(position ? [position] : []),
      ],
    }));

  return (
    <>
      <MapLayers data={routeData} layers={routeLayers} />
      <MapLayers data={toGeoJson(currentLines)} layers={currentLayers} />
    </>
  );
}
