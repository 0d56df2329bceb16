import type { JSX } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  FONT_FAMILIES,
  TYPE_SCALE,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

/** For `maxFontSizeMultiplier` on labels inside controls that cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  weight = TYPE_SCALE[variant].weight,
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TypographyProps): JSX.Element {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        {
          fontSize,
          lineHeight,
          fontFamily: FONT_FAMILIES[weight],
          color: colors[color],
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
