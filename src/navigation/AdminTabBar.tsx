import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes/use-theme';
import { TabItem } from './TabItem';

export function AdminTabBar(props: BottomTabBarProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: props.insets.bottom,
        },
      ]}
    >
      {props.state.routes.map(route => (
        <TabItem key={route.key} {...props} route={route} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
