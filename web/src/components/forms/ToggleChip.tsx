import { UnstyledButton } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import classes from './ToggleChip.module.css';

interface ToggleChipProps {
  /** Replaces `children` for screen readers. */
  label?: string;
  isPressed: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function ToggleChip({
  label,
  isPressed,
  onClick,
  children,
}: ToggleChipProps): JSX.Element {
  return (
    <UnstyledButton
      className={classes.chip}
      aria-label={label}
      aria-pressed={isPressed}
      onClick={onClick}
    >
      {children}
    </UnstyledButton>
  );
}
