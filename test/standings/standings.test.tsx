import { fireEvent, screen } from 'expo-router/testing-library';

import { formatWinners } from '@/components/standings/recapText';
import * as standingText from '@/components/standings/standingText';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';

import { createFakeServer } from '../fakeServer';
import { buildStanding } from '../fixtures/standings';
import { advanceTime, renderApp, setForeground, setOnline } from '../support/renderApp';

const STANDINGS_URL = '/pools/pool-1/standings';
const PRIYA = buildStanding(1, { entryName: 'Priya', points: 12, wins: 12, losses: 4 });
const DANA = buildStanding(2, { entryName: 'Dana', points: 10, wins: 10, losses: 6, isMine: true });

function createServer(season: Standing[] = [PRIYA, DANA], poolFields: Partial<Pool> = {}) {
  const server = createFakeServer();
  server.pools.addPool(poolFields);
  Object.assign(server.standings, { season, weeks: { 1: season } });
  return server;
}

async function openStandings(server = createServer()) {
  const app = await renderApp({ route: '/pools/pool-1?tab=standings', server });
  await advanceTime(500);
  return app;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

function buildTable(rowCount: number, ownRank?: number) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildStanding(index + 1, { isMine: index + 1 === ownRank }),
  );
}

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

describe('polling', () => {
  async function countRequestsDuring(server: ReturnType<typeof createServer>, durationMs: number) {
    const previousCount = server.getRequests('get', STANDINGS_URL).length;
    await advanceTime(durationMs);
    return server.getRequests('get', STANDINGS_URL).length - previousCount;
  }

  it('shows a new result within five seconds', async () => {
    const { server } = await openStandings();
    server.standings.season = [{ ...PRIYA, points: 13 }, DANA];
    await advanceTime(5000);
    expect(screen.getByLabelText(/^1st, Priya, 13 pts/)).toBeOnTheScreen();
  });

  it('sends the ETag', async () => {
    const { server } = await openStandings();
    await advanceTime(5000);
    expect(server.getRequests('get', STANDINGS_URL).at(-1)?.headers.has('If-None-Match')).toBe(
      true,
    );
  });

  it('requests one page per poll of a 10,000-entry table', async () => {
    const { server } = await openStandings(createServer(buildTable(10_000)));
    expect(await countRequestsDuring(server, 10_000)).toBe(2);
  });

  it('stops in the background', async () => {
    const { server } = await openStandings();
    await setForeground(false);
    expect(await countRequestsDuring(server, 10_000)).toBe(0);
  });

  it('stops under another screen', async () => {
    const { server } = await openStandings();
    await pressControl('button', /^1st, Priya/);
    expect(await countRequestsDuring(server, 10_000)).toBe(0);
  });

  it('renders only the two rows that swap ranks', async () => {
    const table = buildTable(1000);
    const { server } = await openStandings(createServer(table));
    // Each render of a row builds its label once.
    const describeStanding = jest.spyOn(standingText, 'describeStanding');
    const [first, second, third, ...others] = table;
    server.standings.season = [first!, { ...third!, rank: 2 }, { ...second!, rank: 3 }, ...others];

    await advanceTime(5000);

    const renderedNames = describeStanding.mock.calls.map(([{ entryName }]) => entryName);
    describeStanding.mockRestore();
    expect(renderedNames.sort()).toEqual(['Entry 2', 'Entry 3']);
  });
});
