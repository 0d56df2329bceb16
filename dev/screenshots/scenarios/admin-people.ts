import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../domain/time/durations';
import {
  findTopSheet,
  openAdminTab,
  openMemberMenu,
  pressTopSheetButton,
} from '../../../e2e/phone/admin-phone';
import {
  fillFields,
  pressButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { getCollection } from '../../../functions/src/platform/collections';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { Scenarios } from '../scenario';

const NIGHT_HOURS = {
  workDays: [1, 2, 3, 4, 5],
  workStart: '22:00',
  workEnd: '06:00',
};

export const scenarios: Scenarios = {
  async lists({ openPhone, capture, getDemo }) {
    const { page } = await openAdminTab(await getDemo(), 'People', openPhone);
    await waitForText(page, 'Consented');
    await capture('members');

    await page.getByRole('radio', { name: /^Invites/ }).click();
    await waitForText(page, /^grace/);
    await capture('invites');
    await pressButton(page, 'grace');
    await capture('open-invite');
    await pressTopSheetButton(page, 'Revoke');
    await capture('revoke-invite');
    await pressTopSheetButton(page, 'Cancel');
    await pressTopSheetButton(page, 'Close');

    await page.getByRole('radio', { name: 'Consent records' }).click();
    await capture('consent-records');
    await pressButton(page, 'Version');
    await capture('consent-record');
  },

  async teams({ openPhone, capture, getDemo }) {
    const { page } = await openAdminTab(await getDemo(), 'People', openPhone);
    await pressButton(page, 'Options for');
    await pressTopSheetButton(page, 'Delete team');
    await capture('team-not-empty');

    await pressTopSheetButton(page, 'Rename team');
    await capture('team-name');
    await pressTopSheetButton(page, 'Close');

    await pressTopSheetButton(page, 'Team hours');
    await findTopSheet(page).getByRole('switch').check();
    await findTopSheet(page)
      .getByRole('checkbox', { checked: false })
      .first()
      .click();
    await capture('team-hours');
  },

  async invite({ openPhone, capture }) {
    const fixture = await createOrganisationFixture();
    await fixture.addTeam('Maintenance');
    const { page } = await openAdminTab(fixture, 'People', openPhone);
    await waitForHeading(page, 'Invite your first team member');
    await capture('members-empty');
    await page.getByRole('radio', { name: 'Consent records' }).click();
    await capture('consent-records-empty');
    await page.getByRole('radio', { name: /^Invites/ }).click();
    await capture('invites-empty');

    await pressButton(page, 'Invite employee');
    await fillFields(page, { Email: 'sam@' });
    await pressButton(page, 'Send invite');
    await capture('invite-invalid');

    await fillFields(page, {
      Email: `sam.${randomUUID().slice(0, 4)}@brightwell.example`,
    });
    await pressButton(page, 'Send invite');
    await waitForHeading(page, 'Invite sent');
    await capture('invite-sent');
    await pressTopSheetButton(page, 'Close');

    const invites = await getCollection(fixture.server.firestore, 'Invite')
      .where('orgId', '==', fixture.organisation.id)
      .get();
    await invites.docs[0]?.ref.update({
      expiresAt: new Date(Date.now() - DAY_MS),
    });
    await pressButton(page, 'Expired');
    await capture('invite-expired');

    await page.route('**/resendInvite', async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replace(
          '"isMailSent":true',
          '"isMailSent":false',
        ),
      });
    });
    await pressTopSheetButton(page, 'Resend');
    await waitForHeading(page, 'Email not sent');
    await capture('invite-mail-failed');
  },

  async detail({ openPhone, capture, getDemo }) {
    const demo = await getDemo();
    const { priya } = demo.employees;
    const { page } = await openAdminTab(demo, 'People', openPhone);
    await pressButton(page, priya.name);
    await waitForText(page, /^Consent given/);
    await waitForText(page, 'Present');
    await capture('detail-attendance');

    await page.getByRole('radio', { name: 'Route' }).click();
    await page.getByRole('slider').waitFor();
    await capture('detail-route');

    await pressButton(page, `Manage ${priya.name}`);
    await capture('member-menu');
    await pressTopSheetButton(page, 'Make admin');
    await capture('make-admin');
    await pressTopSheetButton(page, 'Cancel');
    await pressTopSheetButton(page, 'Deactivate');
    await capture('deactivate');
    await pressTopSheetButton(page, 'Cancel');
    await pressTopSheetButton(page, 'Leave');
    await capture('leave');
    await pressTopSheetButton(page, 'Add leave');
    await capture('add-leave');
  },

  async access({ openPhone, capture }) {
    const fixture = await createOrganisationFixture();
    const team = await fixture.addTeam('Night crew');
    await getCollection(fixture.server.firestore, 'Settings')
      .doc(team.orgId)
      .update({ teamHours: { [team.id]: NIGHT_HOURS } });
    const employee = await fixture.addMember();
    await fixture.addConsent(employee, { withdrawnAt: Date.now() });
    const formerEmployee = await fixture.addMember({
      name: 'Tom Reilly',
      active: false,
    });
    const { page } = await openAdminTab(fixture, 'People', openPhone);
    await waitForText(page, 'Withdrawn');
    await capture('members-other-groups');

    async function returnToList(sheetCount: number): Promise<void> {
      for (let index = 0; index < sheetCount; index += 1) {
        await pressTopSheetButton(page, 'Close');
      }
      await pressButton(page, 'Back');
    }

    await openMemberMenu(page, employee);
    await pressTopSheetButton(page, 'Move to a team');
    await pressTopSheetButton(page, 'Team: No team');
    await page.getByRole('radio', { name: team.name }).click();
    await capture('move');
    await returnToList(2);

    await openMemberMenu(page, formerEmployee);
    await capture('former-member-menu');
    await returnToList(1);

    await openMemberMenu(page, fixture.admin);
    await pressTopSheetButton(page, 'Remove admin role');
    await pressTopSheetButton(page, 'Remove role');
    await page.getByRole('alert').waitFor();
    await capture('last-admin');
    await pressTopSheetButton(page, 'Cancel');
    await pressTopSheetButton(page, 'Close');
    await capture('detail-admin');
  },
};
