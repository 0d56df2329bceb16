import {
  FieldPath,
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { CallableResponse } from '../../../domain/api/responses';
import { DomainError } from '../../../domain/errors';
import { getPointCollection } from '../ingestion/location-collections';
import { buildCsvFile } from './export-files';
import { POINT_TABLE } from './export-tables';

// A row has at most 450 bytes, so a page stays far below the 32 MB of a response.
export const POINTS_PER_PAGE = 20_000;

/** `{page number}:{seconds}:{nanoseconds}:{point id}`, naming the last point of the previous page. */
const CURSOR_PATTERN = /^(\d{1,6}):(\d{1,11}):(\d{1,9}):([A-Za-z0-9][\w-]*)$/;

interface PointCursor {
  pageNumber: number;
  ts: Timestamp;
  pointId: string;
}

export function parseCursor(cursor: string): PointCursor {
  const [, pageNumber, seconds, nanoseconds, pointId] =
    CURSOR_PATTERN.exec(cursor) ?? [];
  if (pointId === undefined) {
    throw new DomainError('invalidInput', 'cursor');
  }
  const ts = new Timestamp(Number(seconds), Number(nanoseconds));
  return { pageNumber: Number(pageNumber), ts, pointId };
}

function formatCursor(
  pageNumber: number,
  point: QueryDocumentSnapshot,
): string {
  const { seconds, nanoseconds } = point.get('ts') as Timestamp;
  return [pageNumber, seconds, nanoseconds, point.id].join(':');
}

interface PointPageRequest {
  userId: string;
  timeZone: string;
  cursor: PointCursor | null;
  pageSize: number;
}

export async function exportPointPage(
  firestore: Firestore,
  { userId, timeZone, cursor, pageSize }: PointPageRequest,
): Promise<CallableResponse<'exportPersonalData'>> {
  const query = getPointCollection(firestore, userId)
    .withConverter(null)
    .orderBy('ts')
    .orderBy(FieldPath.documentId())
    .limit(pageSize + 1);
  const { docs } = await (
    cursor ? query.startAfter(cursor.ts, cursor.pointId) : query
  ).get();

  const pageNumber = cursor?.pageNumber ?? 1;
  const points = docs.slice(0, pageSize);
  const lastPoint = docs.length > pageSize ? points.at(-1) : undefined;
  const fileName = `${POINT_TABLE.fileName}-${pageNumber}`;
  return {
    files: [buildCsvFile({ ...POINT_TABLE, fileName }, points, timeZone)],
    nextCursor: lastPoint ? formatCursor(pageNumber + 1, lastPoint) : null,
  };
}
