// The job runs for the tests' own organisations only, because other tests share the emulators.
import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';
import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { readVersions } from '../../../dev/fixtures/geofence-versions';
import {
  createIngestionFixture,
  type IngestionFixture,
} from '../../../dev/fixtures/ingestion-fixture';
import {
  buildPoint,
  buildPoints,
  getPositionNorth,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { DEFAULT_SETTINGS } from '../../../domain/schemas/settings';
import { DAY_MS } from '../../../domain/time/durations';
import { getCollection } from '../platform/collections';
import { listOrganisationIds } from '../platform/organisation-jobs';
import { readDocuments } from '../platform/read-documents';
import { createFirestorePushSender } from '../push/firestore-push-sender';
import { updateSettings } from '../settings/update-settings';
import { applyRetention, runRetentionJob } from './apply-retention';
import { deleteDocuments } from './delete-documents';

jest.mock('firebase-functions/logger');

const WEDNESDAY = '2025-03-05';
const WEDNESDAY_MORNING = parseTime('09:00', WEDNESDAY);
/** Monday's points are 8 days old then, and Wednesday's 6. */
const JOB_TIME = parseTime('09:00') + 8 * DAY_MS;
const VISIT = buildPoints('09:00', [0, 0, 0, 0, 0, 0]);

let day: IngestionFixture;

beforeEach(async () => {
  day = await createIngestionFixture({ settings: { retentionDays: 7 } });
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeConnections);

function runRetentionAt(instant: number) {
  day.clock.now = instant;
  return applyRetention(day.server, day.organisation.id);
}

/** Makes the deletion of the second full page fail, as if the job were killed there. */
function interruptAfterFirstPage() {
  const deleteSpy = jest.spyOn(WriteBatch.prototype, 'delete');
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function (
    this: WriteBatch,
  ) {
    return deleteSpy.mock.calls.length > 1_000
      ? Promise.reject(new Error('interrupted'))
      : commit.call(this);
  });
}

function buildLongMonday() {
  return Array.from({ length: 1_201 }, (_, index) =>
    buildPoint(parseTime('09:00') + index * 15_000, index),
  );
}

test('acceptance check 10: with 7 days, points 8 days old go and points 6 days old remain', async () => {
  await day.upload(buildPoints('09:00', [0, 100, 200]));
  await day.upload(buildPoints(WEDNESDAY_MORNING, [0, 100]), WEDNESDAY);
  day.clock.now = JOB_TIME;
  await runRetentionJob(day.server, [day.organisation.id]);

  expect(await readDocuments({}, day.pointCollection)).toMatchObject([
    { workDate: WEDNESDAY },
    { workDate: WEDNESDAY },
  ]);
});

test('the job covers every organisation', async () => {
  expect(await listOrganisationIds(day.server)).toContain(day.organisation.id);
});

test('an expired date loses its route, stops and events, and a later date keeps them', async () => {
  await day.saveGeofence();
  await day.upload(VISIT);
  await day.upload(
    buildPoints(WEDNESDAY_MORNING, [0, 0, 0, 0, 0, 0]),
    WEDNESDAY,
  );
  await runRetentionAt(JOB_TIME);

  expect(await day.readRoute()).toBeNull();
  expect(await day.readRoute(WEDNESDAY)).not.toBeNull();
  expect(await day.readStops()).toMatchObject([{ workDate: WEDNESDAY }]);
  expect(await day.readEvents()).toMatchObject([{ workDate: WEDNESDAY }]);
});

test.each([
  ['exactly 7 days old', 0, 2],
  ['older than that', 1, 0],
])('a date whose first point is %s', async (_, extraMs, expectedCount) => {
  await day.upload([buildPoint('09:00', 0), buildPoint('16:00', 0)]);
  await runRetentionAt(parseTime('09:00') + 7 * DAY_MS + extraMs);

  expect(await day.countPoints()).toBe(expectedCount);
});

test('a second run completes an interrupted one, and attendance is unchanged', async () => {
  await day.upload(buildLongMonday());
  await day.upload([buildPoint(WEDNESDAY_MORNING, 0)], WEDNESDAY);
  const attendance = await day.readAttendance();
  // Only Monday's first point is past the cutoff, so the second run depends on it.
  const jobTime = parseTime('09:00') + 7 * DAY_MS + 1;

  interruptAfterFirstPage();
  await expect(runRetentionAt(jobTime)).rejects.toThrow('interrupted');
  jest.restoreAllMocks();
  expect(await day.countPoints()).toBe(702);
  await day.runTrigger();
  await runRetentionAt(jobTime);

  expect(await day.countPoints()).toBe(1);
  expect(await day.readRoute()).toBeNull();
  expect(await day.readAttendance()).toEqual({
    ...attendance,
    finalized: true,
  });
});

test('an upload for a removed date changes nothing, and the next run removes its points', async () => {
  await day.upload(VISIT);
  await runRetentionAt(JOB_TIME);
  const attendance = await day.readAttendance();
  await day.upload(buildPoints('15:00', [0, 900]));

  expect(await day.readAttendance()).toEqual(attendance);
  expect(await day.readRoute()).toBeNull();
  await runRetentionAt(JOB_TIME + DAY_MS);
  expect(await day.countPoints()).toBe(0);
});

test('a change of retentionDays applies to dates that are already stored', async () => {
  await day.upload(VISIT);
  day.clock.now = WEDNESDAY_MORNING;
  await updateSettings(day.server, day.admin, {
    ...DEFAULT_SETTINGS,
    retentionDays: 30,
  });
  await runRetentionAt(JOB_TIME);

  expect(await day.countPoints()).toBe(VISIT.length);
});

test('points that no trigger processed, and malformed ones, are removed', async () => {
  await day.storePoints(VISIT);
  await day.pointCollection.withConverter(null).add({ ts: new Date(0) });
  await runRetentionAt(JOB_TIME);

  expect(await day.countPoints()).toBe(0);
});

describe('points whose trigger event was lost', () => {
  beforeEach(async () => {
    await day.upload([buildPoint('09:00', 0)]);
    await day.storePoints([buildPoint('16:55', 0)]);
  });

  test('count before their date is finalized', async () => {
    await runRetentionAt(JOB_TIME);

    expect(await day.readAttendance()).toMatchObject({
      clockOut: parseTime('16:55'),
      finalized: true,
    });
    expect(await day.readRoute()).toBeNull();
  });

  test('stay for the retry when Firestore is unavailable', async () => {
    const error = { code: GrpcStatus.UNAVAILABLE };
    jest
      .spyOn(day.server.firestore, 'runTransaction')
      .mockRejectedValueOnce(error);

    await expect(runRetentionAt(JOB_TIME)).rejects.toBe(error);

    expect(await day.countPoints()).toBe(2);
    expect((await day.readAttendance())?.finalized).toBe(false);
  });
});

test('a malformed Attendance document does not keep expired points', async () => {
  await day.storePoints(VISIT);
  await day.server.firestore
    .doc(`Attendance/${day.employee.id}_${MONDAY}`)
    .set({ status: 1 });

  await runRetentionAt(JOB_TIME);

  expect(await day.countPoints()).toBe(0);
});

test('a backlog that outlives the retention period still gives attendance, and its points then go', async () => {
  await runRetentionAt(JOB_TIME);

  await day.upload([buildPoint('09:00', 0), buildPoint('16:55', 0)]);
  await runRetentionAt(JOB_TIME + DAY_MS);

  expect((await day.readAttendance())?.status).toBe('present');
  expect(await day.countPoints()).toBe(0);
  expect(await day.readRoute()).toBeNull();
});

test('retention that is shortened during a shift removes earlier dates and leaves that shift whole', async () => {
  const date = '2025-03-11';
  const changeRetention = (retentionDays: number) =>
    updateSettings(day.server, day.admin, {
      ...DEFAULT_SETTINGS,
      retentionDays,
    });
  await changeRetention(60);
  await day.upload(VISIT);
  const attendance = await day.readAttendance();
  await day.upload([buildPoint(parseTime('09:00', date), 0)], date);

  await changeRetention(7);
  await runRetentionAt(parseTime('12:00', date));
  await day.upload([buildPoint(parseTime('16:55', date), 0)], date);

  expect(await day.countPoints()).toBe(2);
  expect((await day.readAttendance(date))?.status).toBe('present');
  expect(await day.readAttendance()).toEqual({
    ...attendance,
    finalized: true,
  });
});

test('results whose points are gone are removed', async () => {
  await day.upload(VISIT);
  await deleteDocuments(day.pointCollection);
  await runRetentionAt(JOB_TIME + DAY_MS);

  expect(await day.readRoute()).toBeNull();
  expect(await day.readStops()).toEqual([]);
});

test('expired push messages are removed', async () => {
  const pushSender = createFirestorePushSender(day.server);
  const subject = { userId: day.employee.id, ts: day.clock.now };
  await pushSender.send(day.admin.id, 'Monday', '', subject);
  day.clock.now = WEDNESDAY_MORNING;
  await pushSender.send(day.admin.id, 'Wednesday', '', subject);
  await runRetentionAt(JOB_TIME);

  const messages = getCollection(day.server.firestore, 'PushMessage');
  expect(
    await readDocuments({}, messages.where('userId', '==', day.admin.id)),
  ).toMatchObject([{ title: 'Wednesday' }]);
});

test.each([
  [MONDAY, false],
  [WEDNESDAY, true],
])('a live position from %s is kept: %s', async (date, isKept) => {
  const ts = parseTime('09:00', date);
  const statuses = getCollection(day.server.firestore, 'DeviceStatus');
  await statuses.doc(day.employee.id).set({
    ...day.buildUpload(),
    workDate: null,
    deviceId: 'device1',
    state: 'off',
    position: { ts, ...getPositionNorth(0), accuracyM: 10, bearingDeg: null },
    consentId: 'consent1',
    battery: 80,
    sessionStartedAt: ts,
  });
  await runRetentionAt(JOB_TIME);

  const status = (await statuses.doc(day.employee.id).get()).data();
  expect(status?.position !== null).toBe(isKept);
});

test('geofence versions that ended before the cutoff are pruned', async () => {
  const geofenceId = await day.saveGeofence({ radiusM: 100 });
  day.clock.now = parseTime('12:00');
  await day.saveGeofence({ radiusM: 200 }, geofenceId);
  day.clock.now = WEDNESDAY_MORNING;
  await day.saveGeofence({ radiusM: 300 }, geofenceId);
  await runRetentionAt(JOB_TIME);

  expect(
    await readVersions(day.server.firestore, day.organisation.id),
  ).toMatchObject([{ radiusM: 200 }, { radiusM: 300 }]);
});

test('another organisation’s data is untouched', async () => {
  const other = await createIngestionFixture();
  await other.upload(VISIT);
  await runRetentionAt(JOB_TIME + 7 * DAY_MS);

  expect(await other.countPoints()).toBe(VISIT.length);
  expect(await other.readStops()).toHaveLength(1);
});

test('a failing organisation does not stop the next, and fails the job', async () => {
  await day.upload(VISIT);
  day.clock.now = JOB_TIME;

  await expect(
    runRetentionJob(day.server, ['missingOrganisation', day.organisation.id]),
  ).rejects.toThrow('Retention failed for 1 of 2 organisations');
  expect(await day.countPoints()).toBe(0);
});
