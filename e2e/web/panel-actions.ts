import type { Locator, Page } from 'playwright-core';

export function clickButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function waitForText(
  scope: Page | Locator,
  text: string | RegExp,
): Promise<void> {
  return scope.getByText(text).first().waitFor();
}

export async function chooseMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
): Promise<void> {
  await clickButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function chooseOption(
  scope: Locator,
  label: string,
  optionName: string,
): Promise<void> {
  await scope.getByRole('combobox', { name: label }).click();
  await scope.page().getByRole('option', { name: optionName }).click();
}

/** Clicks the open dialog's button `name`, and waits until that dialog has closed. */
export async function submitDialog(page: Page, name: string): Promise<void> {
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true });
  await button.click();
  await button.waitFor({ state: 'detached' });
}

export function findRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}
