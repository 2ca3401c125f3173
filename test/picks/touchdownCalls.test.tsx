import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { renderPicks } from './support';
import { buildTeamPick } from './weekFixtures';
import type { FakeServer } from '../fakeServer';
import { buildTeam } from '../fixtures/games';
import { advanceTime, setOnline } from '../support/renderApp';

function addRosters(server: FakeServer) {
  for (const team of ['KC', 'PHI']) {
    const players = Array.from({ length: 1500 }, (_, index) => ({
      name: `Player ${index}`,
      position: 'WR',
    }));
    server.picks.rosters.push({ team: buildTeam(team), players });
  }
}

it('renders only a window of 3,000 players', async () => {
  await renderPicks({ pool: { format: 'tdcalls' }, arrangeServer: addRosters });

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

it('searches and calls a player offline', async () => {
  const { server } = await renderPicks({
    pool: { format: 'tdcalls' },
    arrangeServer: addRosters,
  });
  await setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Search players or teams'), 'eagles 1499');
  await advanceTime(100);
  fireEvent.press(screen.getByRole('checkbox'));
  await setOnline(true);
  await advanceTime(10);

  expect(server.picks.getPickSet().picks).toMatchObject([
    { team: 'PHI', playerName: 'Player 1499' },
  ]);
});

it('marks a called player who did not score as lost', async () => {
  const picks = [buildTeamPick('KC', { playerName: 'Player 0', outcome: 'loss', points: 0 })];
  await renderPicks({ pool: { format: 'tdcalls' }, picks, arrangeServer: addRosters });

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Lost$/);
});

it('focuses the search from an empty slot', async () => {
  await renderPicks({ pool: { format: 'tdcalls' }, arrangeServer: addRosters });

  fireEvent.press(screen.getAllByRole('button', { name: 'Add a player' })[0]!);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it('offers only the positions that the rosters have', async () => {
  await renderPicks({ pool: { format: 'tdcalls' }, arrangeServer: addRosters });

  expect(screen.getAllByRole('radio', { name: /^(RB|WR|TE|QB)$/ })).toHaveLength(1);
});

it('does not refetch the rosters on a live update', async () => {
  const { server, services } = await renderPicks({
    pool: { format: 'tdcalls' },
    arrangeServer: addRosters,
  });
  const requestCount = server.getRequests('get', '/pools/pool-1/rosters').length;

  act(() => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
  await advanceTime(1000);

  expect(requestCount).toBeGreaterThan(0);
  expect(server.getRequests('get', '/pools/pool-1/rosters')).toHaveLength(requestCount);
});

it('lets a member check again for rosters that were missing', async () => {
  const { server } = await renderPicks({ pool: { format: 'tdcalls' } });
  addRosters(server);

  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));
  await advanceTime(100);

  expect(screen.getByLabelText('Search players or teams')).toBeOnTheScreen();
});

it("offers a private schedule's commissioner to add players when there are none", async () => {
  await renderPicks({ pool: { format: 'tdcalls', isCommissioner: true, leagueId: null } });

  expect(screen.getByRole('button', { name: 'Add players' })).toBeOnTheScreen();
});

it.each([
  ['a shared league', 'nfl', 1],
  ['a private schedule', null, 2],
])('refetches the rosters of %s only if they can change', async (_, leagueId, expectedCount) => {
  const { server, services } = await renderPicks({ pool: { format: 'tdcalls', leagueId } });

  act(() => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
  await advanceTime(1000);

  expect(server.getRequests('get', '/pools/pool-1/rosters')).toHaveLength(expectedCount);
});
