import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/use-theme';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades one edge of its parent into the screen's background. */
export function EdgeFade({ edge, height }: EdgeFadeProps): JSX.Element {
  const { colors } = useTheme();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.fade, { height, [edge]: 0 }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            x2={0}
            y1={isTop ? 0 : 1}
            y2={isTop ? 1 : 0}
          >
            <Stop offset={0} stopColor={colors.background} stopOpacity={1} />
            <Stop
              offset={0.55}
              stopColor={colors.background}
              stopOpacity={0.72}
            />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
