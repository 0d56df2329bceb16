import {
  buildStoredPoint,
  fillQueue,
} from '../../../dev/simulation/queue-fixture';
import { createStandInDevice } from '../../../dev/stand-ins/stand-in-device';
import { MONDAY } from '../../../dev/fixtures/point-builders';
import { openPointQueue, type PointQueue } from './point-queue';

function setUpQueue(pointCount: number) {
  const { device, controls } = createStandInDevice({ clock: 'manual' });
  const store = device.openStore('test');
  const openQueue = () =>
    openPointQueue({ store, crashReporter: device.crashReporter });
  const queue = openQueue();
  fillQueue(queue, pointCount);
  return { queue, openQueue, store, controls };
}

function readBatch(queue: PointQueue) {
  const batch = queue.readBatch(point => point.sessionId);
  if (batch === null) {
    throw new Error('The queue has no pending point');
  }
  return batch;
}

const getTs = (index: number) => buildStoredPoint(index).ts;

test('a batch is the oldest 500 points', () => {
  const { queue } = setUpQueue(501);

  const { points, hasBacklog } = readBatch(queue);

  expect([points.length, points[0].ts, hasBacklog]).toEqual([
    500,
    getTs(0),
    true,
  ]);
});

test('a batch ends where the next session starts', () => {
  const { queue } = setUpQueue(3);
  queue.append(buildStoredPoint(3, { sessionId: 'session2' }));

  expect(readBatch(queue).points).toHaveLength(3);
});

test('a point stays pending until its batch is marked', () => {
  const { queue, openQueue } = setUpQueue(3);

  readBatch(queue);

  expect(openQueue().getPendingCount()).toBe(3);
});

test('a point appended during an upload stays pending', () => {
  const { queue } = setUpQueue(3);
  const batch = readBatch(queue);

  queue.append(buildStoredPoint(3));
  queue.markSynced(batch);

  expect(readBatch(queue).points).toEqual([buildStoredPoint(3)]);
});

test('rejected points stay apart after a restart', () => {
  const { queue, openQueue } = setUpQueue(501);

  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(0),
  });

  const reopened = openQueue();
  expect(reopened.getRejectedCount()).toBe(500);
  expect(readBatch(reopened).points).toEqual([buildStoredPoint(500)]);
});

test('retried points come before newer ones', () => {
  const { queue } = setUpQueue(2);
  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(0),
  });
  queue.append(buildStoredPoint(2));

  queue.retryRejected();

  expect(readBatch(queue).points.map(point => point.ts)).toEqual([
    getTs(0),
    getTs(1),
  ]);
});

test('a purge removes synced points before the given time only', () => {
  const { queue } = setUpQueue(3);
  queue.markSynced(readBatch(queue));

  queue.purgeSynced(getTs(2));

  expect(queue.listPointsOf(MONDAY)).toEqual([buildStoredPoint(2)]);
});

test('a purge keeps pending and rejected points of any age', () => {
  const { queue } = setUpQueue(502);
  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(0),
  });

  queue.purgeSynced(Infinity);
  queue.retryRejected();

  expect(queue.getPendingCount()).toBe(502);
  expect(readBatch(queue).points).toHaveLength(500);
});

test('points that sync after the purge passed them leave storage', () => {
  const { queue, store } = setUpQueue(1);
  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(0),
  });
  queue.purgeSynced(Infinity);
  queue.retryRejected();

  queue.markSynced(readBatch(queue));

  expect(store.getString('point.0000000000')).toBeUndefined();
});

test('a removal updates the pending and rejected counts', () => {
  const { queue } = setUpQueue(504);
  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(0),
  });

  queue.removeWhere(({ ts }) => ts >= getTs(499) && ts <= getTs(500));

  expect([queue.getRejectedCount(), queue.getPendingCount()]).toEqual([499, 3]);
});

test('a batch read before a removal is not marked', () => {
  const { queue } = setUpQueue(3);
  const batch = readBatch(queue);

  queue.removeWhere(({ ts }) => ts === getTs(2));
  queue.markRejected(batch, { reason: 'forbidden', rejectedAt: getTs(0) });

  expect([queue.getRejectedCount(), queue.getPendingCount()]).toEqual([0, 2]);
});

test('purgeRejected removes rejected points before its time, and no pending one', () => {
  const { queue } = setUpQueue(3);
  queue.markRejected(readBatch(queue), {
    reason: 'forbidden',
    rejectedAt: getTs(9),
  });
  fillQueue(queue, 1);

  queue.purgeRejected(getTs(2));

  expect([queue.getRejectedCount(), queue.getPendingCount()]).toEqual([1, 1]);
});

test('a malformed point does not block the others', () => {
  const { queue, store } = setUpQueue(3);
  store.set('point.0000000001', '{"lat": 52.6184, ');

  const batch = readBatch(queue);
  queue.markSynced(batch);

  expect([batch.points.length, queue.getPendingCount()]).toEqual([2, 0]);
});

test('the report of a malformed point does not quote it', () => {
  const { queue, store, controls } = setUpQueue(2);
  store.set('point.0000000001', '{"lat": 52.6184, ');

  readBatch(queue);

  expect(controls.getState().crashReports).toEqual([
    {
      context: 'read tracking storage',
      message: 'Error: The stored value of key "point.0000000001" is malformed',
    },
  ]);
});

test('an append and a batch cost the same with 5,000 points queued as with 500', () => {
  const [shortQueueCounts, longQueueCounts] = [500, 5_000].map(pointCount => {
    const { queue, controls } = setUpQueue(pointCount);
    controls.resetStorageCounts();
    queue.append(buildStoredPoint(pointCount));
    queue.markSynced(readBatch(queue));
    return controls.getStorageCounts();
  });

  expect(longQueueCounts).toEqual(shortQueueCounts);
});
