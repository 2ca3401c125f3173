import type { Page } from '@playwright/test';

import { clickButtons } from '../../e2e/support/controls';

/** Returns `steps` that press the first button with each of `names`, in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return (page: Page) => clickButtons(page, ...names);
}
