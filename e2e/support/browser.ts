import { chromium, type Browser, type Page } from 'playwright-core';
import { LOCAL_HOST } from '../../dev/addresses';
import { getChromiumPath } from '../../dev/launcher/find-executable';

const TIMEOUT_MS = 60_000;

const DISABLED_CHROMIUM_FEATURES = [
  // Each page's hidden address bar would start a renderer, for a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these affect how pages load and close.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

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
const errorSourcesByOpenPage = new Map<Page, ErrorSource[]>();

function getBrowser(): Promise<Browser> {
  launchedBrowser ??= chromium.launch({
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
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
  errorSourcesByOpenPage.set(page, [() => Promise.resolve(errors)]);

  page.setDefaultTimeout(TIMEOUT_MS);
  if (options.pageTime !== undefined) {
    await page.clock.setSystemTime(options.pageTime);
  }
  await page.goto(url);
  throwPageErrors(errors.splice(0));
  return page;
}

export function addErrorSource(page: Page, source: ErrorSource): void {
  errorSourcesByOpenPage.get(page)?.push(source);
}

/** Closes `pages`, by default every open one, and then throws the errors that they had. */
export async function closePages(
  pages = [...errorSourcesByOpenPage.keys()],
): Promise<void> {
  const errors = await Promise.all(pages.map(readPageErrors));
  await Promise.all(pages.map(closePage));
  throwPageErrors(errors.flat());
}

/** Never rejects, so that a page that has crashed is closed too. */
async function readPageErrors(page: Page): Promise<string[]> {
  const sources = errorSourcesByOpenPage.get(page) ?? [];
  const errors = await Promise.all(
    sources.map(readErrors => readErrors().catch(error => [String(error)])),
  );
  return errors.flat();
}

/** Leaves no Firestore listener behind in the emulator; see listener-cleanup.ts. */
async function closePage(page: Page): Promise<void> {
  errorSourcesByOpenPage.delete(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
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
