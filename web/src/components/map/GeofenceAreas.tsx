import type { MultiPoint } from 'geojson';
import { memo, useMemo, type JSX } from 'react';
import { Link } from 'react-router';
import { getCircleBounds } from '../../../../domain/geo/coordinate';
import { getRadiusPt, isCircleVisible } from '../../../../domain/live/viewport';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { usePanelTheme } from '../../hooks/use-panel-theme';
import { GeofenceCircles } from './GeofenceCircles';
import classes from './GeofenceAreas.module.css';
import { MapLayers, type MapLayer } from './MapLayers';
import { MapMarker } from './MapMarker';
import { useViewport } from './use-viewport';

interface GeofenceAreasProps {
  geofences: readonly Geofence[];
  /** A smaller circle on screen has no name. */
  minLabelRadiusPt?: number;
  /** Makes each name a link. */
  getPath?: (geofence: Geofence) => string;
}

/** More names than this cover the map. */
const MAX_LABEL_COUNT = 60;

/** Marks each geofence also at a zoom where its circle is too small to see. */
function CenterDots({ geofences }: GeofenceAreasProps): JSX.Element {
  const { accentText } = usePanelTheme().colors;
  const data = useMemo<MultiPoint>(
    () => ({
      type: 'MultiPoint',
      coordinates: geofences.map(({ lat, lng }) => [lng, lat]),
    }),
    [geofences],
  );
  const layers = useMemo<MapLayer[]>(
    () => [
      {
        type: 'circle',
        paint: { 'circle-color': accentText, 'circle-radius': 3 },
      },
    ],
    [accentText],
  );
  return <MapLayers data={data} layers={layers} />;
}

export const GeofenceAreas = memo(function GeofenceAreas({
  geofences,
  minLabelRadiusPt = 0,
  getPath,
}: GeofenceAreasProps): JSX.Element {
  const viewport = useViewport();
  const labelled = geofences.filter(
    geofence =>
      // At an infinite zoom, no circle is left out for its size.
      isCircleVisible(geofence, { ...viewport, zoom: Infinity }) &&
      getRadiusPt(geofence, viewport.zoom) >= minLabelRadiusPt,
  );
  return (
    <>
      <GeofenceCircles circles={geofences} />
      <CenterDots geofences={geofences} />
      {labelled.length <= MAX_LABEL_COUNT &&
        labelled.map(geofence => (
          <MapMarker
            key={geofence.id}
            anchor="bottom"
            coordinate={{
              lat: getCircleBounds(geofence, geofence.radiusM).north,
              lng: geofence.lng,
            }}
          >
            {getPath ? (
              <Link to={getPath(geofence)} className={classes.label}>
                {geofence.name}
              </Link>
            ) : (
              <span className={classes.label}>{geofence.name}</span>
            )}
          </MapMarker>
        ))}
    </>
  );
});
