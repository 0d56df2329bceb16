// The only module that converts between instants and wall-clock time. It uses
// bundled zone data because Hermes's Intl misreads time zones on iOS.
import moment from 'moment-timezone';
import { MINUTE_MS } from './durations';

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}

/** Minutes east of UTC at `instant`. */
function getUtcOffsetMin(instant: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new RangeError(`timeZone "${timeZone}" is not an IANA zone name`);
  }
  return 0 - zone.utcOffset(instant);
}

function toLocalIsoString(instant: number, timeZone: string): string {
  const offsetMs = getUtcOffsetMin(instant, timeZone) * MINUTE_MS;
  return new Date(instant + offsetMs).toISOString();
}

/** `YYYY-MM-DD` in `timeZone`. */
export function toLocalDate(instant: number, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

/** `HH:mm` in `timeZone`. */
export function toLocalTime(instant: number, timeZone: string): string {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/**
 * The instant at which clocks in `timeZone` show `date` and `time`. A time that
 * DST skips moves forward by the gap; a repeated one is its first occurrence.
 */
export function toInstant(
  date: string,
  time: string,
  timeZone: string,
): number {
  return moment.tz(`${date}T${time}`, 'YYYY-MM-DDTHH:mm', timeZone).valueOf();
}
