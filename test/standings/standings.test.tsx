import { screen } from 'expo-router/testing-library';

import { formatWinners } from '@/components/standings/recapText';

import { buildTable, createServer, DANA, openStandings, PRIYA } from './support';
import { buildEntry } from '../fixtures/pools';
import { buildStanding } from '../fixtures/standings';
import { pressControl } from '../support/controls';
import { advanceTime, setOnline } from '../support/renderApp';

describe('the season table', () => {
  it('shows each entry’s rank, points, record and movement', async () => {
    await openStandings(createServer([PRIYA, { ...DANA, previousRank: 5 }]));
    expect(screen.getByLabelText('2nd, Dana (you), 10 pts, record 10–6, up 3')).toBeOnTheScreen();
  });

  it('states the gap to the leader', async () => {
    await openStandings();
    expect(screen.getByText('2 pts behind Priya')).toBeOnTheScreen();
  });

  it('marks an adjusted entry', async () => {
    await openStandings(createServer([{ ...PRIYA, adjustmentPoints: -1.5 }]));
    expect(screen.getByText('−1.5 adjustment')).toBeOnTheScreen();
  });

  it('shows the tiebreak in a Margin pool', async () => {
    await openStandings(createServer([{ ...PRIYA, tiebreak: 23 }], { format: 'margin' }));
    expect(screen.getByText('Tiebreak: off by 23')).toBeOnTheScreen();
  });

  it('shows no Margin tiebreak for an entry without a scored pick', async () => {
    await openStandings(createServer([buildStanding(1)], { format: 'margin' }));
    expect(screen.getByLabelText('1st, Entry 1, 0 pts, record 0–0')).toBeOnTheScreen();
  });

  it('shows the quarters won in place of the rank in a Box pool', async () => {
    const myEntries = [buildEntry({ wonQuarters: [1, 3], squareCount: 5 })];
    await openStandings(createServer([PRIYA, DANA], { format: 'box', myEntries }));
    expect(screen.getByText('1st quarter · 3rd quarter · 5 squares')).toBeOnTheScreen();
  });

  it('names the week in which an entry was eliminated', async () => {
    const eliminated = buildStanding(2, { eliminated: true, eliminatedWeek: 1 });
    await openStandings(createServer([PRIYA, eliminated], { format: 'survivor' }));
    expect(screen.getByText('Eliminated in week 1')).toBeOnTheScreen();
  });

  it('shows a Survivor entry’s status in place of its rank', async () => {
    const pool = { format: 'survivor', entryCount: 5, activeEntryCount: 2 } as const;
    await openStandings(createServer([PRIYA, DANA], pool));
    expect(screen.getByText('10 wins · 2 of 5 left')).toBeOnTheScreen();
    expect(screen.queryByText('Your rank')).toBeNull();
  });

  it('announces a sole survivor', async () => {
    await openStandings(createServer([{ ...PRIYA, isSoleSurvivor: true }], { format: 'survivor' }));
    expect(screen.getByText('Sole survivor')).toBeOnTheScreen();
  });

  it('shows the podium of a completed pool', async () => {
    await openStandings(createServer([PRIYA, DANA], { status: 'completed' }));
    expect(screen.getByText('Final standings')).toBeOnTheScreen();
  });

  it('names all survivors of a completed pool instead of a podium', async () => {
    const pool = { format: 'survivor', status: 'completed', activeEntryCount: 2 } as const;
    const eliminated = buildStanding(3, { wins: 4, eliminated: true, eliminatedWeek: 5 });
    await openStandings(createServer([PRIYA, DANA, eliminated], pool));
    expect(screen.getByText('Priya and Dana')).toBeOnTheScreen();
    expect(screen.queryByText('Final standings')).toBeNull();
  });

  it('puts a leader by adjustment on the podium', async () => {
    const leader = { ...PRIYA, wins: 0, adjustmentPoints: 12 };
    await openStandings(createServer([leader, DANA], { status: 'completed' }));
    expect(screen.getByText('1st')).toBeOnTheScreen();
  });

  it('explains a tie for first on the podium', async () => {
    await openStandings(createServer([PRIYA, { ...DANA, points: 12 }], { status: 'completed' }));
    expect(screen.getByText('Tied on points, so the earlier entry wins.')).toBeOnTheScreen();
  });

  it('names the winner when no other entry scored', async () => {
    await openStandings(createServer([PRIYA, buildStanding(2)], { status: 'completed' }));
    expect(screen.getByText('Priya wins')).toBeOnTheScreen();
  });

  it('offers the invite to a pool’s only member', async () => {
    const server = createServer(buildTable(1), { memberCount: 1 });
    server.standings.weeks = {};
    await openStandings(server);
    await pressControl('button', 'Invite people');
    expect(screen.getByText('Share invite')).toBeOnTheScreen();
  });

  it('shows no ranks before the first result', async () => {
    const server = createServer(buildTable(2));
    server.standings.weeks = {};
    await openStandings(server);
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('opens from the cache without a connection', async () => {
    const { restartApp } = await openStandings();
    await setOnline(false);
    await restartApp();
    await advanceTime(500);
    expect(screen.getByText(/Offline – last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^1st, Priya/)).toBeOnTheScreen();
  });
});

describe('a week’s table', () => {
  it('shows the chosen week', async () => {
    const server = createServer();
    server.standings.weeks = { 1: [{ ...PRIYA, points: 7, predictionError: 4 }], 2: [PRIYA] };
    await openStandings(server);
    await pressControl('radio', 'Week 2');
    await pressControl('tab', 'Week 1');
    expect(screen.getByLabelText(/^1st, Priya, 7 pts.*Tiebreak: off by 4/)).toBeOnTheScreen();
  });

  it('shares a complete week as text', async () => {
    const server = createServer();
    const result = { week: 1, points: 12, winners: [PRIYA], winnerCount: 1 };
    server.standings.weeklyWinners = [result];
    server.on('get', '/pools/{poolId}/weeks/{week}/recap', () => ({
      ...result,
      topEntries: [PRIYA, DANA],
      biggestMover: { ...DANA, previousRank: 6 },
    }));
    const { services } = await openStandings(server);

    await pressControl('radio', 'Week 1');
    await advanceTime(500);
    await pressControl('button', 'Share the week');

    expect(services.sharing.texts).toEqual([
      'Third Floor Picks\nWeek 1 winner: Priya\n\n1. Priya: 12 pts\n2. Dana: 10 pts\n\nBiggest mover: Dana, up 4 to 2nd',
    ]);
  });

  it('offers no recap of an incomplete week', async () => {
    await openStandings();
    await pressControl('radio', 'Week 1');
    expect(screen.queryByText('Share the week')).toBeNull();
  });

  it('counts the winners that the server does not list', () => {
    const result = { week: 1, points: 12, winners: [PRIYA, DANA], winnerCount: 5 };
    expect(formatWinners(result)).toBe('Priya, Dana and 3 others');
  });
});
