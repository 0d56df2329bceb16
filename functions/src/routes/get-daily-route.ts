import type { CallableRequest } from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import type { RecordedRoute } from '../../../domain/route/recorded-route';
import type { User } from '../../../domain/schemas/user';
import {
  listSessions,
  toRecordedRoute,
} from '../../../domain/summary/summarize-day';
import { filterByShifts } from '../ingestion/day-shifts';
import {
  getDailyRouteReference,
  hasErasedPoints,
} from '../ingestion/location-collections';
import { readPermittedMember } from '../members/member-guards';
import { getCollection } from '../platform/collections';
import type { Server } from '../platform/server';

async function readRoute(
  { firestore }: Server,
  owner: User,
  workDate: string,
): Promise<RecordedRoute | null> {
  const reference = getDailyRouteReference(firestore, {
    userId: owner.id,
    workDate,
  });
  const route = (await reference.get()).data();
  if (route === undefined || hasErasedPoints(route, owner.erasedBefore)) {
    return null;
  }
  const sessions = listSessions(filterByShifts(route.points, route.shifts));
  return sessions.length === 0
    ? null
    : toRecordedRoute(workDate, {
        sessions,
        stops: route.stops,
        tracked: route,
      });
}

async function recordRouteView(
  { firestore, getTime }: Server,
  viewer: User,
  { userId, date }: CallableRequest<'getDailyRoute'>,
): Promise<void> {
  const reference = getCollection(firestore, 'RouteView').doc();
  await reference.set({
    id: reference.id,
    orgId: viewer.orgId,
    userId,
    viewerId: viewer.id,
    viewerName: viewer.name,
    date,
    viewedAt: getTime(),
  });
}

/** Another person's route is returned only once the RouteView for it is stored. */
export async function getDailyRoute(
  server: Server,
  caller: User,
  request: CallableRequest<'getDailyRoute'>,
): Promise<CallableResponse<'getDailyRoute'>> {
  const owner = await readPermittedMember(
    server,
    caller,
    request.userId,
    'forbidden',
  );
  const route = await readRoute(server, owner, request.date);
  if (route !== null && owner.id !== caller.id) {
    await recordRouteView(server, caller, request);
  }
  return { route };
}
