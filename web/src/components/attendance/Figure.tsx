import { Group, Text } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

const VALUE_FONT_SIZES = { regular: 20, large: 32 };

interface FigureProps {
  label: string;
  /** Stands before the label. */
  symbol?: ReactNode;
  value: string;
  unit?: string;
  note?: string | null;
  size?: keyof typeof VALUE_FONT_SIZES;
}

export function Figure({
  label,
  symbol,
  value,
  unit,
  note,
  size = 'regular',
}: FigureProps): JSX.Element {
  return (
    <div role="group" aria-label={label}>
      <Group gap={6} wrap="nowrap" c="dimmed" fz={13}>
        {symbol}
        {label}
      </Group>
      <Text fz={VALUE_FONT_SIZES[size]} fw={700} lh={1.35}>
        {value}
        {unit && <Text span c="dimmed" fw={500}>{` ${unit}`}</Text>}
      </Text>
      {note && (
        <Text size="xs" c="dimmed">
          {note}
        </Text>
      )}
    </div>
  );
}
