import { parseTime } from '../../../dev/fixtures/point-builders';
import {
  startPhone,
  startTrackingPhone,
} from '../../../dev/simulation/simulated-phone';

const SHARING_TITLE = 'Location sharing on for work';

describe('the toggle', () => {
  test('stays off without consent', async () => {
    const phone = await startTrackingPhone({ consent: null });

    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'consentRequired' },
      blocker: 'consent',
      isToggleOn: false,
    });
  });

  test.each([
    'foregroundLocation',
    'backgroundLocation',
    'preciseLocation',
    'locationServices',
    'notifications',
  ] as const)('stays off without %s', async permission => {
    const phone = await startTrackingPhone({
      permissions: { [permission]: false },
    });

    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'permissionMissing' },
      blocker: permission,
      isToggleOn: false,
    });
  });

  test('turns on while the battery is restricted', async () => {
    const phone = await startTrackingPhone({
      permissions: { batteryUnrestricted: false },
    });

    expect(phone.getSnapshot().state).toEqual({ kind: 'tracking' });
  });

  test('opens one session when it is turned on twice at once', async () => {
    const phone = await startPhone();

    await Promise.all([phone.setToggle(true), phone.setToggle(true)]);

    expect(phone.server.listSessions()).toHaveLength(1);
  });

  test('ends off when it is turned on and off without waiting', async () => {
    const phone = await startPhone();

    await Promise.all([phone.setToggle(true), phone.setToggle(false)]);

    expect(phone.getSnapshot().isToggleOn).toBe(false);
  });
});

describe('the notification', () => {
  test('shows whenever the watch runs', async () => {
    const phone = await startPhone();
    const titlesWhileWatching = new Set<string | undefined>();
    phone.controls.subscribe(({ watch, trackingNotification }) => {
      if (watch !== null) {
        titlesWhileWatching.add(trackingNotification?.title);
      }
    });

    await phone.setToggle(true);
    await phone.setToggle(false);

    expect([...titlesWhileWatching]).toEqual([SHARING_TITLE]);
  });

  test('prevents tracking when it cannot be shown', async () => {
    const phone = await startPhone();
    phone.controls.setNotificationFailing(true);

    await phone.setToggle(true);

    expect(phone.getSnapshot().blocker).toBe('notifications');
    expect(phone.controls.getState().watch).toBeNull();
    expect(phone.server.listSessions()).toEqual([]);
  });

  test('returns after it is swiped away', async () => {
    const phone = await startTrackingPhone();

    await phone.controls.dismissNotification();

    const { trackingNotification } = phone.controls.getState();
    expect(trackingNotification?.title).toBe(SHARING_TITLE);
  });

  test('ends the session with permissionLost when its channel is blocked', async () => {
    const phone = await startTrackingPhone();

    await phone.controls.blockNotifications();
    await phone.waitForIdle();

    expect(phone.controls.getState().watch).toBeNull();
    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'permissionLost' },
    ]);
  });

  test('has sent the end of the session when its Stop action settles', async () => {
    const phone = await startTrackingPhone({ isForeground: false });

    await phone.controls.pressNotificationAction('Stop');

    expect(phone.server.listSessions()).toMatchObject([{ endReason: 'user' }]);
  });

  test('follows the language', async () => {
    const phone = await startTrackingPhone();

    await phone.i18n.changeLanguage('es');
    await phone.waitForIdle();

    expect(phone.controls.getState().trackingNotification?.title).toBe(
      'Ubicación compartida para el trabajo',
    );
  });
});

