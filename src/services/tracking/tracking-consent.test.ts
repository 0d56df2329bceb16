import { buildUser } from '../../../dev/fixtures/document-builders';
import { MONDAY, parseTime } from '../../../dev/fixtures/point-builders';
import {
  startPhone,
  startTrackingPhone,
  type SimulatedPhone,
} from '../../../dev/simulation/simulated-phone';
import { MINUTE_MS } from '../../../domain/time/durations';
import { openUserStorage } from './user-storage';

/** One point a minute from 09:00, none of them uploaded. */
async function recordOffline(pointCount: number) {
  const phone = await startTrackingPhone({ isOnline: false });
  for (let index = 0; index < pointCount; index += 1) {
    await phone.emitFixAt(parseTime('09:00') + index * MINUTE_MS, index * 100);
  }
  return phone;
}

function signIn(phone: SimulatedPhone, userId: string) {
  const profile = phone.server.readProfile(userId);
  return phone.setSession({ status: 'signedIn', profile });
}

function countStoredPoints({ device, user }: SimulatedPhone): number {
  return openUserStorage(device, user.id).queue.listPointsOf(MONDAY).length;
}

describe('giving consent', () => {
  test('removes the blocker and leaves the toggle off', async () => {
    const phone = await startPhone({ consent: null });

    await phone.tracking.giveConsent();

    expect(phone.getSnapshot()).toMatchObject({
      consentStatus: 'given',
      blocker: null,
      isToggleOn: false,
    });
  });

  test('needs a network', async () => {
    const phone = await startPhone({ consent: null, isOnline: false });

    await expect(phone.tracking.giveConsent()).rejects.toMatchObject({
      reason: 'offline',
    });
  });

  test('fails when the terms changed after they were read', async () => {
    const phone = await startPhone({ consent: null });
    phone.server.updateSettings({ consentVersion: 2 });

    await expect(phone.tracking.giveConsent()).rejects.toMatchObject({
      reason: 'consentOutdated',
    });
  });

  test('again after a lost response stores one consent', async () => {
    const phone = await startPhone({ consent: null });
    phone.link.setFault('responseLost');
    await expect(phone.tracking.giveConsent()).rejects.toThrow();

    phone.link.setFault('none');
    await phone.tracking.giveConsent();

    expect(phone.server.data.consents.size).toBe(1);
  });

  test('after a withdrawal creates a new record', async () => {
    const phone = await startPhone();
    await phone.tracking.withdrawConsent();

    await phone.tracking.giveConsent();

    expect([...phone.server.data.consents.values()]).toMatchObject([
      { withdrawnAt: parseTime('09:00') },
      { withdrawnAt: null },
    ]);
  });
});

describe('a withdrawal', () => {
  test('stops tracking offline, and holds after a restart', async () => {
    const phone = await recordOffline(1);

    await phone.tracking.withdrawConsent();
    await phone.restart();
    await phone.setToggle(true);

    expect(phone.getSnapshot().state).toEqual({
      kind: 'off',
      reason: 'consentWithdrawn',
    });
  });

  test('lets 300 earlier points upload, with no position on the live map', async () => {
    const phone = await recordOffline(300);

    await phone.tracking.withdrawConsent();
    await phone.setOnline(true);

    expect(phone.server.listPoints()).toHaveLength(300);
    expect(phone.server.statuses.get('user1')?.position).toBeNull();
  });

  test('is sent before the session and the points', async () => {
    const phone = await recordOffline(1);
    const writeRecord = jest.spyOn(phone.server, 'writeRecord');

    await phone.tracking.withdrawConsent();
    await phone.setOnline(true);

    expect(writeRecord.mock.calls.map(([, record]) => record)).toMatchObject([
      { collection: 'Consent' },
      { document: { endReason: 'consentWithdrawn' } },
    ]);
    expect(phone.link.requests.at(-1)?.kind).toBe('batch');
  });

  test('clears the position while the toggle is off', async () => {
    const phone = await recordOffline(1);
    await phone.setOnline(true);
    await phone.setToggle(false);

    await phone.tracking.withdrawConsent();
    await phone.waitForIdle();

    expect(phone.server.statuses.get('user1')?.position).toBeNull();
  });

  test('made elsewhere deletes later points and uploads the rest', async () => {
    const phone = await recordOffline(5);
    phone.server.withdrawConsent('user1', parseTime('09:02:30'));

    await phone.setOnline(true);

    expect(phone.server.listPoints()).toHaveLength(3);
    expect(countStoredPoints(phone)).toBe(3);
    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'consentWithdrawn' },
      sync: { pendingPointCount: 0, rejection: null },
    });
  });

  test('made elsewhere applies although consent was given again since', async () => {
    const phone = await recordOffline(5);
    phone.server.withdrawConsent('user1', parseTime('09:02:30'));
    const otherPhone = await startPhone({
      server: phone.server,
      startTime: parseTime('09:04'),
    });
    await otherPhone.tracking.giveConsent();

    await phone.setOnline(true);

    expect(phone.server.listPoints()).toHaveLength(3);
    expect(phone.getSnapshot().sync.rejection).toBeNull();
  });

  test('on two phones keeps the earlier time', async () => {
    const phone = await recordOffline(5);
    phone.server.withdrawConsent('user1', parseTime('09:02:30'));

    await phone.tracking.withdrawConsent();
    await phone.setOnline(true);

    expect(phone.getSnapshot()).toMatchObject({
      consent: { withdrawnAt: parseTime('09:02:30') },
      sync: { pendingRecordCount: 0, rejection: null },
    });
  });
});

