import { fireEvent, screen } from 'expo-router/testing-library';

import {
  HOUR_MS,
  listSavedTeams,
  PICK_SET_ROUTE,
  PICK_SET_URL,
  pressTeams,
  reconnectPhone,
  renderPicks,
} from './support';
import { buildTeamPick, buildWeek } from './weekFixtures';
import { createErrorResponse } from '../fakeServer/core';
import { buildGame, buildTeam } from '../fixtures/games';
import { buildEntry } from '../fixtures/pools';
import { pressControl } from '../support/controls';
import { advanceTime, setOnline } from '../support/renderApp';

it("lists another device's pick that a pending one replaced", async () => {
  const { server } = await renderPicks({ pool: { format: 'survivor' } });
  await setOnline(false);
  await pressTeams('Chiefs');
  server.picks.setPicks([buildTeamPick('DAL')]);

  await reconnectPhone();

  expect(screen.getByText('Eagles @ Cowboys: Cowboys')).toBeOnTheScreen();
  expect(screen.getByText(/Saved on another device, then replaced/)).toBeOnTheScreen();
  expect(screen.queryByText('1 rejected')).toBeNull();
});

it('stops sending once two devices’ calls in one game are merged', async () => {
  const players = [{ name: 'Al Reed', position: 'WR' }];
  const { server } = await renderPicks({
    pool: { format: 'tdcalls' },
    arrangeServer: (server) => server.picks.rosters.push({ team: buildTeam('KC'), players }),
  });
  server.picks.setPicks([buildTeamPick('KC', { playerName: 'Bo Vance' })]);

  fireEvent.press(screen.getByRole('checkbox'));
  await advanceTime(100);

  expect(server.getRequests('put', PICK_SET_URL)).toHaveLength(2);
  expect(server.picks.getPickSet().picks).toMatchObject([
    { playerName: 'Bo Vance' },
    { playerName: 'Al Reed' },
  ]);
});

it('rejects only the pick whose game has left the week', async () => {
  const games = buildWeek();
  const { server } = await renderPicks({ games });
  await setOnline(false);
  await pressTeams('Chiefs', 'Eagles');
  const gameId = games.shift()!.id;
  server.on('put', PICK_SET_ROUTE, (request) =>
    request.body.picks.some((pick) => pick.gameId === gameId)
      ? createErrorResponse(422, 'game_not_in_week', 'That game has moved', { gameIds: [gameId] })
      : server.picks.putPickSet(request),
  );

  await reconnectPhone();

  expect(listSavedTeams(server)).toEqual(['PHI']);
  expect(screen.getByText('Week 1 · That game has moved')).toBeOnTheScreen();
});

it('shows a week as pending while it waits for the retry of another week', async () => {
  const { server } = await renderPicks({ games: [...buildWeek(), buildGame({ week: 2 })] });
  server.on('put', PICK_SET_ROUTE, () => createErrorResponse(503, 'unavailable', 'Try again'));
  await pressTeams('Chiefs');
  await pressControl('tab', 'Week 2');

  await pressTeams('Bills');

  expect(screen.getByText('Pending – trying again')).toBeOnTheScreen();
});

it('names the entry of a rejected pick when the user has several', async () => {
  const myEntries = [buildEntry({ name: 'Long Shots' }), buildEntry({ id: 'entry-2' })];
  const { server } = await renderPicks({ pool: { myEntries } });
  server.clockSkewMs = 3.5 * HOUR_MS;

  await pressTeams('Chiefs');

  expect(screen.getByText('Long Shots · Week 1 · Picks are locked')).toBeOnTheScreen();
});

it('warns on Sign in, also after a restart, of a pick that an expired session left unsent', async () => {
  const { server, restartApp } = await renderPicks();
  server.auth.revokeSessions();
  await pressTeams('Chiefs');

  await restartApp('/');

  expect(await screen.findByText('1 pick not saved yet')).toBeOnTheScreen();
});
