import {
  closeConnections,
  connectServer,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  buildAccount,
  failAuthMethod,
} from '../../../dev/fixtures/membership-fixture';
import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings';
import { getCollection } from '../platform/collections';
import { readOrganisation, readSettings } from '../platform/organisation-data';
import { readRevision } from '../settings/revisions';
import { createOrganisation } from './create-organisation';

const HOURS = { workDays: [1, 2], workStart: '22:00', workEnd: '06:00' };
const server = connectServer();

afterAll(closeConnections);

function buildRequest() {
  return {
    ...buildAccount(),
    ...HOURS,
    organisationName: 'Brightwell',
    timeZone: 'Europe/Madrid',
  };
}

async function readUsers({ email }: { email: string }) {
  const users = getCollection(server.firestore, 'User');
  const { docs } = await users.where('email', '==', email).get();
  return docs.map(document => document.data());
}

async function signInForClaims(account: { email: string }) {
  const { auth } = await signInClient(account);
  return (await auth.currentUser?.getIdTokenResult())?.claims;
}

async function createInterruptedOrganisation() {
  const request = buildRequest();
  await expect(
    createOrganisation(failAuthMethod(server, 'setCustomUserClaims'), request),
  ).rejects.toThrow('interrupted');
  return request;
}

test('the founder signs in as the organisation’s admin', async () => {
  const request = buildRequest();

  await createOrganisation(server, request);

  const [founder] = await readUsers(request);
  expect(founder).toMatchObject({ role: 'admin', membershipPeriods: [] });
  expect(await signInForClaims(request)).toMatchObject({
    orgId: founder?.orgId,
    role: 'admin',
  });
});

test('the organisation starts with the chosen hours and the default settings', async () => {
  const request = buildRequest();

  await createOrganisation(server, request);

  const [founder] = await readUsers(request);
  const scope = { firestore: server.firestore, orgId: founder?.orgId ?? '' };
  const expected = { ...DEFAULT_SETTINGS, ...HOURS, consentVersion: 1 };
  expect(await readOrganisation(scope)).toMatchObject({
    name: 'Brightwell',
    timeZone: 'Europe/Madrid',
  });
  expect(await readSettings(scope)).toMatchObject(expected);
  expect(await readRevision(scope, '2999-01-01')).toMatchObject(expected);
});

test('a founder’s email cannot be used again', async () => {
  const request = buildRequest();
  await createOrganisation(server, request);

  await expect(createOrganisation(server, request)).rejects.toMatchObject({
    reason: 'emailInUse',
    field: 'email',
  });
});

test('an account that someone registered directly with Auth is not made an admin', async () => {
  const request = buildRequest();
  await server.auth.createUser({
    email: request.email,
    password: 'another-password',
  });

  await expect(createOrganisation(server, request)).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});

test('an interrupted creation finishes on retry', async () => {
  const request = await createInterruptedOrganisation();

  await createOrganisation(server, request);

  expect(await signInForClaims(request)).toMatchObject({ role: 'admin' });
  expect(await readUsers(request)).toHaveLength(1);
});

test('a retry with another password does not take the account over', async () => {
  const request = await createInterruptedOrganisation();

  await createOrganisation(server, {
    ...request,
    password: 'another-password',
  });

  expect(await signInForClaims(request)).toMatchObject({
    email: request.email,
  });
});

test('two concurrent requests create one organisation', async () => {
  const request = buildRequest();

  await Promise.allSettled([
    createOrganisation(server, request),
    createOrganisation(server, request),
  ]);

  expect(await readUsers(request)).toHaveLength(1);
});
