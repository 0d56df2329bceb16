import { parseCsvFile } from '../../dev/fixtures/payroll-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { requestCorrection } from '../../functions/src/corrections/corrections';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  createRecordedDay,
  openDayDetail,
  openPhoneTab,
  RECORDED_DATE,
} from './recorded-day';
import {
  fillFields,
  pressButton,
  pressSheetButton,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function exportLastWeek(admin, reportName) {
  const { page, controls } = await openPhoneTab(admin, 'Reports');
  await page.getByRole('radio', { name: reportName }).click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  await pressButton(page, 'Export CSV');
  return waitUntil(async () => {
    const { sharedFiles } = await controls.getState();
    expect(sharedFiles).toHaveLength(1);
    return sharedFiles[0];
  });
}

test('acceptance check 11: a week’s attendance is shared as a CSV with one row per work day', async () => {
  const { admin } = await createRecordedDay();

  const file = await exportLastWeek(admin, 'Attendance');

  expect(file.content).toMatch(
    /^\uFEFFdate,employee,team,clockIn,clockOut,status,distanceKm\r\n/,
  );
  expect(parseCsvFile(file).map(row => row.status)).toEqual([
    'partial',
    'absent',
    'absent',
    'absent',
    'absent',
  ]);
});

test('a distance typed in miles and approved shows beside the measured one', async () => {
  const { admin, employee } = await createRecordedDay({
    settings: { distanceUnit: 'mi' },
  });
  const { page } = await openPhoneTab(employee, 'Attendance');
  await openDayDetail(page);
  await pressButton(page, 'Request a correction');
  await fillFields(page, { 'Distance (mi)': ' 12,5', Reason: 'Flat battery' });
  await pressSheetButton(page, 'Send request');
  await waitForText(page, 'Waiting');

  const adminPhone = await openPhoneTab(admin, 'Reports');
  await pressButton(adminPhone.page, 'Review · 1');
  await adminPhone.page
    .getByRole('button', { name: 'Approve', exact: true })
    .click();

  await waitForText(page, /^Approved by Helen Brandt/);
  await waitForText(page, 'Measured: 1.2 mi');
  expect(
    await page.getByText('12.5 mi', { exact: true }).count(),
  ).toBeGreaterThan(0);
});

test('a declined request shows the admin’s note and changes nothing', async () => {
  const { server, clock, admin, employee, readAttendance } =
    await createRecordedDay();
  clock.now = Date.now();
  await requestCorrection(server, employee, {
    date: RECORDED_DATE,
    clockIn: null,
    clockOut: '17:00',
    distanceKm: null,
    reason: 'Flat battery',
  });
  const before = await readAttendance(RECORDED_DATE);
  const adminPhone = await openPhoneTab(admin, 'Reports');

  await pressButton(adminPhone.page, 'Review · 1');
  await pressButton(adminPhone.page, 'Decline');
  await fillFields(adminPhone.page, {
    'Note for Maya Okafor (optional)': 'You left at ten',
  });
  await pressSheetButton(adminPhone.page, 'Decline');

  const { page } = await openPhoneTab(employee, 'Attendance');
  await openDayDetail(page);
  await waitForText(page, '“You left at ten”');
  expect(await readAttendance(RECORDED_DATE)).toEqual(before);
});

test('an accepted flagged day leaves the review queue', async () => {
  const { admin, readAttendance } = await createRecordedDay({ mocked: true });
  const { page } = await openPhoneTab(admin, 'Reports');
  await pressButton(page, 'Review · 1');
  await pressButton(page, 'Maya Okafor');

  await pressButton(page, 'Accept as it is');
  await waitForText(page, 'Seen by an admin');
  await pressButton(page, 'Back');

  await waitForText(page, 'Nothing to review');
  expect((await readAttendance(RECORDED_DATE)).needsReview).toBe(false);
});

test('a day cannot be corrected from its approval until the period is reopened', async () => {
  const { admin, employee } = await createRecordedDay();
  const { page } = await openPhoneTab(employee, 'Attendance');
  await openDayDetail(page);
  const correctionButton = page.getByRole('button', {
    name: 'Request a correction',
  });
  const adminPhone = await openPhoneTab(admin, 'Reports');

  await pressButton(adminPhone.page, 'Approvals');
  await pressButton(adminPhone.page, 'Approve these dates');
  await pressSheetButton(adminPhone.page, 'Approve and lock');
  await waitForText(page, /approved for payroll/);
  expect(await correctionButton.count()).toBe(0);

  await pressButton(adminPhone.page, 'Reopen');
  await fillFields(adminPhone.page, { Reason: 'A late upload' });
  await pressSheetButton(adminPhone.page, 'Reopen');
  await correctionButton.waitFor();
  await waitForText(
    adminPhone.page,
    /^Reopened by Helen Brandt.*A late upload/s,
  );
});
