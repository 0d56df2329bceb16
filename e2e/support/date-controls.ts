import type { Page } from 'playwright-core';

/** Matches "Tuesday 12 January" with or without a comma, as ICU versions differ. */
export function getDatePattern(date: string): RegExp {
  const label = new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return new RegExp(` ${label}\\b`);
}

/** Presses "Previous month" until the calendar in `container` shows the month of `date`. */
export async function showMonth(
  container: Pick<Page, 'getByRole'>,
  date: string,
): Promise<void> {
  const name = new Date(date).toLocaleDateString('en-GB', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const previousButton = container.getByRole('button', {
    name: 'Previous month',
  });
  await previousButton.waitFor();
  while (!(await container.getByRole('heading', { name }).isVisible())) {
    await previousButton.click();
  }
}

/** Opens the route of `date`, which is not after the month on screen. */
export async function openDate(page: Page, date: string): Promise<void> {
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  const sheet = page.getByRole('dialog');
  await showMonth(sheet, date);
  await sheet.getByRole('radio', { name: getDatePattern(date) }).click();
}
