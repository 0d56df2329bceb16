import { createContext, useContext } from 'react';
import type { TrackingSnapshot } from '../services/tracking/tracking-contract';

export const TrackingContext = createContext<TrackingSnapshot | null>(null);

/** The tracking engine's state, on an employee's screens. */
export function useTracking(): TrackingSnapshot {
  const snapshot = useContext(TrackingContext);
  if (snapshot === null) {
    throw new Error('useTracking requires a TrackingContext provider');
  }
  return snapshot;
}
