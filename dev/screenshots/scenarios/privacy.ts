import { addDays } from '../../../domain/time/calendar-date';
import { HOUR_MS } from '../../../domain/time/durations';
import {
  getShiftTime,
  openPrivacyItem,
  startTracking,
  WORK_DATE,
  type EmployeePhone,
} from '../../../e2e/phone/employee-phone';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { stallRequests } from '../../../e2e/support/request-faults';
import { getCollection } from '../../../functions/src/platform/collections';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import { openEmployee } from '../open-employee';
import type { Scenarios } from '../scenario';

async function addRouteViews({
  fixture: { server, admin },
  employee,
}: EmployeePhone): Promise<void> {
  for (const dayCount of [0, 1, 4]) {
    const document = getCollection(server.firestore, 'RouteView').doc();
    await document.set({
      id: document.id,
      orgId: employee.orgId,
      userId: employee.id,
      viewerId: admin.id,
      viewerName: admin.name,
      date: addDays(WORK_DATE, -dayCount),
      viewedAt: getShiftTime('16:12') - dayCount * 23 * HOUR_MS,
    });
  }
}

export const scenarios: Scenarios = {
  async consent(context) {
    const { capture } = context;
    const phone = await openEmployee(context);
    const { page } = phone;
    await openTab(page, 'Privacy');
    await capture('given');

    for (const [label, name] of [
      ['What you agreed to', 'terms'],
      ['Earlier consents', 'earlier-empty'],
      ['Delete my location history', 'delete-history'],
    ] as const) {
      await pressButton(page, label);
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture(name);
      await pressSheetButton(page, 'Close');
    }

    await pressButton(page, 'Withdraw consent');
    await capture('withdraw');
    await pressSheetButton(page, 'Withdraw');
    await pressButton(page, 'Not now');
    await openPrivacyItem(phone, 'Earlier consents');
    await waitForText(page, 'Version 1');
    await capture('earlier');
    await pressSheetButton(page, 'Close');

    await stallRequests(page, 'exportPersonalData');
    await pressButton(page, 'Download my data');
    await capture('downloading');
  },

  async 'route-views'(context) {
    const phone = await openEmployee(context);
    const { page, controls } = phone;
    await openTab(page, 'Privacy');
    await controls.setOnline(false);
    await pressButton(page, 'Who viewed my routes');
    await waitForText(page, 'No connection');
    await context.capture('views-offline');

    await controls.setOnline(true);
    await waitForText(page, 'Nobody has viewed your routes');
    await context.capture('views-empty');

    await addRouteViews(phone);
    await context.capture('views');
  },

  async account(context) {
    const phone = await openEmployee(context);
    const { page, controls } = phone;
    await controls.setOnline(false);
    await startTracking(phone);
    await controls.advanceTo(getShiftTime('10:20'));
    await openPrivacyItem(phone, 'Account and theme');
    await context.capture('account');

    await pressButton(page, 'Language');
    await context.capture('language');
    await pressSheetButton(page, 'Close');

    await pressButton(page, 'Sign out');
    await context.capture('sign-out-unsent');
    await pressSheetButton(page, 'Cancel');

    await controls.setOnline(true);
    await pressButton(page, 'Delete my account');
    await fillFields(page, { Password: 'not the password' });
    await pressSheetButton(page, 'Delete');
    await page.getByRole('alert').waitFor();
    await context.capture('delete-account');
  },

  async 'last-admin'({ openPhone, capture }) {
    const fixture = await createOrganisationFixture();
    await fixture.addMember();
    const { page } = await openPhone({ user: fixture.admin });
    await openTab(page, 'Settings');
    await pressButton(page, 'Account and theme');
    await waitForText(page, 'Delete the organisation');
    await capture('last-admin');

    await pressButton(page, 'Hand over the admin role');
    await capture('hand-over');
    await pressSheetButton(page, 'Cancel');

    await pressButton(page, 'Delete the organisation');
    await capture('delete-organisation');
  },
};
