import { getPositionNorth } from '../../../dev/fixtures/point-builders';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import {
  closeTrackingFixtures,
  createTrackingFixture,
  recordPoints,
} from '../../../dev/simulation/tracking-fixture';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';

const SHARING_TITLE = 'Location sharing on for work';

afterEach(closeTrackingFixtures);

test('acceptance check 4: the toggle shows the notification, and Tracking with the battery level', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({ isForeground: true });

  await phone.tracking.setToggle(true);
  await recordPoints(phone, 1);

  expect(phone.controls.getState().trackingNotification?.title).toBe(
    SHARING_TITLE,
  );
  expect(phone.getSnapshot()).toMatchObject({
    state: { kind: 'tracking' },
    battery: { percent: 78 },
  });
  await waitUntil(async () =>
    expect(await fixture.readStatus()).toMatchObject({
      state: 'tracking',
      battery: 78,
      position: getPositionNorth(0),
    }),
  );
});

test('acceptance check 5: toggling off ends the notification, the session and the points', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone();
  await phone.tracking.setToggle(true);
  await recordPoints(phone, 3);

  await phone.tracking.setToggle(false);
  await recordPoints(phone, 3);
  await phone.waitForUploads();

  expect(phone.controls.getState().trackingNotification).toBeNull();
  expect(await fixture.readSessions()).toMatchObject([{ endReason: 'user' }]);
  expect(await fixture.readPoints()).toHaveLength(3);
});

test('acceptance check 6: a 1 km walk offline uploads on reconnection, and the admin sees the route', async () => {
  const fixture = await createTrackingFixture();
  const readRoute = await fixture.connectRouteReader();
  const phone = await fixture.startPhone({ isOnline: false });
  await phone.tracking.setToggle(true);
  phone.controls.followPath([getPositionNorth(0), getPositionNorth(1000)], 1.4);
  await phone.controls.advanceTime(13 * MINUTE_MS);
  expect(phone.getSnapshot().sync.pendingPointCount).toBeGreaterThan(10);

  phone.controls.setOnline(true);
  await phone.waitForUploads();

  await waitUntil(async () =>
    expect((await readRoute())?.distanceKm).toBeCloseTo(1),
  );
});

test('acceptance check 7: standing still gives Stationary, a stationary marker and a stop', async () => {
  const fixture = await createTrackingFixture();
  const readRoute = await fixture.connectRouteReader();
  const phone = await fixture.startPhone({ position: getPositionNorth(0) });
  await phone.tracking.setToggle(true);

  await phone.controls.advanceTime(5 * MINUTE_MS);

  expect(phone.getSnapshot().state).toEqual({ kind: 'stationary' });
  await waitUntil(async () => {
    expect((await fixture.readStatus())?.state).toBe('stationary');
    expect((await readRoute())?.stops).toMatchObject([
      { start: fixture.getTime('09:00'), end: fixture.getTime('09:05') },
    ]);
  });
});

test('acceptance check 12: after a kill, tracking and the notification return in the same session', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({ isOnline: false });
  await phone.tracking.setToggle(true);
  await recordPoints(phone, 3);

  phone.kill();
  expect(phone.controls.shouldRestartAfterKill()).toBe(true);
  await phone.controls.advanceTime(2 * MINUTE_MS);
  await phone.startAgain();
  await recordPoints(phone, 2);
  phone.controls.setOnline(true);
  await phone.waitForUploads();

  expect(phone.controls.getState().trackingNotification?.title).toBe(
    SHARING_TITLE,
  );
  expect(await fixture.readSessions()).toMatchObject([{ endedAt: null }]);
  expect(await fixture.readPoints()).toHaveLength(5);
});

test('withdrawing offline and agreeing again pass the rules', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({ isOnline: false });
  await phone.tracking.withdrawConsent();
  phone.controls.setOnline(true);
  await phone.waitForUploads();

  await phone.tracking.giveConsent();

  expect((await fixture.readConsent())?.withdrawnAt).toBe(
    fixture.getTime('09:00'),
  );
  expect(phone.getSnapshot().consentStatus).toBe('given');
});

test('time clocked by hand offline, less a shortened break, becomes attendance', async () => {
  const fixture = await createTrackingFixture();
  const { tracking, controls } = await fixture.startPhone({ isOnline: false });
  await tracking.clockIn();
  await controls.advanceTo(fixture.getTime('12:00'));
  await tracking.startBreak(60);
  controls.setOnline(true);
  await controls.advanceTo(fixture.getTime('12:30'));
  await tracking.endSuspension();
  await controls.advanceTo(fixture.getTime('15:00'));

  await tracking.clockOut();

  await waitUntil(async () =>
    expect(await fixture.readAttendance()).toMatchObject({
      source: 'manual',
      status: 'present',
      workedMs: 5.5 * HOUR_MS,
    }),
  );
});
