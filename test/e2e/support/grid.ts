import type { Page } from '@playwright/test';

import { clickButtons } from './controls';

export function lockGridAndDrawDigits(page: Page) {
  return clickButtons(page, 'Lock grid', /^Lock$/, 'Draw digits', /^Draw$/);
}

/** Matches the ten row or column digits of the team with `nickname`. */
export function getDigits(page: Page, nickname: string) {
  return page.getByRole('img', { name: new RegExp(`${nickname} digit \\d`) });
}
