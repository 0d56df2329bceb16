import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../themes/tokens';
import { TextBlock } from '../text/TextBlock';
import { Row } from './Stack';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a tab. */
export function TitleHeader({
  title,
  subtitle,
  action,
}: TitleHeaderProps): JSX.Element {
  return (
    <Row style={styles.header}>
      <TextBlock
        isHeading
        variant={subtitle === undefined ? 'display' : 'title'}
        title={title}
        subtitle={subtitle}
      />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
