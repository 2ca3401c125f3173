import type { Page } from '@playwright/test';

import { clickButton, closeSheet } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSavedStatus, getTeamButton } from './support/picks';
import { enterScores } from './support/results';
import { addGame } from './support/schedule';

async function createPrivatePool(page: Page) {
  await page.getByRole('radio', { name: /^\W*Pick/ }).click();
  await clickButton(page, 'Next');
  await page.getByLabel('Pool name').fill('County League');
  await page.getByRole('radio', { name: 'Private schedule' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Create pool');
  await closeSheet(page);
}

async function pickTeams(page: Page, nicknames: string[]) {
  for (const nickname of nicknames) await getTeamButton(page, nickname).click();
  await expect(page.getByText('2 of 2 picked')).toBeVisible();
  await expect(getSavedStatus(page)).toBeVisible();
}

// Without the `league` fixture, the server has no league and receives nothing from a feed.
test('runs a pool on a private schedule from creation to final standings', async ({
  commissioner,
  member,
  server,
  openApp,
}) => {
  test.slow();
  const page = await openApp({ user: commissioner, route: '/create' });
  await createPrivatePool(page);
  await clickButton(page, 'Add games');
  await addGame(page, 'Wildcats', 'Hornets');
  await addGame(page, 'Owls', 'Tigers');
  await clickButton(page, 'Back');
  await pickTeams(page, ['Wildcats', 'Tigers']);

  const [pool] = (await commissioner.get('/pools')).items;
  const memberPage = await openApp({ user: member, route: `/join/${pool.inviteCode}` });
  await clickButton(memberPage, 'Join pool');
  await pickTeams(memberPage, ['Hornets', 'Tigers']);

  const games = (await commissioner.get(`/pools/${pool.id}/games`)).items;
  await server.setTime(games.at(-1).kickoff);
  const adminPage = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/results` });
  await clickButton(adminPage, 'Wildcats');
  await enterScores(adminPage, { Wildcats: 14, Hornets: 17 });
  await clickButton(adminPage, 'Save and next game');
  await enterScores(adminPage, { Owls: 6, Tigers: 28 });
  await clickButton(adminPage, /^Save$/);
  await expect(adminPage.getByRole('button', { name: 'Owls 6 Tigers 28 Final' })).toBeVisible();

  await memberPage.getByRole('tab', { name: 'Standings' }).click();
  await expect(memberPage.getByLabel(/^1st, Wen \(you\), 2 pts/).first()).toBeVisible();
  await expect(memberPage.getByLabel(/^2nd, Dana, 1 pt/).first()).toBeVisible();
  expect((await member.get(`/pools/${pool.id}`)).status).toBe('completed');
});
