import { chromium, type Browser, type Page } from 'playwright-core';
import { LOCAL_HOST } from '../../dev/addresses';
import { getChromiumPath } from '../../dev/launcher/find-executable';

const TIMEOUT_MS = 60_000;

export const DESKTOP_SIZE = { width: 1440, height: 900 };

export interface PageOptions {
  /** The system's theme. Default: light. */
  theme?: 'light' | 'dark';
  size?: { width: number; height: number };
  /** The system's language. Default: en-GB. */
  language?: string;
  /** The system's time zone. Default: Europe/London. */
  timeZone?: string;
  /** Sets `Date` in the page, in epoch milliseconds. It runs on from there. */
  pageTime?: number;
  /** Device pixels per point. Default: 1. */
  pixelRatio?: number;
}

/** Resolves with descriptions of what went wrong in a page. */
type ErrorSource = () => Promise<string[]>;

let launchedBrowser: Promise<Browser> | undefined;
const openedPages: Page[] = [];
const errorSources: ErrorSource[] = [];

function getBrowser(): Promise<Browser> {
  launchedBrowser ??= chromium.launch({
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOCAL_HOST}`,
      // The web panel's map needs WebGL, also on a machine without a GPU.
      '--enable-unsafe-swiftshader',
    ],
  });
  return launchedBrowser;
}

/** Opens `url` with empty storage. An uncaught error in the page makes `closePages` throw. */
export async function openPage(
  url: string,
  options: PageOptions = {},
): Promise<Page> {
  const browser = await getBrowser();
  const page = await browser.newPage({
    viewport: options.size ?? DESKTOP_SIZE,
    deviceScaleFactor: options.pixelRatio ?? 1,
    colorScheme: options.theme ?? 'light',
    locale: options.language ?? 'en-GB',
    timezoneId: options.timeZone ?? 'Europe/London',
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('response', response => {
    if (
      response.request().resourceType() === 'script' &&
      response.status() >= 400
    ) {
      errors.push(`HTTP ${response.status()} for ${response.url()}`);
    }
  });
  openedPages.push(page);
  addErrorSource(() => Promise.resolve(errors));

  page.setDefaultTimeout(TIMEOUT_MS);
  if (options.pageTime !== undefined) {
    await page.clock.setSystemTime(options.pageTime);
  }
  await page.goto(url);
  throwPageErrors(errors.splice(0));
  return page;
}

export function addErrorSource(source: ErrorSource): void {
  errorSources.push(source);
}

/** For `afterEach`. Throws the errors that the pages had. */
export async function closePages(): Promise<void> {
  const errors = await Promise.all(errorSources.splice(0).map(read => read()));
  await Promise.all(openedPages.splice(0).map(closePage));
  throwPageErrors(errors.flat());
}

/** Leaves no Firestore listener behind in the emulator; see listener-cleanup.ts. */
async function closePage(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.allSettled(
    page.frames().map(frame => frame.evaluate(() => window.closeListeners())),
  );
  await page.close();
}

function throwPageErrors(errors: string[]): void {
  if (errors.length > 0) {
    throw new Error(`Errors in the page:\n${errors.join('\n')}`);
  }
}

/** For `afterAll`. */
export async function closeBrowser(): Promise<void> {
  const browser = await launchedBrowser;
  launchedBrowser = undefined;
  await browser?.close();
}
