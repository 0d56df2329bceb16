// The phone and the web panel draw with different icon packages, and share these tones.
import type { ConsentRecord } from '../../domain/admin/consent-records';
import type { LiveState } from '../../domain/live/live-person';
import type { GeofenceEvent } from '../../domain/schemas/geofence';
import type { Tone } from './tokens';

export const LIVE_STATE_TONES: Record<LiveState, Tone> = {
  moving: 'accent',
  stationary: 'warning',
  off: 'neutral',
};

export const CONSENT_STATUS_TONES: Record<ConsentRecord['status'], Tone> = {
  given: 'accent',
  outdated: 'warning',
  // Saying no is allowed, so neither of these looks like a fault.
  withdrawn: 'neutral',
  missing: 'neutral',
  replaced: 'neutral',
};

export const ALERT_TYPE_TONES: Record<GeofenceEvent['type'], Tone> = {
  enter: 'accent',
  exit: 'neutral',
};

export function getFlagTone(isReviewed: boolean): Tone {
  return isReviewed ? 'neutral' : 'warning';
}
