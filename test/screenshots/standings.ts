import type { Page } from '@playwright/test';

import { captureScreens, type Screen } from './support/capture';
import { patchPool } from './support/responses';

const route = '/pools/:poolId?tab=standings';
const breakdownRoute = '/pools/:poolId/entries/:entryId';
const pool = 'Third Floor Picks';

async function selectWeek(page: Page, week: number) {
  await page.getByRole('radio', { name: /Week/ }).click();
  await page.getByRole('tab', { name: `Week ${week}` }).click();
}

function expandWeek(week: number) {
  return (page: Page) => page.getByRole('button', { name: `Week ${week}` }).click();
}

const addAdjustment: Screen['prepare'] = (_page, { user, pool }) =>
  user!.post(`/entries/${pool!.myEntries[0]!.id}/adjustments`, {
    points: 1.5,
    reason: 'Picks sent by text during the power cut',
  });

const makeSoleSurvivor: Screen['prepare'] = async (_page, { user, pool }) => {
  const picksPath = `/entries/${pool!.myEntries[0]!.id}/weeks/9/picks`;
  const usedTeams = (await user!.get(picksPath)).usedTeams.map(({ team }) => team.abbreviation);
  const games = await user!.get(`/pools/${pool!.id}/games?week=9`);
  const game = games.items.find((item) => !item.isLocked && !usedTeams.includes(item.homeTeam));
  await user!.put(picksPath, { picks: [{ gameId: game.id, team: game.homeTeam }] });
  const result = { status: 'final', homeScore: 24, awayScore: 17 };
  await user!.put(`/pools/${pool!.id}/results/${game.id}`, result);

  const { items } = await user!.get(`/pools/${pool!.id}/standings?limit=200`);
  for (const { entryId, isMine, eliminated } of items) {
    if (!isMine && !eliminated) await user!.post(`/entries/${entryId}/mark-eliminated`);
  }
};

/** Moves to 4:30 pm, when most of the week's games are locked and unfinished. */
const startLateGames: Screen['prepare'] = async (page, { server }) => {
  await server.setTime('2026-11-08T21:30:00Z');
  await page.clock.setSystemTime(server.getTime());
};

const completePool = patchPool((pool) => (pool.status = 'completed'));

captureScreens([
  { name: 'season', pool, route, waitFor: 'Your rank' },
  { name: 'week-live', pool, route, steps: (page) => selectWeek(page, 9) },
  {
    name: 'week-recap',
    pool,
    route,
    steps: (page) => selectWeek(page, 8),
    waitFor: 'Share the week',
  },
  {
    name: 'weekly-winners',
    pool,
    route,
    steps: (page) => page.getByRole('button', { name: /Weekly winners/ }).click(),
  },
  {
    name: 'week-tiebreak',
    pool: 'Neighborhood Picks',
    route,
    steps: (page) => selectWeek(page, 8),
    waitFor: 'Share the week',
  },
  { name: 'confidence', pool: 'Sunday Dinner League', route },
  { name: 'high5', pool: 'Friday Five', route },
  { name: 'bestbet', pool: 'Lock of the Week', route },
  { name: 'margin', pool: 'Blowout Club', route },
  { name: 'tdcalls', pool: 'End Zone Club', route },
  { name: 'survivor', pool: 'Last One Standing', route },
  { name: 'survivor-eliminated', pool: 'Knockout League', route },
  { name: 'box', pool: 'Rivalry Squares', route },
  { name: 'podium', pool: 'Opening Month Sprint', route },
  { name: 'survivors', pool: 'Last One Standing', route, prepare: completePool },
  { name: 'single-winner', pool: 'Rivalry Squares', route, prepare: completePool },
  { name: 'long-names', pool: 'Westmoreland Warehouse Workers', route },
  { name: 'empty', pool: 'Second Half Showdown', route },
  { name: 'loading', pool, route, hold: ['/pools/:poolId/standings'] },
  { name: 'error', pool, route, fail: ['/pools/:poolId/standings'] },
  { name: 'offline', pool, route, isOffline: true },
  { name: 'breakdown', pool, route: breakdownRoute },
  { name: 'breakdown-picks', pool, route: breakdownRoute, steps: expandWeek(1) },
  { name: 'breakdown-margin', pool: 'Blowout Club', route: breakdownRoute, steps: expandWeek(2) },
  { name: 'breakdown-box', pool: 'Rivalry Squares', route: breakdownRoute },
  { name: 'breakdown-empty', pool: 'Second Half Showdown', route: breakdownRoute },
  { name: 'breakdown-loading', pool, route: breakdownRoute, hold: ['/entries/:id/breakdown'] },
  { name: 'breakdown-error', pool, route: breakdownRoute, fail: ['/entries/:id/breakdown'] },
  {
    name: 'breakdown-adjustment',
    pool: 'Opening Month Sprint',
    route: breakdownRoute,
    prepare: addAdjustment,
  },
  {
    name: 'what-if-several-games',
    pool: 'Neighborhood Picks',
    route: '/pools/:poolId/what-if',
    prepare: startLateGames,
    steps: async (page) => {
      await page.getByRole('radio').nth(0).click();
      await page.getByRole('radio').nth(3).click();
    },
  },
  { name: 'adjustment', pool, route, prepare: addAdjustment },
  {
    name: 'survivor-winner',
    pool: 'Last One Standing',
    route,
    prepare: makeSoleSurvivor,
    waitFor: 'Sole survivor',
  },
]);
