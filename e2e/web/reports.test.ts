import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { createRecordedDay, LAST_WEEK } from '../phone/recorded-day';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { failRequests } from '../support/request-faults';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';

registerBrowserCleanup();

let fixture: Awaited<ReturnType<typeof createRecordedDay>>;

beforeAll(async () => {
  fixture = await createRecordedDay();
  await fixture.addMember({ name: 'Tomás Reyes' });
});

function getReportPath(type: string): string {
  return `/reports?type=${type}&from=${LAST_WEEK.startDate}&to=${LAST_WEEK.endDate}`;
}

async function openReport(type: string): Promise<Page> {
  const page = await openPanel(fixture.admin, getReportPath(type));
  await page.getByRole('table').waitFor();
  return page;
}

function listEmployeeNames(page: Page): Promise<string[]> {
  return page.getByRole('table').getByRole('link').allInnerTexts();
}

test('acceptance check 11: the chosen employee’s week downloads as a CSV with one row per work day', async () => {
  const page = await openReport('attendance');
  await page.getByRole('combobox', { name: 'Team or employee' }).fill('maya');
  await page.getByRole('option', { name: 'Maya Okafor' }).click();
  await page.getByText('5 rows').waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);

  const [header, ...rows] = (await readFile(await download.path(), 'utf8'))
    .trimEnd()
    .split('\r\n');
  expect(header).toBe(
    '\uFEFFdate,employee,team,clockIn,clockOut,status,distanceKm',
  );
  expect(rows.map(row => row.split(',')[5])).toEqual([
    'partial',
    'absent',
    'absent',
    'absent',
    'absent',
  ]);
});

test('a reload keeps the report, its search and its sort order', async () => {
  const page = await openReport('timesheet');
  await page.getByRole('button', { name: 'Hours' }).click();
  await page.locator('th[aria-sort=ascending]').waitFor();
  await page.getByRole('searchbox').fill('a');
  await page.waitForURL(/search=a/);

  await page.reload();

  await page.getByRole('table', { name: 'Timesheet' }).waitFor();
  await waitUntil(async () =>
    expect(await listEmployeeNames(page)).toEqual([
      'Tomás Reyes',
      'Maya Okafor',
    ]),
  );
  expect(await page.getByRole('searchbox').inputValue()).toBe('a');
});

test('a custom range that ends before it starts is refused at its field', async () => {
  const page = await openReport('distance');
  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('menuitem', { name: 'Choose dates' }).click();

  await page.getByLabel('Last day').fill('2020-01-01');
  await page.keyboard.press('Enter');

  await page.locator('input[aria-invalid=true]').waitFor();
  expect(page.url()).toContain(`to=${LAST_WEEK.endDate}`);
});

test('a report that failed loads on Retry, with its totals per site and no axe violation', async () => {
  const page = await openReport('distance');
  const removeFault = await failRequests(page, 'buildReport');
  await goToPath(page, getReportPath('siteVisits'));
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await retryButton.waitFor();

  await removeFault();
  await retryButton.click();

  expect(
    await page.getByRole('region', { name: 'Totals per site' }).innerText(),
  ).toMatch(/Depot\s+1 visit/);
  expect(await listAxeViolations(page)).toEqual([]);
});
