import type { Page } from 'playwright-core';
import { town } from '../../dev/demo/town-in-node';
import { buildAlert, buildPosition } from '../../dev/fixtures/live-builders';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { buildGeofence } from '../../dev/fixtures/point-builders';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { saveGeofence } from '../../functions/src/geofences/save-geofence';
import { getStopCollection } from '../../functions/src/ingestion/location-collections';
import { getCollection } from '../../functions/src/platform/collections';
import { openDate } from '../support/date-controls';
import { openPhone, type Phone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  readOrganisationDocuments,
  storeDeviceStatus,
  swipeUp,
} from './admin-phone';
import {
  getShiftTime,
  openEmployeePhone,
  startTracking,
  WORK_DATE,
} from './employee-phone';
import {
  findText,
  pressButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

const RING_COLORS = {
  green: 'rgb(98, 194, 104)',
  amber: 'rgb(255, 176, 32)',
  grey: 'rgb(165, 165, 165)',
};

/** Waits until Maya's marker announces `activity`, and returns the colour of its ring. */
function readRingColor(page: Page, activity: string): Promise<string> {
  return page
    .getByRole('button', { name: `Maya Okafor on the map, ${activity}` })
    .evaluate(
      marker =>
        [...marker.querySelectorAll('div')]
          .map(element => getComputedStyle(element))
          .find(style => style.borderTopWidth === '2px').borderTopColor,
    );
}

/** The manual clock would time out an upload in flight, so the phone uploads on reconnection. */
async function advanceMinutes(
  { controls }: Phone,
  minuteCount: number,
): Promise<void> {
  await controls.setOnline(false);
  await controls.advanceTime(minuteCount * MINUTE_MS);
  await controls.setOnline(true);
}

test('acceptance check 7: a still phone turns the marker amber, and playback shows the stop', async () => {
  const phone = await openEmployeePhone();
  const { page } = await openPhone({ user: phone.fixture.admin });
  await startTracking(phone);
  await advanceMinutes(phone, 1);

  expect(await readRingColor(page, 'Moving')).toBe(RING_COLORS.green);

  await advanceMinutes(phone, 6);

  expect(await readRingColor(page, 'Stationary')).toBe(RING_COLORS.amber);
  const stops = getStopCollection(phone.fixture.server.firestore).where(
    'userId',
    '==',
    phone.employee.id,
  );
  await waitUntil(async () => expect((await stops.get()).size).toBe(1));
  await pressButton(page, 'Maya Okafor on the map');
  await page.getByRole('radio', { name: 'Route' }).click();
  await openDate(page, WORK_DATE);
  await waitForText(page, /^10:00–10:0[5-7]$/);
});

test('acceptance check 8: an entry clocks the employee in and reaches the inbox, which opens the route', async () => {
  const phone = await openEmployeePhone();
  const { server, admin } = phone.fixture;
  const depot = { ...buildGeofence(town.getSite('Depot')), geofenceId: null };
  await saveGeofence(
    { ...server, getTime: () => getShiftTime('08:00') },
    admin,
    depot,
  );
  const { page } = await openPhone({ user: admin });

  await startTracking(phone);
  await advanceMinutes(phone, 3);

  await pressButton(page, 'Alerts, 1 unread');
  expect(await phone.readDocuments('Attendance')).toMatchObject([
    { source: 'geofence' },
  ]);
  await pressButton(page, 'Maya Okafor, Entered Depot, 10:00, Unread');
  await page.getByRole('slider').waitFor();
  expect(
    await readOrganisationDocuments(phone.fixture, 'RouteView'),
  ).toMatchObject([{ viewerId: admin.id, date: WORK_DATE }]);
});

test('a marker turns grey by the clock, although the phone’s clock is hours ahead', async () => {
  const fixture = await createOrganisationFixture();
  const maya = await fixture.addMember();
  const { page } = await openPhone({
    user: fixture.admin,
    pageTime: Date.now(),
  });
  const phoneTime = Date.now() + 3 * HOUR_MS;
  await storeDeviceStatus(fixture, maya, {
    sentAt: phoneTime,
    position: buildPosition(phoneTime),
  });
  expect(await readRingColor(page, 'Moving')).toBe(RING_COLORS.green);

  await page.clock.fastForward(20 * MINUTE_MS);

  expect(await readRingColor(page, 'No signal')).toBe(RING_COLORS.grey);
});

describe('with a moving and a stationary employee', () => {
  async function openLiveMap(distanceM: number) {
    const fixture = await createOrganisationFixture();
    const team = await fixture.addTeam('Installations');
    await storeDeviceStatus(
      fixture,
      await fixture.addMember({ teamId: team.id, teamName: team.name }),
    );
    await storeDeviceStatus(
      fixture,
      await fixture.addMember({ name: 'José Ibáñez' }),
      { state: 'stationary', position: buildPosition(Date.now(), distanceM) },
    );
    const { page } = await openPhone({ user: fixture.admin });
    await page.getByRole('radio', { name: 'All 2' }).waitFor();
    return { page, fixture };
  }

  /** A person has a marker and a row, so each name counts twice. */
  function waitForOnlyPerson(page: Page, name: string): Promise<void> {
    return waitUntil(async () => {
      const buttons = await page
        .getByRole('button', { name: /^(Maya|José)/ })
        .allTextContents();
      expect(buttons).toEqual([
        expect.stringContaining(name),
        expect.stringContaining(name),
      ]);
    });
  }

  test('a state chip filters the markers and the rows', async () => {
    const { page } = await openLiveMap(2_000);

    await page.getByRole('radio', { name: 'Stationary 1' }).click();

    await waitForOnlyPerson(page, 'José');
  });

  test('the team filter filters the markers and the rows', async () => {
    const { page } = await openLiveMap(2_000);

    await pressButton(page, 'Team: All teams');
    await page.getByRole('radio', { name: 'Installations' }).click();

    await waitForOnlyPerson(page, 'Maya');
  });

  test('a search without accents finds an accented name', async () => {
    const { page } = await openLiveMap(2_000);

    await page.getByRole('searchbox').fill('jose iba');

    await waitForOnlyPerson(page, 'José');
  });

  test('dragging the sheet up covers the map', async () => {
    const { page } = await openLiveMap(2_000);
    const handle = page.getByRole('button', { name: 'Resize the list' });
    await handle.hover();
    const { x, y } = await handle.boundingBox();

    await swipeUp(page, { x: x + 100, y: y + 12 }, 280);

    await waitUntil(async () =>
      expect((await handle.boundingBox()).y).toBeLessThan(y - 200),
    );
    await page
      .getByRole('button', { name: 'Show everyone' })
      .waitFor({ state: 'hidden' });
  });

  test('a cluster at one location lists its people, and opening one records no route view', async () => {
    const { page, fixture } = await openLiveMap(5);

    await pressButton(page, '2 people here');
    await page.getByRole('radio', { name: 'José Ibáñez' }).click();

    await waitForHeading(page, 'José Ibáñez');
    await waitForText(page, 'Present');
    expect(await readOrganisationDocuments(fixture, 'RouteView')).toEqual([]);
  });
});

describe('with 51 unread alerts', () => {
  async function openInbox() {
    const fixture = await createOrganisationFixture();
    const maya = await fixture.addMember();
    const { firestore } = fixture.server;
    const batch = firestore.batch();
    for (let index = 0; index < 51; index += 1) {
      const alert = buildAlert(
        maya,
        getShiftTime('10:00') + index * MINUTE_MS,
        { geofenceName: `Site ${index}` },
      );
      batch.set(getCollection(firestore, 'GeofenceEvent').doc(alert.id), alert);
    }
    await batch.commit();
    const { page } = await openPhone({ user: fixture.admin });
    await pressButton(page, 'Alerts, 51 unread');
    await waitForText(page, 'Entered Site 50');
    return page;
  }

  test('opening the inbox clears the bell’s count', async () => {
    const page = await openInbox();

    await pressButton(page, 'Back');

    await page.getByRole('button', { name: 'Alerts', exact: true }).waitFor();
  });

  test('the oldest alert is on the second page', async () => {
    const page = await openInbox();

    await pressButton(page, 'Show older alerts');

    await findText(page, 'Entered Site 0').waitFor();
  });
});
