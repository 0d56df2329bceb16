import { useEffect, useEffectEvent, useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getBounds } from '../../../../domain/geo/coordinate';
import { layOutMarkers } from '../../../../domain/live/clusters';
import {
  isLocated,
  type LivePerson,
} from '../../../../domain/live/live-person';
import type { Geofence } from '../../../../domain/schemas/geofence';
import { useGetGeofencesQuery } from '../../../../src/redux/endpoints/geofence-endpoints';
import { GeofenceAreas } from '../../components/map/GeofenceAreas';
import { useMapState } from '../../components/map/map-context';
import { MapView } from '../../components/map/MapView';
import { useViewport } from '../../components/map/use-viewport';
import { ClusterMarker } from './ClusterMarker';
import { PersonMarker } from './PersonMarker';
import { SelectedPersonCard } from './SelectedPersonCard';

interface PeopleMarkersProps {
  people: LivePerson[];
  selected: LivePerson | undefined;
  onSelect: (userId: string | null) => void;
}

const NO_GEOFENCES: Geofence[] = [];
/** A smaller circle's name would stand under the marker of a person inside it. */
const MIN_LABEL_RADIUS_PT = 26;
const MIN_SELECTION_ZOOM = 13;

function PeopleMarkers({
  people,
  selected,
  onSelect,
}: PeopleMarkersProps): JSX.Element {
  const { map } = useMapState();
  const viewport = useViewport();
  // The selected person stays out of the clusters, so that their marker can be seen.
  const layout = useMemo(
    () =>
      layOutMarkers(
        people.filter(person => person !== selected),
        viewport,
      ),
    [people, selected, viewport],
  );
  const markedPeople =
    selected && isLocated(selected)
      ? [...layout.people, selected]
      : layout.people;

  const showSelection = useEffectEvent(() => {
    if (selected?.position) {
      const { lat, lng } = selected.position;
      map.easeTo({
        center: [lng, lat],
        zoom: Math.max(map.getZoom(), MIN_SELECTION_ZOOM),
      });
    }
  });
  useEffect(() => showSelection(), [selected?.user.id]);

  return (
    <>
      {layout.clusters.map(cluster => (
        <ClusterMarker
          key={cluster.id}
          cluster={cluster}
          zoom={viewport.zoom}
          onSelect={onSelect}
        />
      ))}
      {markedPeople.map(person => (
        <PersonMarker
          key={person.user.id}
          person={person}
          isSelected={person === selected}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

interface LiveMapProps extends Omit<PeopleMarkersProps, 'selected'> {
  now: number;
  /** The camera fits `people` again whenever this changes. */
  filterKey: string;
  selectedId: string | null;
}

export function LiveMap({
  people,
  now,
  filterKey,
  selectedId,
  onSelect,
}: LiveMapProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const geofences = useGetGeofencesQuery().currentData ?? NO_GEOFENCES;
  const peopleBounds = getBounds(
    people.filter(isLocated).map(({ position }) => position),
  );
  const selected = people.find(({ user }) => user.id === selectedId);
  return (
    <MapView
      label={t('mapLabel')}
      bounds={peopleBounds ?? getBounds(geofences)}
      cameraKey={
        peopleBounds === null
          ? `geofences:${geofences.length}`
          : `people:${filterKey}`
      }
      recenterLabel={t('showEveryone')}
    >
      <GeofenceAreas
        geofences={geofences}
        minLabelRadiusPt={MIN_LABEL_RADIUS_PT}
      />
      <PeopleMarkers people={people} selected={selected} onSelect={onSelect} />
      {selected && (
        <SelectedPersonCard
          person={selected}
          now={now}
          onClose={() => onSelect(null)}
        />
      )}
    </MapView>
  );
}
