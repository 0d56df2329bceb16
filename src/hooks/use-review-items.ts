import { useTranslation } from 'react-i18next';
import type { Attendance, Correction } from '../../domain/schemas/attendance';
import {
  useGetFlaggedDaysQuery,
  useGetPendingCorrectionsQuery,
} from '../redux/endpoints/attendance-endpoints';
import { useGetMembersQuery } from '../redux/endpoints/people-endpoints';
import { combineQueries, replaceQueryData } from './combine-queries';
import { useNow } from './use-now';

export type ReviewItem = { userId: string; userName: string; date: string } & (
  | { kind: 'request'; correction: Correction }
  | { kind: 'flaggedDay'; flags: Attendance['flags'] }
);

/** A query result with pending requests, then flagged days whose shift has ended. */
export function useReviewItems() {
  const { t } = useTranslation('people');
  const now = useNow();
  const query = combineQueries({
    corrections: useGetPendingCorrectionsQuery(),
    flaggedDays: useGetFlaggedDaysQuery(),
    members: useGetMembersQuery(),
  });
  if (query.currentData === undefined) {
    return replaceQueryData<ReviewItem[]>(query, undefined);
  }

  const { corrections, flaggedDays, members } = query.currentData;
  const namesById = new Map(members.map(({ id, name }) => [id, name]));
  const requestItems = corrections.map((correction): ReviewItem => ({
    kind: 'request',
    userId: correction.userId,
    userName: correction.userName,
    date: correction.date,
    correction,
  }));
  const flaggedItems = flaggedDays
    .filter(({ inputs }) => inputs.shift.end <= now)
    .map(({ userId, date, flags }): ReviewItem => ({
      kind: 'flaggedDay',
      userId,
      userName: namesById.get(userId) ?? t('detail.notFound'),
      date,
      flags,
    }));
  return replaceQueryData(query, [...requestItems, ...flaggedItems]);
}

export function getReviewItemKey({ kind, userId, date }: ReviewItem): string {
  return `${kind}:${userId}:${date}`;
}
