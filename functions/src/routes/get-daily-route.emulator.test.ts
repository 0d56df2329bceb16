import { DocumentReference } from 'firebase-admin/firestore';
import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  EMULATOR_ADDRESSES,
  FUNCTIONS_REGION,
  PROJECT_ID,
} from '../../../dev/emulators/emulator-config';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import { createOrganisationFixture } from '../../../dev/fixtures/organisation-fixture';
import {
  buildPoints,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import type { User } from '../../../domain/schemas/user';
import { getCollection } from '../platform/collections';
import { readDocuments } from '../platform/read-documents';
import { getDailyRoute } from './get-daily-route';

let day: IngestionFixture;

beforeEach(async () => {
  day = await createIngestionFixture();
  await day.upload(buildPoints('09:00', [0, 1_000]));
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

/** Plain HTTP, so that the test sees the status code. */
async function requestRoute(caller: User | null, changes: object = {}) {
  const { host, functionsPort } = EMULATOR_ADDRESSES;
  const client = caller && (await signInClient(caller));
  const token = await client?.auth.currentUser?.getIdToken();
  return fetch(
    `http://${host}:${functionsPort}/${PROJECT_ID}/${FUNCTIONS_REGION}/getDailyRoute`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({
        data: { userId: day.employee.id, date: MONDAY, ...changes },
      }),
    },
  );
}

function readRouteViews() {
  const views = getCollection(day.server.firestore, 'RouteView');
  return readDocuments({}, views.where('userId', '==', day.employee.id));
}

test('acceptance check 9: an employee who asks for a colleague’s history gets HTTP 403', async () => {
  const response = await requestRoute(await day.addMember());

  expect(response.status).toBe(403);
  expect(await response.json()).not.toHaveProperty('result');
});

test('an admin of another organisation gets HTTP 403', async () => {
  const { admin } = await createOrganisationFixture();
  expect((await requestRoute(admin)).status).toBe(403);
});

test('a deactivated admin gets HTTP 403', async () => {
  const admin = await day.addMember({ role: 'admin', active: false });
  expect((await requestRoute(admin)).status).toBe(403);
});

test('a caller who is signed out gets HTTP 401', async () => {
  expect((await requestRoute(null)).status).toBe(401);
});

test.each([
  ['a missing date', { date: undefined }],
  ['an impossible date', { date: '2025-02-30' }],
  ['a path as userId', { userId: 'a/b' }],
])('%s gets HTTP 400', async (_, changes) => {
  expect((await requestRoute(day.admin, changes)).status).toBe(400);
});

test('the owner gets the route and leaves no RouteView', async () => {
  const response = await requestRoute(day.employee);

  expect(await response.json()).toHaveProperty(
    'result.route.distanceKm',
    expect.closeTo(1),
  );
  expect(await readRouteViews()).toEqual([]);
});

test('an admin gets the route and leaves a RouteView', async () => {
  const response = await requestRoute(day.admin);

  expect(await response.json()).toHaveProperty('result.route.date', MONDAY);
  expect(await readRouteViews()).toMatchObject([
    { viewerId: day.admin.id, viewerName: day.admin.name, date: MONDAY },
  ]);
});

test('an admin gets no route when the RouteView cannot be stored', async () => {
  jest
    .spyOn(DocumentReference.prototype, 'set')
    .mockRejectedValue(new Error('write failed'));
  const request = { userId: day.employee.id, date: MONDAY };

  await expect(getDailyRoute(day.server, day.admin, request)).rejects.toThrow(
    'write failed',
  );
});

test('a date without points has no route', async () => {
  expect(await day.readRoute('2025-03-04')).toBeNull();
});

test('a route is hidden as soon as its erasure has begun', async () => {
  const owner = { ...day.employee, erasedBefore: parseTime('10:00') };
  const request = { userId: owner.id, date: MONDAY };

  expect(await getDailyRoute(day.server, owner, request)).toEqual({
    route: null,
  });
});
