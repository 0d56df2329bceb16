import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import {
  createOrganisationFixture,
  type OrganisationFixture,
} from '../../dev/fixtures/organisation-fixture';
import { waitUntil } from '../../dev/fixtures/wait-until';
import { getPointCollection } from '../../functions/src/ingestion/location-collections';
import { getCollection } from '../../functions/src/platform/collections';
import { getDailyRoute } from '../../functions/src/routes/get-daily-route';
import { openPhone, type Phone } from '../support/phone';
import { registerBrowserCleanup } from '../support/register-cleanup';
import {
  openEmployeePhone,
  openPrivacyItem,
  pressToggle,
  recordJourney,
  startTracking,
  WORK_DATE,
  type EmployeePhone,
} from './employee-phone';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
  waitForHeading,
  waitForText,
} from './screen-actions';

registerBrowserCleanup();

/** A phone that has recorded a short journey, which the server has processed. */
async function openPhoneWithRoute(): Promise<EmployeePhone> {
  const phone = await openEmployeePhone();
  await startTracking(phone);
  await recordJourney(phone, '10:03');
  await pressToggle(phone);
  await phone.controls.setOnline(true);
  await waitForText(phone.page, 'All synced');
  await waitUntil(async () =>
    expect(await phone.readDocuments('Attendance')).toHaveLength(1),
  );
  return phone;
}

async function openAdminAccount({
  admin,
}: OrganisationFixture): Promise<Phone> {
  const phone = await openPhone({ user: admin });
  await openTab(phone.page, 'Settings');
  await pressButton(phone.page, 'Account and theme');
  return phone;
}

test('an admin who opens a route appears under "Who viewed my routes"', async () => {
  const phone = await openPhoneWithRoute();
  const { page, fixture, employee } = phone;
  await openPrivacyItem(phone, 'Who viewed my routes');
  await waitForHeading(page, 'Nobody has viewed your routes');

  await getDailyRoute(fixture.server, fixture.admin, {
    userId: employee.id,
    date: WORK_DATE,
  });

  await waitForText(page, fixture.admin.name);
});

test('"Download my data" shares files with the person’s details and points', async () => {
  const phone = await openPhoneWithRoute();
  const { controls, fixture, employee } = phone;
  const points = await getPointCollection(fixture.server.firestore, employee.id)
    .limit(1)
    .get();

  await openPrivacyItem(phone, 'Download my data');

  await waitUntil(async () => {
    const { sharedFiles } = await controls.getState();
    const content = sharedFiles.map(file => file.content).join();
    expect(content).toContain(employee.email);
    expect(content).toContain(String(points.docs[0]?.data().lat));
  });
});

test('"Delete my location history" removes the points everywhere and keeps attendance', async () => {
  const phone = await openPhoneWithRoute();
  const { page, fixture, employee, readDocuments } = phone;

  await openPrivacyItem(phone, 'Delete my location history');
  await waitForText(page, /Your attendance stays for payroll/);
  await pressSheetButton(page, 'Delete');

  await waitForText(page, 'Your location history has been deleted.');
  await openTab(page, 'Home');
  await waitForText(page, 'No route recorded');
  expect(
    (await getPointCollection(fixture.server.firestore, employee.id).get())
      .size,
  ).toBe(0);
  expect(await readDocuments('Attendance')).toHaveLength(1);
});

test('"Delete my account" needs the right password, and then removes the account', async () => {
  const phone = await openEmployeePhone();
  const { page, fixture, employee } = phone;
  await openPrivacyItem(phone, 'Account and theme');
  await pressButton(page, 'Delete my account');
  await fillFields(page, { Password: 'not the password' });
  await pressSheetButton(page, 'Delete');
  await waitForText(page, 'That password isn’t right.');

  await fillFields(page, { Password: TEST_PASSWORD });
  await pressSheetButton(page, 'Delete');

  await waitForText(page, 'Your account has been deleted.');
  await waitForHeading(page, 'Welcome back');
  expect(await page.getByRole('alert').count()).toBe(0);
  await expect(fixture.server.auth.getUser(employee.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the last admin can delete their account only after handing over the role', async () => {
  const fixture = await createOrganisationFixture();
  const employee = await fixture.addMember();
  const { page } = await openAdminAccount(fixture);
  await waitForText(page, /You are the only admin/);
  expect(await page.getByText('Delete my account').count()).toBe(0);

  await pressButton(page, 'Hand over the admin role');
  await pressButton(page, 'New admin');
  await page.getByRole('radio', { name: employee.name }).click();
  await pressSheetButton(page, 'Make admin');

  await waitForText(page, 'Delete my account');
});

test('the last admin can delete the organisation', async () => {
  const fixture = await createOrganisationFixture();
  const { organisation, server } = fixture;
  const { page } = await openAdminAccount(fixture);

  await pressButton(page, 'Delete the organisation');
  await fillFields(page, {
    'Organisation name': organisation.name,
    Password: TEST_PASSWORD,
  });
  await pressSheetButton(page, 'Delete');

  await waitForText(page, 'The organisation has been deleted.');
  expect(
    (
      await getCollection(server.firestore, 'Organisation')
        .doc(organisation.id)
        .get()
    ).exists,
  ).toBe(false);
});

test('signing out offline explains the unsent points and stops tracking', async () => {
  const phone = await openEmployeePhone();
  const { page, controls } = phone;
  await startTracking(phone);
  await recordJourney(phone, '10:03');

  await openPrivacyItem(phone, 'Account and theme');
  await pressButton(page, 'Sign out');
  await waitForText(page, /^\d+ points haven’t been sent yet/);
  await pressSheetButton(page, 'Sign out');

  await waitForHeading(page, 'Welcome back');
  expect((await controls.getState()).watch).toBeNull();
});

test('the language picker switches the app to Spanish', async () => {
  const phone = await openEmployeePhone();
  await openPrivacyItem(phone, 'Account and theme');

  await pressButton(phone.page, 'Language');
  await phone.page.getByRole('radio', { name: 'Español' }).click();

  await waitForHeading(phone.page, 'Cuenta y tema');
});
