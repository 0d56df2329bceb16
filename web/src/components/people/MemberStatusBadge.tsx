import { Badge } from '@mantine/core';
import type { JSX } from 'react';
import type { LiveState } from '../../../../domain/live/live-person';
import { LIVE_STATE_TONES } from '../../../../src/themes/status-tones';
import { LiveStateIcon } from './LiveStateIcon';

interface MemberStatusBadgeProps {
  /** Undefined for a member who is not tracked. */
  state: LiveState | undefined;
  label: string;
}

export function MemberStatusBadge({
  state,
  label,
}: MemberStatusBadgeProps): JSX.Element {
  return (
    <Badge
      title={label}
      color={LIVE_STATE_TONES[state ?? 'off']}
      leftSection={state && <LiveStateIcon state={state} />}
    >
      {label}
    </Badge>
  );
}
