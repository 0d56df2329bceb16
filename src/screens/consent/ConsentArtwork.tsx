import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle, Path } from 'react-native-svg';
import { IconCircle } from '../../components/badges/IconCircle';
import { MapArtwork } from '../../components/brand/MapArtwork';
import { applyOpacity, RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const HEIGHT_BELOW_STATUS_BAR = 124;

export function ConsentArtwork(): JSX.Element {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
  return (
    <View>
      <MapArtwork height={height} fadeHeight={56}>
        <Path
          d="M65 152L62 134C92 118 116 113 142 114C178 115 214 127 250 133S312 142 339 140"
          fill="none"
          stroke={colors.accentText}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={65}
          cy={154}
          r={6}
          fill={colors.background}
          stroke={colors.textPrimary}
          strokeWidth={3}
        />
      </MapArtwork>
      <View
        style={[
          styles.halo,
          { backgroundColor: applyOpacity(colors.accent, 0.25) },
        ]}
      >
        <IconCircle icon={ShieldCheck} isSolid />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The centre lies on the end of the route.
  halo: {
    position: 'absolute',
    left: '87%',
    top: '50%',
    marginLeft: -30,
    marginTop: -20,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
