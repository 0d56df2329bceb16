import { waitUntil } from '../../dev/fixtures/wait-until';
import { addDays } from '../../domain/time/calendar-date';
import { openDate } from '../support/date-controls';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  openEmployeePhone,
  recordJourney,
  startTracking,
} from './employee-phone';
import { createRecordedDay, openPhoneTab, RECORDED_DATE } from './recorded-day';
import {
  openTab,
  pressButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

let fixture;

beforeAll(async () => {
  fixture = await createRecordedDay();
});

async function openRoute(date = RECORDED_DATE) {
  const phone = await openPhoneTab(fixture.employee, 'History');
  await openDate(phone.page, date);
  return phone;
}

test('a day shows its distance, and each stop with its start, end and duration', async () => {
  const { page } = await openRoute();

  await waitForText(page, '2.0 km · 2 stops · 4 min travel');
  expect(
    await page.getByRole('button', { name: /^Depot/ }).innerText(),
  ).toMatch(/09:00–09:10\s+10 min/);
});

test('a tap on a stop marker seeks to its start', async () => {
  const { page } = await openRoute();

  await pressButton(page, 'Stop 2, 09:14–09:24, 10 min');

  await waitUntil(async () =>
    expect(await page.getByRole('timer').innerText()).toBe('09:14'),
  );
});

test('playback runs from the chosen time to the end of the route', async () => {
  const { page } = await openRoute();
  await pressButton(page, '2.0 km · 4 min');
  await page.getByRole('timer').getByText('09:10').waitFor();

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await waitUntil(async () =>
    expect(await page.getByRole('timer').innerText()).toBe('09:24'),
  );
});

test('a day without points says "No route recorded"', async () => {
  const { page } = await openRoute(addDays(RECORDED_DATE, -1));

  await waitForHeading(page, 'No route recorded');
  expect(await page.getByRole('slider').count()).toBe(0);
});

test('offline, a past day says so instead of "No route recorded"', async () => {
  const { page, controls } = await openPhoneTab(fixture.employee, 'History');
  await controls.setOnline(false);

  await openDate(page, RECORDED_DATE);

  await waitForText(page, 'No connection');
  expect(
    await page.getByRole('heading', { name: 'No route recorded' }).count(),
  ).toBe(0);
});

test('offline, today plays from the phone’s own points', async () => {
  const phone = await openEmployeePhone();
  await startTracking(phone);
  await recordJourney(phone, '10:10');

  await openTab(phone.page, 'History');

  expect(await phone.page.getByRole('timer').innerText()).toBe('10:10');
});
