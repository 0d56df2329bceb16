import { parseTime } from '../../../dev/fixtures/point-builders';
import { fillQueue } from '../../../dev/simulation/queue-fixture';
import {
  startPhone,
  startTrackingPhone,
} from '../../../dev/simulation/simulated-phone';
import { LIMITS } from '../../../domain/limits';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { openUserStorage } from './user-storage';

test.each([
  ['from before the session', { ts: parseTime('09:59:59') }],
  ['stamped after the shift', { ts: parseTime('17:00') }],
  ['at 0,0', { lat: 0, lng: 0 }],
  ['with a latitude out of range', { lat: 91 }],
  ['with a longitude that is not a number', { lng: NaN }],
  ['with a negative accuracy', { accuracyM: -1 }],
])('a fix %s is dropped', async (_title, overrides) => {
  const phone = await startTrackingPhone({ startTime: parseTime('10:00') });

  await phone.emitFixAt('10:00', 0, overrides);

  expect(phone.getSnapshot().lastFix).toBeNull();
});

test('with battery -1 and speed -1 the point is kept, and both are unknown', async () => {
  const phone = await startTrackingPhone({
    battery: { percent: -1, isCharging: false },
  });

  await phone.emitFixAt('09:00', 0, { speedMps: -1 });

  expect(phone.server.listPoints()).toMatchObject([
    { battery: null, speedMps: null },
  ]);
  expect(phone.getSnapshot().battery).toBeNull();
});

test('a simulated fix is stored as mocked', async () => {
  const phone = await startTrackingPhone();

  await phone.emitFixAt('09:00', 0, { mocked: true });

  expect(phone.server.listPoints()).toMatchObject([{ mocked: true }]);
});

test('a fraction of a millisecond is dropped from ts', async () => {
  const phone = await startTrackingPhone();

  await phone.emitFixAt('09:00', 0, { ts: parseTime('09:00') + 0.75 });

  expect(phone.server.listPoints()).toMatchObject([{ ts: parseTime('09:00') }]);
});

describe('standing still', () => {
  async function standStill() {
    const phone = await startTrackingPhone();
    await phone.emitFixAt('09:00');
    await phone.emitFixAt('09:05', 20);
    return phone;
  }

  test('slows the watch to a fix every 5 minutes', async () => {
    const phone = await standStill();

    expect(phone.controls.getState().watch).toEqual({
      fixIntervalSec: 300,
      isStationary: true,
    });
  });

  test('ends with a move of over 50 m', async () => {
    const phone = await standStill();

    await phone.emitFixAt('09:10', 60);

    expect(phone.controls.getState().watch?.fixIntervalSec).toBe(15);
  });

  test('survives a restart', async () => {
    const phone = await standStill();

    await phone.restart();

    expect(phone.getSnapshot().state).toEqual({ kind: 'stationary' });
  });

  test('does not carry into the next session', async () => {
    const phone = await standStill();

    await phone.setToggle(false);
    await phone.setToggle(true);

    expect(phone.getSnapshot().state).toEqual({ kind: 'tracking' });
  });
});

describe('the route of the day', () => {
  test('comes from the points on the phone, also offline and after a restart', async () => {
    const phone = await startTrackingPhone({ isOnline: false });
    await phone.emitFixAt('09:00');
    await phone.emitFixAt('09:01', 1000);

    await phone.restart();

    expect(phone.getSnapshot().route?.distanceKm).toBeCloseTo(1);
  });

  test('has no line between two sessions', async () => {
    const phone = await startTrackingPhone({ startTime: parseTime('12:00') });
    await phone.emitFixAt('12:00');
    await phone.setToggle(false);
    await phone.setToggle(true);

    await phone.emitFixAt('13:00', 10_000);

    const { route } = phone.getSnapshot();
    expect([route?.sessions.length, route?.distanceKm]).toEqual([2, 0]);
  });

  test('costs no storage read for a fix', async () => {
    const phone = await startTrackingPhone({ isOnline: false });
    await phone.emitFixAt('09:00');
    phone.controls.resetStorageCounts();

    await phone.emitFixAt('09:01', 500);

    expect(phone.controls.getStorageCounts().readCount).toBe(0);
  });

  test('catches up when the app returns to the foreground', async () => {
    const phone = await startTrackingPhone();
    await phone.emitFixAt('09:00');
    phone.controls.setForeground(false);
    await phone.emitFixAt('09:01', 1000);
    expect(phone.getSnapshot().route?.distanceKm).toBe(0);

    phone.controls.setForeground(true);
    await phone.waitForIdle();

    expect(phone.getSnapshot().route?.distanceKm).toBeCloseTo(1);
  });
});

test.each([
  ['stays on the phone for 2 days', 2 * DAY_MS, true],
  ['is purged after 2 days', 2 * DAY_MS + HOUR_MS, false],
])('a synced point %s', async (_title, ageMs, isStored) => {
  const phone = await startTrackingPhone({ isForeground: false });
  await phone.emitFixAt('09:00');

  await phone.controls.advanceTime(ageMs);

  const store = phone.device.openStore('tracking-user1');
  expect(store.getString('point.0000000000') !== undefined).toBe(isStored);
});

test('a position older than 2 days is not sent again', async () => {
  const phone = await startTrackingPhone({ isForeground: false });
  await phone.emitFixAt('09:00');
  await phone.setToggle(false);
  phone.controls.setTime(parseTime('09:00') + 70 * DAY_MS);

  await phone.setToggle(true);

  expect(phone.server.statuses.get('user1')?.position).toBeNull();
});

test('a full queue stops recording and drops nothing', async () => {
  const phone = await startPhone({ isOnline: false, isForeground: false });
  phone.kill();
  const { queue } = openUserStorage(phone.device, phone.user.id);
  fillQueue(queue, LIMITS.unsyncedPoints - 1);
  await phone.restart();
  await phone.setToggle(true);

  await phone.emitFixAt('09:00');
  await phone.emitFixAt('09:01');

  expect(phone.getSnapshot()).toMatchObject({
    state: { kind: 'off', reason: 'queueFull' },
    sync: { isQueueFull: true, pendingPointCount: LIMITS.unsyncedPoints },
  });
  expect(phone.controls.getState().watch).toBeNull();
});
