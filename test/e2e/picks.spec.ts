import { expect, test } from './support/fixtures';
import { getRejectedPicks, getSavedStatus, getTeamButton } from './support/picks';

test('acceptance check 3: a pick on a game that has kicked off cannot be changed', async ({
  commissioner,
  league,
  server,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'KC' }]);
  await server.setTime(game.kickoff);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });

  await getTeamButton(page, 'Bills').click();

  await expect(page.getByText('Picks are locked')).toBeVisible();
  await expect(getTeamButton(page, 'Chiefs')).toBeChecked();
  expect(await commissioner.listPicks(pool)).toMatchObject([{ team: 'KC' }]);
});

test('acceptance check 3: the server refuses the change of a phone that missed the kickoff', async ({
  commissioner,
  league,
  server,
  errors,
  openApp,
}) => {
  errors.allowStatus(409);
  const pool = await commissioner.createPool();
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'KC' }]);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await expect(getTeamButton(page, 'Chiefs')).toBeChecked();
  await page.waitForLoadState('networkidle');
  await server.setTime(game.kickoff);

  await getTeamButton(page, 'Bills').click();

  await expect(getRejectedPicks(page, 'Picks are locked')).toBeVisible();
  await expect(getTeamButton(page, 'Chiefs')).toBeChecked();
  expect(await commissioner.listPicks(pool)).toMatchObject([{ team: 'KC' }]);
});

test('acceptance check 5: at home −3.5 and 24–21, the away pick earns 1 and the home pick 0', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ againstSpread: true });
  await member.joinPool(pool);
  const awayPage = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  const homePage = await openApp({ user: member, route: `/pools/${pool.id}` });
  await getTeamButton(awayPage, 'Chiefs, +3.5').click();
  await getTeamButton(homePage, 'Bills, −3.5').click();
  await expect(getSavedStatus(awayPage)).toBeVisible();
  await expect(getSavedStatus(homePage)).toBeVisible();

  await league.finishGame(league.getGame('KC'), { awayScore: 21, homeScore: 24 });

  await expect(awayPage.getByRole('img', { name: 'Won, +1' })).toBeVisible();
  await expect(homePage.getByRole('img', { name: 'Lost, 0' })).toBeVisible();
});
