import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { createIngestionFixture } from '../../../dev/fixtures/ingestion-fixture';
import {
  buildPoint,
  buildPoints,
  MONDAY,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import { listAttendanceDays } from '../../../domain/attendance/list-attendance-days';
import { LIMITS } from '../../../domain/limits';
import { MINUTE_MS } from '../../../domain/time/durations';
import { eraseLocationHistory } from '../privacy/erase-location-history';
import { getCollection } from '../platform/collections';
import { readRevisions } from '../settings/revisions';
import { getDailyRouteReference } from './location-collections';

const TUESDAY = '2025-03-04';
const SUNDAY = '2025-03-02';

afterAll(closeConnections);

function buildPointsEvery(
  intervalMs: number,
  startTime: string,
  count: number,
) {
  return Array.from({ length: count }, (_, index) =>
    buildPoint(parseTime(startTime) + index * intervalMs, 0),
  );
}

describe('results', () => {
  test('an upload produces the route, its stop and attendance', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence({ autoClockIn: false });
    const points = buildPoints('09:00', [1_000, 0, 0, 0, 0, 0, 0]);
    await day.upload(points);

    const stop = {
      start: parseTime('09:01'),
      end: parseTime('09:06'),
      geofenceName: 'Depot',
    };
    expect(await day.readStops()).toMatchObject([
      { ...stop, workDate: MONDAY },
    ]);
    expect(await day.readRoute()).toMatchObject({
      sessions: [points.map(({ ts, lat, lng }) => ({ ts, lat, lng }))],
      stops: [stop],
    });
    expect(await day.readAttendance()).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('09:06'),
      source: 'firstPoint',
      status: 'partial',
      distanceKm: expect.closeTo(1),
    });
  });

  test('late points remove the stop and the events that no longer result', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence();
    await day.upload([buildPoint('09:00', 0), buildPoint('09:06', 0)]);
    await day.upload([buildPoint('09:03', 500)]);

    expect(await day.readStops()).toEqual([]);
    expect(await day.readEvents()).toEqual([]);
  });

  test('a night shift is one present row, dated Monday', async () => {
    const day = await createIngestionFixture({
      settings: { workStart: '22:00', workEnd: '06:00' },
    });
    await day.upload(buildPointsEvery(5 * MINUTE_MS, '22:00', 96));

    expect(await day.readAttendance()).toMatchObject({
      status: 'present',
      clockOut: parseTime('05:55', TUESDAY),
    });
    expect(await day.readAttendance(TUESDAY)).toBeUndefined();
  });

  test('an upload on Tuesday changes Monday from absent to present', async () => {
    const day = await createIngestionFixture();
    const range = { startDate: MONDAY, endDate: MONDAY };
    day.clock.now = parseTime('10:00', TUESDAY);
    async function readStatus() {
      const record = await day.readAttendance();
      const scope = {
        firestore: day.server.firestore,
        orgId: day.organisation.id,
      };
      return listAttendanceDays({
        organisation: day.organisation,
        user: day.employee,
        revisions: await readRevisions(scope, range),
        records: record ? [record] : [],
        range,
        now: day.clock.now,
      })[0]?.status;
    }

    expect(await readStatus()).toBe('absent');
    await day.upload(buildPointsEvery(5 * MINUTE_MS, '09:00', 96));
    expect(await readStatus()).toBe('present');
  });

  test.each([
    [5, []],
    [6, ['clockAhead']],
  ])(
    'a clock that was once %d minutes ahead leaves the flags %j',
    async (leadMin, flags) => {
      const day = await createIngestionFixture();
      await day.upload([buildPoint('09:00', 0)]);
      await day.runTrigger({ sentAt: day.clock.now + leadMin * MINUTE_MS });
      await day.upload([buildPoint('09:01', 0)]);

      expect((await day.readAttendance())?.flags).toEqual(flags);
    },
  );

  test('points beyond the limit are left out and flag the day', async () => {
    const day = await createIngestionFixture();
    const points = buildPointsEvery(
      1_000,
      '09:00',
      LIMITS.pointsPerWorkDate + 5,
    );
    for (let start = 0; start < points.length; start += 2_500) {
      await day.upload(points.slice(start, start + 2_500));
    }

    expect(await day.readAttendance()).toMatchObject({
      clockOut: points[LIMITS.pointsPerWorkDate - 1]?.ts,
      flags: ['pointLimit'],
    });
  });
});

