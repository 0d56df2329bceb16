import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBounds } from '../../../domain/geo/coordinate';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import { listDrawnSessions } from '../../../domain/route/route-lines';
import { getPositionAt } from '../../../domain/route/route-position';
import {
  buildTimeline,
  findTimelineIndex,
  getRouteSpan,
} from '../../../domain/route/route-timeline';
import { usePlayback } from '../../hooks/use-playback';
import { RADII, SPACING } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import type { MapCanvasHandle, MapPadding } from '../maps/map-views';
import { PositionMarker } from '../maps/PositionMarker';
import { RouteLayers } from '../maps/RouteLayers';
import { usePlatformViews } from '../platform-views';
import { PlaybackControls } from './PlaybackControls';
import { RouteTimeline } from './RouteTimeline';

const MAP_PADDING: MapPadding = {
  top: SPACING.lg,
  right: SPACING.lg,
  bottom: RADII.sheet + SPACING.lg,
  left: SPACING.lg,
};

interface RoutePlayerProps {
  route: RecordedRoute;
  initialTime?: number;
}

export function RoutePlayer({
  route,
  initialTime,
}: RoutePlayerProps): JSX.Element {
  const { t } = useTranslation('history');
  const { MapCanvas } = usePlatformViews();
  const map = useRef<MapCanvasHandle>(null);
  const sessions = useMemo(() => listDrawnSessions(route), [route]);
  const bounds = useMemo(() => getBounds(sessions.flat()), [sessions]);
  const timeline = useMemo(() => buildTimeline(route), [route]);
  const span = getRouteSpan(route);
  const playback = usePlayback(span, initialTime);
  const position = getPositionAt(sessions, playback.time);

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          ref={map}
          initialBounds={bounds}
          padding={MAP_PADDING}
          accessibilityLabel={t('mapLabel')}
          style={StyleSheet.absoluteFill}
        >
          <RouteLayers
            route={route}
            time={playback.time}
            onStopPress={playback.seek}
          />
          {position && (
            <PositionMarker
              coordinate={position}
              status={position.bearingDeg === null ? 'stationary' : 'moving'}
              bearingDeg={position.bearingDeg}
            />
          )}
        </MapCanvas>
        <IconButton
          icon={Scan}
          label={t('fitRoute')}
          variant="map"
          style={styles.fitButton}
          onPress={() =>
            bounds && map.current?.fitBounds(bounds, { isAnimated: true })
          }
        />
      </View>
      <PlaybackControls span={span} playback={playback} />
      <View style={styles.timeline}>
        <RouteTimeline
          timeline={timeline}
          currentIndex={findTimelineIndex(timeline, playback.time)}
          flags={route.flags}
          onSeek={playback.seek}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1.2, minHeight: 140 },
  fitButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  timeline: { flex: 1 },
});
