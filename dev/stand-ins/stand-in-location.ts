import type { Coordinate } from '../../domain/geo/coordinate';
import { SECOND_MS } from '../../domain/time/durations';
import type {
  LocationFix,
  LocationSource,
} from '../../src/services/device/location-source';
import type { Scheduler } from '../../src/services/device/scheduler';
import type { Unsubscribe } from '../../src/services/observable';
import type { DeviceStateStore } from './device-state';
import { getCoordinateAlong } from './path-motion';

const DEFAULT_SPEED_MPS = 10;
const DEFAULT_ACCURACY_M = 10;

interface Motion {
  path: readonly Coordinate[];
  speedMps: number;
  startTime: number;
}

/**
 * A GPS receiver that is still or follows a path. Without a position it delivers
 * nothing, and without access to the location it reports errors in place of fixes.
 */
export function createStandInLocation(
  state: DeviceStateStore,
  scheduler: Scheduler,
) {
  let motion: Motion = { path: [], speedMps: 0, startTime: 0 };
  let deliverFix: ((fix: LocationFix) => void) | undefined;
  let reportError: (() => void) | undefined;
  let cancelNextFix: Unsubscribe | undefined;

  function getCurrentFix(): LocationFix | null {
    const ts = scheduler.getTime();
    const distanceM = ((ts - motion.startTime) / SECOND_MS) * motion.speedMps;
    const enRoute = getCoordinateAlong(motion.path, Math.max(0, distanceM));
    const coordinate = enRoute ?? motion.path.at(-1);
    return coordinate === undefined
      ? null
      : {
          lat: coordinate.lat,
          lng: coordinate.lng,
          ts,
          accuracyM: DEFAULT_ACCURACY_M,
          speedMps: enRoute === null ? 0 : motion.speedMps,
          mocked: false,
        };
  }

  function hasLocationAccess(): boolean {
    const { permissions } = state.getValue();
    return permissions.foregroundLocation && permissions.locationServices;
  }

  function scheduleFix(delayMs: number, intervalMs: number): void {
    cancelNextFix = scheduler.setTimeout(() => {
      // Scheduled first, because the listener may replace or stop the watch.
      scheduleFix(intervalMs, intervalMs);
      const fix = getCurrentFix();
      if (!hasLocationAccess()) {
        reportError?.();
      } else if (fix !== null) {
        deliverFix?.(fix);
      }
    }, delayMs);
  }

  function followPath(
    path: readonly Coordinate[],
    speedMps = DEFAULT_SPEED_MPS,
  ): void {
    motion = { path, speedMps, startTime: scheduler.getTime() };
  }

  function setPosition(position: Coordinate | null): void {
    followPath(position === null ? [] : [position]);
  }

  const locationSource: LocationSource = {
    startWatch(watch, onFix, onError) {
      const intervalMs = watch.fixIntervalSec * SECOND_MS;
      cancelNextFix?.();
      scheduleFix(deliverFix === undefined ? 0 : intervalMs, intervalMs);
      deliverFix = onFix;
      reportError = onError;
      state.update({ watch });
    },
    stopWatch() {
      cancelNextFix?.();
      deliverFix = undefined;
      state.update({ watch: null });
    },
  };

  return {
    locationSource,
    controls: {
      getCurrentFix,
      /** Null is a lost signal. */
      setPosition,
      /** Travels along `path` as the clock runs, and stays at its end. */
      followPath,
      standStill: () => setPosition(getCurrentFix()),
      /** Delivers one fix at once, when a watch is active, whatever the permissions. */
      emitFix: (fix: Coordinate & Partial<LocationFix>) =>
        deliverFix?.({
          ts: scheduler.getTime(),
          accuracyM: DEFAULT_ACCURACY_M,
          speedMps: null,
          mocked: false,
          ...fix,
        }),
    },
  };
}
