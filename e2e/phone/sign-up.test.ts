import type { Page } from 'playwright-core';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import {
  createEmail,
  createMembershipFixture,
} from '../../dev/fixtures/membership-fixture';
import { connectServer } from '../../dev/emulators/emulator-clients';
import { formatInviteCode, type Invite } from '../../domain/schemas/invite';
import { DAY_MS } from '../../domain/time/durations';
import { getCollection } from '../../functions/src/platform/collections';
import { openPhone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  fillFields,
  pressButton,
  pressSheetButton,
  waitForConsentScreen,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

async function addInvite(ageDays: number): Promise<Invite> {
  const fixture = await createMembershipFixture();
  fixture.setTime(new Date(Date.now() - ageDays * DAY_MS).toISOString());
  return fixture.addInvite();
}

/** Types the code as people paste it: in lower case, with its dash. */
async function submitJoin(page: Page, { code, email }: Invite): Promise<void> {
  await pressButton(page, 'Join with invite code');
  await fillFields(page, {
    'Invite code': ` ${formatInviteCode(code).toLowerCase()} `,
    'Your name': 'Maya Okafor',
    Email: email,
    Password: TEST_PASSWORD,
  });
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

async function fillOrganisation(
  page: Page,
  organisationName: string,
): Promise<void> {
  await pressButton(page, 'Create organisation');
  await fillFields(page, {
    'Your name': 'Helen Brandt',
    Email: createEmail(),
    Password: TEST_PASSWORD,
    'Organisation name': organisationName,
  });
}

test('acceptance check 1: a new organisation’s admin lands on an empty live map with the invite prompt', async () => {
  const { page } = await openPhone();
  await fillOrganisation(page, 'Larkfield Surveys');

  await pressButton(page, 'Create organisation');

  await waitForText(page, 'Invite your first team member');
  expect(await page.getByTestId('map').count()).toBe(1);
  expect(await page.getByTestId('map-marker').count()).toBe(0);
});

test('a new organisation has the time zone and days that were chosen', async () => {
  const { page } = await openPhone();
  const name = `Larkfield ${createEmail()}`;
  await fillOrganisation(page, name);

  await pressButton(page, 'Time zone');
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('radio', { name: 'America / New York' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await pressButton(page, 'Create organisation');

  await waitForText(page, 'Invite your first team member');
  const { firestore } = connectServer();
  const { docs } = await getCollection(firestore, 'Organisation')
    .where('name', '==', name)
    .get();
  const settings = await getCollection(firestore, 'Settings')
    .doc(docs[0]?.id ?? 'missing')
    .get();
  expect(docs[0]?.data().timeZone).toBe('America/New_York');
  expect(settings.data()?.workDays).toEqual([1, 2, 3, 4, 5, 6]);
});

test('acceptance check 2: after joining, Consent shows and the toggle cannot be turned on', async () => {
  const { page, controls } = await openPhone();

  await submitJoin(page, await addInvite(0));
  await waitForConsentScreen(page);
  await pressButton(page, 'Not now');
  await page
    .getByRole('switch', { name: 'Location sharing, unavailable' })
    .click();

  await waitForConsentScreen(page);
  expect(await controls.getTrackingSnapshot()).toMatchObject({
    isToggleOn: false,
  });
  expect(await controls.getState()).toMatchObject({
    watch: null,
    requestedPermissions: [],
  });
});

test('an expired code shows the spec’s message', async () => {
  const { page } = await openPhone();

  await submitJoin(page, await addInvite(8));

  expect(await page.getByRole('alert').innerText()).toBe(
    'Invite expired, ask your admin',
  );
});

test('a press on the first cell of the invite code leaves the caret at the end', async () => {
  const { page } = await openPhone();
  await pressButton(page, 'Join with invite code');
  const input = page.getByRole('textbox', { name: 'Invite code' });
  await input.fill('K7MQ4XTD');

  await input.click({ position: { x: 20, y: 29 } });
  await page.keyboard.press('Backspace');

  expect(await input.inputValue()).toBe('K7MQ4XT');
});

test('leaving a filled form asks first, and keeps the text on "Keep editing"', async () => {
  const { page } = await openPhone();
  await fillOrganisation(page, 'Larkfield Surveys');

  await pressButton(page, 'Back');
  await pressSheetButton(page, 'Keep editing');

  expect(
    await page.getByRole('textbox', { name: 'Organisation name' }).inputValue(),
  ).toBe('Larkfield Surveys');
});
