import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  readVersions,
  storeVersions,
} from '../../../dev/fixtures/geofence-versions';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import {
  buildGeofence,
  buildGeofenceVersion,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { LIMITS } from '../../../domain/limits';
import { callFunction } from '../../../src/services/firebase/call-function';
import { getCollection } from '../platform/collections';
import { readMember } from '../platform/organisation-data';
import { readDocuments } from '../platform/read-documents';
import { deleteGeofence } from './delete-geofence';
import { isWithinIndexSize } from './geofence-index';

const NEW_GEOFENCE = { ...buildGeofence(), geofenceId: null };

let day: IngestionFixture;

beforeEach(async () => {
  day = await createIngestionFixture();
});
afterAll(closeConnections);

function readGeofences({ server, organisation } = day) {
  const geofences = getCollection(server.firestore, 'Geofence');
  return readDocuments({}, geofences.where('orgId', '==', organisation.id));
}

function readIndex() {
  return readVersions(day.server.firestore, day.organisation.id);
}

describe('as callables', () => {
  test('an admin creates, edits and deletes a geofence', async () => {
    const client = await signInClient(day.admin);
    const { geofenceId } = await callFunction(
      client,
      'saveGeofence',
      NEW_GEOFENCE,
    );
    await callFunction(client, 'saveGeofence', {
      ...NEW_GEOFENCE,
      geofenceId,
      name: '  North   yard ',
    });
    expect(await readGeofences()).toMatchObject([
      { id: geofenceId, name: 'North yard' },
    ]);

    await callFunction(client, 'deleteGeofence', { geofenceId });
    expect(await readGeofences()).toEqual([]);
  });

  test.each([
    ['name', undefined, 'nameRequired'],
    ['name', 'x'.repeat(LIMITS.nameLength + 1), 'nameTooLong'],
    ['radiusM', 49, 'radiusOutOfRange'],
    ['radiusM', 2_001, 'radiusOutOfRange'],
    ['lat', 91, 'coordinateInvalid'],
    ['lng', '1.4', 'coordinateInvalid'],
    ['autoClockIn', 'yes', 'invalidInput'],
    ['geofenceId', 'a/b', 'invalidInput'],
  ])('a bad %s is refused (case %#)', async (field, value, reason) => {
    const request = { ...NEW_GEOFENCE, [field]: value };

    await expect(
      callFunction(await signInClient(day.admin), 'saveGeofence', request),
    ).rejects.toMatchObject({ details: { reason, field } });
    expect(await readGeofences()).toEqual([]);
  });

  test.each([
    ['saveGeofence', NEW_GEOFENCE],
    ['deleteGeofence', { geofenceId: 'depot' }],
    ['markAlertsRead', {}],
  ] as const)('an employee cannot call %s', async (name, request) => {
    await expect(
      callFunction(await signInClient(day.employee), name, request),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('markAlertsRead moves the caller’s read marker to now', async () => {
    const startTime = Date.now();
    await callFunction(await signInClient(day.admin), 'markAlertsRead', {});

    const scope = {
      firestore: day.server.firestore,
      orgId: day.organisation.id,
    };
    const { alertsReadAt } = await readMember(scope, day.admin.id);
    expect(alertsReadAt).toBeGreaterThanOrEqual(startTime);
  });
});

test('the index keeps each version with the time in which it was valid', async () => {
  const geofenceId = await day.saveGeofence();
  day.clock.now = parseTime('12:00');
  await day.saveGeofence({ radiusM: 200 }, geofenceId);
  day.clock.now = parseTime('15:00');
  await deleteGeofence(day.server, day.admin, { geofenceId });

  expect(await readIndex()).toMatchObject([
    {
      radiusM: 100,
      validFrom: parseTime('08:00'),
      validTo: parseTime('12:00'),
    },
    {
      radiusM: 200,
      validFrom: parseTime('12:00'),
      validTo: parseTime('15:00'),
    },
  ]);
});

test('concurrent saves all reach the index', async () => {
  await Promise.all([day.saveGeofence(), day.saveGeofence()]);
  expect(await readIndex()).toHaveLength(2);
});

test('a geofence of another organisation can be neither edited nor deleted', async () => {
  const other = await createIngestionFixture();
  const geofenceId = await other.saveGeofence();
  const failure = { reason: 'geofenceNotFound' };

  await expect(
    day.saveGeofence({ name: 'Taken' }, geofenceId),
  ).rejects.toMatchObject(failure);
  await expect(
    deleteGeofence(day.server, day.admin, { geofenceId }),
  ).rejects.toMatchObject(failure);
  expect(await readGeofences(other)).toMatchObject([{ name: 'Depot' }]);
});

describe('limits', () => {
  test('the geofence after the limit is refused, even with the longest names', async () => {
    const versions = Array.from(
      { length: LIMITS.geofencesPerOrganisation - 1 },
      (_, index) =>
        buildGeofenceVersion({
          geofenceId: `site${index}`,
          name: '倉'.repeat(LIMITS.nameLength),
        }),
    );
    await storeVersions(day.server.firestore, day.organisation.id, versions);
    const geofenceId = await day.saveGeofence();

    await expect(day.saveGeofence()).rejects.toMatchObject({
      reason: 'geofenceLimitReached',
    });
    await expect(day.saveGeofence({ radiusM: 60 }, geofenceId)).resolves.toBe(
      geofenceId,
    );
  });

  test('a full history refuses an edit and still allows a deletion', async () => {
    const geofenceId = await day.saveGeofence();
    const versions = await readIndex();
    const oldVersions = Array.from({ length: 100 }, () =>
      buildGeofenceVersion({ validTo: 1 }),
    );
    while (isWithinIndexSize(versions)) {
      versions.push(...oldVersions);
    }
    await storeVersions(day.server.firestore, day.organisation.id, versions);

    await expect(day.saveGeofence({}, geofenceId)).rejects.toMatchObject({
      reason: 'geofenceHistoryFull',
    });
    await deleteGeofence(day.server, day.admin, { geofenceId });
    expect(await readGeofences()).toEqual([]);
  });
});
