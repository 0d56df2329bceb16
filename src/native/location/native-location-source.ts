import { Platform } from 'react-native';
import { SECOND_MS } from '../../../domain/time/durations';
import type {
  LocationSource,
  WatchOptions,
} from '../../services/device/location-source';
import type { Unsubscribe } from '../../services/observable';
import { startStationaryWatch } from './ios-stationary-watch';
import {
  configureGeolocation,
  throttleFixes,
  watchPosition,
  type FixListener,
} from './position-watch';

export function createLocationSource(): LocationSource {
  const startPlatformWatch =
    Platform.OS === 'android' ? startAndroidWatch : startIosWatch;
  let stopActiveWatch: Unsubscribe | null = null;

  function stopWatch(): void {
    stopActiveWatch?.();
    stopActiveWatch = null;
  }

  configureGeolocation();
  return {
    startWatch(options, onFix, onError) {
      stopWatch();
      stopActiveWatch = startPlatformWatch(options, onFix, onError);
    },
    stopWatch,
  };
}

function startAndroidWatch(
  { fixIntervalSec }: WatchOptions,
  onFix: FixListener,
  onError: () => void,
): Unsubscribe {
  const interval = Math.round(fixIntervalSec * SECOND_MS);
  // Fixes arrive a little early too. Dropping one would double the gap.
  const fastestInterval = Math.round(interval / 2);
  return watchPosition(
    { enableHighAccuracy: true, interval, fastestInterval },
    // Without Play Services the library delivers a fix every second.
    throttleFixes(fastestInterval, onFix),
    onError,
  );
}

function startIosWatch(
  { fixIntervalSec, isStationary }: WatchOptions,
  onFix: FixListener,
  onError: () => void,
): Unsubscribe {
  const intervalMs = fixIntervalSec * SECOND_MS;
  return isStationary
    ? startStationaryWatch(intervalMs, onFix, onError)
    : watchPosition(
        { enableHighAccuracy: true },
        throttleFixes(intervalMs, onFix),
        onError,
      );
}
