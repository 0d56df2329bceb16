import { ActionIcon, Group } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { JSX } from 'react';

interface StepButtonsProps {
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

export function StepButtons({
  previousLabel,
  nextLabel,
  hasNext,
  onStep,
}: StepButtonsProps): JSX.Element {
  return (
    <Group gap={6} wrap="nowrap">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={previousLabel}
        onClick={() => onStep(-1)}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size={36}
        aria-label={nextLabel}
        disabled={!hasNext}
        opacity={hasNext ? 1 : 0.4}
        onClick={() => onStep(1)}
      >
        <ChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}
