import { waitUntil } from '../../dev/fixtures/wait-until';
import { getPointCollection } from '../../functions/src/ingestion/location-collections';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  getShiftTime,
  openEmployeePhone,
  pressToggle,
  recordJourney,
  startTracking,
} from './employee-phone';
import {
  pressButton,
  pressSheetButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

test('acceptance check 4: the toggle shows the notification, Tracking and the battery level', async () => {
  const phone = await openEmployeePhone({
    phone: { battery: { percent: 64, isCharging: false } },
  });

  await pressToggle(phone);

  await waitForHeading(phone.page, 'Tracking');
  await waitForText(phone.page, '64%');
  expect((await phone.controls.getState()).trackingNotification?.title).toBe(
    'Location sharing on for work',
  );
});

test('acceptance check 5: turning the toggle off removes the notification, ends the session and records no more', async () => {
  const phone = await openEmployeePhone();
  const { page, controls, fixture, employee, readDocuments } = phone;
  await startTracking(phone);
  await recordJourney(phone, '10:03');

  await pressToggle(phone);
  await waitForHeading(page, 'Off');
  await controls.advanceTo(getShiftTime('10:30'));
  await controls.setOnline(true);

  await waitForText(page, 'All synced');
  expect(await controls.getState()).toMatchObject({
    watch: null,
    trackingNotification: null,
  });
  expect(await readDocuments('TrackingSession')).toMatchObject([
    { endReason: 'user' },
  ]);
  const points = await getPointCollection(fixture.server.firestore, employee.id)
    .orderBy('ts')
    .get();
  expect(points.docs.at(-1)?.data().ts).toBeLessThanOrEqual(
    getShiftTime('10:03'),
  );
});

test('a cold start without a network opens Home and keeps today’s figures', async () => {
  const phone = await openEmployeePhone();
  const { page, controls } = phone;
  await startTracking(phone);
  await recordJourney(phone, '10:10');

  await controls.killApp();
  await controls.startApp();

  await waitForHeading(page, 'Tracking');
  await waitForText(page, /You’re offline/);
  await page.getByRole('group', { name: 'Clock-in 10:00' }).waitFor();
  await page.getByRole('group', { name: /^Distance 1\.\d km$/ }).waitFor();
});

test('without consent and offline, clocking in and out by hand becomes manual attendance', async () => {
  const { page, controls, readDocuments } = await openEmployeePhone({
    consent: null,
  });
  await pressButton(page, 'Not now');
  await controls.setOnline(false);

  await pressButton(page, 'Clock in by hand');
  await waitForText(page, 'Clock out');
  await controls.advanceTo(getShiftTime('15:00'));
  await pressButton(page, 'Clock out');
  await pressSheetButton(page, 'Clock out');
  await page.getByRole('group', { name: 'Clock-out 15:00' }).waitFor();
  await controls.setOnline(true);

  await waitUntil(async () =>
    expect(await readDocuments('Attendance')).toMatchObject([
      {
        source: 'manual',
        status: 'present',
        clockIn: getShiftTime('10:00'),
        clockOut: getShiftTime('15:00'),
      },
    ]),
  );
});

test('a break reads no location, and sharing resumes when it ends', async () => {
  const phone = await openEmployeePhone();
  const { page, controls } = phone;
  await startTracking(phone);

  await pressButton(page, 'Take a break');
  await pressButton(page, '15 minutes');

  await waitForText(page, 'Sharing resumes at 10:15.');
  expect((await controls.getState()).watch).toBeNull();
  await controls.advanceTo(getShiftTime('10:16'));
  await waitForHeading(page, 'Tracking');
});

test('"Not working today" reads no location for the rest of the shift', async () => {
  const phone = await openEmployeePhone();
  const { page, controls } = phone;
  await startTracking(phone);

  await pressButton(page, 'Not working today');
  await pressSheetButton(page, 'Pause today');
  await waitForHeading(page, 'Paused – not working today');
  await controls.advanceTo(getShiftTime('16:59'));

  expect((await controls.getState()).watch).toBeNull();
});
