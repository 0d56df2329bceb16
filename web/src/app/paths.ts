import { createSearchParams } from 'react-router';

export const PATHS = {
  liveMap: '/map',
  people: '/people',
  teams: '/teams',
  invites: '/invites',
  bulkInvite: '/invites/import',
  geofences: '/geofences',
  newGeofence: '/geofences/new',
  alerts: '/alerts',
  reports: '/reports',
  attendance: '/attendance',
  review: '/review',
  approvals: '/approvals',
  consent: '/consent',
  settings: '/settings',
  holidays: '/holidays',
} as const;

type EmployeeView = 'route' | 'attendance';

/**
 * Both views read `date`. The route also reads `time`, in epoch milliseconds.
 * The server records each opening of a route, so it is not the default view.
 */
export function getEmployeePath(
  userId: string,
  view: EmployeeView = 'attendance',
  params: Record<string, string> = {},
): string {
  const query = createSearchParams(params).toString();
  return `${PATHS.people}/${userId}/${view}${query && `?${query}`}`;
}
