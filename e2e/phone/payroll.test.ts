import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { parseCsvFile } from '../../dev/fixtures/payroll-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { HOUR_MS } from '../../domain/time/durations';
import { toInstant } from '../../domain/time/time-zone';
import { requestCorrection } from '../../functions/src/corrections/corrections';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { stallRequests } from '../support/request-faults';
import {
  createRecordedDay,
  openDayDetail,
  openPhoneTab,
  RECORDED_DATE,
} from './recorded-day';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
  waitForHeading,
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

test('a correction that is being sent cannot be discarded', async () => {
  const { employee } = await createRecordedDay();
  const { page } = await openPhoneTab(employee, 'Attendance');
  await openDayDetail(page);
  await pressButton(page, 'Request a correction');
  await fillFields(page, { 'Distance (km)': '12', Reason: 'Flat battery' });
  await stallRequests(page, 'requestCorrection');
  await Promise.all([
    page.waitForRequest('**/requestCorrection'),
    pressSheetButton(page, 'Send request'),
  ]);

  await pressSheetButton(page, 'Close');

  expect(
    await page.getByRole('dialog').getByRole('heading').allInnerTexts(),
  ).toEqual(['Request a correction']);
});

describe('an approved period', () => {
  async function openApprovals() {
    const { admin } = await createOrganisationFixture();
    const { page } = await openPhoneTab(admin, 'Reports');
    await pressButton(page, 'Approvals');
    await pressButton(page, 'Approve these dates');
    await pressSheetButton(page, 'Approve and lock');
    await page.getByRole('button', { name: 'Reopen' }).waitFor();
    return page;
  }

  test('cannot be approved again', async () => {
    const page = await openApprovals();

    await waitForText(page, 'These dates include an approved period.');
    expect(
      await page
        .getByRole('button', { name: 'Approve these dates' })
        .isDisabled(),
    ).toBe(true);
  });

  test('is followed by a new report once it is reopened', async () => {
    const page = await openApprovals();
    await pressButton(page, 'Reopen');
    await fillFields(page, { Reason: 'A late upload' });

    const [response] = await Promise.all([
      page.waitForResponse('**/buildReport'),
      pressSheetButton(page, 'Reopen'),
    ]);

    expect(response.ok()).toBe(true);
  });

  test('keeps a typed reason for reopening until it is discarded', async () => {
    const page = await openApprovals();
    await pressButton(page, 'Reopen');
    await fillFields(page, { Reason: 'A late upload' });

    await pressSheetButton(page, 'Close');
    await pressSheetButton(page, 'Keep editing');

    expect(
      await page.getByRole('textbox', { name: 'Reason' }).inputValue(),
    ).toBe('A late upload');
  });
});

test('without the review items, Approvals says that the period is unchecked', async () => {
  const { admin } = await createOrganisationFixture();
  const { page, controls } = await openPhone({ user: admin });
  await waitForHeading(page, 'Invite your first team member');
  await controls.killApp();
  await controls.setOnline(false);
  await controls.startApp();
  await openTab(page, 'Reports');

  await pressButton(page, 'Approvals');

  await waitForText(page, /^This period hasn’t been checked yet/);
});

test('a flagged day of a person whose document is malformed says that they are not found', async () => {
  const { server, admin, employee } = await createRecordedDay({ mocked: true });
  await server.firestore.doc(`User/${employee.id}`).update({ name: 7 });
  const { page } = await openPhone({ user: admin, allowsCrashReports: true });
  await openTab(page, 'Reports');
  await pressButton(page, 'Review · 1');

  await pressButton(page, 'Person not found');

  await waitForHeading(page, 'Person not found');
});

test('the attendance calendar moves on with the month while the app stays open', async () => {
  const { employee } = await createRecordedDay();
  const { page } = await openPhone({
    user: employee,
    pageTime: toInstant('2026-01-31', '23:00', 'UTC'),
  });
  await openTab(page, 'Attendance');
  await waitForHeading(page, 'January 2026');

  await page.clock.fastForward(HOUR_MS);

  await waitForHeading(page, 'February 2026');
});