describe('points outside work hours', () => {
  test('do not count and are not shown', async () => {
    const day = await createIngestionFixture();
    await day.upload(
      ['03:00', '09:00', '16:59', '17:00'].map(time => buildPoint(time, 0)),
    );

    expect(await day.readAttendance()).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('16:59'),
    });
    expect((await day.readRoute())?.sessions.flat()).toHaveLength(2);
  });

  test.each([
    ['a rest day', parseTime('10:00', SUNDAY), SUNDAY],
    ['another date than their own', parseTime('10:00'), TUESDAY],
  ])('give no attendance when claimed for %s', async (_, ts, workDate) => {
    const day = await createIngestionFixture();
    await day.upload(buildPoints(ts, [0, 0]), workDate);

    expect(await day.readAttendance(workDate)).toBeUndefined();
    expect(await day.readRoute(workDate)).toBeNull();
  });

  test('are judged by the hours of the team', async () => {
    const nightHours = { workDays: [1], workStart: '22:00', workEnd: '06:00' };
    const day = await createIngestionFixture({
      settings: { teamHours: { night: nightHours } },
      employee: { teamId: 'night', teamName: 'Night' },
    });
    await day.upload([buildPoint('10:00', 0), buildPoint('22:30', 0)]);

    expect((await day.readAttendance())?.clockIn).toBe(parseTime('22:30'));
  });
});

describe('malformed documents', () => {
  test('a malformed point is skipped', async () => {
    const day = await createIngestionFixture();
    await day.pointCollection.withConverter(null).add({
      workDate: MONDAY,
      ts: new Date(parseTime('09:00')),
      lat: 'north',
    });
    await day.upload(buildPoints('09:01', [0, 100]));

    expect((await day.readAttendance())?.clockIn).toBe(parseTime('09:01'));
  });

  test('a malformed DailyRoute is rebuilt', async () => {
    const day = await createIngestionFixture();
    await day.upload([buildPoint('09:00', 0)]);
    await getDailyRouteReference(
      day.server.firestore,
      day.buildUpload(),
    ).update({ rawPointCount: -0.5 });
    await day.upload([buildPoint('09:01', 0)]);

    expect((await day.readRoute())?.sessions.flat()).toHaveLength(2);
  });
});

describe('erasure', () => {
  test('a late trigger does not restore erased points that are still stored', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence();
    await day.storePoints(buildPoints('09:00', [0, 0, 0, 0, 0, 0]));
    await getCollection(day.server.firestore, 'User')
      .doc(day.employee.id)
      .update({ erasedBefore: new Date(parseTime('09:05')) });
    await day.runTrigger();

    expect(await day.readRoute()).toBeNull();
    expect([await day.readStops(), await day.readEvents()]).toEqual([[], []]);
  });

  test('a concurrent trigger leaves no position behind', async () => {
    const day = await createIngestionFixture();
    await day.saveGeofence();
    await day.upload(buildPoints('09:00', [0, 0, 0]));
    await day.storePoints(buildPoints('09:03', [0, 0, 0, 500, 500]));
    await Promise.all([
      day.runTrigger(),
      eraseLocationHistory(day.server, day.employee.id),
    ]);

    expect(await day.readRoute()).toBeNull();
    expect([await day.readStops(), await day.readEvents()]).toEqual([[], []]);
  });

  test('later points add to the attendance, and form the whole route', async () => {
    const day = await createIngestionFixture();
    await day.upload(buildPoints('09:00', [0, 1_000]));
    await eraseLocationHistory(day.server, day.employee.id);
    await day.upload(buildPoints('13:00', [0, 500]));

    expect((await day.readRoute())?.distanceKm).toBeCloseTo(0.5);
    expect(await day.readAttendance()).toMatchObject({
      clockIn: parseTime('09:00'),
      distanceKm: expect.closeTo(1.5),
    });
  });
});
