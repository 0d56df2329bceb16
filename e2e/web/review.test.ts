import { requestCorrection } from '../../functions/src/corrections/corrections';
import { reopenPeriod } from '../../functions/src/periods/reopen-period';
import {
  createRecordedDay,
  LAST_WEEK,
  RECORDED_DATE,
} from '../phone/recorded-day';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';

registerBrowserCleanup();

async function createRequest(options?: { mocked: boolean }) {
  const fixture = await createRecordedDay(options);
  fixture.clock.now = Date.now();
  await requestCorrection(fixture.server, fixture.employee, {
    date: RECORDED_DATE,
    clockIn: null,
    clockOut: '17:00',
    distanceKm: null,
    reason: 'Flat battery',
  });
  return fixture;
}

test('approving a request and accepting a flagged day empty the queue', async () => {
  const { admin, readAttendance } = await createRequest({ mocked: true });
  const page = await openPanel(admin, '/review');
  await page.getByText('All · 2').waitFor();
  expect(await listAxeViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Accept as it is' }).click();
  await page.getByText('All · 1').waitFor();
  await page.getByRole('button', { name: 'Approve' }).click();

  await page.getByText('Nothing to review').waitFor();
  expect(await readAttendance(RECORDED_DATE)).toMatchObject({
    status: 'present',
    needsReview: false,
  });
});

test('a request declined in the day’s drawer records the note and changes nothing', async () => {
  const { admin, readAttendance } = await createRequest();
  const before = await readAttendance(RECORDED_DATE);
  const page = await openPanel(admin, '/review');
  await page.getByRole('button', { name: 'Open Maya Okafor' }).click();

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Decline' })
    .click();
  const dialog = page.getByRole('dialog', { name: 'Decline this request?' });
  await dialog.getByRole('textbox').fill('You left at ten');
  await dialog.getByRole('button', { name: 'Decline' }).click();

  await page.getByText('“You left at ten”').waitFor();
  expect(await readAttendance(RECORDED_DATE)).toEqual(before);
});

test('a day is locked from its period’s approval until a recorded reopening', async () => {
  const { admin, employee } = await createRecordedDay();
  const approvalsPath = `/approvals?from=${LAST_WEEK.startDate}&to=${LAST_WEEK.endDate}`;
  const dayPath = `/people/${employee.id}/attendance?date=${RECORDED_DATE}`;
  const page = await openPanel(admin, approvalsPath);
  const editButton = page.getByRole('button', { name: 'Edit this day' });

  await page.getByRole('button', { name: 'Approve these dates' }).click();
  await page.getByRole('button', { name: 'Approve and lock' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Locked', { exact: true }).waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
  await goToPath(page, dayPath);
  await page.getByText('approved for payroll').waitFor();
  expect(await editButton.count()).toBe(0);

  await goToPath(page, approvalsPath);
  await page.getByRole('button', { name: 'Reopen' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('A late upload');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Reopen' })
    .click();
  await page
    .getByRole('row', { name: /Reopened by Helen Brandt.*A late upload/ })
    .waitFor();
  await goToPath(page, dayPath);
  await editButton.waitFor();
});

test('Escape closes the day’s drawer after its focused button has gone', async () => {
  const { admin } = await createRecordedDay({ mocked: true });
  const page = await openPanel(admin, '/review');
  const drawer = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Open Maya Okafor' }).click();
  await drawer.getByRole('button', { name: 'Accept as it is' }).press('Enter');
  await page.getByText('Nothing to review').waitFor();

  await page.keyboard.press('Escape');

  await drawer.waitFor({ state: 'detached' });
});

test('Escape in a dialog above the day’s drawer closes only the dialog', async () => {
  const { admin } = await createRequest();
  const page = await openPanel(admin, '/review');
  const dialog = page.getByRole('dialog', { name: /^Edit this day/ });
  await page.getByRole('button', { name: 'Open Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Edit this day' }).click();
  await dialog.waitFor();

  await page.keyboard.press('Escape');

  await dialog.waitFor({ state: 'detached' });
  expect(page.url()).toContain(`day=${RECORDED_DATE}`);
});

test('the totals include a late upload once its period is reopened, while another stays locked', async () => {
  const approvedPeriods = [LAST_WEEK.startDate, LAST_WEEK.endDate].map(
    (date, index) => ({
      id: `period${index}`,
      startDate: date,
      endDate: date,
      distanceUnit: 'km',
      mileageRate: 0,
      currency: 'GBP',
      approvedBy: { id: 'admin1', name: 'Helen Brandt' },
      approvedAt: 0,
    }),
  );
  const { server, admin } = await createRecordedDay({
    organisation: { approvedPeriods },
  });
  const page = await openPanel(
    admin,
    `/approvals?from=${LAST_WEEK.startDate}&to=${LAST_WEEK.endDate}`,
  );
  const distance = page.getByRole('group', { name: 'Distance' });
  await distance.getByText('0.0 km').waitFor();

  await reopenPeriod(server, admin, {
    periodId: 'period0',
    reason: 'A late upload',
  });

  await distance.getByText('2.0 km').waitFor();
});
