import { expect, type Page } from '@playwright/test';

import { clickButton } from './controls';

/** Adds a game on the Schedule screen, with the form's default week and kickoff. */
export async function addGame(page: Page, awayTeam: string, homeTeam: string) {
  await clickButton(page, /^Add game$/);
  await page.getByRole('textbox', { name: 'Away team' }).fill(awayTeam);
  await page.getByRole('textbox', { name: 'Home team' }).fill(homeTeam);
  await clickButton(page, 'Save game');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
