import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { isActiveEmployee } from '../../domain/admin/members';
import {
  createLivePerson,
  getActivity,
  type LivePerson,
} from '../../domain/live/live-person';
import {
  useGetDeviceStatusesQuery,
  useGetMembersQuery,
} from '../redux/endpoints/people-endpoints';
import {
  combineQueries,
  replaceQueryData,
  type Query,
} from './combine-queries';

// An unchanged person keeps their identity, so memoised markers and rows skip the render.
const getLivePerson = weakMapMemoize(createLivePerson);

/** Every active employee, by name, with their state at `now`. */
export function useLivePeople(now: number): Query<LivePerson[]> {
  const membersQuery = useGetMembersQuery();
  const statusesQuery = useGetDeviceStatusesQuery();
  const members = membersQuery.currentData;
  const statuses = statusesQuery.currentData;
  const people = useMemo(
    () =>
      members &&
      statuses &&
      members.filter(isActiveEmployee).map(user => {
        const status = statuses[user.id];
        return getLivePerson(user, status, getActivity(status, now));
      }),
    [members, statuses, now],
  );
  return replaceQueryData(
    combineQueries({ membersQuery, statusesQuery }),
    people,
  );
}
