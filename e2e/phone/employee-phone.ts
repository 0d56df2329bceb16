// An employee of a new organisation, on a phone whose clock is in a recent shift.
import {
  createOrganisationFixture,
  type OrganisationFixtureOptions,
} from '../../dev/fixtures/organisation-fixture';
import type { Consent } from '../../domain/schemas/consent';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import type { User } from '../../domain/schemas/user';
import { addDays, getWeekday } from '../../domain/time/calendar-date';
import { toInstant, toLocalDate } from '../../domain/time/time-zone';
import { getCollection } from '../../functions/src/platform/collections';
import { openPhone, type OpenPhoneOptions, type Phone } from '../support/phone';
import { openTab, pressButton, waitForHeading } from './screen-actions';

function findLastWorkDate(): string {
  let date = addDays(toLocalDate(Date.now(), 'UTC'), -1);
  while (!DEFAULT_SETTINGS.workDays.includes(getWeekday(date))) {
    date = addDays(date, -1);
  }
  return date;
}

/** The last Monday-to-Friday date before today. Its shift is 09:00 to 17:00 UTC. */
export const WORK_DATE = findLastWorkDate();

export function getShiftTime(time: string): number {
  return toInstant(WORK_DATE, time, 'UTC');
}

export interface EmployeePhoneOptions extends OrganisationFixtureOptions {
  employee?: Partial<User>;
  /** Null leaves the employee without a consent. */
  consent?: Partial<Consent> | null;
  phone?: OpenPhoneOptions;
}

export type EmployeePhone = Awaited<ReturnType<typeof openEmployeePhone>>;

/** The phone's clock stands at 10:00 on `WORK_DATE` until the controls move it. */
export async function openEmployeePhone(
  options: EmployeePhoneOptions = {},
  open = openPhone,
) {
  const fixture = await createOrganisationFixture(options);
  const employee = await fixture.addMember(options.employee);
  if (options.consent !== null) {
    await fixture.addConsent(employee, options.consent);
  }
  const startTime = options.phone?.startTime ?? getShiftTime('10:00');
  const phone = await open({
    user: employee,
    clock: 'manual',
    startTime,
    pageTime: startTime,
    ...options.phone,
  });

  return {
    ...phone,
    fixture,
    employee,
    /** The employee's documents on the server. */
    async readDocuments<
      Name extends 'Attendance' | 'Consent' | 'TrackingSession',
    >(name: Name) {
      const snapshot = await getCollection(fixture.server.firestore, name)
        .where('userId', '==', employee.id)
        .get();
      return snapshot.docs.map(document => document.data());
    },
  };
}

export function pressToggle({ page }: Phone): Promise<void> {
  return page.getByRole('switch', { name: 'Location sharing' }).click();
}

export async function startTracking(phone: Phone): Promise<void> {
  await pressToggle(phone);
  await waitForHeading(phone.page, 'Tracking');
}

/** Drives until `time` offline, since moving the clock would time out an upload in flight. */
export async function recordJourney(
  { controls }: Phone,
  time: string,
): Promise<void> {
  await controls.setOnline(false);
  await controls.driveRoute('Depot', 'Quarry Works', 2);
  await controls.advanceTo(getShiftTime(time));
}

export async function openPrivacyItem(
  { page }: Phone,
  label: string,
): Promise<void> {
  await openTab(page, 'Privacy');
  await pressButton(page, label);
}
