import type { Coordinate } from '../../../domain/geo/coordinate';

export interface LocationFix extends Coordinate {
  /** Epoch milliseconds. */
  ts: number;
  /** Negative when the receiver marks the fix as invalid. */
  accuracyM: number;
  /** Negative or null when unknown. */
  speedMps: number | null;
  mocked: boolean;
}

export interface WatchOptions {
  fixIntervalSec: number;
  isStationary: boolean;
}

export interface LocationSource {
  /**
   * Delivers about one fix per `fixIntervalSec`. Replaces any active watch.
   * `onError` can mean a lost signal or a lost permission. The watch stays active.
   */
  startWatch: (
    options: WatchOptions,
    onFix: (fix: LocationFix) => void,
    onError: () => void,
  ) => void;
  stopWatch: () => void;
}
