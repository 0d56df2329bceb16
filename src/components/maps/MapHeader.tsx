import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../themes/tokens';
import { EdgeFade } from '../layout/EdgeFade';
import { Row } from '../layout/Stack';

/** The height of the header's row, below the status bar. */
export const MAP_HEADER_HEIGHT = SIZES.touchTarget + SPACING.lg;

const FADE_OVERHANG = 40;

interface MapHeaderProps {
  /** The items of the row. */
  children: ReactNode;
  /** A second line, such as filter chips. */
  below?: ReactNode;
}

/** Floats over the top of a full-bleed map. Render it after the map. */
export function MapHeader({ children, below }: MapHeaderProps): JSX.Element {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <EdgeFade edge="top" height={top + MAP_HEADER_HEIGHT + FADE_OVERHANG} />
      <Row isSpread style={styles.row}>
        {children}
      </Row>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  row: { minHeight: MAP_HEADER_HEIGHT, paddingHorizontal: SPACING.lg },
});
