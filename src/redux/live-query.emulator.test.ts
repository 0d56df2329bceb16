import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { closeConnections } from '../../dev/emulators/emulator-clients';
import { getEmulatorConfig } from '../../dev/emulators/emulator-config';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import {
  createOrganisationFixture,
  type OrganisationFixture,
} from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { createStandInDevice } from '../../dev/stand-ins/stand-in-device';
import { createCoreRuntime, type CoreRuntime } from '../runtime/core-runtime';
import { watchTeams } from '../services/data/organisation-sources';
import { baseApi, defineLiveQuery } from './base-api';

const { teams } = baseApi.injectEndpoints({
  endpoints: build => ({ teams: defineLiveQuery(build, watchTeams) }),
}).endpoints;

const recordError = jest.fn();

let fixture: OrganisationFixture;
let runtime: CoreRuntime;

beforeEach(async () => {
  fixture = await createOrganisationFixture();
  await fixture.addTeam('North');
  // In the background no profile listener runs, so a role change does not reset the store.
  const { device } = createStandInDevice({ isForeground: false });
  runtime = createCoreRuntime(
    { ...device, crashReporter: { recordError } },
    { ...getEmulatorConfig(inMemoryPersistence), appName: randomUUID() },
  );
  const { email } = fixture.admin;
  await runtime.session.waitForAuth();
  await runtime.session.signIn({ email, password: TEST_PASSWORD });
});

afterEach(() => runtime.dispose());
afterAll(closeConnections);

const subscribe = () => runtime.store.dispatch(teams.initiate());
const getResult = () => teams.select()(runtime.store.getState());

/** The rules refuse the query to an employee, which ends its listener. */
function setRole(role: string) {
  const { server, admin } = fixture;
  return server.firestore.doc(`User/${admin.id}`).update({ role });
}

function waitForTeams(...names: string[]) {
  return waitUntil(() =>
    expect(getResult()).toMatchObject({
      isSuccess: true,
      data: names.map(name => ({ name })),
    }),
  );
}

async function failRunningQuery() {
  await subscribe();
  await setRole('employee');
  await fixture.addTeam('South');
  await waitUntil(() => expect(getResult().isError).toBe(true));
}

test('a listener that fails gives the query its error', async () => {
  await failRunningQuery();

  expect(getResult().error).toEqual({ reason: 'forbidden' });
});

test('a failed query recovers by itself', async () => {
  await failRunningQuery();

  await setRole('admin');

  await waitForTeams('North', 'South');
});

test('a refetch after a failed first read gives a query that follows changes', async () => {
  await setRole('employee');
  const subscription = subscribe();
  expect((await subscription).isError).toBe(true);
  await setRole('admin');

  await subscription.refetch().unwrap();
  await fixture.addTeam('South');

  await waitForTeams('North', 'South');
});

test('a malformed document is reported and leaves the others', async () => {
  const { server, organisation } = fixture;
  await server.firestore
    .collection('Team')
    .add({ orgId: organisation.id, name: 1 });

  await subscribe();

  expect(getResult().data).toMatchObject([{ name: 'North' }]);
  expect(recordError).toHaveBeenCalledWith(
    expect.anything(),
    'parse Team document',
  );
});
