import type { Page } from 'playwright-core';
import { addDays } from '../../domain/time/calendar-date';
import { toInstant } from '../../domain/time/time-zone';
import { createRecordedDay, RECORDED_DATE } from '../phone/recorded-day';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { listAxeViolations, openPanel } from '../support/web-panel';

registerBrowserCleanup();

let fixture: Awaited<ReturnType<typeof createRecordedDay>>;

beforeAll(async () => {
  fixture = await createRecordedDay();
});

function openRoute(query: string): Promise<Page> {
  return openPanel(
    fixture.admin,
    `/people/${fixture.employee.id}/route?${query}`,
    { baseMap: 'none' },
  );
}

function waitForClock(page: Page, time: string): Promise<void> {
  return page.getByRole('timer').getByText(time).waitFor();
}

test('a route opens at the time in its URL, with no axe violation', async () => {
  const page = await openRoute(
    `date=${RECORDED_DATE}&time=${toInstant(RECORDED_DATE, '09:05', 'UTC')}`,
  );

  await waitForClock(page, '09:05');

  expect(await page.locator('[aria-current=time]').innerText()).toMatch(
    /Depot\s+09:00–09:10/,
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a time chosen with a stop and an arrow key survives a reload', async () => {
  const page = await openRoute(`date=${RECORDED_DATE}`);
  await page
    .getByRole('listitem')
    .getByRole('button', { name: 'Stop 2' })
    .click();
  await page.getByRole('slider').press('ArrowRight');
  await page.waitForURL(
    new RegExp(`time=${toInstant(RECORDED_DATE, '09:15', 'UTC')}`),
  );

  await page.reload();

  expect(await page.getByRole('timer').innerText()).toBe('09:15');
});

test('a day without a route leads to the day before, which plays to its end', async () => {
  const page = await openRoute(`date=${addDays(RECORDED_DATE, 1)}`);
  await page.getByRole('button', { name: 'See the day before' }).click();
  await page.getByRole('slider').press('Home');
  await waitForClock(page, '09:00');

  await page.getByRole('button', { name: 'Playback speed' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await waitForClock(page, '09:24');
  expect(await page.getByRole('button', { name: 'Pause' }).count()).toBe(0);
});
