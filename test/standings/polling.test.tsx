import { screen } from 'expo-router/testing-library';

import * as standingText from '@/components/standings/standingText';

import { buildTable, createServer, DANA, openStandings, PRIYA } from './support';
import { pressControl } from '../support/controls';
import { advanceTime, setForeground } from '../support/renderApp';

const STANDINGS_URL = '/pools/pool-1/standings';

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
