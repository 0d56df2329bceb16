import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../themes/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({
  gap = 'md',
  style,
  ...viewProps
}: StackProps): JSX.Element {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  isSpread?: boolean;
}

export function Row({
  isWrapping = false,
  isSpread = false,
  style,
  ...stackProps
}: RowProps): JSX.Element {
  return (
    <Column
      {...stackProps}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
