import {
  closeConnections,
  connectClient,
} from '../../../dev/emulators/emulator-clients';
import { TEST_PASSWORD } from '../../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import { createStandInDevice } from '../../../dev/stand-ins/stand-in-device';
import { createSessionService } from './auth-session';

const sessions = [];

afterEach(() => sessions.splice(0).forEach(session => session.dispose()));
afterAll(closeConnections);

function startSession(device, firebase = connectClient()) {
  const session = createSessionService({
    ...device,
    firebase,
    store: device.openStore('session'),
  });
  sessions.push(session);
  return session;
}

async function signInEmployee() {
  const fixture = await createOrganisationFixture();
  const employee = await fixture.addMember();
  const { device, controls } = createStandInDevice({ clock: 'manual' });
  const session = startSession(device);
  await session.waitForAuth();
  await session.signIn({ email: employee.email, password: TEST_PASSWORD });
  const updateDocument = (path, fields) =>
    fixture.server.firestore.doc(path).update(fields);
  return { employee, device, controls, session, updateDocument };
}

test('a settings change reaches the profile in the foreground', async () => {
  const { employee, session, updateDocument } = await signInEmployee();

  await updateDocument(`Settings/${employee.orgId}`, { intervalSec: 120 });

  await waitUntil(() =>
    expect(session.getValue().profile.settings.intervalSec).toBe(120),
  );
});

test('a deactivation ends the session and says why', async () => {
  const { employee, session, updateDocument } = await signInEmployee();

  await updateDocument(`User/${employee.id}`, { active: false });

  await waitUntil(() =>
    expect(session.getValue()).toMatchObject({
      status: 'signedOut',
      failure: { reason: 'accountDeactivated' },
    }),
  );
});

test('a refresh in the background finds a deactivation', async () => {
  const { employee, controls, session, updateDocument } =
    await signInEmployee();
  await controls.setForeground(false);
  await updateDocument(`User/${employee.id}`, { active: false });

  await expect(session.refreshProfile()).rejects.toMatchObject({
    reason: 'accountDeactivated',
  });
  expect(session.getValue().status).toBe('signedOut');
});

test('a refresh of the user and the settings keeps the rest of the profile', async () => {
  const { employee, controls, session, updateDocument } =
    await signInEmployee();
  await controls.setForeground(false);
  const { profile } = session.getValue();
  await updateDocument(`Settings/${employee.orgId}`, { intervalSec: 120 });

  await session.refreshProfile('userAndSettings');

  expect(session.getValue().profile).toEqual({
    ...profile,
    settings: { ...profile.settings, intervalSec: 120 },
  });
});

test('a restart has the stored profile before Auth resolves', async () => {
  const { employee, device } = await signInEmployee();

  expect(startSession(device).getValue().profile.user).toEqual(employee);
});

test('a stored profile ends when Auth resolves to no user', async () => {
  const { device } = await signInEmployee();

  const session = startSession(device);

  await waitUntil(() => expect(session.getValue().status).toBe('signedOut'));
});

test('signing out removes the stored profile', async () => {
  const { device, session } = await signInEmployee();

  await session.signOut();

  expect(startSession(device).getValue().status).toBe('restoring');
});
