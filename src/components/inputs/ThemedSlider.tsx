import Slider, { type SliderProps } from '@react-native-community/slider';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

export function ThemedSlider({
  style,
  ...sliderProps
}: Omit<SliderProps, 'ref'>): JSX.Element {
  const { colors, scheme } = useTheme();
  return (
    <Slider
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={scheme === 'dark' ? colors.thumb : colors.accentText}
      {...sliderProps}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: SIZES.touchTarget } });
