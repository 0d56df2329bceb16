import path from 'node:path';
import type { Page } from 'playwright-core';
import { closePages, openPage } from '../../e2e/support/browser';
import { openPhone } from '../../e2e/support/phone';
import { WEB_PANEL_URL } from '../addresses';
import type { ScenarioContext } from './scenario';
import { getSharedDemo } from './shared-demo';
import type { Variant } from './variants';
import { waitUntilRendered } from './wait-until-rendered';

/** The names of captures that are meant to show a skeleton or a spinner. */
const LOADING_STATE_PATTERN = /loading|pending/;

/** Captures are saved as `outputDirectory/AREA-NAME.VARIANT-THEME.png`. */
export function createScenarioContext(
  outputDirectory: string,
  area: string,
  { name: variantName, hasLongNames, phoneSize, desktopSize, themes }: Variant,
): ScenarioContext & { closePages: () => Promise<void> } {
  const pages: Page[] = [];

  return {
    hasLongNames,
    getDemo: () => getSharedDemo(hasLongNames),
    async openPhone(options) {
      const phone = await openPhone({
        size: phoneSize,
        pixelRatio: 2,
        ...options,
      });
      pages.push(phone.page);
      return phone;
    },
    async openWebPanel(options) {
      const page = await openPage(WEB_PANEL_URL, {
        size: desktopSize,
        ...options,
      });
      pages.push(page);
      return page;
    },
    async capture(name) {
      const page = pages.at(-1);
      if (page === undefined) {
        throw new Error(`No page is open for the capture "${name}"`);
      }
      for (const theme of themes) {
        const fileName = `${area}-${name}.${variantName}-${theme}.png`;
        await page.emulateMedia({ colorScheme: theme });
        await waitUntilRendered(page, LOADING_STATE_PATTERN.test(name));
        await page.screenshot({ path: path.join(outputDirectory, fileName) });
      }
    },
    closePages: () => closePages(pages),
  };
}
