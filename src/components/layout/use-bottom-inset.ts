import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../themes/tokens';

/** The padding that keeps the end of a screen clear of the toggle or the home bar. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return (isInsideTabs ? SIZES.toggleOverhang : bottom) + SPACING.md;
}
