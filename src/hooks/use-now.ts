import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../domain/time/durations';
import { toLocalDate } from '../../domain/time/time-zone';
import { useProfile } from './use-profile';

const DEFAULT_INTERVAL_MS = 30 * SECOND_MS;

/** The time in epoch milliseconds. The component renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** The date in the organisation's time zone. */
export function useToday(): string {
  return toLocalDate(useNow(), useProfile().organisation.timeZone);
}
