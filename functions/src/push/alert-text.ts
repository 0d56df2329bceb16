import type { GeofenceEvent } from '../../../domain/schemas/geofence';
import type { Language } from '../../../domain/schemas/primitives';
import { toLocalTime } from '../../../domain/time/time-zone';

const PHRASES = {
  en: { enter: 'arrived at', exit: 'left', time: 'At' },
  es: { enter: 'ha llegado a', exit: 'ha salido de', time: 'Hora:' },
} satisfies Record<Language, Record<GeofenceEvent['type'] | 'time', string>>;

export function formatAlert(
  { userName, type, geofenceName, ts }: GeofenceEvent,
  language: Language,
  timeZone: string,
): { title: string; body: string } {
  const phrases = PHRASES[language];
  return {
    title: `${userName} ${phrases[type]} ${geofenceName}`,
    body: `${phrases.time} ${toLocalTime(ts, timeZone)}`,
  };
}
