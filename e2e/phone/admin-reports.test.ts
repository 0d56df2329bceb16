import { createIngestionFixture } from '../../dev/fixtures/ingestion-fixture';
import { buildPoints } from '../../dev/fixtures/point-builders';
import { HOUR_MS } from '../../domain/time/durations';
import {
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../domain/time/time-zone';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { openPhoneTab, RECORDED_DATE } from './recorded-day';
import { openTab, waitForText } from './screen-actions';

registerBrowserCleanup();

/** The employee's day ends inside `siteCount` geofences. */
async function openSiteVisits(siteCount: number) {
  const fixture = await createIngestionFixture();
  for (let index = 0; index < siteCount; index += 1) {
    await fixture.saveGeofence({ name: `Site ${index}` });
  }
  await fixture.upload(
    buildPoints(toInstant(RECORDED_DATE, '09:00', 'UTC'), [0, 0, 0]),
    RECORDED_DATE,
  );
  const { page } = await openPhoneTab(fixture.admin, 'Reports');
  await page.getByRole('radio', { name: 'Site visits' }).click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  return page;
}

test('a visit without an exit says that sharing ended on site', async () => {
  const page = await openSiteVisits(1);

  await waitForText(page, 'Sharing ended on site');
});

test('totals per site say when they leave sites out', async () => {
  const page = await openSiteVisits(21);

  await waitForText(page, '20 of 21 sites. The CSV has them all.');
});

test('a shift in progress has no clock-out in the attendance report', async () => {
  const startTime = Date.now() - HOUR_MS;
  const workStart = toLocalTime(startTime, 'UTC');
  const fixture = await createIngestionFixture({
    settings: {
      workDays: [0, 1, 2, 3, 4, 5, 6],
      workStart,
      workEnd: workStart,
    },
  });
  await fixture.upload(
    buildPoints(startTime, [0, 0, 0]),
    toLocalDate(startTime, 'UTC'),
  );
  const { page } = await openPhone({
    user: fixture.admin,
    pageTime: startTime,
  });
  await openTab(page, 'Reports');

  await page.getByRole('radio', { name: 'Attendance' }).click();

  await waitForText(page, `From ${workStart}`);
});
