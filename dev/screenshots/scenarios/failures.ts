// What an employee sees when the phone, the app or the server stops their work.
import { LIMITS } from '../../../domain/limits';
import { DAY_MS } from '../../../domain/time/durations';
import {
  getShiftTime,
  openPrivacyItem,
  pressToggle,
  recordJourney,
  startTracking,
} from '../../../e2e/phone/employee-phone';
import {
  openTab,
  pressButton,
  pressSheetButton,
  waitForHeading,
  waitForText,
} from '../../../e2e/phone/screen-actions';
import { openPhone } from '../../../e2e/support/phone';
import { refuseRequests } from '../../../e2e/support/request-faults';
import { openEmployee } from '../open-employee';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async 'queue-full'(context) {
    const phone = await openEmployee(context);
    const { page, controls, employee } = phone;
    await waitForHeading(page, 'Off');
    await controls.setOnline(false);
    await controls.killApp();
    // That many points exceed the browser's storage, so only the log's end is moved.
    await page.evaluate(
      ({ key, tail }) => sessionStorage.setItem(key, String(tail)),
      { key: `tracking-${employee.id}/tail`, tail: LIMITS.unsyncedPoints },
    );
    await controls.startApp();
    await waitForText(page, 'This phone is full of unsent points');
    await context.capture('queue-full');

    await pressToggle(phone);
    await page.getByRole('status').waitFor();
    await context.capture('queue-full-toggle');
  },

  async 'other-phone'(context) {
    const phone = await openEmployee(context);
    await startTracking(phone);
    await recordJourney(phone, '10:12');
    await phone.controls.setOnline(true);
    await waitForText(phone.page, 'All synced');

    const startTime = getShiftTime('10:13');
    await startTracking(
      await openPhone({ user: phone.employee, clock: 'manual', startTime }),
    );
    await waitForText(phone.page, /You started sharing on another phone/);
    await context.capture('other-phone');
  },

  async crash(context) {
    const phone = await openEmployee(context, {
      phone: { allowsCrashReports: true },
    });
    const { page } = phone;
    await startTracking(phone);
    // Home's next render throws.
    await page.evaluate(() =>
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value: undefined,
      }),
    );
    await phone.controls.advanceTo(getShiftTime('10:01'));
    await waitForHeading(page, 'Something went wrong');
    await context.capture('crash-while-sharing');

    await pressButton(page, 'Turn sharing off');
    await page.getByRole('alert').waitFor({ state: 'detached' });
    await context.capture('crash');
  },

  async keychain(context) {
    const { page } = await context.openPhone({ hasStorageFailure: true });
    await waitForHeading(page, 'Dayrounds can’t open its data');
    await context.capture('keychain');

    await pressButton(page, 'Retry');
    await waitForText(page, /Restart your phone/);
    await context.capture('keychain-retry');
  },

  async 'clock-ahead'(context) {
    const phone = await openEmployee(context, {
      phone: {
        startTime: getShiftTime('10:00') + 14 * DAY_MS,
        pageTime: undefined,
      },
    });
    await startTracking(phone);
    await waitForText(phone.page, 'Try again');
    await context.capture('clock-ahead');
  },

  async 'upload-refused'(context) {
    const phone = await openEmployee(context);
    await startTracking(phone);
    await recordJourney(phone, '10:12');
    await refuseRequests(phone.page, 'firestore');
    // The phone reads its profile after a refusal, so only the points are refused.
    await phone.page.route('**', route =>
      route.request().postData()?.includes('LocationPoint')
        ? route.fallback()
        : route.continue(),
    );
    await phone.controls.setOnline(true);
    await waitForText(phone.page, 'Some refused');
    await context.capture('upload-refused');
  },

  async 'call-refused'(context) {
    const phone = await openEmployee(context);
    const { page } = phone;
    await refuseRequests(page, 'getDailyRoute');
    await refuseRequests(page, 'deleteLocationHistory');
    await refuseRequests(page, 'exportPersonalData');

    await openTab(page, 'History');
    await waitForHeading(page, 'Access refused');
    await context.capture('history-refused');

    await openPrivacyItem(phone, 'Delete my location history');
    await pressSheetButton(page, 'Delete');
    await page.getByRole('alert').waitFor();
    await context.capture('deletion-refused');
    await pressSheetButton(page, 'Cancel');

    await pressButton(page, 'Download my data');
    await page.getByRole('status').waitFor();
    await context.capture('download-refused');
  },
};
