import { screen } from 'expo-router/testing-library';

import * as fieldText from '@/components/field/fieldText';
import type { FieldEntry } from '@/hooks/field/useField';
import type { Pool } from '@/services/api/models';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { buildGame, getTimeInHours } from '../fixtures/games';
import { buildFieldEntry, buildFieldPick } from '../fixtures/standings';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp, setOnline } from '../support/renderApp';

// The test renderer has no layout, and FlashList would mount every row of zero height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

const INCLUDE_CELLS = { includeHiddenElements: true };

function createServer(field: FieldEntry[], poolFields: Partial<Pool> = {}, game = buildGame()) {
  const server = createFakeServer();
  server.pools.addPool(poolFields, [game]);
  server.standings.field = field;
  return server;
}

async function openField(server: ReturnType<typeof createServer>) {
  const app = await renderApp({ route: '/pools/pool-1?tab=field', server });
  await advanceTime(500);
  return app;
}

it('lists the member’s own row first, and once', async () => {
  await openField(createServer([buildFieldEntry(1), buildFieldEntry(2, { isMine: true })]));
  const names = screen.getAllByText(/^Entry \d/).map(({ props }) => props.children);
  expect(names).toEqual(['Entry 2 (you)', 'Entry 1']);
});

it.each([
  [{ outcome: 'win' }, 'Chiefs, Won'],
  [{ outcome: 'loss' }, 'Chiefs, Lost'],
  [{ outcome: 'tie' }, 'Chiefs, Tied'],
  [{ source: 'automatic' }, 'Chiefs, Picked automatically'],
  [{ source: 'commissioner' }, 'Chiefs, Entered by the commissioner'],
] as const)('reads a pick with %j as "%s"', async (fields, expectedText) => {
  await openField(createServer([buildFieldEntry(1, { picks: [buildFieldPick(fields)] })]));
  expect(screen.getByLabelText(`Entry 1, 0 this week. ${expectedText}`)).toBeOnTheScreen();
});

it.each([
  ['confidence', { confidence: 14 }, '14'],
  ['margin', { margin: 7 }, 'by 7'],
] as const)('shows the detail of a %s pick', async (format, fields, expectedText) => {
  const entry = buildFieldEntry(1, { picks: [buildFieldPick(fields)] });
  await openField(createServer([entry], { format }));
  expect(screen.getByText(expectedText, INCLUDE_CELLS)).toBeOnTheScreen();
});

it('shows a called player in the game’s cell and under the entry’s name', async () => {
  const entry = buildFieldEntry(1, { picks: [buildFieldPick({ playerName: 'Travis Kelce' })] });
  await openField(createServer([entry], { format: 'tdcalls' }));
  expect(screen.getAllByText('T. Kelce', INCLUDE_CELLS)).toHaveLength(2);
});

it('has a column for the weekly tiebreak', async () => {
  const server = createServer([buildFieldEntry(1, { totalPointsPrediction: 47 })]);
  server.standings.predictionGameId = 'game-1-KC-BUF';
  await openField(server);
  expect(screen.getByText('47', INCLUDE_CELLS)).toBeOnTheScreen();
});

describe('a game’s pick distribution', () => {
  const DISTRIBUTION = { gameId: 'game-1-KC-BUF', awayCount: 1, homeCount: 3 };

  async function openDistribution(server: ReturnType<typeof createServer>) {
    await openField(server);
    await pressButton(/See who picked each side/);
  }

  it('shows each side’s share', async () => {
    const server = createServer([buildFieldEntry(1)]);
    server.standings.distributions = [DISTRIBUTION];
    await openDistribution(server);
    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it('shows the line in a pool against the spread', async () => {
    const server = createServer([buildFieldEntry(1)], { usesSpread: true });
    server.standings.distributions = [DISTRIBUTION];
    await openDistribution(server);
    expect(screen.getByText('Chiefs +3.5')).toBeOnTheScreen();
  });

  it('is hidden before the lock', async () => {
    await openDistribution(createServer([buildFieldEntry(1)]));
    expect(screen.getByText('Picks on this game show once it locks.')).toBeOnTheScreen();
  });

  it('offers "Try again" after a failed request', async () => {
    const server = createServer([buildFieldEntry(1)]);
    server.on('get', '/pools/{poolId}/field/distribution', () =>
      createErrorResponse(500, 'internal_error', 'Something went wrong'),
    );
    await openDistribution(server);
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('opens from the cache without a connection', async () => {
  const server = createServer([buildFieldEntry(1, { picks: [buildFieldPick()] })]);
  const { restartApp } = await openField(server);
  await setOnline(false);
  await restartApp();
  await advanceTime(500);
  expect(screen.getByLabelText('Entry 1, 0 this week. Chiefs')).toBeOnTheScreen();
});

it('offers the invite in a pool with no entries', async () => {
  await openField(createServer([], { entryCount: 0 }));
  await pressButton('Invite people');
  expect(screen.getByText('Share invite')).toBeOnTheScreen();
});

it('explains a pool whose picks are never visible', async () => {
  await openField(createServer([buildFieldEntry(1)], { visibility: 'never' }));
  expect(screen.getByText(/Picks stay private in this pool/)).toBeOnTheScreen();
});

it('shows hidden picks when their game locks', async () => {
  const server = createServer(
    [buildFieldEntry(1)],
    {},
    buildGame({ kickoff: getTimeInHours(1 / 60) }),
  );
  await openField(server);
  server.standings.field = [buildFieldEntry(1, { picks: [buildFieldPick()] })];

  await advanceTime(50_000);
  expect(screen.getByLabelText(/1 game hidden/)).toBeOnTheScreen();
  await advanceTime(12_000);
  expect(screen.getByLabelText('Entry 1, 0 this week. Chiefs')).toBeOnTheScreen();
});

it('backs off while the server does not confirm a lock', async () => {
  const game = buildGame({ kickoff: getTimeInHours(1 / 60) });
  const server = createServer([buildFieldEntry(1)], {}, game);
  server.on('get', '/pools/{poolId}/games', () => ({ items: [game], totalCount: 1 }));
  await openField(server);

  await advanceTime(120_000);

  expect(server.getRequests('get', '/pools/pool-1/field').length).toBeLessThanOrEqual(10);
});

it('renders only the changed row after a live update', async () => {
  const game = buildGame({ status: 'live', isLocked: true });
  const field = Array.from({ length: 1000 }, (_, index) => buildFieldEntry(index + 1));
  const { services } = await openField(createServer(field, {}, game));
  // Each render of a row builds its label once.
  const describeFieldEntry = jest.spyOn(fieldText, 'describeFieldEntry');
  game.homeScore = 7;
  field[1]!.weekPoints = 1;

  services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 });
  await advanceTime(1000);

  const renderedNames = describeFieldEntry.mock.calls.map(([{ entryName }]) => entryName);
  describeFieldEntry.mockRestore();
  expect(screen.getByText('0–7')).toBeOnTheScreen();
  expect(renderedNames).toEqual(['Entry 2']);
});
