import { screen } from 'expo-router/testing-library';

import { buildStanding } from '../fixtures/standings';
import { pressTeams, renderPicks } from '../picks/support';
import { buildWeek, getGameId } from '../picks/weekFixtures';
import { pressButton, pressControl } from '../support/controls';
import { advanceTime } from '../support/renderApp';

const STANDINGS_ROUTE = '/pools/pool-1?tab=standings';
const SCENARIO_ROUTE = '/pools/pool-1/what-if';

/** One game each: live, final, locked before kickoff, and open. */
function buildGames() {
  const games = buildWeek();
  Object.assign(games[0]!, { isLocked: true, status: 'live', awayScore: 7, homeScore: 10 });
  Object.assign(games[1]!, { isLocked: true, status: 'final', awayScore: 20, homeScore: 3 });
  Object.assign(games[2]!, { isLocked: true });
  return games;
}

async function openRoute(
  route: string,
  { pool = {}, games = buildGames(), hasHiddenPicks = false } = {},
) {
  function buildProjection(points: number) {
    const items = [buildStanding(1, { entryName: 'Wen', points, previousRank: 3 })];
    return { items, myItems: [], totalCount: 1, scoredWeeks: [1], hasHiddenPicks };
  }
  const app = await renderPicks({
    route,
    games,
    pool: { hasProjections: true, liveGameCount: 1, ...pool },
    arrangeServer: (server) => {
      server.standings.season = [buildStanding(1, { entryName: 'Priya', points: 5 })];
      server.on('get', '/pools/{poolId}/projection', () => buildProjection(6));
      server.on('post', '/pools/{poolId}/weeks/{week}/scenario', ({ body }) =>
        buildProjection(body.winners.length),
      );
    },
  });
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

describe('Standings', () => {
  it('switches to an unofficial table with movement, and back', async () => {
    await openRoute(STANDINGS_ROUTE);

    await pressButton('If scores hold');
    expect(screen.getByText(/^Unofficial/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /1st, Wen, 6 pts.*up 2/ })).toBeOnTheScreen();

    await pressButton('If scores hold: turn off');
    expect(screen.getByRole('button', { name: /1st, Priya, 5 pts/ })).toBeOnTheScreen();
  });

  it('offers only What if while no game is live', async () => {
    await openRoute(STANDINGS_ROUTE, { pool: { liveGameCount: 0 } });
    expect(screen.queryByText('If scores hold')).toBeNull();
    await pressButton('What if');
    expect(screen).toHavePathname(SCENARIO_ROUTE);
  });

  it('offers neither on a past week’s table', async () => {
    const { server } = await openRoute(STANDINGS_ROUTE, { pool: { currentWeek: 2 } });
    server.standings.weeks = { 1: server.standings.season };
    await advanceTime(5000);
    await pressControl('radio', 'Week 1');
    expect(screen.queryByText(/If scores hold|What if/)).toBeNull();
  });

  it.each([{ hasProjections: false }, { format: 'tdcalls' }, { format: 'box' }])(
    'offers neither with %j',
    async (pool) => {
      await openRoute(STANDINGS_ROUTE, { pool });
      expect(screen.queryByText(/If scores hold|What if/)).toBeNull();
    },
  );
});

describe('What if', () => {
  it('lists only the locked, unfinished games', async () => {
    await openRoute(SCENARIO_ROUTE);
    expect(screen.getAllByLabelText(/ @ /).map(({ props }) => props['aria-label'])).toEqual([
      'Chiefs @ Bills',
      '49ers @ Seahawks',
    ]);
  });

  it('shows the table for the tapped winners', async () => {
    const { server } = await openRoute(SCENARIO_ROUTE);

    await pressTeams('Chiefs', 'Seahawks', 'Bills', 'Seahawks');

    expect(server.getRequests('post', '/pools/pool-1/weeks/1/scenario').at(-1)?.body).toEqual({
      winners: [{ gameId: getGameId('BUF'), team: 'BUF' }],
    });
    expect(await screen.findByRole('button', { name: /Wen, 1 pt/ })).toBeOnTheScreen();
  });

  it.each([
    [{ pool: { usesSpread: true } }, /Tap who covers/],
    [{ pool: { format: 'margin' } }, /wins by its current lead/],
    [{ hasHiddenPicks: true }, /only yours are counted/],
    [{ games: buildWeek() }, /No games to call right now/],
  ])('explains its assumptions, case %#', async (options, expectedText) => {
    await openRoute(SCENARIO_ROUTE, options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
