import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getDocs, collection, query, where } from 'firebase/firestore/lite';
import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import {
  buildPoint,
  buildPoints,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { uploadBatch } from '../../../dev/fixtures/upload-batch';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import { getCollection } from '../platform/collections';
import { handleStatusWrite } from './handle-status-write';

jest.mock('firebase-functions/logger');

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});
afterAll(closeConnections);

async function connectPhone({ employee, addConsent }: IngestionFixture) {
  const firebase = await signInClient(employee);
  const consent = await addConsent(employee);
  return { firebase, user: employee, consent };
}

describe('through the rules and the deployed trigger', () => {
  test('acceptance check 8: entering an autoClockIn geofence clocks in and reaches the inbox', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence();
    await uploadBatch(
      await connectPhone(day),
      buildPoints('09:02', [0, 0]),
      MONDAY,
    );

    await waitUntil(async () => {
      expect(await day.readAttendance()).toMatchObject({
        clockIn: parseTime('09:02'),
        source: 'geofence',
      });
    });
    const { firestoreLite } = await signInClient(day.admin);
    const inbox = await getDocs(
      query(
        collection(firestoreLite, 'GeofenceEvent'),
        where('orgId', '==', day.organisation.id),
        where('isAlert', '==', true),
      ),
    );
    expect(inbox.docs.map(event => event.data())).toMatchObject([
      { type: 'enter', userName: 'Maya Okafor', geofenceName: 'Depot' },
    ]);
  });

  test('batches out of order give each event once and leave the marker at the newest point', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence();
    const phone = await connectPhone(day);
    const laterPoints = buildPoints('09:10', [500, 500]);
    await uploadBatch(phone, laterPoints, MONDAY);
    await waitUntil(async () =>
      expect(await day.readAttendance()).toBeDefined(),
    );
    await uploadBatch(
      phone,
      buildPoints('09:00', [500, 500, 0, 0]),
      MONDAY,
      laterPoints[1],
    );

    await waitUntil(async () => {
      expect(await day.readEvents()).toMatchObject([
        { type: 'enter', ts: parseTime('09:02') },
        { type: 'exit', ts: parseTime('09:10') },
      ]);
    });
    const statuses = getCollection(day.server.firestore, 'DeviceStatus');
    const status = (await statuses.doc(day.employee.id).get()).data();
    expect(status?.position?.ts).toBe(parseTime('09:11'));
  });
});

describe('retries', () => {
  let day: IngestionFixture;

  beforeAll(async () => {
    day = await createIngestionFixture();
    await day.storePoints([buildPoint('09:00', 0)]);
  });

  function handleWrite(changes: object, userId = day.employee.id) {
    const data = { ...day.buildUpload(), ...changes };
    return handleStatusWrite(day.server, day.pushSender, userId, data);
  }

  test.each([
    ['a missing field', { updatedAt: undefined }],
    ['a mistyped field', { workDate: 20250303 }],
    ['an impossible date', { workDate: '2025-02-30' }],
    ['an oversized id', { orgId: 'x'.repeat(5_000) }],
    ['another organisation', { orgId: 'otherOrganisation' }],
  ])(
    'a status with %s is logged, not retried, and changes nothing',
    async (_, changes) => {
      await handleWrite(changes);

      expect(logger.error).toHaveBeenCalledTimes(1);
      expect(await day.readAttendance()).toBeUndefined();
    },
  );

  test('a status of a user who does not exist is not retried', async () => {
    await expect(handleWrite({}, 'missingUser')).resolves.toBeUndefined();
  });

  test('a status without a work date needs no processing', async () => {
    await handleWrite({ workDate: null });

    expect(logger.error).not.toHaveBeenCalled();
    expect(await day.readAttendance()).toBeUndefined();
  });

  test('an unavailable database makes the platform retry', async () => {
    const error = Object.assign(new Error('unavailable'), {
      code: GrpcStatus.UNAVAILABLE,
    });
    jest.spyOn(day.server.firestore, 'runTransaction').mockRejectedValue(error);

    await expect(handleWrite({})).rejects.toBe(error);
  });
});
