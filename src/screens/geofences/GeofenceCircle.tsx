import MapPin from 'lucide-react-native/icons/map-pin';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getCircleBounds,
  type Coordinate,
} from '../../../domain/geo/coordinate';
import { usePlatformViews } from '../../components/platform-views';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { applyOpacity, RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const PIN_SIZE = 40;
/** The tip of the pin icon lies at 22 of its 24 units. */
const PIN_ANCHOR = { x: 0.5, y: 22 / 24 };
const LABEL_SIZE = { width: 64, height: 24 };

interface GeofenceCircleProps {
  center: Coordinate;
  radiusM: number;
}

/** The circle being edited, with its centre pin and its radius. */
export function GeofenceCircle({
  center,
  radiusM,
}: GeofenceCircleProps): JSX.Element {
  const { t } = useTranslation('geofences');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { MapCircle, MapMarker, MapPolyline } = usePlatformViews();
  const edge = { lat: center.lat, lng: getCircleBounds(center, radiusM).east };
  const radiusText = t('metres', { value: formatNumber(radiusM) });

  return (
    <>
      <MapCircle
        center={center}
        radiusM={radiusM}
        strokeColor={colors.accentText}
        fillColor={applyOpacity(colors.accent, 0.2)}
      />
      <MapPolyline
        isDashed
        coordinates={[center, edge]}
        color={colors.accentText}
        width={2}
      />
      <MapMarker
        coordinate={center}
        width={PIN_SIZE}
        height={PIN_SIZE}
        anchor={PIN_ANCHOR}
        appearanceKey="pin"
      >
        <MapPin
          size={PIN_SIZE}
          color={colors.onAccent}
          fill={colors.accent}
          strokeWidth={1.25}
        />
      </MapMarker>
      <MapMarker coordinate={edge} {...LABEL_SIZE} appearanceKey={radiusText}>
        <View style={[styles.label, { backgroundColor: colors.accent }]}>
          <Typography
            variant="caption"
            weight="bold"
            color="onAccent"
            allowFontScaling={false}
          >
            {radiusText}
          </Typography>
        </View>
      </MapMarker>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    ...LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
