import type { Page } from 'playwright-core';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { addDays } from '../../domain/time/calendar-date';
import { createRecordedDay, RECORDED_DATE } from '../phone/recorded-day';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { listAxeViolations, openPanel } from '../support/web-panel';

registerBrowserCleanup();

const GRID_PATH = `/attendance?month=${RECORDED_DATE}`;

/** A Wednesday or the work day beside it, near the recorded Monday and in its month. */
function getMidweekDate(dayOffset: 0 | 1): string {
  const isEarlyInMonth = RECORDED_DATE.slice(8) < '15';
  return addDays(
    RECORDED_DATE,
    isEarlyInMonth ? 2 + dayOffset : -5 - dayOffset,
  );
}

function getFocusedTitle(page: Page): Promise<string | null> {
  return page.locator(':focus').getAttribute('title');
}

test('the grid shows holidays and leave apart from absences, with no axe violation', async () => {
  const [holidayDate, leaveDate] = [getMidweekDate(0), getMidweekDate(1)];
  const { admin, addMember } = await createRecordedDay({
    organisation: { holidays: [{ date: holidayDate, name: 'Founders’ Day' }] },
  });
  await addMember({
    name: 'Priya Nair',
    leavePeriods: [
      {
        id: 'leave1',
        startDate: leaveDate,
        endDate: leaveDate,
        note: 'Moving house',
      },
    ],
  });

  const page = await openPanel(admin, GRID_PATH);

  const row = page.getByRole('row', { name: 'Priya Nair' });
  await row.getByRole('button', { name: 'Holiday · Founders’ Day' }).waitFor();
  await row.getByRole('button', { name: 'Leave · Moving house' }).waitFor();
  expect(
    await page.getByRole('group', { name: 'Holiday' }).innerText(),
  ).toMatch(/Holiday\s+2/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the keyboard opens a day of the grid, and Escape returns to its cell', async () => {
  const { admin, addMember } = await createRecordedDay();
  await addMember({ name: 'Daniel Reyes' });
  const page = await openPanel(admin, GRID_PATH);
  await page.getByRole('link', { name: 'Daniel Reyes' }).focus();

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowRight');
  const cellTitle = await getFocusedTitle(page);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').getByText('Maya Okafor').waitFor();
  await page.getByRole('dialog').locator(':focus').waitFor();
  await page.keyboard.press('Escape');

  await waitUntil(async () =>
    expect(await getFocusedTitle(page)).toBe(cellTitle),
  );
});

test('an edit in the grid changes its cell, and keeps the measured value', async () => {
  const { admin } = await createRecordedDay();
  const page = await openPanel(admin, GRID_PATH);
  await page.getByRole('button', { name: 'Partial' }).click();

  await page.getByRole('button', { name: 'Edit this day' }).click();
  await page.getByRole('textbox', { name: 'Clock-out' }).fill('17:00');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Flat battery');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByText(/^Edited by Helen Brandt/).waitFor();
  await page.getByTitle('Present · 09:00–17:00 · Corrected').waitFor();
  expect(
    await page.getByRole('group', { name: 'Clock-out' }).innerText(),
  ).toMatch(/17:00\s+Measured: 09:24/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('an employee’s calendar opens at the date in its URL, with no axe violation', async () => {
  const { admin, employee } = await createRecordedDay({ mocked: true });

  const page = await openPanel(
    admin,
    `/people/${employee.id}/attendance?date=${RECORDED_DATE}`,
  );

  await page
    .getByText('The phone marked some locations as simulated.')
    .waitFor();
  expect(
    await page.getByRole('button', { pressed: true }).getAttribute('title'),
  ).toContain('Partial · 09:00–09:24 · Needs a look');
  expect(await listAxeViolations(page)).toEqual([]);
});
