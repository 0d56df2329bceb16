import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../themes/tokens';
import { BackButton } from '../buttons/BackButton';
import { TextBlock } from '../text/TextBlock';
import { Row } from './Stack';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Stands between the back button and the title. */
  leading?: ReactNode;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  subtitle,
  leading,
  action,
}: StackHeaderProps): JSX.Element {
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <Row style={styles.content}>
        {leading}
        <TextBlock
          isHeading
          variant="title"
          title={title}
          subtitle={subtitle}
          numberOfLines={2}
        />
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1 },
});
