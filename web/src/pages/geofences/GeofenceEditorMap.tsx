import { MapPin, MousePointerClick } from 'lucide-react';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBounds,
  getCircleBounds,
  type Coordinate,
} from '../../../../domain/geo/coordinate';
import { GEOFENCE_RADIUS_RANGE } from '../../../../domain/limits';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { GeofenceAreas } from '../../components/map/GeofenceAreas';
import { GeofenceCircles } from '../../components/map/GeofenceCircles';
import { MapMarker } from '../../components/map/MapMarker';
import { MapView } from '../../components/map/MapView';
import classes from './GeofenceEditorMap.module.css';

interface GeofenceEditorMapProps {
  center: Coordinate | null;
  /** As typed, so it can be NaN or out of range. */
  radiusM: number;
  otherGeofences: Geofence[];
  cameraKey: string;
  onCenterChange: (center: Coordinate) => void;
}

/** The camera shows this many radii around the centre. */
const VIEW_RADIUS_FACTOR = 2.5;

function clampRadius(radiusM: number): number {
  const { min, max } = GEOFENCE_RADIUS_RANGE;
  return Math.min(max, Math.max(min, radiusM || min));
}

export function GeofenceEditorMap({
  center,
  radiusM: typedRadiusM,
  otherGeofences,
  cameraKey,
  onCenterChange,
}: GeofenceEditorMapProps): JSX.Element {
  const { t } = useTranslation(['geofences', 'web']);
  const { lat, lng } = center ?? {};
  const radiusM = clampRadius(typedRadiusM);
  const circles = useMemo(
    () =>
      lat === undefined || lng === undefined ? [] : [{ lat, lng, radiusM }],
    [lat, lng, radiusM],
  );
  return (
    <MapView
      label={t('editor.mapLabel')}
      bounds={
        center === null
          ? getBounds(otherGeofences)
          : getCircleBounds(center, radiusM * VIEW_RADIUS_FACTOR)
      }
      cameraKey={center === null ? '' : cameraKey}
      recenterLabel={t('editor.recenter')}
      onClick={onCenterChange}
    >
      <GeofenceAreas geofences={otherGeofences} />
      <GeofenceCircles isEmphasized circles={circles} />
      {center !== null && (
        <MapMarker
          coordinate={center}
          anchor="bottom"
          zIndex={1}
          onDrag={onCenterChange}
        >
          <MapPin size={40} strokeWidth={1.25} className={classes.pin} />
        </MapMarker>
      )}
      <p className={classes.hint}>
        <MousePointerClick size={16} />
        {t(
          center === null
            ? 'web:geofences.setCenterHint'
            : 'web:geofences.moveCenterHint',
        )}
      </p>
    </MapView>
  );
}
