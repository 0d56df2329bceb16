import type { Page } from 'playwright-core';

/** A page whose elements have not changed for this long counts as rendered. */
const QUIET_PERIOD_MS = 200;

/** A page that never stops changing, as during playback, is captured after this long. */
const MAX_WAIT_MS = 10_000;

interface QuietPeriodOptions {
  quietPeriodMs: number;
  maxWaitMs: number;
  allowsLoading: boolean;
}

/** Waits for data, layout, scripted animations, a map's camera and the web panel's base map. */
export async function waitUntilRendered(
  page: Page,
  allowsLoading: boolean,
): Promise<void> {
  await page.evaluate(waitForQuietPeriod, {
    quietPeriodMs: QUIET_PERIOD_MS,
    maxWaitMs: MAX_WAIT_MS,
    allowsLoading,
  });
  await page
    .getByRole('progressbar', { name: /Loading the map|Cargando el mapa/ })
    .waitFor({ state: 'detached' });
}

/** Runs in the page. A visible progress bar without a value counts as a change. */
async function waitForQuietPeriod({
  quietPeriodMs,
  maxWaitMs,
  allowsLoading,
}: QuietPeriodOptions): Promise<void> {
  const startTime = performance.now();
  let lastChangeTime = startTime;
  const observer = new MutationObserver(() => {
    lastChangeTime = performance.now();
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  while (
    performance.now() - lastChangeTime < quietPeriodMs &&
    performance.now() - startTime < maxWaitMs
  ) {
    await new Promise(requestAnimationFrame);
    const isLoading = Array.from(
      document.querySelectorAll('[role=progressbar]:not([aria-valuenow])'),
    ).some(element => element.checkVisibility());
    if (isLoading && !allowsLoading) {
      lastChangeTime = performance.now();
    }
  }
  observer.disconnect();
}
