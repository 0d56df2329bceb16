import type { Locator, Page } from 'playwright-core';

/** Inactive tabs and covered stack screens stay in the page, so only visible text counts. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return findText(page, text).waitFor();
}

export function waitForHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

/** Presses the first button whose name contains `label`. */
export function pressButton(page: Page, label: string): Promise<void> {
  return page.getByRole('button', { name: label }).first().click();
}

export function pressSheetButton(page: Page, name: string): Promise<void> {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** `values` maps each field's label to its text. */
export async function fillFields(
  page: Page,
  values: Record<string, string>,
): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export function waitForConsentScreen(page: Page): Promise<void> {
  return waitForHeading(page, 'Share your location during work hours?');
}
