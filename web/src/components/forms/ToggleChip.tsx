import { UnstyledButton } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import classes from './ToggleChip.module.css';

interface ToggleChipProps {
  isPressed: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function ToggleChip({
  isPressed,
  onClick,
  children,
}: ToggleChipProps): JSX.Element {
  return (
    <UnstyledButton
      className={classes.chip}
      aria-pressed={isPressed}
      onClick={onClick}
    >
      {children}
    </UnstyledButton>
  );
}
