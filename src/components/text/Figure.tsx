import type { JSX } from 'react';
import { Typography } from './Typography';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'display' | 'title' | 'heading';
}

/** A bold number with a smaller unit, such as "7.8 km". */
export function Figure({
  value,
  unit,
  variant = 'title',
}: FigureProps): JSX.Element {
  return (
    <Typography variant={variant}>
      {value}
      {unit !== undefined && (
        <Typography
          variant={variant === 'display' ? 'body' : 'secondary'}
          color="textSecondary"
        >
          {` ${unit}`}
        </Typography>
      )}
    </Typography>
  );
}
