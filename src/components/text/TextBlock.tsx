import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, FontWeight, TextVariant } from '../../themes/tokens';
import { Typography } from './Typography';

interface TextBlockProps {
  title: string;
  subtitle?: string;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isHeading?: boolean;
  numberOfLines?: number;
}

/** A title over a secondary line. It fills the free width of a row. */
export function TextBlock({
  title,
  subtitle,
  variant = 'body',
  weight,
  color,
  isHeading = false,
  numberOfLines,
}: TextBlockProps): JSX.Element {
  return (
    <View style={styles.block}>
      <Typography
        variant={variant}
        weight={weight}
        color={color}
        role={isHeading ? 'heading' : undefined}
        numberOfLines={numberOfLines}
      >
        {title}
      </Typography>
      {subtitle !== undefined && (
        <Typography
          variant="secondary"
          color="textSecondary"
          numberOfLines={numberOfLines}
        >
          {subtitle}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
