import { expect, test } from './support/fixtures';
import { getPendingStatus, getRejectedPicks, getSavedStatus, getTeamButton } from './support/picks';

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
  await expect(getPendingStatus(page)).toBeVisible();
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
  await expect(getPendingStatus(page)).toBeVisible();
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
