import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../themes/tokens';
import { Row } from '../layout/Stack';

interface ChipRowProps {
  label: string;
  /** Extends the row across its parent's gutters. */
  isInsideGutters?: boolean;
  children: ReactNode;
}

/** Chips that scroll sideways from edge to edge. */
export function ChipRow({
  label,
  isInsideGutters = false,
  children,
}: ChipRowProps): JSX.Element {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInsideGutters && styles.extended]}
    >
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.row}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  extended: { marginHorizontal: -SPACING.lg },
  row: { paddingHorizontal: SPACING.lg },
});
