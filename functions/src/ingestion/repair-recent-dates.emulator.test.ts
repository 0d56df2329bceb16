import { closeConnections } from '../../../dev/emulators/emulator-clients';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import { buildPoint, parseTime } from '../../../dev/fixtures/point-builders';
import { repairRecentDates } from './repair-recent-dates';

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

afterAll(closeConnections);

function runRepair(): Promise<void> {
  return repairRecentDates(day.server, day.pushSender, day.organisation.id);
}

test('a date whose last trigger event was lost gets its last points', async () => {
  await day.storePoints([buildPoint('16:55', 0)]);

  await runRepair();

  expect(await day.readAttendance()).toMatchObject({
    clockOut: parseTime('16:55'),
    status: 'present',
  });
});

test('a date that is up to date stays as it is', async () => {
  const attendance = await day.readAttendance();

  await runRepair();

  expect(await day.readAttendance()).toEqual(attendance);
});
