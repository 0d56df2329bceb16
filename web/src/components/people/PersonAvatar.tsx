import { Avatar } from '@mantine/core';
import type { JSX } from 'react';
import type { LiveState } from '../../../../domain/live/live-person';
import { getInitials } from '../../../../domain/initials';
import { LIVE_STATE_TONES } from '../../../../src/themes/status-tones';
import { LiveStateIcon } from './LiveStateIcon';
import classes from './PersonAvatar.module.css';

interface PersonAvatarProps {
  name: string;
  size?: number;
  /** Adds a ring and a symbol. */
  state?: LiveState;
}

/** Decorative: the name stands beside it. */
export function PersonAvatar({
  name,
  size = 36,
  state,
}: PersonAvatarProps): JSX.Element {
  const fill = state && `var(--tone-${LIVE_STATE_TONES[state]}-fill)`;
  return (
    <div aria-hidden className={classes.root}>
      <Avatar
        size={size}
        classNames={{ placeholder: classes.initials }}
        styles={{ placeholder: { borderColor: fill } }}
      >
        {getInitials(name)}
      </Avatar>
      {state && (
        <div className={classes.symbol} style={{ background: fill }}>
          <LiveStateIcon state={state} size={8} />
        </div>
      )}
    </div>
  );
}
