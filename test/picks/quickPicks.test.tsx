import { screen } from 'expo-router/testing-library';

import { listCopyTargets } from '@/utils/picks/quickPicks';

import { holdSaves, listSavedTeams, pressTeams, renderPicks } from './support';
import { buildRanking, buildTeamPick, buildWeek, getWeights } from './weekFixtures';
import { buildEntry, buildPool } from '../fixtures/pools';
import { pressButton, pressControl } from '../support/controls';

const COPY_ROUTE = '/entries/{entryId}/weeks/{week}/picks/copy';
const pool = {
  hasQuickPicks: true,
  myEntries: [buildEntry(), buildEntry({ id: 'entry-2', name: 'Long Shots' })],
};

async function selectQuickPick(name: RegExp) {
  await pressButton('Quick picks');
  await pressButton(name);
}

it('is absent from a pool without the option', async () => {
  await renderPicks();
  expect(screen.queryByRole('button', { name: 'Quick picks' })).toBeNull();
});

describe('a fill', () => {
  it('adds favorites to the open, empty games only', async () => {
    const games = buildWeek();
    games[0]!.isLocked = true;
    games[2]!.favoriteTeam = 'SF';
    const { server } = await renderPicks({ pool, games, picks: [buildTeamPick('PHI')] });

    await selectQuickPick(/Fill with favorites/);

    expect(listSavedTeams(server)).toEqual(['CHI', 'PHI', 'SF']);
  });

  it('gives home teams the free Confidence weights', async () => {
    const picks = buildRanking({ PHI: 3 });
    const { server } = await renderPicks({ pool: { ...pool, format: 'confidence' }, picks });

    await selectQuickPick(/Fill with home teams/);

    expect(getWeights(server.picks.getPickSet().picks)).toEqual({ BUF: 4, PHI: 3, SEA: 2, CHI: 1 });
  });

  it('follows the order into which unpicked Confidence games were moved', async () => {
    const { server } = await renderPicks({ pool: { ...pool, format: 'confidence' } });
    await pressButton('Weight 1 for Vikings @ Bears');
    await pressControl('radio', '4');

    await selectQuickPick(/Fill with home teams/);

    expect(getWeights(server.picks.getPickSet().picks)).toEqual({ CHI: 4, BUF: 3, DAL: 2, SEA: 1 });
  });

  it('is not offered in High 5', async () => {
    await renderPicks({ pool: { ...pool, format: 'high5' } });
    await pressButton('Quick picks');
    expect(screen.queryByText(/Fill with/)).toBeNull();
  });
});

describe('a copy', () => {
  it('reports each pick that did not fit', async () => {
    const { server } = await renderPicks({ pool, picks: [buildTeamPick('KC')] });
    server.on('post', COPY_ROUTE, () => ({
      copiedCount: 2,
      skippedPicks: [{ gameLabel: 'KC @ BUF', pickLabel: 'KC', reason: 'Picks are locked' }],
      pickSet: server.picks.getPickSet('entry-2'),
    }));

    await selectQuickPick(/Copy to another entry/);
    await pressButton('Copy picks');

    expect(server.getRequests('post', '/entries/entry-2/weeks/1/picks/copy')).toMatchObject([
      { body: { sourceEntryId: 'entry-1' } },
    ]);
    expect(screen.getByText('2 picks copied')).toBeOnTheScreen();
    expect(screen.getByText('KC @ BUF: KC')).toBeOnTheScreen();
  });

  it('waits for pending edits', async () => {
    const { server } = await renderPicks({ pool });
    const releaseSaves = holdSaves(server);
    await pressTeams('Chiefs');

    await selectQuickPick(/Copy to another entry/);
    expect(screen.getByRole('button', { name: 'Copy picks' })).toBeDisabled();

    await releaseSaves();
    expect(screen.getByRole('button', { name: 'Copy picks' })).toBeEnabled();
  });

  it('targets only active entries with the same format, schedule and week', () => {
    const buildOtherPool = (id: string, fields = {}) =>
      buildPool({ id, hasQuickPicks: true, myEntries: [buildEntry({ id })], ...fields });
    const sourcePool = buildPool(pool);
    const pools = [
      sourcePool,
      buildOtherPool('compatible'),
      buildOtherPool('format', { format: 'high5' }),
      buildOtherPool('season', { season: '2027' }),
      buildOtherPool('option', { hasQuickPicks: false }),
      buildOtherPool('week', { weeks: [] }),
      buildOtherPool('out', { myEntries: [buildEntry({ id: 'out', eliminated: true })] }),
    ];

    const targets = listCopyTargets(pools, sourcePool, {
      poolId: 'pool-1',
      entryId: 'entry-1',
      week: 1,
    });

    expect(targets.map(({ entryId }) => entryId)).toEqual(['entry-2', 'compatible']);
  });
});
