import { SECOND_MS } from '../../domain/time/durations';
import type { StoredPoint } from '../../src/services/sync/point-log';
import type { PointQueue } from '../../src/services/sync/point-queue';
import { buildPoint, MONDAY, parseTime } from '../fixtures/point-builders';

/** Points are a second apart from 09:00 on `MONDAY`, and equal in size. */
export function buildStoredPoint(
  index: number,
  overrides: Partial<StoredPoint> = {},
): StoredPoint {
  return {
    ...buildPoint(parseTime('09:00') + index * SECOND_MS, 0),
    id: `point${String(index).padStart(15, '0')}`,
    consentId: 'user1_consent1',
    workDate: MONDAY,
    speedMps: null,
    battery: 80,
    stationary: false,
    ...overrides,
  };
}

export function fillQueue(
  queue: PointQueue,
  pointCount: number,
  overrides: Partial<StoredPoint> = {},
): void {
  for (let index = 0; index < pointCount; index += 1) {
    queue.append(buildStoredPoint(index, overrides));
  }
}
