import type { GeofenceEvent } from '../schemas/geofence';
import type { SiteTotal, SiteVisitRow } from './report';

export type VisitEvent = Pick<
  GeofenceEvent,
  'geofenceId' | 'geofenceName' | 'type' | 'ts'
>;

export interface SiteVisit {
  geofenceId: string;
  site: string;
  start: number;
  /** Null when no exit was recorded. */
  end: number | null;
}

/** Pairs one person's events of one work date. Visits are in order of arrival. */
export function pairVisitEvents(events: readonly VisitEvent[]): SiteVisit[] {
  const sortedEvents = [...events].sort(
    (first, second) => first.ts - second.ts,
  );
  const visits: SiteVisit[] = [];
  const openVisits = new Map<string, SiteVisit>();
  for (const { geofenceId, geofenceName, type, ts } of sortedEvents) {
    const openVisit = openVisits.get(geofenceId);
    if (type === 'enter' && openVisit === undefined) {
      const visit = { geofenceId, site: geofenceName, start: ts, end: null };
      visits.push(visit);
      openVisits.set(geofenceId, visit);
    } else if (type === 'exit' && openVisit !== undefined) {
      openVisit.end = ts;
      openVisits.delete(geofenceId);
    }
  }
  return visits;
}

/** Longest total first. `rows` are in date order, so a renamed site has its latest name. */
export function sumVisitsBySite(rows: readonly SiteVisitRow[]): SiteTotal[] {
  const totals = new Map<string, SiteTotal>();
  for (const { geofenceId, site, durationMs } of rows) {
    const total = totals.get(geofenceId);
    totals.set(geofenceId, {
      geofenceId,
      site,
      visitCount: (total?.visitCount ?? 0) + 1,
      durationMs: (total?.durationMs ?? 0) + durationMs,
    });
  }
  return [...totals.values()].sort(
    (first, second) => second.durationMs - first.durationMs,
  );
}
