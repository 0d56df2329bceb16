import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { CountBadge } from '../components/badges/CountBadge';
import { Touchable } from '../components/buttons/Touchable';
import { Typography } from '../components/text/Typography';
import { SPACING } from '../themes/tokens';
import { useTheme } from '../themes/use-theme';

export const TAB_ITEM_HEIGHT = 56;

const NARROW_WINDOW_WIDTH = 360;

/** As in React Navigation's own tab bar: iOS has no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabItemProps extends BottomTabBarProps {
  route: BottomTabBarProps['state']['routes'][number];
}

export function TabItem({
  route,
  state,
  descriptors,
  navigation,
}: TabItemProps): JSX.Element {
  const { colors } = useTheme();
  const {
    title = route.name,
    tabBarIcon,
    tabBarBadge = 0,
  } = descriptors[route.key]?.options ?? {};
  const isFocused = state.routes[state.index]?.key === route.key;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const color = isFocused ? 'accentText' : 'textSecondary';

  function selectTab(): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isFocused}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
      onPress={selectTab}
      style={styles.item}
    >
      {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
      <Typography
        variant="caption"
        weight={isFocused ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}
      >
        {title}
      </Typography>
      <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    height: TAB_ITEM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  narrowLabel: { fontSize: 10 },
  badge: { top: 2, left: '54%' },
});
