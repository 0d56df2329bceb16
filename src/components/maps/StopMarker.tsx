import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteStop } from '../../../domain/route/recorded-route';
import { useFormatters } from '../../hooks/use-formatters';
import { SIZES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { StopNumber } from '../badges/StopNumber';
import { usePlatformViews } from '../platform-views';

interface StopMarkerProps {
  stop: RouteStop;
  stopNumber: number;
  onPress?: (time: number) => void;
}

export const StopMarker = memo(function StopMarker({
  stop,
  stopNumber,
  onPress,
}: StopMarkerProps): JSX.Element {
  const { t } = useTranslation('history');
  const { MapMarker } = usePlatformViews();
  const { scheme } = useTheme();
  const { formatTime, formatDuration } = useFormatters();

  return (
    <MapMarker
      coordinate={stop}
      width={SIZES.touchTarget}
      height={SIZES.touchTarget}
      appearanceKey={`${scheme}:${stopNumber}`}
      accessibilityLabel={[
        t('stopName', { number: stopNumber }),
        `${formatTime(stop.start)}–${formatTime(stop.end)}`,
        formatDuration(stop.end - stop.start),
      ].join(', ')}
      onPress={onPress && (() => onPress(stop.start))}
    >
      <View style={styles.target}>
        <StopNumber value={stopNumber} />
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
