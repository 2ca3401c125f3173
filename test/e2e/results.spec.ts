import { expect, test } from './support/fixtures';
import { enterScores } from './support/results';

const UPDATE_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 5000;

const CONNECTIONS = [
  { name: 'on the same server process', hasOwnWorker: false, isSocketBlocked: false },
  { name: 'on another server process', hasOwnWorker: true, isSocketBlocked: false },
  { name: 'whose WebSocket is blocked', hasOwnWorker: false, isSocketBlocked: true },
];

for (const { name, hasOwnWorker, isSocketBlocked } of CONNECTIONS) {
  test(`acceptance check 9: a final of 17–14 changes the standings on a device ${name}`, async ({
    commissioner,
    member,
    league,
    server,
    network,
    openApp,
  }) => {
    const pool = await commissioner.createPool();
    const game = league.getGame('KC');
    await member.joinPool(pool);
    await member.savePicks(pool, [{ game, team: 'BUF' }]);
    await server.setTime(game.kickoff);
    await league.finishGame(game, { awayScore: 30, homeScore: 3 });
    const memberPage = await openApp({
      user: member,
      route: `/pools/${pool.id}?tab=standings`,
      apiUrl: hasOwnWorker ? await server.startWorker() : undefined,
      prepare: isSocketBlocked ? network.blockWebSockets : undefined,
    });
    await expect(memberPage.getByLabel(/^2nd, Wen \(you\), 0 pts/).first()).toBeVisible();
    const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/results` });

    await page.getByRole('button', { name: 'Chiefs' }).click();
    await enterScores(page, { Chiefs: 14, Bills: 17 });
    const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await saveResponse;

    await expect(memberPage.getByLabel(/^1st, Wen \(you\), 1 pt/).first()).toBeVisible({
      timeout: UPDATE_TIMEOUT_MS + (isSocketBlocked ? POLL_INTERVAL_MS : 0),
    });
    await expect(
      page.getByRole('button', { name: 'Chiefs 14 Bills 17 Final Override' }),
    ).toBeVisible();
  });
}

test('saves two spreads with one notification', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ againstSpread: true });
  await member.joinPool(pool);
  await member.savePicks(pool, [
    { game: league.getGame('KC'), team: 'KC' },
    { game: league.getGame('PHI'), team: 'PHI' },
  ]);
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/spreads` });

  await page.getByRole('radio', { name: 'Chiefs' }).click();
  await page.getByRole('textbox', { name: 'spread for Eagles @ Cowboys' }).fill('6.5');
  await page.getByRole('button', { name: 'Save 2 changes' }).click();

  await expect(page.getByText('Spreads saved')).toBeVisible();
  const { items } = await member.get(`/pools/${pool.id}/games?week=1`);
  expect(items.slice(0, 2)).toMatchObject([{ homeLine: 3.5 }, { homeLine: 6.5 }]);
  expect((await member.get('/notifications')).totalCount).toBe(1);
});

test('shares the standings as a file that Excel reads as UTF-8', async ({
  commissioner,
  openApp,
}) => {
  const pool = await commissioner.createPool({ leagueId: null, season: null });
  const page = await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/standings` });

  await page.getByRole('button', { name: 'Rank, points and record' }).click();

  await expect
    .poll(() => page.evaluate('window.hashmark.sharing.files'))
    .toEqual([
      {
        name: 'Office Pool - Standings.csv',
        mimeType: 'text/csv',
        contents: expect.stringMatching(/^\uFEFFRank,Entry,.*\r\n1,Dana,/),
      },
    ]);
});
