// The admin's main screens in the longer language, and saves that the server refuses.
import type { Page } from 'playwright-core';
import { pressTopSheetButton, setSlider } from '../../../e2e/phone/admin-phone';
import {
  fillFields,
  openTab,
  pressButton,
  pressSheetButton,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { refuseRequests } from '../../../e2e/support/request-faults';
import { spanish } from '../../../src/i18n/locales/spanish';
import type { ScenarioContext, Scenarios } from '../scenario';

const {
  attendance,
  common,
  geofences,
  liveMap,
  people,
  reports,
  review,
  settings,
} = spanish;

async function openSpanishTab(
  { openPhone, getDemo }: ScenarioContext,
  tab: string,
): Promise<Page> {
  const { admin } = await getDemo();
  const { page } = await openPhone({ user: admin, language: 'es-ES' });
  await openTab(page, tab);
  return page;
}

function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

function waitForRefusal(page: Page): Promise<void> {
  return page.getByRole('alert').waitFor();
}

export const scenarios: Scenarios = {
  async people(context) {
    const { capture, getDemo } = context;
    const page = await openSpanishTab(context, liveMap.tab);
    await page.getByRole('searchbox').waitFor();
    await capture('live-map');

    await openTab(page, people.title);
    await waitForText(page, people.consent.status.given);
    await capture('members');

    await refuseRequests(page, 'createInvite');
    await pressButton(page, people.invite.action);
    await fillFields(page, { [people.invite.email]: 'sam@example.com' });
    await pressTopSheetButton(page, people.invite.send);
    await waitForRefusal(page);
    await capture('invite-refused');
    await pressTopSheetButton(page, common.close);
    await pressSheetButton(page, common.unsaved.discard);

    await pressButton(page, (await getDemo()).employees.daniel.name);
    await waitForText(page, attendance.status.present);
    await capture('detail-attendance');
    await chooseOption(page, people.detail.route);
    await page.getByRole('slider').waitFor();
    await capture('detail-route');
  },

  async geofences(context) {
    const page = await openSpanishTab(context, geofences.title);
    await waitForText(page, geofences.badges.alertEnter);
    await context.capture('geofences');

    await refuseRequests(page, 'saveGeofence');
    await pressButton(page, geofences.badges.alertEnter);
    await pressButton(page, geofences.editor.save);
    await waitForRefusal(page);
    await context.capture('geofence-refused');
  },

  async settings(context) {
    const page = await openSpanishTab(context, settings.title);
    await refuseRequests(page, 'updateSettings');
    await setSlider(page, settings.fields.stationaryMin, 10);
    await pressButton(page, common.save);
    await waitForRefusal(page);
    await context.capture('settings-refused');

    await setSlider(page, settings.fields.intervalSec, 30);
    await pressButton(page, common.save);
    await waitForText(page, settings.effects.confirmTitle);
    await pressTopSheetButton(page, common.save);
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await context.capture('settings-confirmation-refused');
  },

  async reports(context) {
    const page = await openSpanishTab(context, reports.title);
    await chooseOption(page, reports.range.lastWeek);
    for (const [type, name] of Object.entries(reports.type)) {
      await chooseOption(page, name);
      await waitForText(page, reports.column.employee);
      await context.capture(`report-${type}`);
      await page
        .getByText(reports.column.employee, { exact: true })
        .evaluate(heading => heading.scrollIntoView());
      await context.capture(`report-${type}-rows`);
    }
  },

  async review(context) {
    const { capture, getDemo } = context;
    const page = await openSpanishTab(context, reports.title);
    await pressButton(page, review.title);
    await waitForText(page, review.requests);
    await capture('review-queue');

    await pressButton(page, (await getDemo()).employees.maya.name);
    await waitForText(page, attendance.worked);
    await capture('day-detail');

    await refuseRequests(page, 'editAttendance');
    await pressButton(page, attendance.day.edit);
    await fillFields(page, { [attendance.correction.reason]: 'Sin batería' });
    await pressTopSheetButton(page, attendance.correction.save);
    await waitForRefusal(page);
    await capture('day-edit-refused');
  },

  async approvals(context) {
    const page = await openSpanishTab(context, reports.title);
    await pressButton(page, review.periods.title);
    await waitForText(page, review.periods.empty);
    await context.capture('approvals');

    await refuseRequests(page, 'approvePeriod');
    await pressButton(page, review.periods.approveThis);
    await pressTopSheetButton(page, review.periods.confirm);
    await waitForRefusal(page);
    await context.capture('approval-refused');
  },
};
