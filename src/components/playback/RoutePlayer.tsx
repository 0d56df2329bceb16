import Scan from 'lucide-react-native/icons/scan';
import { useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import { useRoutePlayer } from '../../hooks/use-route-player';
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
  const { bounds, timeline, span, playback, position, currentIndex } =
    useRoutePlayer(route, initialTime);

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
          currentIndex={currentIndex}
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
