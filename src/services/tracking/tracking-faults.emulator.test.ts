import { signInClient } from '../../../dev/emulators/emulator-clients';
import { ALL_HOURS } from '../../../dev/fixtures/document-builders';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import type { EmulatorPhone } from '../../../dev/simulation/emulator-phone';
import {
  closeTrackingFixtures,
  createTrackingFixture,
  recordPoints,
} from '../../../dev/simulation/tracking-fixture';
import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../domain/time/durations';
import { addHoliday } from '../../../functions/src/calendar/holidays';
import { addLeave } from '../../../functions/src/calendar/leave';
import { getCollection } from '../../../functions/src/platform/collections';
import { updateSettings } from '../../../functions/src/settings/update-settings';
import { callFunction } from '../firebase/call-function';
import { deleteLocationHistory } from '../session/erasure';
import { REQUEST_TIMEOUT_MS } from '../sync/request-runner';

afterEach(async () => {
  jest.restoreAllMocks();
  await closeTrackingFixtures();
});

/** The session is on the server, no request is in progress, and the points wait on the phone. */
async function queuePoints(phone: EmulatorPhone, pointCount: number) {
  await phone.tracking.setToggle(true);
  await waitUntil(() =>
    expect(phone.controls.getTimerDelays()).not.toContain(REQUEST_TIMEOUT_MS),
  );
  phone.controls.setOnline(false);
  await recordPoints(phone, pointCount);
}

async function startOfflinePhone(pointCount: number) {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({ isOnline: false });
  await phone.tracking.setToggle(true);
  await recordPoints(phone, pointCount);
  return { fixture, phone };
}

/** Moves the clock to the end of the first backoff, with the timers running. */
async function runFirstRetry({ controls }: EmulatorPhone) {
  controls.setTimersSuspended(false);
  await controls.advanceTime(5 * SECOND_MS);
}

function waitForBackoff({ controls }: EmulatorPhone) {
  return waitUntil(() =>
    expect(controls.getTimerDelays()).toContain(5 * SECOND_MS),
  );
}

describe('the network', () => {
  async function startProxiedPhone() {
    const fixture = await createTrackingFixture();
    const proxied = await fixture.startProxiedPhone();
    await queuePoints(proxied.phone, 20);
    return { fixture, ...proxied };
  }

  test.each([
    ['goes away during an upload', 'cutRequest', 0],
    ['cannot reach the server', 'badGateway', 0],
    ['loses the response to an upload', 'loseResponse', 20],
  ] as const)(
    '%s: each point is stored once',
    async (_title, fault, storedCount) => {
      const { fixture, phone, firestoreProxy } = await startProxiedPhone();
      firestoreProxy.setFault(fault);
      phone.controls.setOnline(true);
      await waitForBackoff(phone);
      expect(await fixture.readPoints()).toHaveLength(storedCount);

      firestoreProxy.setFault('none');
      await runFirstRetry(phone);
      await phone.waitForUploads();

      expect(await fixture.readPoints()).toHaveLength(20);
      expect(phone.getSnapshot().sync.rejection).toBeNull();
    },
  );

  test('fails: the request and its coordinates are not logged', async () => {
    const warn = jest.spyOn(console, 'warn');
    const { phone, firestoreProxy } = await startProxiedPhone();
    firestoreProxy.setFault('cutRequest');

    phone.controls.setOnline(true);
    await waitForBackoff(phone);

    expect(warn).not.toHaveBeenCalled();
  });

  test('hangs: the upload times out, and a retry stores the points', async () => {
    const { fixture, phone, firestoreProxy } = await startProxiedPhone();
    firestoreProxy.setFault('hang');
    phone.controls.setOnline(true);
    await waitUntil(() =>
      expect(firestoreProxy.getFaultCount()).toBeGreaterThan(0),
    );
    phone.controls.setTimersSuspended(false);
    await phone.controls.advanceTime(REQUEST_TIMEOUT_MS);

    firestoreProxy.setFault('none');
    await runFirstRetry(phone);
    await phone.waitForUploads();

    expect(await fixture.readPoints()).toHaveLength(20);
  });

  test('is gone when the token expires: tracking continues, and the points upload later', async () => {
    const { fixture, phone, authProxy } = await startProxiedPhone();
    const getRealTime = Date.now;
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealTime() + 2 * HOUR_MS);
    authProxy.setFault('badGateway');
    phone.controls.setOnline(true);
    await waitForBackoff(phone);
    expect(authProxy.getFaultCount()).toBeGreaterThan(0);

    authProxy.setFault('none');
    await runFirstRetry(phone);
    await phone.waitForUploads();
    jest.restoreAllMocks();

    expect(await fixture.readPoints()).toHaveLength(20);
    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'tracking' },
      sync: { rejection: null },
    });
  });
});

