import * as logger from 'firebase-functions/logger';
import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import { buildPoints, parseTime } from '../../../dev/fixtures/point-builders';
import { callFunction } from '../../../src/services/firebase/call-function';
import { processUpload } from '../ingestion/process-upload';
import { getCollection } from '../platform/collections';
import { readDocuments } from '../platform/read-documents';
import { createFirestorePushSender } from './firestore-push-sender';

jest.mock('firebase-functions/logger');

const VISIT = buildPoints('09:00', [0, 0, 500, 500]);

afterAll(closeConnections);

function readMessages({ server, organisation }: IngestionFixture) {
  const messages = getCollection(server.firestore, 'PushMessage');
  return readDocuments({}, messages.where('orgId', '==', organisation.id));
}

test('an alert goes to each active admin, in the local time', async () => {
  const day = await createIngestionFixture({
    organisation: { timeZone: 'Europe/Madrid' },
  });
  const secondAdmin = await day.addMember({ role: 'admin' });
  await day.addMember({ role: 'admin', active: false });
  await day.saveGeofence();
  await day.upload(buildPoints('09:00', [0, 0]));

  const text = { title: 'Maya Okafor arrived at Depot', body: 'At 10:00' };
  expect(new Set(day.pushSender.messages)).toEqual(
    new Set(
      [day.admin, secondAdmin].map(({ id }) => ({ userId: id, ...text })),
    ),
  );
});

test('an event whose switch is off is stored without an alert', async () => {
  const day = await createIngestionFixture();
  await day.saveGeofence({ alertEnter: false });
  await day.upload(VISIT);

  expect(await day.readEvents()).toMatchObject([
    { isAlert: false },
    { isAlert: true },
  ]);
  expect(day.pushSender.messages).toMatchObject([
    { title: 'Maya Okafor left Depot' },
  ]);
});

test('an event more than an hour old sends no push', async () => {
  const day = await createIngestionFixture();
  await day.saveGeofence();
  day.clock.now = parseTime('10:02');
  await day.upload(VISIT);

  expect(day.pushSender.messages).toMatchObject([{ body: 'At 09:02' }]);
});

test('concurrent triggers send each alert once', async () => {
  const day = await createIngestionFixture();
  await day.saveGeofence();
  await day.storePoints(VISIT);
  await Promise.all([day.runTrigger(), day.runTrigger()]);

  expect(day.pushSender.messages).toHaveLength(2);
});

test('a failed push is logged without its text and blocks nothing', async () => {
  const day = await createIngestionFixture();
  await day.saveGeofence();
  jest
    .spyOn(day.pushSender, 'send')
    .mockRejectedValueOnce(new Error('Cannot send "Maya Okafor"'));
  await day.upload(VISIT);

  expect(jest.mocked(logger.warn).mock.calls).toEqual([
    ['Push delivery failed', { orgId: day.organisation.id, name: 'Error' }],
  ]);
  expect(await day.readEvents()).toHaveLength(2);
  expect(day.pushSender.messages).toHaveLength(1);
});

describe('the Firestore sender', () => {
  test('stores a message in the language of the registered device', async () => {
    const day = await createIngestionFixture();
    await callFunction(await signInClient(day.admin), 'registerDevice', {
      token: 'installation1',
      language: 'es',
    });
    await day.saveGeofence();
    await day.storePoints(buildPoints('09:00', [0, 0]));
    await processUpload(
      day.server,
      createFirestorePushSender(day.server),
      day.buildUpload(),
    );

    expect(await readMessages(day)).toMatchObject([
      {
        userId: day.admin.id,
        subjectUserId: day.employee.id,
        title: 'Maya Okafor ha llegado a Depot',
      },
    ]);
  });

  test('stores no message about a time that its subject has erased', async () => {
    const ts = parseTime('09:00');
    const day = await createIngestionFixture({
      employee: { erasedBefore: ts },
    });
    const subject = { userId: day.employee.id, ts };
    await createFirestorePushSender(day.server).send(
      day.admin.id,
      'Title',
      'Body',
      subject,
    );

    expect(await readMessages(day)).toEqual([]);
  });

  test('registerDevice refuses an oversized token', async () => {
    const { admin } = await createIngestionFixture();
    const request = { token: 'x'.repeat(5_000), language: 'en' } as const;

    await expect(
      callFunction(await signInClient(admin), 'registerDevice', request),
    ).rejects.toMatchObject({
      details: { reason: 'invalidInput', field: 'token' },
    });
  });
});
