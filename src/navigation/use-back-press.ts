import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onPress` in place of Android's Back, while the screen is focused and `isEnabled`. */
export function useBackPress(onPress: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isActive) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handlePress();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isActive]);
}
