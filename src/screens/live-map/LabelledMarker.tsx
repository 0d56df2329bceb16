import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarkerProps } from '../../components/maps/map-views';
import { usePlatformViews } from '../../components/platform-views';
import { Typography } from '../../components/text/Typography';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const SIZE = { width: 104, height: 72 };
const ANCHOR = { x: 0.5, y: SIZES.touchTarget / 2 / SIZE.height };

interface LabelledMarkerProps extends Omit<
  MapMarkerProps,
  'width' | 'height' | 'anchor'
> {
  label: string | undefined;
}

/** A 44 pt disc centred on `coordinate`, with `label` below it. */
export function LabelledMarker({
  label,
  appearanceKey,
  children,
  ...markerProps
}: LabelledMarkerProps): JSX.Element {
  const { MapMarker } = usePlatformViews();
  const { colors, scheme } = useTheme();
  return (
    <MapMarker
      {...markerProps}
      {...SIZE}
      anchor={ANCHOR}
      appearanceKey={`${appearanceKey}:${label}:${scheme}`}
    >
      <View style={styles.marker}>
        {children}
        {label !== undefined && (
          <View
            style={[
              styles.label,
              { backgroundColor: colors.control, borderColor: colors.border },
            ]}
          >
            <Typography
              variant="caption"
              weight="medium"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Typography>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  marker: { ...SIZE, alignItems: 'center', gap: SPACING.xs },
  label: {
    maxWidth: SIZE.width,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
