import { screen } from 'expo-router/testing-library';

import * as gameStatus from '@/components/picks/GameStatus';

import { getTeamButton, HOUR_MS, PICK_SET_URL, pressTeams, renderPicks } from './support';
import { buildTeamPick, buildWeek } from './weekFixtures';
import { buildGame } from '../fixtures/games';
import { advanceTime, setOnline } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('re-renders no other game row for a tap and its save', async () => {
  const renderStatus = jest.spyOn(gameStatus, 'GameStatus');
  const { server } = await renderPicks({
    pool: { duePickCount: 2 },
    picks: [buildTeamPick('SF'), buildTeamPick('MIN')],
  });
  server.pools.getPool('pool-1').duePickCount = 1;
  renderStatus.mockClear();

  await pressTeams('Eagles');
  await advanceTime(1000);

  expect(screen.getByText('3 of 4 picked')).toBeOnTheScreen();
  expect(renderStatus.mock.calls.map(([{ game }]) => game.awayTeam)).toEqual(['PHI', 'PHI']);
});

it('refuses a tap on a locked game without a request', async () => {
  const { server } = await renderPicks({
    games: [buildGame({ isLocked: true })],
    picks: [buildTeamPick('KC')],
  });

  await pressTeams('Bills');

  expect(screen.getByText('Picks are locked')).toBeOnTheScreen();
  expect(getTeamButton('Chiefs')).toBeChecked();
  expect(server.getRequests('put', PICK_SET_URL)).toEqual([]);
});

it('refetches the games at the moment of the next lock', async () => {
  const { server } = await renderPicks({
    arrangeServer: (server) => (server.clockSkewMs = 3 * HOUR_MS - 20_000),
  });
  await advanceTime(10_000);
  expect(server.getRequests('get', '/pools/pool-1/games')).toHaveLength(1);

  await advanceTime(12_000);

  expect(server.getRequests('get', '/pools/pool-1/games')).toHaveLength(2);
});

it('locks a game at its kickoff while offline', async () => {
  await renderPicks({
    picks: [buildTeamPick('KC')],
    arrangeServer: (server) => (server.clockSkewMs = 3 * HOUR_MS - 20_000),
  });
  await setOnline(false);

  await advanceTime(22_000);

  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

it('counts down to the lock of all picks when the week locks at its start', async () => {
  const games = buildWeek();
  await renderPicks({ games: games.map((game) => ({ ...game, lockTime: games[0]!.kickoff })) });

  expect(screen.getByText(/^All picks lock in /)).toBeOnTheScreen();
});

it('shows the score and the points of a final game', async () => {
  await renderPicks({
    pool: { usesSpread: true },
    games: [buildGame({ status: 'final', isLocked: true, awayScore: 21, homeScore: 24 })],
    picks: [buildTeamPick('KC', { outcome: 'win', points: 1 })],
  });

  expect(getTeamButton('Chiefs')).toHaveAccessibleName('Kansas City Chiefs, +3.5, score 21');
  expect(screen.getByRole('img', { name: 'Won, +1' })).toBeOnTheScreen();
});

it('omits the line of a locked game in a pool that does not score it', async () => {
  await renderPicks({ games: [buildGame({ isLocked: true })] });

  expect(getTeamButton('Chiefs')).toHaveAccessibleName('Kansas City Chiefs');
});

it('shows the record and the points of a week that has locked', async () => {
  await renderPicks({
    games: buildWeek(3).map((game) => ({ ...game, isLocked: true })),
    picks: [
      buildTeamPick('KC', { outcome: 'win', points: 1 }),
      buildTeamPick('PHI', { outcome: 'tie', points: 0.5 }),
      buildTeamPick('SF'),
    ],
  });

  expect(screen.getByText('1–0–1 · 1.5 pts')).toBeOnTheScreen();
});

it('takes no pick on a postponed game, and does not count it', async () => {
  const games = buildWeek();
  games[0]!.status = 'postponed';
  await renderPicks({ games });

  await pressTeams('Chiefs');

  expect(screen.getByText('This game was postponed')).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 picked')).toBeOnTheScreen();
});

it.each([
  ['automatic', 'Picked automatically'],
  ['commissioner', 'Entered by the commissioner'],
] as const)('marks a pick whose source is %s', async (source, note) => {
  await renderPicks({ picks: [buildTeamPick('KC', { source })] });

  expect(screen.getByText(note)).toBeOnTheScreen();
});

it('says so when the week has no games', async () => {
  await renderPicks({ games: [] });

  expect(screen.getByText('No games this week')).toBeOnTheScreen();
});
