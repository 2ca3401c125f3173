import { fireEvent, screen } from 'expo-router/testing-library';

import { themes } from '@/constants/theme';
import type { Box } from '@/hooks/box/useBox';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { buildGame } from '../fixtures/games';
import { buildBox, buildSquare, buildStanding } from '../fixtures/standings';
import { advanceTime, renderApp } from '../support/renderApp';

const SQUARE_ROUTE = '/pools/{poolId}/box/squares/{row}/{col}';
const DIGITS = [7, 3, 0, 1, 2, 4, 5, 6, 8, 9];
const DRAWN = { isLocked: true, rowDigits: DIGITS, colDigits: DIGITS };
const OWN_SQUARE = buildSquare({ entryId: 'entry-1', entryName: 'Dana', isMine: true });
const FIRST_QUARTER = { quarter: 1, row: 0, col: 0, homeScore: 7, awayScore: 7 };

async function openGrid(fields: Partial<Box> = {}, { pool = {}, path = '' } = {}) {
  const server = createFakeServer();
  const box = buildBox(fields);
  server.pools.addPool({ format: 'box', boxGame: box.game, ...pool });
  server.standings.season = [buildStanding(2, { entryName: 'Priya Natarajan' })];
  server.on('get', '/pools/{poolId}/box', () => box);
  await renderApp({ route: `/pools/pool-1${path}`, server });
  await advanceTime(500);
  return { server, box };
}

/** Matches by label, because a query by role is slow over 100 squares. */
async function pressButton(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(500);
}

describe('a member', () => {
  it('claims an open square for their entry', async () => {
    const { server, box } = await openGrid();
    server.on('put', SQUARE_ROUTE, ({ path, body }) => {
      box.squares.push({ ...OWN_SQUARE, row: Number(path.row), col: Number(path.col), ...body });
      return box;
    });
    await pressButton('Row 3, column 5: open');
    expect(screen.getByLabelText('Row 3, column 5: Dana (you). Marked DA')).toBeOnTheScreen();
    expect(screen.getByText('You have 1 of 2 squares')).toBeOnTheScreen();
  });

  it('is told why a claim was refused', async () => {
    const { server } = await openGrid();
    server.on('put', SQUARE_ROUTE, () =>
      createErrorResponse(409, 'square_limit_reached', 'Each member can claim 2 squares'),
    );
    await pressButton('Row 1, column 1: open');
    expect(screen.getByText('Each member can claim 2 squares')).toBeOnTheScreen();
  });

  it('releases their own square', async () => {
    const { server, box } = await openGrid({ squares: [OWN_SQUARE] });
    server.on('delete', SQUARE_ROUTE, () => Object.assign(box, { squares: [] }));
    await pressButton('Row 1, column 1: Dana (you). Marked DA');
    await pressButton('Release square');
    expect(screen.getByLabelText('Row 1, column 1: open')).toBeOnTheScreen();
  });

  it('sees the full name of another claimer, and cannot release their square', async () => {
    await openGrid({ squares: [buildSquare()] });
    await pressButton(/Priya/);
    expect(screen.getByText('Priya Natarajan')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Release|Unclaim/)).toBeNull();
  });

  it('cannot claim on a locked grid', async () => {
    await openGrid({ isLocked: true });
    expect(screen.getByLabelText('Row 1, column 1: unclaimed')).toBeDisabled();
  });

  it('sees that the game is final', async () => {
    await openGrid({ ...DRAWN, game: buildGame({ status: 'final', awayScore: 3, homeScore: 7 }) });
    expect(screen.getByText('Final')).toBeOnTheScreen();
  });

  it('adds an entry in order to claim', async () => {
    await openGrid({}, { pool: { myEntries: [] } });
    fireEvent.press(screen.getByText('Add entry'));
    await advanceTime(500);
    await pressButton('Create entry');
    expect(await screen.findByText('You have 0 of 2 squares')).toBeOnTheScreen();
  });

  it('sees "No winner" for a quarter on an unclaimed square', async () => {
    await openGrid({ ...DRAWN, winners: [{ ...FIRST_QUARTER, entryId: null, entryName: null }] });
    expect(screen.getByText('No winner')).toBeOnTheScreen();
  });

  it('sees the square that wins if the score holds', async () => {
    await openGrid({
      ...DRAWN,
      squares: [OWN_SQUARE],
      leader: { ...FIRST_QUARTER, ...OWN_SQUARE },
    });
    expect(
      screen.getByLabelText('Chiefs 7, Bills 7: Dana (you). Wins if the score holds. Marked DA'),
    ).toBeOnTheScreen();
  });
});

describe('the commissioner', () => {
  const adminOptions = { pool: { isCommissioner: true }, path: '/admin/box' };

  it('draws the digits only after confirming', async () => {
    const { server, box } = await openGrid({ isLocked: true }, { pool: { isCommissioner: true } });
    server.on('post', '/pools/{poolId}/box/draw', () => Object.assign(box, DRAWN));
    await pressButton('Draw digits');
    expect(box.rowDigits).toBeNull();
    await pressButton('Draw');
    expect(screen.getByLabelText('Bills digit 7')).toBeOnTheScreen();
  });

  it('can enter the scores of a private game from the grid', async () => {
    const pool = { isCommissioner: true, leagueId: null, season: null };
    await openGrid({ ...DRAWN, game: buildGame({ isLocked: true }) }, { pool });
    await pressButton('Enter scores');
    expect(screen).toHavePathname('/pools/pool-1/admin/results');
  });

  it('unlocks the grid from Admin', async () => {
    const { server, box } = await openGrid({ isLocked: true, canUnlock: true }, adminOptions);
    server.on('post', '/pools/{poolId}/box/unlock', () => Object.assign(box, { isLocked: false }));
    await pressButton('Unlock grid');
    await pressButton('Unlock');
    expect(screen.getByText('Open · 0 of 100 claimed')).toBeOnTheScreen();
  });

  it('unclaims a square after the draw, warned that it is final', async () => {
    const { server, box } = await openGrid({ ...DRAWN, squares: [buildSquare()] }, adminOptions);
    server.on('delete', SQUARE_ROUTE, () => Object.assign(box, { squares: [] }));
    await pressButton(/Priya/);
    await pressButton('Unclaim square');
    expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen();
    await pressButton('Unclaim');
    expect(screen.getByLabelText('Chiefs 7, Bills 7: unclaimed')).toBeOnTheScreen();
  });
});

describe('a commissioner who claims for someone else', () => {
  const proxyOptions = {
    pool: { isCommissioner: true, allowsProxyPicks: true },
    path: '/admin/entries/entry-2',
  };
  const buildSquares = () => [OWN_SQUARE, buildSquare({ col: 1 })];

  it('sees that entry’s squares highlighted instead of their own', async () => {
    await openGrid({ squares: buildSquares() }, proxyOptions);
    const { text, surface } = themes.light.colors;
    expect(screen.getByLabelText(/column 2: Priya/)).toHaveStyle({ backgroundColor: text });
    expect(screen.getByLabelText(/column 1: Dana/)).toHaveStyle({ backgroundColor: surface });
  });

  it('releases that entry’s square', async () => {
    const { server, box } = await openGrid({ squares: buildSquares() }, proxyOptions);
    server.on('delete', SQUARE_ROUTE, () => Object.assign(box, { squares: [OWN_SQUARE] }));
    await pressButton(/column 2: Priya/);
    await pressButton('Release square');
    expect(screen.getByText('Priya Natarajan has 0 of 2 squares')).toBeOnTheScreen();
  });
});
