import Building from 'lucide-react-native/icons/building';
import { memo, type JSX } from 'react';
import { getRadiusPt } from '../../../domain/live/viewport';
import type { Geofence } from '../../../domain/schemas/geofence';
import { usePlatformViews } from '../../components/platform-views';
import { applyOpacity } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const ICON_SIZE = 14;

interface GeofenceOverlayProps {
  geofence: Geofence;
  zoom: number;
}

/** The geofence's circle, with an icon when it has the room. */
export const GeofenceOverlay = memo(function GeofenceOverlay({
  geofence,
  zoom,
}: GeofenceOverlayProps): JSX.Element {
  const { MapCircle, MapMarker } = usePlatformViews();
  const { colors, scheme } = useTheme();
  return (
    <>
      <MapCircle
        center={geofence}
        radiusM={geofence.radiusM}
        strokeColor={applyOpacity(colors.accentText, 0.6)}
        fillColor={applyOpacity(colors.accent, 0.18)}
      />
      {getRadiusPt(geofence, zoom) >= ICON_SIZE * 0.75 && (
        <MapMarker
          coordinate={geofence}
          width={ICON_SIZE}
          height={ICON_SIZE}
          appearanceKey={scheme}
          accessibilityLabel={geofence.name}
        >
          <Building size={ICON_SIZE} color={colors.accentText} />
        </MapMarker>
      )}
    </>
  );
});