test.each([
  ['consentVersion', { consentVersion: 2 }, {}],
  ['hoursVersion', {}, { hoursVersion: 1 }],
])(
  'a raised %s ends the session and asks again',
  async (_name, settings, user) => {
    const phone = await startTrackingPhone();
    phone.server.updateSettings(settings);
    phone.server.updateUser('user1', user);

    await phone.receiveProfile();

    expect(phone.getSnapshot()).toMatchObject({
      state: { kind: 'off', reason: 'consentOutdated' },
      isToggleOn: false,
    });
    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'consentWithdrawn' },
    ]);
  },
);

describe('erasure', () => {
  test('erasedBefore drops the points up to it', async () => {
    const phone = await recordOffline(5);
    phone.server.updateUser('user1', { erasedBefore: parseTime('09:02') });

    await phone.setOnline(true);

    expect(phone.server.listPoints()).toHaveLength(2);
    expect(phone.getSnapshot().route?.sessions[0]).toHaveLength(2);
  });

  test('eraseLocalHistory leaves no position on the phone', async () => {
    const phone = await recordOffline(3);

    await phone.tracking.eraseLocalHistory();

    expect(countStoredPoints(phone)).toBe(0);
    expect(phone.getSnapshot()).toMatchObject({
      isToggleOn: false,
      route: null,
      lastFix: null,
      sync: { pendingPointCount: 0 },
    });
  });

  test('eraseLocalHistory works after the session has ended', async () => {
    const phone = await recordOffline(3);
    await phone.setSession({ status: 'signedOut', failure: null });

    await phone.tracking.eraseLocalHistory();

    expect(countStoredPoints(phone)).toBe(0);
  });
});

describe('the end of access', () => {
  async function signOutOffline() {
    const phone = await recordOffline(3);
    await phone.tracking.prepareSignOut();
    await phone.setSession({ status: 'signedOut', failure: null });
    await phone.setOnline(true);
    return phone;
  }

  test('the next user of the phone has no pending points', async () => {
    const phone = await signOutOffline();
    phone.server.data.users.set('user2', buildUser({ id: 'user2' }));

    await signIn(phone, 'user2');

    expect(phone.getSnapshot().sync.pendingPointCount).toBe(0);
    expect(phone.server.listPoints()).toEqual([]);
  });

  test('queued points upload when their owner returns', async () => {
    const phone = await signOutOffline();

    await signIn(phone, 'user1');

    expect(phone.server.listPoints()).toHaveLength(3);
    expect(phone.server.listSessions()).toMatchObject([{ endReason: 'user' }]);
    expect(phone.getSnapshot().isToggleOn).toBe(false);
  });

  test('signing out removes synced points from the phone', async () => {
    const phone = await recordOffline(3);
    await phone.setOnline(true);

    await phone.setSession({ status: 'signedOut', failure: null });

    expect(countStoredPoints(phone)).toBe(0);
  });

  test('a deactivation stops an offline phone when it reconnects', async () => {
    const phone = await recordOffline(3);
    phone.server.updateUser('user1', { active: false });

    await phone.setOnline(true);

    expect(phone.tracking.getValue()).toBeNull();
    expect(phone.controls.getState()).toMatchObject({
      watch: null,
      trackingNotification: null,
      resumePolicy: { isToggleOn: false },
    });
  });

  test('after a reactivation the queue uploads, with the toggle off', async () => {
    const phone = await recordOffline(3);
    phone.server.updateUser('user1', { active: false });
    await phone.setOnline(true);

    phone.server.updateUser('user1', { active: true });
    await signIn(phone, 'user1');

    expect(phone.server.listPoints()).toHaveLength(3);
    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'permissionLost' },
    ]);
    expect(phone.getSnapshot().isToggleOn).toBe(false);
  });

  test('becoming an admin stops tracking', async () => {
    const phone = await startTrackingPhone();
    phone.server.updateUser('user1', { role: 'admin' });

    await phone.receiveProfile();

    expect(phone.tracking.getValue()).toBeNull();
    expect(phone.controls.getState().watch).toBeNull();
  });

  async function promoteOffline() {
    const phone = await recordOffline(3);
    phone.server.updateUser('user1', { role: 'admin' });
    await signIn(phone, 'user1');
    return phone;
  }

  test('a new admin uploads what they recorded as an employee', async () => {
    const phone = await promoteOffline();

    await phone.restart();
    await phone.setOnline(true);

    expect(phone.server.listPoints()).toHaveLength(3);
    expect(phone.server.listSessions()).toMatchObject([
      { endReason: 'permissionLost' },
    ]);
  });

  test('that upload leaves no position on the live map or the phone', async () => {
    const phone = await promoteOffline();

    await phone.setOnline(true);

    expect(phone.server.statuses.get('user1')?.position).toBeNull();
    expect(countStoredPoints(phone)).toBe(0);
  });
});
