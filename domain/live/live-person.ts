import type { DeviceStatus, Position } from '../schemas/tracking';
import type { User } from '../schemas/user';
import { MINUTE_MS } from '../time/durations';

const STALE_AFTER_MS = 15 * MINUTE_MS;

/** The marker's colour: green, amber or grey. */
export const LIVE_STATES = ['moving', 'stationary', 'off'] as const;
export type LiveState = (typeof LIVE_STATES)[number];

/** `noSignal` is a phone that is sharing, but has no position of the last 15 minutes. */
export type Activity = LiveState | 'paused' | 'noSignal';

export interface LivePerson {
  user: User;
  state: LiveState;
  activity: Activity;
  position: Position | null;
  lastSeenAt: number | null;
  battery: number | null;
}

export type LocatedPerson = LivePerson & { position: Position };

/**
 * The server's time of the last position. Only the position's age at upload
 * comes from the phone, so a phone clock that is ahead or behind cancels out.
 */
function getLastSeenAt({
  position,
  sentAt,
  updatedAt,
}: DeviceStatus): number | null {
  return position === null
    ? null
    : updatedAt - Math.max(0, sentAt - position.ts);
}

/** `status` is undefined for a person whose phone has never uploaded. */
export function getActivity(
  status: DeviceStatus | undefined,
  now: number,
): Activity {
  if (status === undefined) {
    return 'off';
  }
  if (status.state === 'off' || status.state === 'paused') {
    return status.state;
  }
  const lastSeenAt = getLastSeenAt(status);
  if (lastSeenAt === null || now - lastSeenAt > STALE_AFTER_MS) {
    return 'noSignal';
  }
  return status.state === 'stationary' ? 'stationary' : 'moving';
}

export function createLivePerson(
  user: User,
  status: DeviceStatus | undefined,
  activity: Activity,
): LivePerson {
  return {
    user,
    state:
      activity === 'moving' || activity === 'stationary' ? activity : 'off',
    activity,
    position: status?.position ?? null,
    lastSeenAt: status === undefined ? null : getLastSeenAt(status),
    battery: status?.battery ?? null,
  };
}

export function isLocated(person: LivePerson): person is LocatedPerson {
  return person.position !== null;
}

const LOW_BATTERY_PERCENT = 20;

export function isBatteryLow(percent: number): boolean {
  return percent <= LOW_BATTERY_PERCENT;
}
