import { closeConnections } from '../../../dev/emulators/emulator-clients';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import { buildPoint, parseTime } from '../../../dev/fixtures/point-builders';
import { repairUploads } from './repair-uploads';

let day: IngestionFixture;

beforeEach(async () => {
  day = await createIngestionFixture();
  await day.upload([buildPoint('09:00', 0), buildPoint('10:00', 0)]);
  await day.server.firestore.doc(`DeviceStatus/${day.employee.id}`).set({
    ...day.buildUpload(),
    // With a work date, the emulator's trigger would process the points.
    workDate: null,
    updatedAt: new Date(parseTime('17:00')),
  });
  day.clock.now = parseTime('01:00', '2025-03-04');
});

afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

function runRepair(): Promise<void> {
  return repairUploads(day.server, day.pushSender, day.organisation.id);
}

test('a date whose last trigger event was lost gets its last points', async () => {
  await day.storePoints([buildPoint('16:55', 0)]);

  await runRepair();

  expect(await day.readAttendance()).toMatchObject({
    clockOut: parseTime('16:55'),
    status: 'present',
  });
});

test('a backlog from a month ago whose trigger event was lost gets its attendance', async () => {
  const date = '2025-02-03';
  await day.storePoints([buildPoint(parseTime('09:00', date), 0)], date);

  await runRepair();

  expect(await day.readAttendance(date)).toMatchObject({ status: 'partial' });
});

test('a person whose points are all processed costs no transaction', async () => {
  const runTransaction = jest.spyOn(day.server.firestore, 'runTransaction');

  await runRepair();

  expect(runTransaction).not.toHaveBeenCalled();
});

test('a date that is up to date stays as it is when another is repaired', async () => {
  const attendance = await day.readAttendance();
  const date = '2025-02-28';
  await day.storePoints([buildPoint(parseTime('09:00', date), 0)], date);

  await runRepair();

  expect(await day.readAttendance()).toEqual(attendance);
});
