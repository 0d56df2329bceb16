import type { LiveState } from '../../../domain/live/live-person';
import type {
  TrackingSnapshot,
  TrackingState,
} from '../../services/tracking/tracking-contract';

export function getMotionStatus({ kind }: TrackingState): LiveState {
  if (kind === 'tracking') {
    return 'moving';
  }
  return kind === 'stationary' ? 'stationary' : 'off';
}

export function isSharing({ state }: TrackingSnapshot): boolean {
  return getMotionStatus(state) !== 'off';
}

export function isClockedInByHand({ timeEntries }: TrackingSnapshot): boolean {
  return timeEntries.some(
    ({ kind, endedAt }) => kind === 'manual' && endedAt === null,
  );
}

/** True until the person has finished for now, so a break counts. */
export function isAtWork(snapshot: TrackingSnapshot): boolean {
  const isOnBreak = snapshot.suspension?.reason === 'break';
  return (
    snapshot.currentShift !== null &&
    (isSharing(snapshot) || isClockedInByHand(snapshot) || isOnBreak)
  );
}
