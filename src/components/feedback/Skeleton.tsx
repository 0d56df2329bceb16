import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

const PULSE_DURATION_MS = 900;
const ROW_HEIGHTS = [64, 64, 64, 64];

interface SkeletonProps {
  /** The height of each block, top to bottom. */
  heights?: readonly number[];
}

export function Skeleton({
  heights = ROW_HEIGHTS,
}: SkeletonProps): JSX.Element {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.block,
            { height, backgroundColor: colors.surfaceRaised },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
  block: { borderRadius: RADII.card },
});
