import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '../../domain/schemas/attendance';
import type { User } from '../../domain/schemas/user';
import { MINUTE_MS } from '../../domain/time/durations';
import { getCollection } from '../../functions/src/platform/collections';
import { closeConnections, connectServer } from '../emulators/emulator-clients';
import { createFakePushSender } from '../push/fake-push-sender';
import { withTime, type Demo } from './demo';
import { prepareDemo } from './prepare-demo';
import { uploadDuePoints } from './upload-due-points';

const server = connectServer();
const emailTag = randomUUID();
let demo: Demo;

beforeAll(async () => {
  demo = await prepareDemo({ emailTag });
});
afterAll(closeConnections);

async function readAttendance(user: User, date: string) {
  const records = getCollection(server.firestore, 'Attendance');
  return (await records.doc(getAttendanceId(user.id, date)).get()).data();
}

async function readStatus(user: User) {
  const statuses = getCollection(server.firestore, 'DeviceStatus');
  return (await statuses.doc(user.id).get()).data();
}

test('the history has a partial, a flagged and an absent day', async () => {
  const { employees, calendar } = demo;

  const [partialDay, flaggedDay, absentDay] = await Promise.all([
    readAttendance(employees.maya, calendar.partialDate),
    readAttendance(employees.jonas, calendar.flaggedDate),
    readAttendance(employees.sofia, calendar.absentDate),
  ]);

  expect(partialDay?.status).toBe('partial');
  expect(flaggedDay?.flags).toContain('lowAccuracy');
  expect(absentDay).toBeUndefined();
});

test('a person without a consent has no position', async () => {
  expect(await readStatus(demo.employees.noah)).toBeUndefined();
});

test('people move on as time passes', async () => {
  const { maya } = demo.employees;
  const now = Date.now();

  await uploadDuePoints(
    withTime(server, now + 10 * MINUTE_MS),
    createFakePushSender(),
    demo,
  );

  expect((await readStatus(maya))?.position?.ts).toBeGreaterThan(now);
});

test('preparing it again finds the same organisation', async () => {
  const { organisation } = await prepareDemo({ emailTag });

  expect(organisation.id).toBe(demo.organisation.id);
});
