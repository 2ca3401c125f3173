import type { Page } from '@playwright/test';

/** Returns the button of the team with `nickname` on the Picks tab. */
export function getTeamButton(page: Page, nickname: string) {
  return page.getByRole('radio', { name: nickname });
}

/** Matches the status bar once the server has confirmed every pick. */
export function getSavedStatus(page: Page) {
  return page.getByText(/^Saved /);
}

/** Matches the status bar while an offline edit is unsent. */
export function getPendingStatus(page: Page) {
  return page.getByText('Pending – sends when you’re back online');
}

/** Matches the list of rejected picks on the visible screen. */
export function getRejectedPicks(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}