describe('a permission lost during a session', () => {
  async function loseBackgroundLocation(isForeground = true) {
    const phone = await startTrackingPhone({ isForeground });
    await phone.emitFixAt('09:00');
    phone.controls.setTimersSuspended(true);
    phone.controls.setPermissions({ backgroundLocation: false });
    await phone.emitFixAt('09:02', 500);
    phone.controls.setTimersSuspended(false);
    return phone;
  }

  test('drops the next fix', async () => {
    const phone = await loseBackgroundLocation();

    expect(phone.server.listPoints()).toHaveLength(1);
  });

  test('ends the session and waits with the toggle on', async () => {
    const phone = await loseBackgroundLocation();

    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'permissionLost', endedAt: parseTime('09:02') },
    ]);
    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'waitingForPermission' },
      isToggleOn: true,
    });
  });

  test('is announced when the app is in the background', async () => {
    const phone = await loseBackgroundLocation(false);

    expect(phone.controls.getState().messages['tracking-stopped']).toEqual({
      title: 'Location sharing has stopped',
      body: 'A permission is missing. Open Dayrounds to fix it.',
    });
  });

  test('resumes within a minute of its return', async () => {
    const phone = await loseBackgroundLocation(false);

    phone.controls.setPermissions({ backgroundLocation: true });
    await phone.advanceTo('09:03');

    expect(phone.getSnapshot().state).toEqual({ kind: 'tracking' });
    expect(phone.controls.getState().messages).toEqual({});
  });

  test('keeps the service, without a watch, when only location services are off', async () => {
    const phone = await startTrackingPhone();

    phone.controls.setPermissions({ locationServices: false });
    await phone.tracking.refresh();

    expect(phone.controls.getState()).toMatchObject({
      watch: null,
      trackingNotification: { title: 'Location is turned off' },
    });
  });

  test('is assumed when the permission check fails', async () => {
    const phone = await startTrackingPhone();
    phone.device.permissionGateway.getReport = () =>
      Promise.reject(new Error('The native module is unavailable'));

    await phone.emitFixAt('09:00');

    expect(phone.controls.getState().watch).toBeNull();
  });
});

describe('a restart', () => {
  async function killAfterPoint(options = {}) {
    const phone = await startTrackingPhone(options);
    await phone.emitFixAt('09:10');
    phone.kill();
    return phone;
  }

  test('continues the session 15 minutes after the last point', async () => {
    const phone = await killAfterPoint();

    await phone.advanceTo('09:25');
    await phone.restart();

    expect(phone.server.listSessions()).toMatchObject([{ endedAt: null }]);
  });

  test('a second later, closes it at that point and opens another', async () => {
    const phone = await killAfterPoint();

    await phone.advanceTo('09:25:01');
    await phone.restart();

    expect(phone.server.listSessions()).toMatchObject([
      { endedAt: parseTime('09:10'), endReason: 'interrupted' },
      { startedAt: parseTime('09:25:01'), endedAt: null },
    ]);
  });

  test('tracks without a network', async () => {
    const phone = await killAfterPoint({ isOnline: false });

    await phone.restart();
    await phone.emitFixAt('09:11');

    expect(phone.getSnapshot().sync.pendingPointCount).toBe(2);
  });

  test('is Off with the reason when a permission was revoked', async () => {
    const phone = await killAfterPoint();
    phone.controls.setPermissions({ backgroundLocation: false });

    await phone.advanceTo('10:00');
    await phone.restart();

    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'permissionMissing' },
      isToggleOn: false,
    });
    expect(phone.server.listSessions()).toMatchObject([
      { endedAt: parseTime('09:10'), endReason: 'permissionLost' },
    ]);
  });

  test('tries again when the notification fails at first', async () => {
    const phone = await killAfterPoint();
    phone.controls.setNotificationFailing(true);
    await phone.restart();

    phone.controls.setNotificationFailing(false);
    await phone.advanceTo('09:11');

    expect(phone.getSnapshot().state).toEqual({ kind: 'tracking' });
  });

  test('is not requested of the system after the toggle is turned off', async () => {
    const phone = await startTrackingPhone();

    await phone.setToggle(false);

    expect(phone.controls.shouldRestartAfterKill()).toBe(false);
  });

  test('leaves storage of another format version untouched', async () => {
    const phone = await killAfterPoint();
    const store = phone.device.openStore('tracking-user1');
    store.set('formatVersion', '2');
    phone.controls.resetStorageCounts();

    await phone.restart();

    expect(phone.controls.getStorageCounts().writeCount).toBe(0);
    expect(phone.controls.getState().crashReports[0]?.message).toContain(
      'formatVersion 2; expected 1',
    );
  });
});
