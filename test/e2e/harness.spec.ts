import { ApiClient } from './support/ApiClient';
import { ErrorMonitor } from './support/ErrorMonitor';
import { expect, test } from './support/fixtures';
import { PRIVATE_SCHEDULE } from './support/League';

test('scores a result that the league sends to the feed', async ({ league, commissioner }) => {
  const pool = await commissioner.createPool();
  const game = league.getGame('KC');
  await commissioner.savePicks(pool, [{ game, team: 'KC' }]);

  await league.finishGame(game, { awayScore: 24, homeScore: 21 });

  const { items } = await commissioner.get(`/pools/${pool.id}/standings`);
  expect(items).toMatchObject([{ entryName: 'Dana', points: 1 }]);
});

test('moves the clock of every worker', async ({ server, league, commissioner }) => {
  const pool = await commissioner.createPool();
  const secondWorker = new ApiClient(await server.startWorker(), commissioner.token);

  await server.setTime(league.getGame('KC').kickoff);

  for (const worker of [commissioner, secondWorker]) {
    const { items } = await worker.get(`/pools/${pool.id}/games?week=1`);
    expect(items.map((game) => game.isLocked)).toEqual([true, false, false, false]);
  }
});

test('lists the pushes that the server sent', async ({ server, commissioner, member }) => {
  const pool = await commissioner.createPool(PRIVATE_SCHEDULE);
  await member.joinPool(pool);
  await member.put('/me/devices', { token: 'device-1', platform: 'ios' });

  await commissioner.post(`/pools/${pool.id}/messages`, { body: 'Good luck' });

  await expect
    .poll(() => server.listPushes())
    .toMatchObject([{ deviceToken: 'device-1', title: 'Office Pool', body: 'Good luck' }]);
});

test('reports only the console errors that were not declared', async ({ page }) => {
  const monitor = new ErrorMonitor();
  monitor.watchContext(page.context());
  monitor.allowStatus(409);
  await page.route('http://localhost/*', (route) =>
    route.fulfill({ status: Number(route.request().url().slice(-3)), body: 'Error' }),
  );

  await page.goto('http://localhost/409');
  await page.goto('http://localhost/500');

  await expect.poll(() => monitor.listUnexpectedErrors()).toEqual([expect.stringContaining('500')]);
});
