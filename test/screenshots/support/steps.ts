import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

/** Returns `steps` that press the first button with each of `names`, in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await clickButton(page, name);
  };
}
