import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function closeSheet(page: Page) {
  return page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 20, y: 200 } });
}
