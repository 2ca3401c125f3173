import type { Page } from '@playwright/test';

import { clickButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import { enterScores } from './support/results';
import type { Pool } from './support/User';

const UPDATE_LIMIT_MILLISECONDS = 5000;
/** `pauseAt` refuses a time that has passed when the page receives it. */
const PAUSE_OFFSET_MILLISECONDS = 60_000;

const test = baseTest.extend<{ pool: Pool; resultsPage: Page }>({
  // Wen picked the Bills, and the feed says that they lost 3–30.
  pool: async ({ commissioner, member, league, server }, provide) => {
    const pool = await member.joinPool(await commissioner.createPool());
    const game = league.getGame('BUF');
    await member.savePicks(pool, [{ game, team: 'BUF' }]);
    await server.setTime(game.kickoff);
    await league.finishGame(game, { awayScore: 30, homeScore: 3 });
    await provide(pool);
  },
  resultsPage: async ({ commissioner, pool, openApp }, provide) =>
    provide(await openApp({ user: commissioner, route: `/pools/${pool.id}/admin/results` })),
});

/** Enters a final of Bills 17, Chiefs 14, and waits until Results lists it. */
async function overrideResult(page: Page) {
  await clickButton(page, 'Chiefs');
  await enterScores(page, { Chiefs: 14, Bills: 17 });
  await clickButton(page, /^Save$/);
  await page.getByRole('button', { name: 'Chiefs 14 Bills 17 Final Override' }).waitFor();
}

/** Stops the page's timers, so that it polls only when the test advances its clock. */
async function pauseStandings(page: Page) {
  await expect(page.getByLabel(/^2nd, Wen \(you\), 0 pts/).first()).toBeVisible();
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MILLISECONDS);
}

/** Runs `trigger` with the page's clock paused, and expects it to deliver Wen's point. */
async function expectStandingsUpdate(page: Page, trigger: () => Promise<void>) {
  await Promise.all([
    page.waitForResponse(
      async (response) =>
        new URL(response.url()).pathname.endsWith('/standings') &&
        response.ok() &&
        (await response.json()).items[0].entryName === 'Wen',
    ),
    trigger(),
  ]);
  // The query cache notifies components through a zero-delay timer.
  await page.clock.resume();
  await expect(page.getByLabel(/^1st, Wen \(you\), 1 pt/).first()).toBeVisible();
}

for (const serverProcess of ['the same', 'another']) {
  test(`acceptance check 9: a final of 17–14 reaches a device on ${serverProcess} server process without a poll`, async ({
    pool,
    resultsPage,
    member,
    server,
    openApp,
  }) => {
    const page = await openApp({
      user: member,
      route: `/pools/${pool.id}?tab=standings`,
      apiUrl: serverProcess === 'another' ? await server.startWorker() : server.url,
      prepare: (newPage) => newPage.clock.install(),
    });
    await pauseStandings(page);

    await expectStandingsUpdate(page, () => overrideResult(resultsPage));
  });
}

test('acceptance check 9: a final of 17–14 reaches a device without WebSockets in 5 seconds', async ({
  pool,
  resultsPage,
  member,
  network,
  openApp,
}) => {
  const page = await openApp({
    user: member,
    route: `/pools/${pool.id}?tab=standings`,
    prepare: (newPage) => Promise.all([newPage.clock.install(), network.blockWebSockets(newPage)]),
  });
  await pauseStandings(page);
  await overrideResult(resultsPage);

  await expectStandingsUpdate(page, () => page.clock.runFor(UPDATE_LIMIT_MILLISECONDS));
});
