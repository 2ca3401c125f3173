import { expect, test } from './support/fixtures';
import { getRejectedPicks, getSavedStatus, getTeamButton } from './support/picks';

const PENDING_STATUS = 'Pending – sends when you’re back online';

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

test('acceptance check 6: a used Survivor team is greyed out the next week', async ({
  commissioner,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ format: 'survivor' });
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'BUF' }]);
  await league.finishGame(game, { awayScore: 21, homeScore: 24 });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}?week=2` });

  await getTeamButton(page, 'Bills, Used week 1').click();

  await expect(page.getByText('You used the Bills in week 1')).toBeVisible();
  await expect(getTeamButton(page, 'Bills')).not.toBeChecked();
});

test('acceptance check 10: an offline pick is pending, then saved on reconnect', async ({
  commissioner,
  league,
  network,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await getTeamButton(page, 'Chiefs').waitFor();
  await network.goOffline(page);

  await getTeamButton(page, 'Chiefs').click();
  await expect(page.getByText(PENDING_STATUS)).toBeVisible();
  await network.goOnline(page);

  await expect(getSavedStatus(page)).toBeVisible();
  expect(await commissioner.listPicks(pool)).toMatchObject([
    { gameId: league.getGame('KC').id, team: 'KC' },
  ]);
});

test('a pending pick survives a reload and is sent at the next launch', async ({
  commissioner,
  league,
  network,
  openApp,
}) => {
  const pool = await commissioner.createPool();
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await getTeamButton(page, 'Chiefs').waitFor();
  await network.goOffline(page);
  await getTeamButton(page, 'Chiefs').click();
  // The query cache is saved at most once a second.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('pickLimit'));

  await page.reload();

  await expect(getTeamButton(page, 'Chiefs')).toBeChecked();
  await expect(page.getByText(PENDING_STATUS)).toBeVisible();
  // Chromium denies loopback requests to a page that was served offline, so it is closed first.
  await page.goto('about:blank');
  await network.goOnline(page);
  await page.goto(`/pools/${pool.id}`);
  await expect(getSavedStatus(page)).toBeVisible();
  expect(await commissioner.listPicks(pool)).toMatchObject([
    { gameId: league.getGame('KC').id, team: 'KC' },
  ]);
});

test('two devices that edit different games keep both picks', async ({
  commissioner,
  league,
  network,
  errors,
  openApp,
}) => {
  errors.allowStatus(409);
  const pool = await commissioner.createPool();
  const phone = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  const tablet = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await getTeamButton(phone, 'Chiefs').waitFor();
  await network.goOffline(phone);
  await getTeamButton(phone, 'Chiefs').click();
  await getTeamButton(tablet, 'Eagles').click();
  await expect(getSavedStatus(tablet)).toBeVisible();

  await network.goOnline(phone);

  await expect(getSavedStatus(phone)).toBeVisible();
  await expect(getTeamButton(phone, 'Eagles')).toBeChecked();
  expect(await commissioner.listPicks(pool)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ gameId: league.getGame('KC').id, team: 'KC' }),
      expect.objectContaining({ gameId: league.getGame('PHI').id, team: 'PHI' }),
    ]),
  );
});

test('an offline move of a Best Bet to a game that then starts keeps the earlier pick', async ({
  commissioner,
  league,
  server,
  network,
  errors,
  openApp,
}) => {
  errors.allowStatus(409);
  const pool = await commissioner.createPool({ format: 'bestbet' });
  await commissioner.savePicks(pool, [{ game: league.getGame('PHI'), team: 'PHI' }]);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await getTeamButton(page, 'Chiefs').waitFor();
  await network.goOffline(page);
  await getTeamButton(page, 'Chiefs').click();
  await server.setTime(league.getGame('KC').kickoff);

  await network.goOnline(page);

  await expect(getRejectedPicks(page, 'Chiefs @ Bills: Chiefs')).toBeVisible();
  await expect(getTeamButton(page, 'Eagles')).toBeChecked();
  expect(await commissioner.listPicks(pool)).toMatchObject([{ team: 'PHI' }]);
});
