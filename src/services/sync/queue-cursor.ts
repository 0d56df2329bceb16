// Which sequence numbers of the point log are synced, pending or rejected.
import { z } from 'zod';
import { rejectionReasonSchema, type Rejection } from './rejection';

/** From `start` up to, and not including, `end`. Gaps do not count as points. */
const sequenceRangeSchema = z.object({
  start: z.int(),
  end: z.int(),
  pointCount: z.int(),
});
export type SequenceRange = z.output<typeof sequenceRangeSchema>;

export const queueCursorSchema = z.object({
  /** Synced points before this sequence number are purged. */
  oldest: z.int(),
  /** Points from this sequence number on have never been sent. */
  head: z.int(),
  /** Gaps from `head` on. */
  gapCount: z.int(),
  /** Unsynced points before `head`, oldest first. With a null `rejection` they are pending again. */
  heldRanges: z.array(
    sequenceRangeSchema.extend({
      rejection: rejectionReasonSchema.nullable(),
      /** The server's time of the latest rejection in the range. */
      rejectedAt: z.number(),
    }),
  ),
});
type QueueCursor = z.output<typeof queueCursorSchema>;
export type HeldRange = QueueCursor['heldRanges'][number];

export const INITIAL_CURSOR: QueueCursor = {
  oldest: 0,
  head: 0,
  gapCount: 0,
  heldRanges: [],
};

export function sumPointCounts(ranges: readonly SequenceRange[]): number {
  return ranges.reduce((total, range) => total + range.pointCount, 0);
}

/** Oldest first. The last one runs from `head` to `tail`, and may be empty. */
export function listPendingRanges(
  { head, gapCount, heldRanges }: QueueCursor,
  tail: number,
): SequenceRange[] {
  return [
    ...heldRanges.filter(range => range.rejection === null),
    { start: head, end: tail, pointCount: tail - head - gapCount },
  ];
}

export function isHeld({ heldRanges }: QueueCursor, sequence: number): boolean {
  return heldRanges.some(
    ({ start, end }) => start <= sequence && sequence < end,
  );
}

/** `taken` starts where a pending range starts, and is no longer pending. */
export function takeRange(
  cursor: QueueCursor,
  taken: SequenceRange,
): QueueCursor {
  if (taken.start === cursor.head) {
    const takenGapCount = taken.end - taken.start - taken.pointCount;
    const gapCount = Math.max(0, cursor.gapCount - takenGapCount);
    return { ...cursor, head: taken.end, gapCount };
  }
  const heldRanges = cursor.heldRanges
    .map(range =>
      range.start === taken.start
        ? {
            ...range,
            start: taken.end,
            pointCount: range.pointCount - taken.pointCount,
          }
        : range,
    )
    .filter(range => range.start < range.end);
  return { ...cursor, heldRanges };
}

/** Joins `rejected` to an adjacent range, so that a day of refusals stays one entry. */
export function holdRange(
  cursor: QueueCursor,
  rejected: SequenceRange,
  { reason, rejectedAt }: Rejection,
): QueueCursor {
  const adjacent = cursor.heldRanges.find(
    range => range.end === rejected.start && range.rejection === reason,
  );
  const held = {
    start: adjacent?.start ?? rejected.start,
    end: rejected.end,
    pointCount: (adjacent?.pointCount ?? 0) + rejected.pointCount,
    rejection: reason,
    rejectedAt,
  };
  const heldRanges = [
    ...cursor.heldRanges.filter(range => range !== adjacent),
    held,
  ].sort((first, second) => first.start - second.start);
  return { ...cursor, heldRanges };
}
