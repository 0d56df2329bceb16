import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationFix } from '../../services/device/location-source';
import type { Unsubscribe } from '../../services/observable';

export type FixListener = (fix: LocationFix) => void;

/** Both platforms send `mocked`, which the library's types omit. */
type Position = GeolocationResponse & { mocked?: boolean };

export function configureGeolocation(): void {
  Geolocation.setRNConfiguration({
    // A watch must start without a prompt, and without an Android activity.
    skipPermissionRequests: true,
    // Only this provider accepts an interval, and 'auto' never selects it.
    locationProvider: 'playServices',
  });
}

/** Only one watch may be active: the library ignores the options of a second. */
export function watchPosition(
  options: GeolocationOptions,
  onFix: FixListener,
  onError: () => void,
): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    position => onFix(toLocationFix(position)),
    // The cause is left out, because the engine reads the permissions itself.
    () => onError(),
    // A native distance filter would withhold the fixes of a phone at rest.
    { ...options, distanceFilter: 0, maximumAge: 0 },
  );
  return () => Geolocation.clearWatch(watchId);
}

/** Passes on a fix only when it is `minIntervalMs` from the last one passed on. */
export function throttleFixes(
  minIntervalMs: number,
  onFix: FixListener,
): FixListener {
  let previousTs = -Infinity;
  return fix => {
    // The absolute value keeps fixes coming after the clock is set back.
    if (Math.abs(fix.ts - previousTs) >= minIntervalMs) {
      previousTs = fix.ts;
      onFix(fix);
    }
  };
}

function toLocationFix({ coords, timestamp, mocked }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports fractions of a millisecond.
    ts: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    mocked: mocked === true,
  };
}
