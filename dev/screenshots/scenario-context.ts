import path from 'node:path';
import type { Page } from 'playwright-core';
import { DESKTOP_SIZE, openPage } from '../../e2e/support/browser';
import {
  openPhone,
  PHONE_SIZE,
  SMALL_PHONE_SIZE,
} from '../../e2e/support/phone';
import { WEB_PANEL_URL } from '../addresses';
import { prepareDemo } from '../demo/prepare-demo';
import type { ScenarioContext } from './scenario';

/** Time for a theme change, a map's camera and a list's layout to finish drawing. */
const RENDER_DELAY_MS = 500;

const NARROW_DESKTOP_SIZE = { width: 1024, height: 700 };

export interface Variant {
  name: string;
  hasLongNames: boolean;
  phoneSize: typeof PHONE_SIZE;
  desktopSize: typeof DESKTOP_SIZE;
  themes: ('light' | 'dark')[];
}

export const VARIANTS: Variant[] = [
  {
    name: 'regular',
    hasLongNames: false,
    phoneSize: PHONE_SIZE,
    desktopSize: DESKTOP_SIZE,
    themes: ['light', 'dark'],
  },
  {
    name: 'small',
    hasLongNames: true,
    phoneSize: SMALL_PHONE_SIZE,
    desktopSize: NARROW_DESKTOP_SIZE,
    themes: ['light'],
  },
];

/** Captures are saved as `outputDirectory/AREA-NAME.VARIANT-THEME.png`. */
export function createScenarioContext(
  outputDirectory: string,
  area: string,
  { name: variantName, hasLongNames, phoneSize, desktopSize, themes }: Variant,
): ScenarioContext {
  let lastPage: Page | undefined;

  return {
    hasLongNames,
    getDemo: () => prepareDemo({ hasLongNames }),
    async openPhone(options) {
      const phone = await openPhone({
        size: phoneSize,
        pixelRatio: 2,
        ...options,
      });
      lastPage = phone.page;
      return phone;
    },
    async openWebPanel(options) {
      lastPage = await openPage(WEB_PANEL_URL, {
        size: desktopSize,
        ...options,
      });
      return lastPage;
    },
    async capture(name) {
      for (const theme of themes) {
        const fileName = `${area}-${name}.${variantName}-${theme}.png`;
        await lastPage?.emulateMedia({ colorScheme: theme });
        await lastPage?.waitForTimeout(RENDER_DELAY_MS);
        // The web panel's map loads its style again for each theme.
        await lastPage
          ?.getByRole('progressbar', {
            name: /Loading the map|Cargando el mapa/,
          })
          .waitFor({ state: 'detached' });
        await lastPage?.screenshot({
          path: path.join(outputDirectory, fileName),
        });
      }
    },
  };
}
