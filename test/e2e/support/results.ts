import type { Page } from '@playwright/test';

/** Types the score of each team, given by nickname, into the open result editor. */
export async function enterScores(page: Page, scores: Record<string, number>) {
  for (const [nickname, score] of Object.entries(scores)) {
    await page.getByRole('textbox', { name: `${nickname} score` }).fill(String(score));
  }
}
