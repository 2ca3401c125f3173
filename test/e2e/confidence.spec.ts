import type { Page } from '@playwright/test';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { League } from './support/League';
import { getRejectedPicks, getSavedStatus, getTeamButton } from './support/picks';
import type { Pool, User } from './support/User';

const NICKNAMES = ['Chiefs', 'Eagles', '49ers', 'Vikings'];

async function getSavedWeights(user: User, pool: Pool) {
  const picks = await user.listPicks(pool);
  return Object.fromEntries(picks.map(({ team, confidence }) => [team, confidence]));
}

async function createPoolWithWeights(user: User, league: League, weights: Record<string, number>) {
  const pool = await user.createPool({ format: 'confidence' });
  const [firstPick, ...otherPicks] = Object.entries(weights).map(([team, confidence]) => {
    return { game: league.getGame(team), team, confidence };
  });
  await user.savePicks(pool, [firstPick!, ...otherPicks]);
  return pool;
}

async function submitWeights(page: Page, weights: number[]) {
  for (const [index, nickname] of NICKNAMES.entries()) {
    await page.getByRole('textbox', { name: `${nickname} weight` }).fill(String(weights[index]));
  }
  await clickButton(page, 'Save weights');
}

test('acceptance check 4: weights 4, 4, 2, 1 are blocked and 4, 3, 2, 1 save', async ({
  commissioner,
  league,
  openApp,
}) => {
  const pool = await createPoolWithWeights(commissioner, league, { KC: 1, PHI: 2, SF: 3, MIN: 4 });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await clickButton(page, 'Type weights');

  await submitWeights(page, [4, 4, 2, 1]);

  await expect(
    page.getByText('Chiefs @ Bills also has weight 4. Use each weight once.'),
  ).toBeVisible();
  expect(await getSavedWeights(commissioner, pool)).toEqual({ KC: 1, PHI: 2, SF: 3, MIN: 4 });

  await submitWeights(page, [4, 3, 2, 1]);

  await expect
    .poll(() => getSavedWeights(commissioner, pool))
    .toEqual({ KC: 4, PHI: 3, SF: 2, MIN: 1 });
  await expect(getSavedStatus(page)).toBeVisible();
});

test('dragging a game to the top reweights the open games around a locked one', async ({
  commissioner,
  league,
  server,
  openApp,
}) => {
  const pool = await createPoolWithWeights(commissioner, league, { PHI: 4, KC: 3, SF: 2, MIN: 1 });
  await server.setTime(league.getGame('KC').kickoff);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  const topHandle = await page.getByRole('button', { name: 'Reorder Eagles' }).boundingBox();

  await page.getByRole('button', { name: 'Reorder Vikings' }).hover();
  await page.mouse.down();
  await page.mouse.move(topHandle!.x + topHandle!.width / 2, topHandle!.y + 10, { steps: 30 });
  await page.mouse.up();

  await expect
    .poll(() => getSavedWeights(commissioner, pool))
    .toEqual({ MIN: 4, KC: 3, PHI: 2, SF: 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an offline order is reweighted around a pick that locked meanwhile', async ({
  commissioner,
  league,
  server,
  network,
  errors,
  openApp,
}) => {
  errors.allowStatus(409);
  const pool = await createPoolWithWeights(commissioner, league, { PHI: 4, KC: 3, SF: 2, MIN: 1 });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await getTeamButton(page, 'Chiefs').waitFor();
  await network.goOffline(page);
  await clickButton(page, 'Weight 1 for Vikings');
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await server.setTime(league.getGame('KC').kickoff);

  await network.goOnline(page);

  await expect(getRejectedPicks(page, 'Chiefs @ Bills: Chiefs at weight 2')).toBeVisible();
  await expect
    .poll(() => getSavedWeights(commissioner, pool))
    .toEqual({ MIN: 4, KC: 3, PHI: 2, SF: 1 });
});
