import { chooseFounding } from '../../dev/demo/demo-calendar';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import { createEmail } from '../../dev/fixtures/membership-fixture';
import { parseCsvFile } from '../../dev/fixtures/payroll-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { waitForMail } from '../../dev/mail/read-inbox';
import { MINUTE_MS } from '../../domain/time/durations';
import { toLocalDate } from '../../domain/time/time-zone';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { startTracking } from './employee-phone';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
  waitForText,
} from './screen-actions';

const JOURNEY_TIMEOUT_MS = 5 * MINUTE_MS;
const DRIVE_SPEED_MPS = 8;

registerBrowserCleanup();

async function createOrganisation({ page }) {
  await pressButton(page, 'Create organisation');
  await fillFields(page, {
    'Your name': 'Helen Brandt',
    Email: createEmail(),
    Password: TEST_PASSWORD,
    'Organisation name': 'Larkfield Surveys',
  });
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pressButton(page, 'Create organisation');
}

async function inviteEmployee({ page }, email) {
  await pressButton(page, 'Invite employee');
  await fillFields(page, { Email: email });
  await pressSheetButton(page, 'Send invite');
  await waitForText(page, 'Invite sent');
  await pressSheetButton(page, 'Close');
}

async function joinWithMailedCode({ page }, email) {
  const [code] = (await waitForMail(email)).text.match(/\b\w{4}-\w{4}\b/);
  await pressButton(page, 'Join with invite code');
  await fillFields(page, {
    'Invite code': code,
    'Your name': 'Maya Okafor',
    Email: email,
    Password: TEST_PASSWORD,
  });
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

function waitForPendingCount({ controls }, isExpected) {
  return waitUntil(async () => {
    const { sync } = await controls.getTrackingSnapshot();
    expect(isExpected(sync.pendingPointCount)).toBe(true);
  });
}

async function driveOfflineAndReconnect(phone) {
  const { controls } = phone;
  await controls.setOnline(false);
  await controls.driveRoute('Depot', 'Quarry Works', DRIVE_SPEED_MPS);
  await controls.advanceTime(4 * MINUTE_MS);
  await waitForPendingCount(phone, count => count > 10);
  await controls.setOnline(true);
  await waitForPendingCount(phone, count => count === 0);
}

/** Exports until the server has processed the upload. */
function exportAttendance({ page, controls }, date) {
  return waitUntil(async () => {
    await pressButton(page, 'Export CSV');
    const file = (await controls.getState()).sharedFiles.at(-1);
    const row = parseCsvFile(file).find(row => row.date === date);
    expect(Number(row.distanceKm)).toBeGreaterThan(1);
    return row;
  });
}

test(
  'acceptance check 6: from a new organisation, through an offline drive, to the CSV and the replayed route',
  async () => {
    const { timeZone } = chooseFounding(Date.now());
    const email = createEmail();
    const admin = await openPhone({ timeZone });
    await createOrganisation(admin);
    await inviteEmployee(admin, email);

    const employee = await openPhone({
      clock: 'manual',
      startTime: Date.now(),
    });
    await joinWithMailedCode(employee, email);
    await pressButton(employee.page, 'Agree');
    await startTracking(employee);
    await driveOfflineAndReconnect(employee);

    await openTab(admin.page, 'Reports');
    await admin.page.getByRole('radio', { name: 'Attendance' }).click();
    const row = await exportAttendance(
      admin,
      toLocalDate(Date.now(), timeZone),
    );
    expect(row).toMatchObject({ employee: 'Maya Okafor', status: 'partial' });

    await openTab(admin.page, 'People');
    await pressButton(admin.page, 'Maya Okafor');
    await admin.page.getByRole('radio', { name: 'Route' }).click();
    await pressButton(admin.page, 'Play');
    await admin.page.getByRole('timer').getByText(row.clockOut).waitFor();
    expect(
      await admin.page.getByTestId('map-polyline').count(),
    ).toBeGreaterThan(0);
  },
  JOURNEY_TIMEOUT_MS,
);
