import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useEffectEvent, useMemo, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  getBounds,
  getCircleBounds,
  type Bounds,
  type Coordinate,
} from '../../../domain/geo/coordinate';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/layout/Stack';
import type { MapCanvasHandle } from '../../components/maps/map-views';
import { MAP_HEADER_HEIGHT } from '../../components/maps/MapHeader';
import { usePlatformViews } from '../../components/platform-views';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { useGetGeofencesQuery } from '../../redux/endpoints/geofence-endpoints';
import { useGetDeviceStatusesQuery } from '../../redux/endpoints/people-endpoints';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { GeofenceCircle } from './GeofenceCircle';

/** The camera waits for typing or a slider drag to pause. */
const FIT_DELAY_MS = 400;

interface GeofenceMapProps {
  /** Null until the admin has chosen one. */
  center: Coordinate | null;
  radiusM: number;
  onCenterChange: (center: Coordinate) => void;
}

/** Where the organisation works, as far as its geofences and phones tell. */
function useOrganisationBounds(): Bounds | null {
  const geofences = useGetGeofencesQuery().currentData ?? [];
  const statuses = Object.values(useGetDeviceStatusesQuery().currentData ?? {});
  return (
    getBounds(geofences) ??
    getBounds(statuses.flatMap(({ position }) => position ?? []))
  );
}

export function GeofenceMap({
  center,
  radiusM,
  onCenterChange,
}: GeofenceMapProps): JSX.Element {
  const { t } = useTranslation('geofences');
  const { colors } = useTheme();
  const { MapCanvas } = usePlatformViews();
  const { top } = useSafeAreaInsets();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const organisationBounds = useOrganisationBounds();
  const circleBounds = center && getCircleBounds(center, radiusM);
  const padding = useMemo(
    () => ({
      top: top + MAP_HEADER_HEIGHT,
      bottom: RADII.sheet + SIZES.control,
      left: SPACING.xl,
      right: SPACING.xl,
    }),
    [top],
  );

  function showCircle(): void {
    if (circleBounds !== null) {
      canvasRef.current?.fitBounds(circleBounds, { isAnimated: true });
    }
  }
  const fitCamera = useEffectEvent(showCircle);
  useEffect(() => {
    const timer = setTimeout(() => fitCamera(), FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [center?.lat, center?.lng, radiusM]);

  return (
    <View style={styles.container}>
      <MapCanvas
        ref={canvasRef}
        initialBounds={circleBounds ?? organisationBounds}
        padding={padding}
        accessibilityLabel={t('editor.mapLabel')}
        onPress={onCenterChange}
        style={StyleSheet.absoluteFill}
      >
        {center !== null && (
          <GeofenceCircle center={center} radiusM={radiusM} />
        )}
      </MapCanvas>
      <Row gap="sm" style={styles.controls}>
        <View style={styles.hintArea}>
          <Row
            gap="xs"
            style={[styles.hint, { backgroundColor: colors.control }]}
          >
            <Pointer size={14} color={colors.textSecondary} />
            <Typography
              variant="caption"
              weight="medium"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(
                center === null
                  ? 'editor.setCenterHint'
                  : 'editor.moveCenterHint',
              )}
            </Typography>
          </Row>
        </View>
        {center !== null && (
          <IconButton
            icon={LocateFixed}
            variant="map"
            label={t('editor.recenter')}
            onPress={showCircle}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: RADII.sheet + SPACING.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  hintArea: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
});
