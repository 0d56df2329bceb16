import { limit, orderBy, where } from 'firebase/firestore';
import type { DeviceStatus } from '../../../domain/schemas/tracking';
import { mapSource } from '../firebase/live-source';
import { queryOrganisation, type MemberScope } from './member-scope';

type DeviceStatusesByUserId = Record<string, DeviceStatus>;

/** The unread count shows as "99+" from here on. */
const UNREAD_ALERT_LIMIT = 100;

const nameCollator = new Intl.Collator();

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
}

export function watchMembers(scope: MemberScope) {
  return mapSource(queryOrganisation(scope, 'User'), sortByName);
}

export function watchTeams(scope: MemberScope) {
  return mapSource(queryOrganisation(scope, 'Team'), sortByName);
}

export function watchGeofences(scope: MemberScope) {
  return mapSource(queryOrganisation(scope, 'Geofence'), sortByName);
}

/** Unused invites, expired ones included, newest first. */
export function watchOpenInvites(scope: MemberScope) {
  return mapSource(
    queryOrganisation(scope, 'Invite', where('usedBy', '==', null)),
    invites =>
      invites.sort((first, second) => second.createdAt - first.createdAt),
  );
}

export function watchDeviceStatuses(scope: MemberScope) {
  return mapSource(
    queryOrganisation(scope, 'DeviceStatus'),
    (statuses): DeviceStatusesByUserId =>
      Object.fromEntries(statuses.map(status => [status.userId, status])),
  );
}

/** The newest `alertCount` alerts. */
export function watchAlerts(scope: MemberScope, alertCount: number) {
  return queryOrganisation(
    scope,
    'GeofenceEvent',
    where('isAlert', '==', true),
    orderBy('ts', 'desc'),
    limit(alertCount),
  );
}

export function watchUnreadAlertCount(
  scope: MemberScope,
  alertsReadAt: number,
) {
  return mapSource(
    queryOrganisation(
      scope,
      'GeofenceEvent',
      where('isAlert', '==', true),
      where('createdAt', '>', new Date(alertsReadAt)),
      limit(UNREAD_ALERT_LIMIT),
    ),
    alerts => alerts.length,
  );
}
