import type { GeofenceEvent } from '../schemas/geofence';
import { toLocalDate } from '../time/time-zone';

export interface AlertGroup {
  /** The calendar date of the events. After midnight, it follows a night shift's work date. */
  date: string;
  alerts: GeofenceEvent[];
}

/** Groups `alerts`, which are newest first, by their date in `timeZone`. */
export function groupAlertsByDate(
  alerts: readonly GeofenceEvent[],
  timeZone: string,
): AlertGroup[] {
  const groups: AlertGroup[] = [];
  for (const alert of alerts) {
    const date = toLocalDate(alert.ts, timeZone);
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) {
      lastGroup.alerts.push(alert);
    } else {
      groups.push({ date, alerts: [alert] });
    }
  }
  return groups;
}

/** An event that uploads late is unread although its `ts` is old. */
export function isAlertUnread(
  alert: GeofenceEvent,
  alertsReadAt: number,
): boolean {
  return alert.createdAt > alertsReadAt;
}
