import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { waitForMail } from '../../dev/mail/read-inbox';
import { formatInviteCode } from '../../domain/schemas/invite';
import { DAY_MS } from '../../domain/time/durations';
import { getCollection } from '../../functions/src/platform/collections';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  openAdminTab,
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

describe('teams', () => {
  async function openTeamMenu({ hasMember }: { hasMember: boolean }) {
    const fixture = await createOrganisationFixture();
    const team = await fixture.addTeam('Installations');
    await fixture.addConsent(
      await fixture.addMember(
        hasMember ? { teamId: team.id, teamName: team.name } : {},
      ),
    );
    const { page } = await openAdminTab(fixture, 'People');
    await pressButton(page, 'Options for Installations');
    return { page, fixture, team };
  }

  async function createTeam(page: Page, name: string): Promise<void> {
    await pressButton(page, 'New team');
    await fillFields(page, { 'Team name': name });
    await pressTopSheetButton(page, 'Create team');
  }

  test('a new team is listed', async () => {
    const { page } = await openAdminTab(
      await createOrganisationFixture(),
      'People',
    );

    await createTeam(page, '  Night   crew ');

    await waitForHeading(page, 'Night crew · 0');
  });

  test('a name that is taken is refused at the field', async () => {
    const fixture = await createOrganisationFixture();
    await fixture.addTeam('Night crew');
    const { page } = await openAdminTab(fixture, 'People');

    await createTeam(page, 'night crew');

    await waitForText(page, 'A team with this name already exists.');
  });

  test('a renamed team keeps its members', async () => {
    const { page } = await openTeamMenu({ hasMember: true });

    await pressTopSheetButton(page, 'Rename team');
    await fillFields(page, { 'Team name': 'Fitters' });
    await pressTopSheetButton(page, 'Save');

    await waitForHeading(page, 'Fitters · 1');
  });

  test('a team that is not empty cannot be deleted', async () => {
    const { page, fixture } = await openTeamMenu({ hasMember: true });

    await pressTopSheetButton(page, 'Delete team');

    await waitForText(
      page,
      'Move everyone out of this team before deleting it.',
    );
    expect(await readOrganisationDocuments(fixture, 'Team')).toHaveLength(1);
  });

  test('an empty team is deleted after a confirmation', async () => {
    const { page, fixture } = await openTeamMenu({ hasMember: false });

    await pressTopSheetButton(page, 'Delete team');
    await waitForHeading(page, 'Delete Installations?');
    await pressTopSheetButton(page, 'Delete');

    await waitUntil(async () =>
      expect(await readOrganisationDocuments(fixture, 'Team')).toEqual([]),
    );
  });

  test('wider team hours warn first, and then ask the team for consent again', async () => {
    const { page, fixture, team } = await openTeamMenu({ hasMember: true });
    await pressTopSheetButton(page, 'Team hours');
    await page
      .getByRole('switch', { name: 'Use the team’s own hours' })
      .click();

    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await waitForText(page, /ask this team’s 1 member for their consent again/);
    await pressTopSheetButton(page, 'Save');

    await waitForText(page, 'Asked again');
    const [{ teamHours }] = await readOrganisationDocuments(
      fixture,
      'Settings',
    );
    expect(teamHours[team.id].workDays).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

describe('invites', () => {
  async function sendInvite() {
    const fixture = await createOrganisationFixture();
    const email = `${randomUUID()}@brightwell.example`;
    const phone = await openAdminTab(fixture, 'People');
    await phone.page.getByRole('radio', { name: 'Invites 0' }).click();
    await pressButton(phone.page, 'Invite employee');
    await fillFields(phone.page, { Email: ` ${email.toUpperCase()} ` });
    await pressTopSheetButton(phone.page, 'Send invite');
    await waitForHeading(phone.page, 'Invite sent');
    const [{ code }] = await readOrganisationDocuments(fixture, 'Invite');
    return { ...phone, fixture, email, code };
  }

  test('the sheet shares the code that was mailed', async () => {
    const { page, controls, email, code } = await sendInvite();

    await pressTopSheetButton(page, 'Share');

    const codeText = expect.stringContaining(formatInviteCode(code));
    expect(await waitForMail(email)).toMatchObject({ text: codeText });
    await waitUntil(async () =>
      expect((await controls.getState()).sharedTexts).toEqual([codeText]),
    );
  });

  test('resending an expired invite makes it valid again', async () => {
    const { page, fixture, code } = await sendInvite();
    await pressTopSheetButton(page, 'Close');
    await getCollection(fixture.server.firestore, 'Invite')
      .doc(code)
      .update({ expiresAt: new Date(Date.now() - DAY_MS) });

    await pressButton(page, 'Expired');
    await pressTopSheetButton(page, 'Resend');

    await waitForHeading(page, 'Invite sent');
    const [{ expiresAt }] = await readOrganisationDocuments(fixture, 'Invite');
    expect(expiresAt).toBeGreaterThan(Date.now() + 6 * DAY_MS);
  });

  test('two quick presses of Resend send one request', async () => {
    const { page, email } = await sendInvite();
    await pressTopSheetButton(page, 'Close');
    await pressButton(page, email);
    const requestUrls: string[] = [];
    page.on('request', request => requestUrls.push(request.url()));

    await page.getByRole('button', { name: 'Resend' }).evaluate(button => {
      button.click();
      button.click();
    });

    await waitForHeading(page, 'Invite sent');
    expect(
      requestUrls.filter(url => url.endsWith('/resendInvite')),
    ).toHaveLength(1);
  });

  test('a revoked invite leaves the list', async () => {
    const { page, email } = await sendInvite();
    await pressTopSheetButton(page, 'Close');

    await pressButton(page, email);
    await pressTopSheetButton(page, 'Revoke');
    await waitForHeading(page, 'Revoke this invite?');
    await pressTopSheetButton(page, 'Revoke');

    await waitForHeading(page, 'No open invites');
  });
});
