import {
  openAdminTab,
  pressTopSheetButton,
  setSlider,
} from '../../../e2e/phone/admin-phone';
import {
  fillFields,
  findText,
  openTab,
  pressButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { failRequests } from '../../../e2e/support/request-faults';
import { createOrganisationFixture } from '../../fixtures/organisation-fixture';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async settings({ openPhone, capture, getDemo }) {
    const { page } = await openAdminTab(await getDemo(), 'Settings', openPhone);
    await capture('saved');

    await setSlider(page, 'Keep routes for', 90);
    await findText(page, /^Saving will ask all/).scrollIntoViewIfNeeded();
    await capture('unsaved');

    await setSlider(page, 'Keep routes for', 30);
    await setSlider(page, 'Tracking interval', 30);
    await pressButton(page, 'Save');
    await capture('confirm');
    await pressTopSheetButton(page, 'Cancel');

    await page.getByRole('radio', { name: 'Miles' }).click();
    await findText(page, 'Account and theme').scrollIntoViewIfNeeded();
    await capture('mileage');

    await openTab(page, 'People');
    await capture('discard');
    await pressTopSheetButton(page, 'Keep editing');

    await pressButton(page, 'Holidays');
    await capture('holidays');
  },

  async 'new-organisation'({ openPhone, capture }) {
    const { page } = await openAdminTab(
      await createOrganisationFixture(),
      'Settings',
      openPhone,
    );
    await failRequests(page, 'updateSettings');
    await setSlider(page, 'Stationary threshold', 10);
    await pressButton(page, 'Save');
    await page.getByRole('alert').waitFor();
    await capture('save-failed');
    await pressButton(page, 'Undo changes');

    await pressButton(page, 'Holidays');
    await waitForHeading(page, 'No holidays yet');
    await capture('holidays-empty');
    await pressButton(page, 'Add holiday');
    await fillFields(page, { Name: 'Spring bank holiday' });
    await capture('add-holiday');
  },

  async geofences({ openPhone, capture, getDemo }) {
    const { page } = await openAdminTab(
      await getDemo(),
      'Geofences',
      openPhone,
    );
    await waitForText(page, /radius$/);
    await capture('geofences');

    await pressButton(page, 'Depot');
    await capture('geofence-editor');
    await pressButton(page, 'Delete geofence');
    await capture('geofence-delete');
  },

  async 'first-geofence'({ openPhone, capture }) {
    const { page } = await openAdminTab(
      await createOrganisationFixture(),
      'Geofences',
      openPhone,
    );
    await waitForHeading(page, 'No geofences yet');
    await capture('geofences-empty');

    await pressButton(page, 'Add geofence');
    await capture('geofence-new');
    await pressButton(page, 'Save geofence');
    await capture('geofence-invalid');
  },
};
