import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { createEmail } from '../../dev/fixtures/membership-fixture';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { readOrganisationDocuments } from '../phone/admin-phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { failRequests } from '../support/request-faults';
import { listAxeViolations, openPanel } from '../support/web-panel';
import {
  chooseMenuItem,
  chooseOption,
  clickButton,
  findRow,
  submitDialog,
  waitForText,
} from './panel-actions';

registerBrowserCleanup();

async function openPeople(path: string, memberOverrides = {}) {
  const fixture = await createOrganisationFixture({
    admin: { name: 'Helen Brandt' },
  });
  const team = await fixture.addTeam('North');
  const ana = await fixture.addMember({ name: 'Ana Ruiz', ...memberOverrides });
  const page = await openPanel(fixture.admin, path.replace(':ana', ana.id));
  return { page, fixture, team, ana };
}

test('the search and the sort order survive a reload', async () => {
  const { page, fixture } = await openPeople('/people');
  await fixture.addMember({ name: 'Zoë Ruiz' });
  await findRow(page, 'Zoë Ruiz').waitFor();

  await page.getByRole('searchbox').pressSequentially('ruiz');
  await waitForText(page, '2 members');
  await clickButton(page, 'Name');
  await page.reload();

  await findRow(page, 'Ana Ruiz').waitFor();
  expect(
    await page.getByRole('table').getByRole('link').allInnerTexts(),
  ).toEqual(['Zoë Ruiz', 'Ana Ruiz']);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a row’s menu works from the keyboard, and gets the focus back from its dialog', async () => {
  const { page } = await openPeople('/people');

  await page.getByRole('button', { name: 'Manage Ana Ruiz' }).press('Enter');
  await page.getByRole('menuitem', { name: 'Move to a team' }).press('Enter');
  await page.getByRole('dialog').locator(':focus').waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
  await page.keyboard.press('Escape');

  await page.locator('[aria-label="Manage Ana Ruiz"]:focus').waitFor();
});

test('moving a member changes their team', async () => {
  const { page } = await openPeople('/people');

  await chooseMenuItem(page, 'Manage Ana Ruiz', 'Move to a team');
  await chooseOption(page.getByRole('dialog'), 'Team', 'North');
  await submitDialog(page, 'Move');

  await waitForText(findRow(page, 'Ana Ruiz'), 'North');
});

test('a failed deactivation is shown in its dialog, and can be repeated', async () => {
  const { page } = await openPeople('/people/:ana/attendance');
  const removeFault = await failRequests(page, 'deactivateEmployee');
  await chooseMenuItem(page, 'Actions', 'Deactivate');

  await clickButton(page.getByRole('dialog'), 'Deactivate');
  await waitForText(page.getByRole('dialog'), 'We couldn’t reach Dayrounds');
  await removeFault();
  await submitDialog(page, 'Deactivate');

  await page.getByText('Deactivated', { exact: true }).waitFor();
});

test('added leave is listed', async () => {
  const { page } = await openPeople('/people');
  await chooseMenuItem(page, 'Manage Ana Ruiz', 'Leave');

  await clickButton(page, 'Add leave');
  await page.getByLabel('First day').fill('2099-03-02');
  await submitDialog(page, 'Save');

  await waitForText(page.getByRole('dialog'), '2 Mar 2099');
});

test('a former employee’s data downloads as a zip file', async () => {
  const { page } = await openPeople('/people', { active: false });
  await chooseMenuItem(page, 'Manage Ana Ruiz', 'Download their data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    submitDialog(page, 'Download'),
  ]);

  const files = unzipSync(readFileSync(await download.path()));
  expect(strFromU8(files['README.txt'])).toContain('Ana Ruiz');
});

test('a new team can get its own hours', async () => {
  const { page } = await openPeople('/teams');
  await clickButton(page, 'New team');
  await page.getByLabel('Team name').fill('Nights');
  await submitDialog(page, 'Create team');

  await chooseMenuItem(page, 'Options for Nights', 'Team hours');
  await page.getByRole('switch').press('Space');
  await page.getByLabel('Start').fill('22:00');
  expect(await listAxeViolations(page)).toEqual([]);
  await submitDialog(page, 'Save');

  await waitForText(findRow(page, 'Nights'), '22:00–17:00');
});

test('an invite shows its code, and is gone once revoked', async () => {
  const { page } = await openPeople('/invites');
  const email = createEmail();
  await clickButton(page, 'Invite employee');
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send invite');
  await waitForText(page.getByRole('dialog'), /^\w{4}-\w{4}$/);
  await submitDialog(page, 'Done');
  expect(await listAxeViolations(page)).toEqual([]);

  await chooseMenuItem(page, `Options for ${email}`, 'Revoke');
  await submitDialog(page, 'Revoke');

  await waitForText(page, 'No open invites');
});

test('a CSV file invites its good rows and names each bad one', async () => {
  const { page, fixture, team, ana } = await openPeople('/invites/import');
  const email = createEmail();
  const csv = `\uFEFFNew hires\r\nNAME;EMAIL;TEAM\r\nBen;Ben <${email}>;north\r\n;;\r\nCleo;cleo.example.com;\r\nAna;${ana.email};`;

  await page.locator('input[type=file]').setInputFiles({
    name: 'hires.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await waitForText(
    findRow(page, 'cleo.example.com'),
    'Enter an email address like',
  );
  await waitForText(findRow(page, ana.email), 'already in your organisation');
  expect(await listAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Send 1 invite');

  await waitForText(findRow(page, email), 'Invite sent');
  expect(await readOrganisationDocuments(fixture, 'Invite')).toMatchObject([
    { email, teamId: team.id },
  ]);
});

test('a sent invite keeps its team when the default team changes', async () => {
  const { page } = await openPeople('/invites/import');
  const email = createEmail();
  await page.getByLabel('Email addresses').fill(email);
  await clickButton(page, 'Send 1 invite');
  await waitForText(findRow(page, email), 'Invite sent');

  await chooseOption(
    page.getByRole('main'),
    'Team for rows without one',
    'North',
  );

  expect(await findRow(page, email).innerText()).toContain('No team');
});

test('leaving a list that cannot be read yet asks first', async () => {
  const { page } = await openPeople('/invites/import');
  await page.getByLabel('Email addresses').fill('"Ben <ben@example.com>');

  await page.getByRole('link', { name: 'Alerts' }).click();

  await page.getByRole('dialog', { name: 'Discard your changes?' }).waitFor();
});
