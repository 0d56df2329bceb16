import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type JSX,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBounds } from '../../../domain/geo/coordinate';
import {
  getExpansionBounds,
  layOutMarkers,
  type Cluster,
  type MarkerLayout,
} from '../../../domain/live/clusters';
import { isLocated, type LivePerson } from '../../../domain/live/live-person';
import {
  addOverscan,
  isCircleVisible,
  type Viewport,
} from '../../../domain/live/viewport';
import type { Geofence } from '../../../domain/schemas/geofence';
import type {
  MapCanvasHandle,
  MapPadding,
} from '../../components/maps/map-views';
import { usePlatformViews } from '../../components/platform-views';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { ClusterMarker } from './ClusterMarker';
import { GeofenceOverlay } from './GeofenceOverlay';
import { PersonMarker } from './PersonMarker';

export interface LiveMapHandle {
  showEveryone: () => void;
}

interface LiveMapProps {
  ref: Ref<LiveMapHandle>;
  people: readonly LivePerson[];
  geofences: readonly Geofence[];
  padding: MapPadding;
  /** The camera fits `people` again whenever this changes. */
  fitKey: string;
  onPersonPress: (userId: string) => void;
}

const NO_MARKERS: MarkerLayout = { people: [], clusters: [] };

export function LiveMap({
  ref,
  people,
  geofences,
  padding,
  fitKey,
  onPersonPress,
}: LiveMapProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { MapCanvas } = usePlatformViews();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [clusterPeople, setClusterPeople] = useState<LivePerson[]>([]);

  const markers =
    viewport === null ? NO_MARKERS : layOutMarkers(people, viewport);
  const visibleGeofences = useMemo(
    () =>
      geofences.filter(
        geofence => viewport !== null && isCircleVisible(geofence, viewport),
      ),
    [geofences, viewport],
  );
  const positions = people.filter(isLocated).map(person => person.position);

  function showEveryone(): void {
    const bounds = getBounds(positions) ?? getBounds(geofences);
    if (bounds !== null) {
      canvasRef.current?.fitBounds(bounds, { isAnimated: true });
    }
  }
  useImperativeHandle(ref, () => ({ showEveryone }));

  // The camera moves when there is first something to show, and not with each update.
  const fitTarget =
    positions.length > 0 ? 'people' : geofences.length > 0 && 'geofences';
  const fitCamera = useEffectEvent(showEveryone);
  useEffect(() => fitCamera(), [fitTarget, fitKey]);

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const bounds = getExpansionBounds(cluster, viewport?.zoom ?? 0);
      if (bounds === null) {
        setClusterPeople(cluster.people);
      } else {
        canvasRef.current?.fitBounds(bounds, { isAnimated: true });
      }
    },
    [viewport],
  );

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        initialBounds={null}
        padding={padding}
        accessibilityLabel={t('mapLabel')}
        onViewportChange={next => setViewport(addOverscan(next))}
        style={StyleSheet.absoluteFill}
      >
        {visibleGeofences.map(geofence => (
          <GeofenceOverlay
            key={geofence.id}
            geofence={geofence}
            zoom={viewport?.zoom ?? 0}
          />
        ))}
        {markers.clusters.map(cluster => (
          <ClusterMarker
            key={cluster.id}
            cluster={cluster}
            geofences={visibleGeofences}
            onPress={openCluster}
          />
        ))}
        {markers.people.map(person => (
          <PersonMarker
            key={person.user.id}
            person={person}
            onPress={onPersonPress}
          />
        ))}
      </MapCanvas>
      <OptionPickerSheet
        isVisible={clusterPeople.length > 0}
        title={t('cluster', { count: clusterPeople.length })}
        options={clusterPeople.map(({ user, activity }) => ({
          value: user.id,
          label: user.name,
          description: t(`activity.${activity}`),
        }))}
        onSelect={onPersonPress}
        onClose={() => setClusterPeople([])}
      />
    </>
  );
}
