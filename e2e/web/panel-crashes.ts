// Errors during rendering, which lead to the panel's crash states. A reload removes them.
import type { Page } from 'playwright-core';
import { updateServiceState } from '../../src/redux/slices/service-state-slice';
import { goToPath } from '../support/web-panel';

function waitForCrash(page: Page): Promise<void> {
  return page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
}

/** Opens the month grid while formatting a date throws. */
export async function crashPage(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value: null,
    });
  });
  await goToPath(page, '/attendance');
  await waitForCrash(page);
}

/** Stores a session without its profile, which every page and the sidebar read. */
export async function crashShell(page: Page): Promise<void> {
  await page.evaluate(type => {
    window.webPanel.store.dispatch({
      type,
      payload: { session: { status: 'signedIn' } },
    });
  }, updateServiceState.type);
  await waitForCrash(page);
}
