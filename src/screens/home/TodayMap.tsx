import RouteIcon from 'lucide-react-native/icons/route';
import { useEffect, useMemo, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBounds } from '../../../domain/geo/coordinate';
import { Badge } from '../../components/badges/Badge';
import { MapArtwork } from '../../components/brand/MapArtwork';
import { EdgeFade } from '../../components/layout/EdgeFade';
import type { MapCanvasHandle } from '../../components/maps/map-views';
import { MAP_HEADER_HEIGHT } from '../../components/maps/MapHeader';
import { PositionMarker } from '../../components/maps/PositionMarker';
import { RouteLayers } from '../../components/maps/RouteLayers';
import { usePlatformViews } from '../../components/platform-views';
import { useTracking } from '../../hooks/use-tracking';
import { SPACING } from '../../themes/tokens';
import { GreetingHeader } from './GreetingHeader';
import { getMotionStatus } from './work-status';

/** How far Home's first card covers the map. */
export const MAP_OVERLAP = SPACING.lg;

const MAP_HEIGHT_RATIO = 0.41;
const MIN_ROUTE_AREA_HEIGHT = 148;

export function TodayMap(): JSX.Element {
  const { t } = useTranslation('home');
  const { MapCanvas } = usePlatformViews();
  const { route, lastFix, state, blocker } = useTracking();
  const headerHeight = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const minHeight = headerHeight + MIN_ROUTE_AREA_HEIGHT;
  const fullHeight = Math.max(
    minHeight,
    useWindowDimensions().height * MAP_HEIGHT_RATIO,
  );
  // A blocker card needs the room.
  const height = blocker === null ? fullHeight : minHeight;
  const mapRef = useRef<MapCanvasHandle>(null);
  const bounds = useMemo(
    () => getBounds(route?.sessions.flat() ?? []),
    [route],
  );

  useEffect(() => {
    if (bounds !== null) {
      mapRef.current?.fitBounds(bounds, { isAnimated: false });
    }
  }, [bounds]);

  if (route === null || bounds === null) {
    return (
      <View>
        <MapArtwork height={minHeight} fadeHeight={MIN_ROUTE_AREA_HEIGHT / 2} />
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.emptyArea,
            { top: headerHeight },
          ]}
        >
          <Badge
            icon={RouteIcon}
            label={t(
              getMotionStatus(state) === 'off' ? 'map.empty' : 'map.locating',
            )}
          />
        </View>
        <GreetingHeader hasRoute={false} />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <MapCanvas
        key={height}
        ref={mapRef}
        initialBounds={bounds}
        isInteractive={false}
        accessibilityLabel={t('map.label')}
        padding={{
          top: headerHeight + SPACING.lg,
          right: SPACING.lg,
          bottom: MAP_OVERLAP + SPACING.xl,
          left: SPACING.lg,
        }}
        style={StyleSheet.absoluteFill}
      >
        <RouteLayers route={route} />
        {lastFix && (
          <PositionMarker
            coordinate={lastFix}
            status={getMotionStatus(state)}
            bearingDeg={lastFix.bearingDeg}
            accessibilityLabel={t('map.position')}
          />
        )}
      </MapCanvas>
      <EdgeFade edge="bottom" height={MAP_OVERLAP + SPACING.sm} />
      <GreetingHeader hasRoute />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyArea: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: MAP_OVERLAP,
  },
});
