import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import { failAuthMethod } from '../../../dev/fixtures/membership-fixture';
import { createOrganisationFixture } from '../../../dev/fixtures/organisation-fixture';
import { buildPoints, parseTime } from '../../../dev/fixtures/point-builders';
import {
  createPrivacyFixture,
  type PrivacyFixture,
} from '../../../dev/fixtures/privacy-fixture';
import type { User } from '../../../domain/schemas/user';
import { callFunction } from '../../../src/services/firebase/call-function';
import { readMember, readOrganisation } from '../platform/organisation-data';
import type { Server } from '../platform/server';
import {
  deleteAccount,
  deleteLocationHistory,
  deleteOrganisation,
} from './deletion-requests';
import { resumeErasureJobs } from './erasure-jobs';

/** A coordinate, packed points, or the name of the geofence that the person visited. */
const POSITION_PATTERN = /"lat"|"points"|Depot/;
const KEPT_AFTER_ACCOUNT_DELETION = [
  'Attendance',
  'Consent',
  'Correction',
  'User',
];
const ORGANISATION_NAME = { organisationName: 'Brightwell Services' };

let fixture: PrivacyFixture;
let server: Server;
let employee: User;
let admin: User;

beforeEach(async () => {
  fixture = await createPrivacyFixture();
  ({ server, employee, admin } = fixture);
});

afterAll(closeConnections);

async function listCollectionsAboutEmployee(pattern = /./): Promise<string[]> {
  const jsonByCollection = await fixture.readDocumentsAbout(employee);
  return Object.entries(jsonByCollection)
    .filter(([, json]) => pattern.test(json))
    .map(([name]) => name)
    .sort();
}

function readUser({ id, orgId }: User): Promise<User> {
  return readMember({ firestore: server.firestore, orgId }, id);
}

async function countOrganisationDocuments(): Promise<number> {
  const collections = await server.firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection =>
      collection.where('orgId', '==', admin.orgId).get(),
    ),
  );
  const documents = snapshots.flatMap(snapshot => snapshot.docs);
  return documents.length + (await fixture.countPoints());
}

async function countAccounts(): Promise<number> {
  const { users } = await server.auth.getUsers([
    { uid: admin.id },
    { uid: employee.id },
  ]);
  return users.length;
}

async function interruptAndResume(
  erase: (failingServer: Server) => Promise<void>,
): Promise<void> {
  await expect(erase(failAuthMethod(server, 'deleteUser'))).rejects.toThrow(
    'interrupted',
  );
  fixture.clock.now = parseTime('09:45');
  await resumeErasureJobs(server);
}

describe('deleting the location history', () => {
  test('leaves no position of the person in any collection', async () => {
    expect(await listCollectionsAboutEmployee(POSITION_PATTERN)).toEqual([
      'DailyRoute',
      'DeviceStatus',
      'GeofenceEvent',
      'LocationPoint',
      'PushMessage',
      'Stop',
    ]);

    await callFunction(
      await signInClient(employee),
      'deleteLocationHistory',
      {},
    );

    expect(await listCollectionsAboutEmployee(POSITION_PATTERN)).toEqual([]);
  });

  test('leaves attendance as it is', async () => {
    const attendance = await fixture.readAttendance();

    await deleteLocationHistory(server, employee);

    expect(await fixture.readAttendance()).toEqual(attendance);
  });

  test('leaves other people’s history', async () => {
    const documents = await fixture.readDocumentsAbout(employee);

    await deleteLocationHistory(server, await fixture.addMember());

    expect(await fixture.readDocumentsAbout(employee)).toEqual(documents);
  });

  test('adds the rest of the day to the erased part’s figures', async () => {
    await deleteLocationHistory(server, employee);

    await fixture.upload(buildPoints('13:00', [2_000, 2_500]));

    expect(await fixture.readAttendance()).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('13:01'),
      distanceKm: expect.closeTo(1.5),
    });
  });

  test('includes points from a phone whose clock is ahead', async () => {
    await fixture.storePoints(buildPoints('11:00', [0]));

    await deleteLocationHistory(server, employee);

    expect(await fixture.countPoints()).toBe(0);
    expect((await readUser(employee)).erasedBefore).toBe(parseTime('11:00'));
  });
});

describe('deleting an account', () => {
  test('keeps only payroll and consent records', async () => {
    await callFunction(await signInClient(employee), 'deleteAccount', {});

    expect(await listCollectionsAboutEmployee()).toEqual(
      KEPT_AFTER_ACCOUNT_DELETION,
    );
  });

  test('ends the membership and the sign-in', async () => {
    await deleteAccount(server, employee);

    expect(await readUser(employee)).toMatchObject({
      active: false,
      deletedAt: parseTime('09:30'),
      membershipPeriods: [{ endDate: '2025-03-03' }],
    });
    await expect(signInClient(employee)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('withdraws its consent', async () => {
    await deleteAccount(server, employee);

    expect(await listCollectionsAboutEmployee(/"withdrawnAt":\{/)).toEqual([
      'Consent',
    ]);
  });

  test('is refused for the last admin', async () => {
    await expect(deleteAccount(server, admin)).rejects.toMatchObject({
      reason: 'lastAdmin',
    });
    expect(await countAccounts()).toBe(2);
  });

  test('is completed by the schedule after an interruption', async () => {
    await interruptAndResume(failingServer =>
      deleteAccount(failingServer, employee),
    );

    expect(await listCollectionsAboutEmployee()).toEqual(
      KEPT_AFTER_ACCOUNT_DELETION,
    );
    expect(await countAccounts()).toBe(1);
  });
});

describe('deleting an organisation', () => {
  test('removes every document and account', async () => {
    await deleteOrganisation(server, admin, ORGANISATION_NAME);

    expect(await countOrganisationDocuments()).toBe(0);
    expect(await countAccounts()).toBe(0);
  });

  test('leaves another organisation of the same name', async () => {
    const other = await createOrganisationFixture();

    await deleteOrganisation(server, admin, ORGANISATION_NAME);

    const scope = { firestore: server.firestore, orgId: other.admin.orgId };
    expect(await readOrganisation(scope)).toEqual(other.organisation);
    expect(await readUser(other.admin)).toEqual(other.admin);
  });

  test('is refused with another name', async () => {
    await expect(
      deleteOrganisation(server, admin, { organisationName: 'Brightwell' }),
    ).rejects.toMatchObject({ reason: 'organisationNameMismatch' });
    expect((await readUser(employee)).active).toBe(true);
  });

  test('is completed by the schedule after an interruption', async () => {
    await interruptAndResume(failingServer =>
      deleteOrganisation(failingServer, admin, ORGANISATION_NAME),
    );

    expect(await countOrganisationDocuments()).toBe(0);
    expect(await countAccounts()).toBe(0);
  });
});
