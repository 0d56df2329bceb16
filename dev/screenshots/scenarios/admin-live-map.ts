import {
  pressButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import {
  failRequests,
  stallRequests,
} from '../../../e2e/support/request-faults';
import { getCollection } from '../../../functions/src/platform/collections';
import { buildUser } from '../../fixtures/document-builders';
import { buildDeviceStatus, buildPosition } from '../../fixtures/live-builders';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { Scenarios } from '../scenario';

const CROWD_SIZE = 40;

export const scenarios: Scenarios = {
  async people({ openPhone, capture, getDemo }) {
    const { page, controls } = await openPhone({
      user: (await getDemo()).admin,
    });
    await page
      .getByRole('button', { name: /on the map|people here/ })
      .first()
      .waitFor();
    await capture('people');

    await page.getByRole('radio', { name: /^Stationary/ }).click();
    await capture('stationary');

    await page.getByRole('radio', { name: /^All/ }).click();
    await pressButton(page, 'Resize the list');
    await capture('expanded');

    await page.getByRole('searchbox').fill('zzz');
    await capture('no-matches');

    await pressButton(page, 'Clear filters');
    await pressButton(page, 'Resize the list');
    await controls.setOnline(false);
    await capture('offline');
  },

  async crowd({ openPhone, capture }) {
    const { admin, server } = await createOrganisationFixture();
    const batch = server.firestore.batch();
    for (let index = 0; index < CROWD_SIZE; index += 1) {
      const user = buildUser({
        id: `${admin.id}_${index}`,
        orgId: admin.orgId,
        name: `Courier ${index + 1}`,
      });
      const position = buildPosition(Date.now(), ((index * 37) % 100) * 22);
      const state = index % 4 === 0 ? 'stationary' : 'tracking';
      const status = buildDeviceStatus(user, Date.now(), {
        state,
        position: { ...position, lng: -1.45 + (index % 11) * 0.004 },
      });
      batch.set(getCollection(server.firestore, 'User').doc(user.id), user);
      batch.set(
        getCollection(server.firestore, 'DeviceStatus').doc(user.id),
        status,
      );
    }
    await batch.commit();
    const { page } = await openPhone({ user: admin });
    await page.getByRole('button', { name: 'people here' }).first().waitFor();
    await capture('crowd');
  },

  async empty({ openPhone, capture }) {
    const { page } = await openPhone({
      user: (await createOrganisationFixture()).admin,
    });
    await waitForHeading(page, 'Invite your first team member');
    await capture('empty');

    await pressButton(page, 'Alerts');
    await waitForHeading(page, 'No alerts yet');
    await capture('alerts-empty');
  },

  async loading({ openPhone, capture }) {
    const { page, controls } = await openPhone({
      user: (await createOrganisationFixture()).admin,
    });
    await waitForHeading(page, 'Invite your first team member');
    await controls.killApp();
    await controls.setOnline(false);
    await controls.startApp();
    await waitForHeading(page, 'No connection');
    await capture('no-connection');

    await stallRequests(page, 'firestore');
    await controls.setOnline(true);
    await page.getByRole('progressbar').waitFor();
    await capture('loading');
  },

  async alerts({ openPhone, capture, getDemo }) {
    const { page } = await openPhone({ user: (await getDemo()).admin });
    // The demo is shared, so its alerts stay unread.
    await failRequests(page, 'markAlertsRead');
    await pressButton(page, 'Alerts');
    await waitForText(page, /^Entered /);
    await capture('alerts');
  },
};
