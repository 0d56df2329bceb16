// A report reads its range a few dates at a time and streams each query, so
// that its memory follows the rows that it returns and not the documents.
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { splitRange, type DateRange } from '../../../domain/time/calendar-date';
import type { ReportContext } from './report-context';

const EMPLOYEE_DAYS_PER_PAGE = 16_000;

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUES = 30;

/** The requested range in consecutive parts, oldest first. */
export function listPageRanges({ request, users }: ReportContext): DateRange[] {
  const dayCount = Math.ceil(EMPLOYEE_DAYS_PER_PAGE / (users.length + 1));
  return splitRange(request, dayCount);
}

/** The queries that together find the report's documents of `collection` in `range`. */
export function listReportQueries<Document>(
  { scope, request, users }: ReportContext,
  collection: Query<Document>,
  dateField: 'date' | 'workDate',
  range: DateRange,
): Query<Document>[] {
  const query = collection
    .where('orgId', '==', scope.orgId)
    .where(dateField, '>=', range.startDate)
    .where(dateField, '<=', range.endDate);
  if (request.teamId === null && request.userId === null) {
    return [query];
  }
  const userIds = users.map(user => user.id);
  return Array.from(
    { length: Math.ceil(userIds.length / MAX_IN_VALUES) },
    (_, index) =>
      query.where(
        'userId',
        'in',
        userIds.slice(index * MAX_IN_VALUES, (index + 1) * MAX_IN_VALUES),
      ),
  );
}

export async function readGroups<Document>(
  queries: Query<Document>[],
  getGroupKey: (document: Document) => string,
): Promise<Map<string, Document[]>> {
  const groups = new Map<string, Document[]>();
  await Promise.all(
    queries.map(async query => {
      // The SDK types this object stream as one of strings.
      const snapshots = query.stream() as unknown as AsyncIterable<
        QueryDocumentSnapshot<Document>
      >;
      for await (const snapshot of snapshots) {
        const document = snapshot.data();
        const key = getGroupKey(document);
        const group = groups.get(key) ?? [];
        group.push(document);
        groups.set(key, group);
      }
    }),
  );
  return groups;
}
