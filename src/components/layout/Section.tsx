import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../themes/tokens';
import { Typography } from '../text/Typography';
import { Column } from './Stack';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): JSX.Element {
  return (
    <Column gap="sm">
      <Typography
        role="heading"
        variant="secondary"
        weight="bold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Typography>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs } });
