// The admin of a new organisation, and the controls that only the admin's screens have.
import type { Locator, Page } from 'playwright-core';
import { buildDeviceStatus } from '../../dev/fixtures/live-builders';
import type { OrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import type { DeviceStatus } from '../../domain/schemas/tracking';
import type { User } from '../../domain/schemas/user';
import { addDays, getMonthRange } from '../../domain/time/calendar-date';
import { toLocalDate } from '../../domain/time/time-zone';
import { getCollection } from '../../functions/src/platform/collections';
import { getDatePattern } from '../support/date-controls';
import { openPhone } from '../support/phone';
import { openTab, pressButton } from './screen-actions';

const SLIDER_THUMB_SIZE = 20;
const SWIPE_STEP = 20;

export async function openAdminTab(
  { admin }: Pick<OrganisationFixture, 'admin'>,
  tab: string,
  open = openPhone,
) {
  const phone = await open({ user: admin });
  await openTab(phone.page, tab);
  return phone;
}

export async function storeDeviceStatus(
  { server }: OrganisationFixture,
  user: User,
  overrides: Partial<DeviceStatus> = {},
): Promise<void> {
  await getCollection(server.firestore, 'DeviceStatus')
    .doc(user.id)
    .set(buildDeviceStatus(user, Date.now(), overrides));
}

/** The organisation's documents on the server. */
export async function readOrganisationDocuments<
  Name extends
    | 'Geofence'
    | 'Invite'
    | 'Organisation'
    | 'RouteView'
    | 'Settings'
    | 'Team'
    | 'User',
>({ server, organisation }: OrganisationFixture, name: Name) {
  const snapshot = await getCollection(server.firestore, name)
    .where('orgId', '==', organisation.id)
    .get();
  return snapshot.docs.map(document => document.data());
}

/** The innermost of nested sheets. It gets the dialog role only after it has faded in. */
export function findTopSheet(page: Page): Locator {
  return page.locator('[aria-modal="true"]').last();
}

export function pressTopSheetButton(page: Page, name: string): Promise<void> {
  return findTopSheet(page).getByRole('button', { name }).first().click();
}

/** From the People tab, opens the member and their menu. */
export async function openMemberMenu(
  page: Page,
  { name }: User,
): Promise<void> {
  await pressButton(page, name);
  await pressButton(page, `Manage ${name}`);
}

/** Taps the slider where `value` lies. The slider rounds to its step. */
export async function setSlider(
  page: Page,
  label: string,
  value: number,
): Promise<void> {
  const slider = page.getByRole('slider', { name: label });
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const width = await slider.evaluate(element => element.clientWidth);
  const x =
    SLIDER_THUMB_SIZE / 2 +
    ((value - min) / (max - min)) * (width - SLIDER_THUMB_SIZE);
  await slider.click({ position: { x, y: SLIDER_THUMB_SIZE } });
}

/** Chooses `action` in the open member menu, confirms it, and waits until both sheets close. */
export async function confirmMemberAction(
  page: Page,
  action: string,
  confirmLabel = action,
): Promise<void> {
  await pressTopSheetButton(page, action);
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await pressTopSheetButton(page, confirmLabel);
  await findTopSheet(page).waitFor({ state: 'detached' });
}

/** Sets the date field `label` to `day` of the month after next, and returns that date. */
export async function pickFutureDate(
  page: Page,
  label: string,
  day: number,
): Promise<string> {
  const month = getMonthRange(toLocalDate(Date.now(), 'UTC'), 2);
  const date = addDays(month.startDate, day - 1);
  const nextButton = page.getByRole('button', { name: 'Next month' }).last();
  const cell = findTopSheet(page).getByRole('radio', {
    name: getDatePattern(date),
  });
  await pressTopSheetButton(page, `${label}:`);
  await findTopSheet(page).getByRole('radio').first().waitFor();
  while (!(await cell.isVisible())) {
    await nextButton.click();
  }
  await cell.click();
  return date;
}

/** Drags with a finger. A mouse drag would end in a click, which a phone does not send. */
export async function swipeUp(
  page: Page,
  { x, y }: { x: number; y: number },
  distance: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (let offset = SWIPE_STEP; offset <= distance; offset += SWIPE_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y - offset }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
