import { getDistanceM } from '../../../domain/geo/coordinate';
import { SPAN_RADIUS_M } from '../../../domain/summary/spans';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import type { LocationFix } from '../../services/device/location-source';
import type { Unsubscribe } from '../../services/observable';
import { watchPosition, type FixListener } from './position-watch';

const SAMPLE_TIMEOUT_MS = 30 * SECOND_MS;

/** Bounds the battery cost when coarse positions are wrong, as after a Wi-Fi router moves. */
const MIN_IDLE_DURATION_MS = MINUTE_MS;

/**
 * iOS has no update interval, and suspends an app that stops its updates. So
 * the watch idles at 100 m accuracy, which needs no GPS, and takes one precise
 * sample every `intervalMs`, or sooner when the phone appears to have moved.
 */
export function startStationaryWatch(
  intervalMs: number,
  onFix: FixListener,
  onError: () => void,
): Unsubscribe {
  let stopPhase = startSampling(handleSample, onError);

  function handleSample(sample: LocationFix | null): void {
    stopPhase();
    stopPhase = startIdling(sample, intervalMs, handleSampleDue, onError);
    // Last, because the listener may stop or replace this watch.
    if (sample !== null) {
      onFix(sample);
    }
  }

  function handleSampleDue(): void {
    stopPhase();
    stopPhase = startSampling(handleSample, onError);
  }

  return () => stopPhase();
}

/** Ends with the first precise fix, or at the timeout with the best one so far. */
function startSampling(
  onSample: (sample: LocationFix | null) => void,
  onError: () => void,
): Unsubscribe {
  const startedAt = Date.now();
  let bestFix: LocationFix | null = null;

  function handleFix(fix: LocationFix): void {
    const isCached = fix.ts < startedAt;
    if (isCached || fix.accuracyM < 0) {
      return;
    }
    if (bestFix === null || fix.accuracyM < bestFix.accuracyM) {
      bestFix = fix;
    }
    if (fix.accuracyM <= SPAN_RADIUS_M) {
      onSample(fix);
    }
  }

  const timeoutId = setTimeout(() => onSample(bestFix), SAMPLE_TIMEOUT_MS);
  const stopWatch = watchPosition(
    { enableHighAccuracy: true },
    handleFix,
    onError,
  );

  return () => {
    clearTimeout(timeoutId);
    stopWatch();
  };
}

function startIdling(
  lastSample: LocationFix | null,
  intervalMs: number,
  onSampleDue: () => void,
  onError: () => void,
): Unsubscribe {
  const earliestSampleTime = Date.now() + MIN_IDLE_DURATION_MS;

  function handleFix(fix: LocationFix): void {
    if (fix.ts >= earliestSampleTime && hasMoved(lastSample, fix)) {
      onSampleDue();
    }
  }

  const timeoutId = setTimeout(onSampleDue, intervalMs);
  const stopWatch = watchPosition(
    { enableHighAccuracy: false },
    handleFix,
    onError,
  );

  return () => {
    clearTimeout(timeoutId);
    stopWatch();
  };
}

function hasMoved(lastSample: LocationFix | null, fix: LocationFix): boolean {
  return (
    lastSample === null ||
    getDistanceM(lastSample, fix) > SPAN_RADIUS_M + fix.accuracyM
  );
}
