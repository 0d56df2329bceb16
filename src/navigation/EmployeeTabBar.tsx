import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { TrackingToggle } from '../screens/home/TrackingToggle';
import { SIZES, SPACING } from '../themes/tokens';
import { useTheme } from '../themes/use-theme';
import { TAB_ITEM_HEIGHT, TabItem } from './TabItem';

const NOTCH_RADIUS = SIZES.toggle / 2 + 6;
const SHOULDER_RADIUS = 8;
/** Keeps the bar taller than its notch on a phone without a home bar. */
const MIN_BOTTOM_PADDING = 6;

/** The bar's outline. Its sides and base lie outside the drawing, so only the top edge is stroked. */
function buildOutline(width: number, height: number): string {
  const left = width / 2 - NOTCH_RADIUS;
  const right = width / 2 + NOTCH_RADIUS;
  const notchCentreY = SIZES.toggle / 2 - SIZES.toggleOverhang;
  return [
    `M-1 0.5H${left - SHOULDER_RADIUS}Q${left} 0.5 ${left} ${notchCentreY}`,
    `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${right} ${notchCentreY}`,
    `Q${right} 0.5 ${right + SHOULDER_RADIUS} 0.5H${width + 1}V${height + 1}H-1Z`,
  ].join('');
}

export function EmployeeTabBar(props: BottomTabBarProps): JSX.Element {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const height =
    TAB_ITEM_HEIGHT + Math.max(props.insets.bottom, MIN_BOTTOM_PADDING);
  const items = props.state.routes.map(route => (
    <TabItem key={route.key} {...props} route={route} />
  ));
  const middleIndex = items.length / 2;

  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { height }]}>
        <Svg
          aria-hidden
          width={width}
          height={height}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={buildOutline(width, height)}
            fill={colors.surface}
            stroke={colors.border}
          />
        </Svg>
        <View style={styles.side}>{items.slice(0, middleIndex)}</View>
        <View style={styles.side}>{items.slice(middleIndex)}</View>
      </View>
      <View style={styles.toggle}>
        <TrackingToggle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the toggle's overhang, so that all of the toggle takes touches.
  container: {
    marginTop: -SIZES.toggleOverhang,
    paddingTop: SIZES.toggleOverhang,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    gap: SIZES.toggle,
    paddingHorizontal: SPACING.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
  toggle: { position: 'absolute', top: 0, alignSelf: 'center' },
});
