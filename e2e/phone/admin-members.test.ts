import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { setTeamHours } from '../../functions/src/teams/team-hours';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  confirmMemberAction,
  openAdminTab,
  openMemberMenu,
  pickFutureDate,
  pressTopSheetButton,
  readOrganisationDocuments,
} from './admin-phone';
import {
  fillFields,
  pressButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function openMaya(overrides = {}) {
  const fixture = await createOrganisationFixture();
  const maya = await fixture.addMember(overrides);
  await fixture.addConsent(maya);
  const phone = await openAdminTab(fixture, 'People');
  await openMemberMenu(phone.page, maya);
  return { ...phone, fixture, maya };
}

test('deactivating signs the employee out, and reactivating lets them in again', async () => {
  const { page, maya } = await openMaya();
  const employeePhone = await openPhone({ user: maya });
  await employeePhone.page.getByRole('tab', { name: 'Home' }).waitFor();

  await confirmMemberAction(page, 'Deactivate');
  await waitForText(
    employeePhone.page,
    'This account has been deactivated. Ask your admin.',
  );
  await pressButton(page, 'Manage Maya Okafor');
  await confirmMemberAction(page, 'Reactivate');

  await employeePhone.controls.signIn(maya.email);
  await employeePhone.page.getByRole('tab', { name: 'Home' }).waitFor();
});

test('a role change and its undoing reach the member’s open phone at once', async () => {
  const { page, maya } = await openMaya();
  const memberPage = (await openPhone({ user: maya })).page;
  await memberPage.getByRole('tab', { name: 'Home' }).waitFor();

  await confirmMemberAction(page, 'Make admin');
  await memberPage.getByRole('tab', { name: 'People' }).click();
  await waitForHeading(memberPage, 'Admins · 2');
  await pressButton(page, 'Manage Maya Okafor');
  await confirmMemberAction(page, 'Remove admin role', 'Remove role');

  await memberPage.getByRole('tab', { name: 'Home' }).waitFor();
});

test('the last admin keeps the role and is told why', async () => {
  const fixture = await createOrganisationFixture();
  const { page } = await openAdminTab(fixture, 'People');
  await openMemberMenu(page, fixture.admin);

  await pressTopSheetButton(page, 'Remove admin role');
  await pressTopSheetButton(page, 'Remove role');

  await waitForText(
    page,
    'You are the only admin. Make someone else an admin first.',
  );
  expect(await readOrganisationDocuments(fixture, 'User')).toMatchObject([
    { role: 'admin' },
  ]);
});

test('a move to wider hours warns first, and then asks for consent again', async () => {
  const { page, fixture } = await openMaya();
  const team = await fixture.addTeam('Night crew');
  const hours = {
    workDays: [1, 2, 3, 4, 5],
    workStart: '22:00',
    workEnd: '06:00',
  };
  await setTeamHours(fixture.server, fixture.admin, { teamId: team.id, hours });
  await pressTopSheetButton(page, 'Move to a team');

  await pressButton(page, 'Team: No team');
  await page.getByRole('radio', { name: 'Night crew' }).click();
  await waitForText(page, /Maya Okafor will be asked for consent again/);
  await pressTopSheetButton(page, 'Move');

  await waitForText(page, 'Asked for consent again');
});

test('a move needs a different team', async () => {
  const { page } = await openMaya();

  await pressTopSheetButton(page, 'Move to a team');

  await page
    .getByRole('button', { name: 'Move', exact: true, disabled: true })
    .waitFor();
});

test('added leave is stored for the employee', async () => {
  const { page, fixture, maya } = await openMaya();
  await pressTopSheetButton(page, 'Leave');

  await pressTopSheetButton(page, 'Add leave');
  const startDate = await pickFutureDate(page, 'First day', 10);
  const endDate = await pickFutureDate(page, 'Last day', 12);
  await fillFields(page, { 'Note (optional)': 'Annual leave' });
  await pressTopSheetButton(page, 'Save');

  await page.getByRole('button', { name: 'Remove leave' }).waitFor();
  const members = await readOrganisationDocuments(fixture, 'User');
  expect(members.find(({ id }) => id === maya.id).leavePeriods).toMatchObject([
    { startDate, endDate, note: 'Annual leave' },
  ]);
});

test('leave is removed after a confirmation', async () => {
  const { page } = await openMaya({
    leavePeriods: [
      {
        id: 'leave1',
        startDate: '2025-03-03',
        endDate: '2025-03-07',
        note: '',
      },
    ],
  });
  await pressTopSheetButton(page, 'Leave');

  await pressTopSheetButton(page, 'Remove leave, 3 Mar – 7 Mar 2025');
  await waitForHeading(page, 'Remove this leave?');
  await pressTopSheetButton(page, 'Remove');

  await waitForText(page, 'No leave yet');
});

test('a former employee’s data goes to the share sheet', async () => {
  const { page, controls } = await openMaya({ active: false });

  await confirmMemberAction(page, 'Download their data', 'Download');

  await waitUntil(async () =>
    expect(JSON.stringify((await controls.getState()).sharedFiles)).toContain(
      'Maya Okafor',
    ),
  );
});

test('a consent record shows the terms that were agreed, not the current ones', async () => {
  const fixture = await createOrganisationFixture();
  const terms = {
    workDays: [1, 3],
    workStart: '08:00',
    workEnd: '12:00',
    intervalSec: 90,
    distanceFilterM: 50,
    retentionDays: 14,
  };
  await fixture.addConsent(await fixture.addMember(), { terms });
  const { page } = await openAdminTab(fixture, 'People');

  await page.getByRole('radio', { name: 'Consent records' }).click();
  await pressButton(page, 'Version 1');

  await waitForText(page, 'Mon, Wed, 08:00–12:00');
  await waitForText(page, '14 days');
});
