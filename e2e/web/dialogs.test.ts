import type { Page } from 'playwright-core';
import { buildUser } from '../../dev/fixtures/document-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { MINUTE_MS } from '../../domain/time/durations';
import { toInstant } from '../../domain/time/time-zone';
import { getCollection } from '../../functions/src/platform/collections';
import { registerBrowserCleanup } from '../support/register-cleanup';
import { stallRequests } from '../support/request-faults';
import { openPanel } from '../support/web-panel';
import {
  chooseMenuItem,
  clickButton,
  submitDialog,
  waitForText,
} from './panel-actions';

registerBrowserCleanup();

/** More rows than a table renders at once. */
const LONG_TABLE_ROW_COUNT = 40;

/** Reaches the page by a link, so that Back stays within the panel. */
async function openEditedHoliday(): Promise<Page> {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/settings');
  // The router can block Back only to a history entry that it has created or loaded.
  await page.reload();
  await page.getByRole('link', { name: 'Holidays' }).click();
  await clickButton(page, 'Add holiday');
  await page.getByLabel('Name').fill('Founders’ Day');
  return page;
}

test('Escape does not close a confirmation whose request is pending', async () => {
  const { admin } = await createOrganisationFixture();
  const page = await openPanel(admin, '/consent');
  await stallRequests(page, 'requestReconsent');
  await clickButton(page, 'Ask everyone for consent again');
  await clickButton(page, 'Ask everyone');

  await page.keyboard.press('Escape');

  expect(await page.getByRole('dialog').count()).toBe(1);
});

test('a form whose save is pending cannot be cancelled', async () => {
  const page = await openEditedHoliday();
  await stallRequests(page, 'addHoliday');

  await clickButton(page, 'Save');

  await page.getByRole('button', { name: 'Cancel', disabled: true }).waitFor();
});

test('the browser’s Back button asks before it discards a dialog’s text', async () => {
  const page = await openEditedHoliday();

  await page.evaluate(() => history.back());
  await submitDialog(page, 'Keep editing');

  expect(await page.getByLabel('Name').inputValue()).toBe('Founders’ Day');
});

test('discarding a dialog’s text after Back opens the previous page', async () => {
  const page = await openEditedHoliday();

  await page.evaluate(() => history.back());
  await submitDialog(page, 'Discard');

  await page.getByRole('textbox', { name: 'Tracking interval' }).waitFor();
});

test('a member’s dialog keeps its text when a live change sorts the row out of view', async () => {
  const { server, admin, addMember } = await createOrganisationFixture();
  const users = getCollection(server.firestore, 'User');
  const ana = await addMember({ name: 'Ana Ruiz' });
  const batch = server.firestore.batch();
  for (let index = 0; index < LONG_TABLE_ROW_COUNT; index++) {
    const id = users.doc().id;
    batch.set(
      users.doc(id),
      buildUser({ id, orgId: admin.orgId, name: `Ben ${index}` }),
    );
  }
  await batch.commit();
  const page = await openPanel(admin, '/people');
  await chooseMenuItem(page, 'Manage Ana Ruiz', 'Leave');
  await clickButton(page, 'Add leave');
  await page.getByLabel('First day').fill('2099-03-02');

  await users.doc(ana.id).update({ name: 'Zoë Ruiz' });

  await waitForText(page.getByRole('dialog'), 'Zoë Ruiz');
  expect(await page.getByLabel('First day').inputValue()).toBe('2099-03-02');
});

test('an invite typed on the empty map stays when the first employee joins', async () => {
  const { admin, addMember } = await createOrganisationFixture();
  const page = await openPanel(admin, '/map', { baseMap: 'none' });
  await page.getByRole('button', { name: /^Invite/ }).click();
  await page.getByLabel('Email').fill('ben@example.com');

  await addMember({ name: 'Ana Ruiz' });

  await waitForText(page, 'Ana Ruiz');
  expect(await page.getByLabel('Email').inputValue()).toBe('ben@example.com');
});

test('an edit of yesterday stays open when today’s shift starts', async () => {
  const { admin, addMember } = await createOrganisationFixture();
  const { id } = await addMember();
  const shiftStart = toInstant('2026-06-10', '09:00', 'UTC');
  const page = await openPanel(admin, `/people/${id}/attendance`, {
    pageTime: shiftStart - 30 * MINUTE_MS,
  });
  const reasonInput = page.getByRole('textbox', { name: 'Reason' });
  await clickButton(page, 'Edit this day');
  await reasonInput.fill('Flat battery');

  await page.clock.setSystemTime(shiftStart);
  await page.clock.fastForward(MINUTE_MS / 2);

  await page.getByTitle(/10 June · In progress/).waitFor();
  expect(await reasonInput.inputValue()).toBe('Flat battery');
});
