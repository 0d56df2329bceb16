import { LIMITS } from '../../../domain/limits';
import { openPointLog, type StoredPoint } from './point-log';
import {
  holdRange,
  INITIAL_CURSOR,
  isHeld,
  listPendingRanges,
  queueCursorSchema,
  sumPointCounts,
  takeRange,
  type HeldRange,
  type SequenceRange,
} from './queue-cursor';
import type { Rejection } from './rejection';
import { openStoredValue, type StorageDependencies } from './stored-value';

export interface PointBatch {
  points: [StoredPoint, ...StoredPoint[]];
  range: SequenceRange;
  /** True when more points were pending than fit in this batch. */
  hasBacklog: boolean;
  /** The queue's `getRemovalCount()` when the batch was read. */
  removalCount: number;
}

export type PointQueue = ReturnType<typeof openPointQueue>;

type PointPredicate = (point: StoredPoint) => boolean;

/** Appending a point and reading a batch cost the same at any queue length. */
export function openPointQueue(dependencies: StorageDependencies) {
  const log = openPointLog(dependencies);
  const cursor = openStoredValue(
    dependencies,
    'cursor',
    queueCursorSchema,
    INITIAL_CURSOR,
  );
  let removalCount = 0;

  const getPendingRanges = () => listPendingRanges(cursor.get(), log.getTail());
  const getPendingCount = () => sumPointCounts(getPendingRanges());
  const getRejectedRanges = () =>
    cursor.get().heldRanges.filter(range => range.rejection !== null);
  const getRejectedCount = () => sumPointCounts(getRejectedRanges());

  function readPrefix(
    { start, end: rangeEnd }: SequenceRange,
    getGroupKey: (point: StoredPoint) => string,
    maxPointCount: number,
  ) {
    const points: StoredPoint[] = [];
    let end = start;
    for (; end < rangeEnd && points.length < maxPointCount; end += 1) {
      const point = log.read(end);
      if (point === undefined) {
        continue;
      }
      if (getGroupKey(point) !== getGroupKey(points[0] ?? point)) {
        break;
      }
      points.push(point);
    }
    return { points, range: { start, end, pointCount: points.length } };
  }

  /** The oldest pending points that share a group key. They stay pending until marked. */
  function readBatch(
    getGroupKey: (point: StoredPoint) => string,
    maxPointCount: number = LIMITS.pointsPerBatch,
  ): PointBatch | null {
    const pendingRange = getPendingRanges().find(
      ({ start, end }) => start < end,
    );
    if (pendingRange === undefined) {
      return null;
    }
    const { points, range } = readPrefix(
      pendingRange,
      getGroupKey,
      maxPointCount,
    );
    const [firstPoint, ...otherPoints] = points;
    if (firstPoint === undefined) {
      cursor.update(takeRange(cursor.get(), range));
      return readBatch(getGroupKey, maxPointCount);
    }
    return {
      points: [firstPoint, ...otherPoints],
      range,
      hasBacklog: getPendingCount() > points.length,
      removalCount,
    };
  }

  /** A removal changes the counts, so a batch read before it is read and sent again. */
  function isCurrent(batch: PointBatch): boolean {
    return batch.removalCount === removalCount;
  }

  /** Returns the number of points that remain from `start` to `end`. */
  function removeInRange(
    { start, end }: Omit<SequenceRange, 'pointCount'>,
    shouldRemove: PointPredicate,
  ): number {
    let remainingCount = 0;
    for (let sequence = start; sequence < end; sequence += 1) {
      const point = log.read(sequence);
      if (point === undefined || shouldRemove(point)) {
        log.remove(sequence);
      } else {
        remainingCount += 1;
      }
    }
    return remainingCount;
  }

  /** Returns the held ranges that still have points. */
  function removeInHeldRanges(
    shouldRemove: (point: StoredPoint, range: HeldRange) => boolean,
  ): HeldRange[] {
    return cursor
      .get()
      .heldRanges.map(range => ({
        ...range,
        pointCount: removeInRange(range, point => shouldRemove(point, range)),
      }))
      .filter(range => range.pointCount > 0);
  }

  /** Removes matching points, whether synced, pending or rejected. It reads every point. */
  function removeWhere(shouldRemove: PointPredicate): void {
    const { oldest, head } = cursor.get();
    const unsentRange = { start: head, end: log.getTail() };
    removeInRange({ start: oldest, end: head }, shouldRemove);
    const unsentCount = removeInRange(unsentRange, shouldRemove);
    cursor.update({
      gapCount: unsentRange.end - head - unsentCount,
      heldRanges: removeInHeldRanges(shouldRemove),
    });
    removalCount += 1;
    dependencies.store.trim();
  }

  /** Removes synced points, oldest first, up to the first with `ts` at or after `time`. */
  function purgeSynced(time: number): void {
    const { oldest, head } = cursor.get();
    let sequence = oldest;
    for (; sequence < head; sequence += 1) {
      if (isHeld(cursor.get(), sequence)) {
        continue;
      }
      if ((log.read(sequence)?.ts ?? -Infinity) >= time) {
        break;
      }
      log.remove(sequence);
    }
    if (sequence > oldest) {
      cursor.update({ oldest: sequence });
      dependencies.store.trim();
    }
  }

  /** Removes rejected points from before `time`. A clock that was ahead makes `ts` too late, hence `rejectedAt`. */
  function purgeRejected(time: number): void {
    cursor.update({
      heldRanges: removeInHeldRanges(
        ({ ts }, { rejection, rejectedAt }) =>
          rejection !== null && Math.min(ts, rejectedAt) < time,
      ),
    });
    dependencies.store.trim();
  }

  /** In the order of recording. It reads no further back than the previous work date. */
  function listPointsOf(workDate: string): StoredPoint[] {
    const points: StoredPoint[] = [];
    const { oldest } = cursor.get();
    for (let sequence = log.getTail() - 1; sequence >= oldest; sequence -= 1) {
      const point = log.read(sequence);
      if (point !== undefined && point.workDate < workDate) {
        break;
      }
      if (point?.workDate === workDate) {
        points.push(point);
      }
    }
    return points.reverse();
  }

  return {
    append: log.append,
    readBatch,
    removeWhere,
    purgeSynced,
    purgeRejected,
    listPointsOf,
    getPendingCount,
    getRejectedCount,
    getRejection: () => getRejectedRanges().at(-1)?.rejection ?? null,
    getRemovalCount: () => removalCount,
    isFull: () =>
      getPendingCount() + getRejectedCount() >= LIMITS.unsyncedPoints,

    markSynced(batch: PointBatch): void {
      if (isCurrent(batch)) {
        const { start, end } = batch.range;
        cursor.update(takeRange(cursor.get(), batch.range));
        // The purge passed over these points while they were held.
        removeInRange(
          { start, end: Math.min(end, cursor.get().oldest) },
          () => true,
        );
      }
    },

    markRejected(batch: PointBatch, rejection: Rejection): void {
      if (isCurrent(batch)) {
        const remaining = takeRange(cursor.get(), batch.range);
        cursor.update(holdRange(remaining, batch.range, rejection));
      }
    },

    retryRejected(): void {
      const { heldRanges } = cursor.get();
      cursor.update({
        heldRanges: heldRanges.map(range => ({ ...range, rejection: null })),
      });
    },
  };
}
