import type { Page } from '@playwright/test';

/** Clicks the first button whose accessible name contains `name`. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await clickButton(page, name);
}

export function closeSheet(page: Page) {
  return page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 20, y: 200 } });
}
