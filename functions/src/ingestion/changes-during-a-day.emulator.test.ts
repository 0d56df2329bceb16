import { closeConnections } from '../../../dev/emulators/emulator-clients';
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
import {
  DEFAULT_SETTINGS,
  type EditableSettings,
} from '../../../domain/schemas/settings';
import { deleteGeofence } from '../geofences/delete-geofence';
import { approvePeriod } from '../periods/approve-period';
import { updateSettings } from '../settings/update-settings';

const TUESDAY_NOON = parseTime('12:00', '2025-03-04');

afterAll(closeConnections);

function changeSettingsAt(
  { server, admin, clock }: IngestionFixture,
  instant: number,
  changes: Partial<EditableSettings>,
) {
  clock.now = instant;
  return updateSettings(server, admin, { ...DEFAULT_SETTINGS, ...changes });
}

describe('settings', () => {
  test('points from before a mid-shift change of hours still count', async () => {
    const day = await createIngestionFixture();
    await changeSettingsAt(day, parseTime('11:00'), {
      workStart: '12:00',
      workEnd: '20:00',
    });
    await day.upload([buildPoint('09:00', 0), buildPoint('19:00', 0)]);

    expect(await day.readAttendance()).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('19:00'),
    });
  });

  test('a mid-shift change of hours decides the status', async () => {
    const day = await createIngestionFixture();
    await day.upload([buildPoint('09:00', 0), buildPoint('11:00', 0)]);
    await changeSettingsAt(day, parseTime('11:01'), { workEnd: '13:00' });
    await day.upload([buildPoint('11:05', 0)]);

    expect((await day.readAttendance())?.status).toBe('present');
  });

  test('a backlog is summarised with the settings of its own date', async () => {
    const day = await createIngestionFixture();
    await changeSettingsAt(day, TUESDAY_NOON, {
      workStart: '14:00',
      workEnd: '02:00',
      stationaryMin: 60,
      retentionDays: 7,
    });
    await day.upload([
      buildPoint('09:00', 0),
      buildPoint('09:05', 0),
      buildPoint('13:00', 900),
    ]);

    expect((await day.readAttendance())?.status).toBe('present');
    expect(await day.readStops()).toHaveLength(1);
  });

  test('a backlog is judged by its own hours after a change in the evening', async () => {
    const day = await createIngestionFixture();
    await changeSettingsAt(day, parseTime('18:00'), { workStart: '05:00' });
    await day.upload([buildPoint('09:00', 0), buildPoint('13:00', 0)]);

    expect((await day.readAttendance())?.status).toBe('present');
  });

  test('hours that are effective from the next date count from the time of the change', async () => {
    const day = await createIngestionFixture();
    await changeSettingsAt(day, parseTime('18:00'), { workStart: '08:00' });
    await changeSettingsAt(day, parseTime('18:30'), { workEnd: '20:00' });
    await day.upload(buildPoints('18:29', [0, 0, 0]));

    expect(await day.readAttendance()).toMatchObject({
      clockIn: parseTime('18:30'),
      clockOut: parseTime('18:31'),
    });
  });

  test('a night shift added after a worked day shift sends the date to review', async () => {
    const day = await createIngestionFixture();
    await day.upload(buildPoints('09:00', [0, 0]));
    await changeSettingsAt(day, parseTime('18:00'), {
      workStart: '22:00',
      workEnd: '06:00',
    });
    await day.upload([{ ...buildPoint('22:00', 0), sessionId: 'night' }]);

    expect(await day.readAttendance()).toMatchObject({
      flags: ['longSilence'],
      needsReview: true,
    });
  });

  test('a repeated event after a change in the evening rewrites nothing', async () => {
    const day = await createIngestionFixture();
    await day.upload([buildPoint('09:00', 0), buildPoint('13:00', 0)]);
    const attendance = await day.readAttendance();
    await changeSettingsAt(day, parseTime('18:00'), { workStart: '05:00' });
    await day.runTrigger();

    expect(await day.readAttendance()).toEqual(attendance);
  });
});

describe('geofences', () => {
  test('a radius edited at noon keeps the clock-in and sends no second alert', async () => {
    const day = await createIngestionFixture();
    const geofenceId = await day.saveGeofence();
    await day.upload(buildPoints('09:00', [500, 500, 0, 0]));
    day.clock.now = parseTime('12:00');
    await day.saveGeofence({ radiusM: 600 }, geofenceId);
    await day.upload(buildPoints('12:01', [0, 0]));

    expect((await day.readAttendance())?.clockIn).toBe(parseTime('09:02'));
    expect(await day.readEvents()).toHaveLength(1);
    expect(day.pushSender.messages).toHaveLength(1);
  });

  test('a finished day keeps its clock-in and events after a deletion and a late point', async () => {
    const day = await createIngestionFixture();
    const geofenceId = await day.saveGeofence();
    await day.upload(buildPoints('09:00', [500, 500, 0, 0, 0]));
    const events = await day.readEvents();
    day.clock.now = TUESDAY_NOON;
    await deleteGeofence(day.server, day.admin, { geofenceId });

    await day.upload([buildPoint('09:00:30', 500)]);

    expect((await day.readAttendance())?.clockIn).toBe(parseTime('09:02'));
    expect(await day.readEvents()).toEqual(events);
  });

  test('a backlog meets the geofences of its own time', async () => {
    const day = await createIngestionFixture();
    const geofenceId = await day.saveGeofence();
    day.clock.now = TUESDAY_NOON;
    await deleteGeofence(day.server, day.admin, { geofenceId });
    await day.saveGeofence({ name: 'New yard', ...getPositionNorth(500) });
    await day.upload(buildPoints('09:00', [500, 500, 0, 0]));

    expect(await day.readEvents()).toMatchObject([
      { geofenceName: 'Depot', type: 'enter', ts: parseTime('09:02') },
    ]);
  });
});

test('an upload for an approved day stores its events and leaves its figures', async () => {
  const day = await createIngestionFixture();
  await day.saveGeofence();
  await day.upload(buildPoints('09:00', [500, 500]));
  day.clock.now = TUESDAY_NOON;
  await approvePeriod(day.server, day.admin, {
    startDate: MONDAY,
    endDate: MONDAY,
  });
  await day.upload(buildPoints('09:02', [0, 0]));

  expect(await day.readEvents()).toMatchObject([{ type: 'enter' }]);
  expect(await day.readAttendance()).toMatchObject({
    clockOut: parseTime('09:01'),
    flags: ['changedAfterApproval'],
  });
});