describe('while the phone is offline', () => {
  test('consent is withdrawn on it: 300 points are stored, and no position', async () => {
    const { fixture, phone } = await startOfflinePhone(300);
    await phone.tracking.withdrawConsent();

    phone.controls.setOnline(true);
    await phone.waitForUploads();

    expect(await fixture.readPoints()).toHaveLength(300);
    expect((await fixture.readStatus())?.position).toBeNull();
  });

  test('consent is withdrawn on another phone: only earlier points are stored', async () => {
    const { fixture, phone } = await startOfflinePhone(40);
    const otherPhone = await fixture.startPhone({
      startTime: fixture.getTime('09:05'),
    });
    await otherPhone.tracking.withdrawConsent();
    await otherPhone.waitForUploads();

    phone.controls.setOnline(true);
    await phone.waitForUploads();

    expect(await fixture.readPoints()).toHaveLength(21);
    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'consentWithdrawn' },
      sync: { rejection: null },
    });
  });

  test('the employee is deactivated: tracking stops, and nothing is stored', async () => {
    const { fixture, phone } = await startOfflinePhone(5);
    await callFunction(
      await signInClient(fixture.admin),
      'deactivateEmployee',
      {
        userId: fixture.employee.id,
      },
    );

    phone.controls.setOnline(true);

    await waitUntil(() => expect(phone.tracking.getValue()).toBeNull());
    await phone.tracking.refresh();
    expect(phone.controls.getState()).toMatchObject({
      watch: null,
      trackingNotification: null,
    });
    expect(await fixture.readPoints()).toEqual([]);
  });

  test('the employee is made an admin: the backlog counts, with no position', async () => {
    const { fixture, phone } = await startOfflinePhone(5);
    await callFunction(await signInClient(fixture.admin), 'setMemberRole', {
      userId: fixture.employee.id,
      role: 'admin',
    });
    await phone.session.refreshProfile();
    await phone.tracking.refresh();

    phone.controls.setOnline(true);

    await waitUntil(async () =>
      expect(await fixture.readAttendance()).toBeDefined(),
    );
    expect(await fixture.readPoints()).toHaveLength(5);
    expect((await fixture.readStatus())?.position).toBeNull();
  });

  test('the history is erased: a late upload does not bring it back', async () => {
    const { fixture, phone } = await startOfflinePhone(5);
    await callFunction(phone.firebase, 'deleteLocationHistory', {});

    phone.controls.setOnline(true);
    await phone.waitForUploads();

    expect(await fixture.readPoints()).toEqual([]);
    expect(phone.getSnapshot()).toMatchObject({
      lastFix: null,
      sync: { rejection: null },
    });
  });

  test('deleting the history fails, and tracking continues', async () => {
    const { phone } = await startOfflinePhone(1);

    await expect(deleteLocationHistory(phone)).rejects.toMatchObject({
      reason: 'offline',
    });

    expect(phone.getSnapshot().state.kind).toBe('tracking');
  });

  test('the hours change: the backlog counts under the hours of its own day', async () => {
    const { fixture, phone } = await startOfflinePhone(5);
    await callFunction(await signInClient(fixture.admin), 'updateSettings', {
      ...fixture.settings,
      workStart: '12:00',
    });

    phone.controls.setOnline(true);

    await waitUntil(async () =>
      expect(await fixture.readAttendance()).toMatchObject({
        clockIn: fixture.getTime('09:00'),
        clockOut: fixture.getTime('09:01'),
      }),
    );
  });
});

test('a denied backlog names the clock, and the next session uploads', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({
    startTime: fixture.getTime('09:00') + 3 * 365 * DAY_MS,
    isOnline: false,
  });
  await phone.tracking.setToggle(true);
  await recordPoints(phone, 120);
  await phone.tracking.setToggle(false);
  phone.controls.setTime(fixture.getTime('09:00'));
  await phone.tracking.setToggle(true);
  await recordPoints(phone, 2);

  phone.controls.setOnline(true);
  // The emulator reports the denial of a large batch as a network failure.
  await waitUntil(async () => {
    if (phone.controls.getTimerDelays().includes(5 * SECOND_MS)) {
      await runFirstRetry(phone);
    }
    expect(phone.getSnapshot().sync.pendingPointCount).toBe(0);
  });

  expect(phone.getSnapshot().sync.rejection).toEqual({
    pointCount: 120,
    recordCount: 1,
    reason: 'clockAhead',
  });
  expect(await fixture.readPoints()).toHaveLength(2);
});

test('hours that end during a shift pause a phone in the foreground', async () => {
  const fixture = await createTrackingFixture();
  const phone = await fixture.startPhone({
    startTime: fixture.getTime('15:00'),
    isForeground: true,
  });
  await phone.tracking.setToggle(true);

  await getCollection(fixture.server.firestore, 'Settings')
    .doc(fixture.organisation.id)
    .update({ workEnd: '14:00' });

  await waitUntil(async () =>
    expect(await fixture.readSessions()).toMatchObject([
      { endReason: 'workEnd' },
    ]),
  );
  expect(phone.controls.getState().watch).toBeNull();
});

describe('a phone in the background pauses within 15 minutes of', () => {
  async function startPolledPhone() {
    const fixture = await createTrackingFixture();
    const phone = await fixture.startPhone();
    await phone.tracking.setToggle(true);
    await phone.tracking.refreshAndSync();
    return { ...fixture, phone };
  }

  async function waitForPause(phone: EmulatorPhone, reason: string) {
    await phone.controls.advanceTime(15 * MINUTE_MS);
    await phone.tracking.refresh();
    await waitUntil(() =>
      expect(phone.getSnapshot().state).toMatchObject({
        kind: 'paused',
        reason,
      }),
    );
  }

  test('a new holiday, also when the settings are saved after it', async () => {
    const { server, admin, workDate, phone } = await startPolledPhone();

    await addHoliday(server, admin, { date: workDate, name: 'Snow day' });
    await updateSettings(server, admin, {
      ...DEFAULT_SETTINGS,
      workDays: ALL_HOURS.workDays,
      stationaryMin: 10,
    });

    await waitForPause(phone, 'holiday');
    expect(phone.controls.getState().watch).toBeNull();
  });

  test('new leave', async () => {
    const { server, admin, employee, workDate, phone } =
      await startPolledPhone();

    await addLeave(server, admin, {
      userId: employee.id,
      startDate: workDate,
      endDate: workDate,
      note: '',
    });

    await waitForPause(phone, 'leave');
    expect(phone.controls.getState().watch).toBeNull();
  });
});
