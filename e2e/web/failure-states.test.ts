import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { refuseRequests } from '../support/request-faults';
import { goToPath, listAxeViolations, openPanel } from '../support/web-panel';
import { clickButton, waitForText } from './panel-actions';
import { crashPage, crashShell } from './panel-crashes';

registerBrowserCleanup();

async function openHolidays() {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/holidays');
  await waitForText(page, 'No holidays yet');
  return page;
}

test('a refused report says so, and offers neither Retry nor an export', async () => {
  const page = await openHolidays();
  await refuseRequests(page, 'buildReport');

  await goToPath(page, '/reports');

  await page.getByRole('heading', { name: 'Access refused' }).waitFor();
  expect(
    await page
      .getByRole('button', { name: /Retry|Export CSV/, disabled: false })
      .count(),
  ).toBe(0);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('after a page has crashed, the sidebar still opens another', async () => {
  const page = await openHolidays();
  await crashPage(page);
  expect(await listAxeViolations(page)).toEqual([]);

  await page.getByRole('link', { name: 'Consent' }).click();

  await waitForText(page, 'No consent records yet');
});

test('after the whole panel has crashed, Retry opens the same page', async () => {
  const page = await openHolidays();
  await crashShell(page);
  expect(await listAxeViolations(page)).toEqual([]);

  await clickButton(page, 'Retry');

  await waitForText(page, 'No holidays yet');
});
