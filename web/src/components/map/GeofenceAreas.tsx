import { memo, type JSX } from 'react';
import { Link } from 'react-router';
import { getCircleBounds } from '../../../../domain/geo/coordinate';
import { getRadiusPt, isCircleVisible } from '../../../../domain/live/viewport';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { GeofenceCircles } from './GeofenceCircles';
import classes from './GeofenceAreas.module.css';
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

export const GeofenceAreas = memo(function GeofenceAreas({
  geofences,
  minLabelRadiusPt = 0,
  getPath,
}: GeofenceAreasProps): JSX.Element {
  const viewport = useViewport();
  const labelled = geofences.filter(
    geofence =>
      isCircleVisible(geofence, viewport) &&
      getRadiusPt(geofence, viewport.zoom) >= minLabelRadiusPt,
  );
  return (
    <>
      <GeofenceCircles circles={geofences} />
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
