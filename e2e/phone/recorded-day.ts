// An organisation with one recorded, finished work day, and the ways to reach it on a phone.
import type { Page } from 'playwright-core';
import { createIngestionFixture } from '../../dev/fixtures/ingestion-fixture';
import type { OrganisationFixtureOptions } from '../../dev/fixtures/organisation-fixture';
import { buildPoints } from '../../dev/fixtures/point-builders';
import { getPresetRange } from '../../domain/reports/range-presets';
import { toInstant, toLocalDate } from '../../domain/time/time-zone';
import { getDatePattern, showMonth } from '../support/date-controls';
import { openPhone } from '../support/phone';
import { openTab } from './screen-actions';

/** The clock of these pages starts here, so that "Last week" cannot change during a test. */
const PAGE_TIME = toInstant(toLocalDate(Date.now(), 'UTC'), '12:00', 'UTC');

export const LAST_WEEK = getPresetRange(
  'lastWeek',
  toLocalDate(PAGE_TIME, 'UTC'),
);

export const RECORDED_DATE = LAST_WEEK.startDate;

/** At the Depot from 09:00 to 09:10, then 2 km north, and there from 09:14 to 09:24. */
export async function createRecordedDay({
  mocked = false,
  ...options
}: OrganisationFixtureOptions & { mocked?: boolean } = {}) {
  const fixture = await createIngestionFixture(options);
  await fixture.addConsent(fixture.employee);
  await fixture.saveGeofence();
  const northOffsetsM = [
    ...Array<number>(11).fill(0),
    ...[500, 1_000, 1_500],
    ...Array<number>(11).fill(2_000),
  ];
  const startTime = toInstant(RECORDED_DATE, '09:00', 'UTC');
  await fixture.upload(
    buildPoints(startTime, northOffsetsM, { mocked }),
    RECORDED_DATE,
  );
  return fixture;
}

export async function openPhoneTab(user: { email: string }, tab: string) {
  const phone = await openPhone({
    user,
    startTime: PAGE_TIME,
    pageTime: PAGE_TIME,
  });
  await openTab(phone.page, tab);
  return phone;
}

/** From an attendance calendar. */
export async function openDayDetail(
  page: Page,
  date = RECORDED_DATE,
): Promise<void> {
  await showMonth(page, date);
  await page.getByRole('button', { name: getDatePattern(date) }).click();
}
