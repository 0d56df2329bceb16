import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { WEB_PANEL_URL } from '../../dev/addresses';
import { TEST_PASSWORD } from '../../dev/fixtures/document-builders';
import { openPage, type PageOptions } from './browser';

interface OpenPanelOptions extends PageOptions {
  /** `none`, or a style's URL. Default: the demo town. */
  baseMap?: string;
}

/** Signs `user` in without the form, and opens the route `path`, such as `/people?team=abc`. */
export async function signInToPanel(
  page: Page,
  user: { email: string },
  path: string,
): Promise<void> {
  await goToPath(page, path);
  await page.evaluate(
    credentials => window.webPanel.session.signIn(credentials),
    {
      email: user.email,
      password: TEST_PASSWORD,
    },
  );
}

export async function openPanel(
  user: { email: string },
  path: string,
  { baseMap, ...pageOptions }: OpenPanelOptions = {},
): Promise<Page> {
  const query = baseMap === undefined ? '' : `?baseMap=${baseMap}`;
  const page = await openPage(WEB_PANEL_URL + query, pageOptions);
  await signInToPanel(page, user, path);
  return page;
}

export async function goToPath(page: Page, path: string): Promise<void> {
  await page.evaluate(hash => (window.location.hash = hash), path);
}

/** What axe finds on the page as it is now, in both themes. Expect `[]`. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const descriptions: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page
      .locator(`html[data-mantine-color-scheme=${colorScheme}]`)
      .waitFor();
    // A colour in transition would fail the contrast check.
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(animation => !(animation instanceof CSSTransition)),
    );
    const { violations } = await page.evaluate<axe.AxeResults>(
      `axe.run({ resultTypes: ['violations'] })`,
    );
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${colorScheme} ${id}: ${html} ${failureSummary}`,
        ),
      ),
    );
  }
  return descriptions;
}
