import {
  createRecordedDay,
  LAST_WEEK,
  RECORDED_DATE,
} from '../phone/recorded-day';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { openPanel } from '../support/web-panel';
import { findRow, waitForText } from './panel-actions';

registerBrowserCleanup();

const LAST_WEEK_QUERY = `from=${LAST_WEEK.startDate}&to=${LAST_WEEK.endDate}`;

let fixture: Awaited<ReturnType<typeof createRecordedDay>>;

beforeAll(async () => {
  fixture = await createRecordedDay();
});

test('two filters that change before a render both reach the URL', async () => {
  const page = await openPanel(fixture.admin, `/reports?${LAST_WEEK_QUERY}`);
  const sortButton = await page
    .getByRole('button', { name: 'Employee' })
    .elementHandle();

  await page
    .locator('input[value=attendance]')
    .evaluate(async (typeInput: HTMLElement, button: HTMLElement) => {
      button.click();
      // The router writes the URL within these microtasks, and React renders in a later task.
      for (let index = 0; index < 100; index++) {
        await Promise.resolve();
      }
      typeInput.click();
    }, sortButton);

  await page.waitForURL(/type=attendance/);
  expect(page.url()).toContain('sort=employee');
});

test('an unknown sort column gives the default order', async () => {
  const page = await openPanel(fixture.admin, '/people?sort=salary');

  await findRow(page, 'Maya Okafor').waitFor();

  expect(await page.locator('th[aria-sort=ascending]').allInnerTexts()).toEqual(
    ['Name'],
  );
});

test('an empty team parameter filters nobody out', async () => {
  const page = await openPanel(fixture.admin, '/people?team=');

  await findRow(page, 'Maya Okafor').waitFor();
});

test('a deleted team in the month grid is a filter that can be cleared', async () => {
  const page = await openPanel(
    fixture.admin,
    `/attendance?month=${RECORDED_DATE}&team=deleted`,
  );

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await page.getByRole('button', { name: 'Partial' }).waitFor();
});

test('a report for a person ignores a team that its select does not show', async () => {
  const page = await openPanel(
    fixture.admin,
    `/reports?${LAST_WEEK_QUERY}&user=${fixture.employee.id}&team=other`,
  );

  await waitForText(page, '5 rows');
});

test('a timesheet row opens the report’s month', async () => {
  const page = await openPanel(
    fixture.admin,
    '/reports?type=timesheet&from=2025-03-01&to=2025-03-31',
  );

  await page.getByRole('link', { name: 'Maya Okafor' }).click();

  await page.getByRole('heading', { name: 'March 2025' }).waitFor();
});
