import { Text } from '@mantine/core';
import type { JSX } from 'react';
import { NO_VALUE } from '../../../../src/hooks/use-attendance-text';

export function EmptyCell(): JSX.Element {
  return <Text c="dimmed">{NO_VALUE}</Text>;
}
