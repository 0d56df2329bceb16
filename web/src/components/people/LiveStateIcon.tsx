import { Minus, Navigation, Square } from 'lucide-react';
import type { JSX } from 'react';
import type { LiveState } from '../../../../domain/live/live-person';

const ICONS = { moving: Navigation, stationary: Square, off: Minus };

/** A shape for each state, so that colour alone never tells it. */
export function LiveStateIcon({
  state,
  size = 10,
}: {
  state: LiveState;
  size?: number;
}): JSX.Element {
  const Icon = ICONS[state];
  return (
    <Icon
      size={size}
      fill="currentColor"
      strokeWidth={state === 'off' ? 5 : 2}
    />
  );
}
