import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { DEFAULT_GAMES } from './support/League';
import { getSavedStatus, getTeamButton } from './support/picks';
import { enterScores } from './support/results';

const SECONDARY_TEXT_COLOR = 'rgb(85, 85, 85)';
const WEEK_3_GAME = { week: 3, awayTeam: 'KC', homeTeam: 'SF', hoursUntilKickoff: 432 };

test.use({ schedule: { games: [...DEFAULT_GAMES, WEEK_3_GAME] } });

test('acceptance check 6: a losing Survivor pick eliminates the entry', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ format: 'survivor' });
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'BUF' }]);
  await member.joinPool(pool);
  const page = await openApp({ user: member, route: `/pools/${pool.id}` });
  await getTeamButton(page, 'Chiefs').click();
  await expect(getSavedStatus(page)).toBeVisible();

  await league.finishGame(game, { awayScore: 21, homeScore: 24 });

  await expect(page.getByText('Eliminated', { exact: true })).toBeVisible();
});

test('acceptance check 6: the losing team is greyed out next week for an entry that used it', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await member.joinPool(await commissioner.createPool({ format: 'survivor' }));
  await commissioner.savePicks(pool, [{ game: league.getGame('KC'), team: 'KC' }]);
  await member.savePicks(pool, [{ game: league.getGame('KC', 2), team: 'KC' }]);
  await league.finishGame(league.getGame('KC', 2), { awayScore: 24, homeScore: 21 });

  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}?week=3` });

  const usedTeamName = getTeamButton(page, 'Chiefs, Used week 1').getByText('Chiefs');
  await expect(usedTeamName).toHaveCSS('color', SECONDARY_TEXT_COLOR);
  const unusedTeamName = getTeamButton(page, '49ers').getByText('49ers');
  await expect(unusedTeamName).not.toHaveCSS('color', SECONDARY_TEXT_COLOR);
});

test('a used team cannot be picked again', async ({ commissioner, league, openApp }) => {
  const pool = await commissioner.createPool({ format: 'survivor' });
  await commissioner.savePicks(pool, [{ game: league.getGame('BUF'), team: 'BUF' }]);
  await league.finishGame(league.getGame('BUF'), { awayScore: 21, homeScore: 24 });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}?week=2` });

  await getTeamButton(page, 'Bills, Used week 1').click();

  await expect(page.getByText('You used the Bills in week 1')).toBeVisible();
  await expect(getTeamButton(page, 'Bills')).not.toBeChecked();
});

test('a corrected result reverses an elimination on the member’s device', async ({
  commissioner,
  member,
  league,
  server,
  openApp,
}) => {
  const pool = await member.joinPool(await commissioner.createPool({ format: 'survivor' }));
  const game = league.getGame('KC');
  await member.savePicks(pool, [{ game, team: 'KC' }]);
  await server.setTime(game.kickoff);
  await league.finishGame(game, { awayScore: 17, homeScore: 20 });
  const memberPage = await openApp({ user: member, route: `/pools/${pool.id}` });
  await expect(memberPage.getByText('Eliminated', { exact: true })).toBeVisible();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/results` });

  await clickButton(page, 'Chiefs');
  await enterScores(page, { Chiefs: 20, Bills: 17 });
  await clickButton(page, /^Save$/);

  await expect(memberPage.getByRole('img', { name: /^Won/ })).toBeVisible();
  await expect(memberPage.getByText('Eliminated', { exact: true })).toBeHidden();
});
