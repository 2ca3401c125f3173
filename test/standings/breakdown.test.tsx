import { screen } from 'expo-router/testing-library';

import type { Pool } from '@/services/api/models';

import { createFakeServer } from '../fakeServer';
import { buildGame } from '../fixtures/games';
import { buildFieldEntry, buildFieldPick, buildStanding } from '../fixtures/standings';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

function createServer(poolFields: Partial<Pool> = {}) {
  const server = createFakeServer();
  const standing = buildStanding(2, { points: 1, wins: 1 });
  server.pools.addPool(poolFields, [buildGame({ status: 'final', awayScore: 21, homeScore: 24 })]);
  server.standings.season = [standing];
  server.standings.weekTotals = [{ ...standing, week: 1, seasonPoints: 1, seasonRank: 2 }];
  return server;
}

async function openBreakdown(server: ReturnType<typeof createServer>) {
  await renderApp({ route: '/pools/pool-1/entries/entry-2', server });
  await advanceTime(500);
}

it('lists each week’s record and running total', async () => {
  await openBreakdown(createServer());
  expect(screen.getByText('1–0 · 2nd that week · 1 so far')).toBeOnTheScreen();
});

it('expands a week to its picks, with the line and the outcome', async () => {
  const server = createServer({ usesSpread: true });
  const picks = [buildFieldPick({ outcome: 'win', points: 1 })];
  server.standings.field = [buildFieldEntry(2, { picks })];
  await openBreakdown(server);
  await pressButton(/Week 1/);
  expect(screen.getByText('Chiefs +3.5')).toBeOnTheScreen();
  expect(screen.getByText('Won')).toBeOnTheScreen();
});

it('explains why a private pool shows no picks', async () => {
  const server = createServer({ visibility: 'never' });
  server.standings.field = [buildFieldEntry(2)];
  await openBreakdown(server);
  await pressButton(/Week 1/);
  expect(screen.getByText('Picks stay private in this pool.')).toBeOnTheScreen();
});

it('shows the reason for an adjustment', async () => {
  const server = createServer();
  server.standings.adjustments = [
    {
      id: 'adjustment-1',
      entryId: 'entry-2',
      entryName: 'Entry 2',
      points: 2,
      reason: 'Picks sent by text',
      createdAt: '2026-09-14T12:00:00Z',
    },
  ];
  await openBreakdown(server);
  expect(screen.getByText('Picks sent by text')).toBeOnTheScreen();
});
