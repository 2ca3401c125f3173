import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import {
  restorePendingPicks,
  selectPendingPickCount,
  usePendingPicksStore,
} from '@/store/pendingPicks';
import { endSession } from '@/store/sessionStore';

import {
  getTeamButton,
  holdSaves,
  HOUR_MS,
  listSavedTeams,
  PICK_SET_ROUTE,
  PICK_SET_URL,
  pressTeams,
  reconnectPhone,
  renderPicks,
} from './support';
import { buildTeamPick } from './weekFixtures';
import { createErrorResponse, FakeResponse } from '../fakeServer/core';
import { pressButton } from '../support/controls';
import { advanceTime, setForeground, setOnline } from '../support/renderApp';

const OFFLINE_STATUS = 'Pending – sends when you’re back online';
const STORAGE_KEY = 'hashmark.user.pendingPicks';

describe('online', () => {
  it('shows a tap at once, and "Saved" only after the server confirms it', async () => {
    const { server } = await renderPicks();
    const releaseSaves = holdSaves(server);

    await pressTeams('Chiefs');
    expect(getTeamButton('Chiefs')).toBeChecked();
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await releaseSaves();
    expect(screen.getByText(/^Saved /)).toBeOnTheScreen();
  });

  it('sends the taps made during a request in one more, with the new revision', async () => {
    const { server } = await renderPicks();
    const releaseSaves = holdSaves(server);
    await pressTeams('Chiefs', 'Eagles', 'Bills');

    await releaseSaves();

    expect(server.getRequests('put', PICK_SET_URL).map(({ body }) => body.revision)).toEqual([
      0, 1,
    ]);
    expect(listSavedTeams(server)).toEqual(['BUF', 'PHI']);
  });

  it('keeps a save when an older GET answers after it', async () => {
    const { server, services } = await renderPicks();
    const stalePickSet = { ...server.picks.getPickSet() };
    server.on(
      'get',
      PICK_SET_ROUTE,
      () => new Promise((resolve) => setTimeout(resolve, 3000, stalePickSet)),
    );
    act(() => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
    await advanceTime(1000);

    await pressTeams('Chiefs');
    await advanceTime(3000);

    expect(server.getRequests('get', PICK_SET_URL)).toHaveLength(2);
    expect(getTeamButton('Chiefs')).toBeChecked();
  });

  it.each([
    [422, 'team_not_in_game'],
    [403, 'forbidden'],
    [404, 'entry_not_found'],
    [409, 'entry_eliminated'],
  ])("rejects the pick with the server's message on %i %s", async (status, code) => {
    const { server } = await renderPicks();
    server.on('put', PICK_SET_ROUTE, () => createErrorResponse(status, code, 'Not this time'));

    await pressTeams('Chiefs');

    expect(screen.getByText('Week 1 · Not this time')).toBeOnTheScreen();
    expect(getTeamButton('Chiefs')).not.toBeChecked();
  });

  it.each([
    ['a 500', createErrorResponse(500, 'internal_error', 'Try again')],
    ['a 429', createErrorResponse(429, 'rate_limited', 'Try again')],
    ["a proxy's 403", new FakeResponse(403, '<html>Blocked</html>')],
  ])('keeps the pick pending after %s, and retries', async (_, response) => {
    const { server } = await renderPicks();
    server.on('put', PICK_SET_ROUTE, () => response);
    await pressTeams('Chiefs');
    expect(screen.getByText('Pending – trying again')).toBeOnTheScreen();

    server.on('put', PICK_SET_ROUTE, server.picks.putPickSet);
    await advanceTime(1000);

    expect(listSavedTeams(server)).toEqual(['KC']);
  });

  it.each([
    [503, 'unavailable', 7],
    [409, 'revision_conflict', 35],
  ])('backs off while every save gets %i %s', async (status, code, maxRequestCount) => {
    const { server } = await renderPicks();
    server.on('put', PICK_SET_ROUTE, () => createErrorResponse(status, code, 'Try again'));

    await pressTeams('Chiefs');
    await advanceTime(31_000);

    expect(server.getRequests('put', PICK_SET_URL).length).toBeLessThanOrEqual(maxRequestCount);
    expect(getTeamButton('Chiefs')).toBeChecked();
  });

  it('retries at once on return to the foreground', async () => {
    const { server } = await renderPicks();
    server.isReachable = false;
    await pressTeams('Chiefs');
    await setForeground(false);
    server.isReachable = true;

    await setForeground(true);
    await advanceTime(10);

    expect(listSavedTeams(server)).toEqual(['KC']);
  });

  it('ignores a refusal that arrives after sign-out', async () => {
    const { server, services } = await renderPicks();
    const releaseSaves = holdSaves(server);
    await pressTeams('Chiefs');
    await act(() => endSession(services.tokenStorage));
    server.clockSkewMs = 4 * HOUR_MS;

    await releaseSaves();

    expect(usePendingPicksStore.getState()).toEqual({ edits: [], rejections: [] });
  });

  it('keeps a pick pending when the session has expired', async () => {
    const { server } = await renderPicks();
    server.auth.revokeSessions();

    await pressTeams('Chiefs');

    expect(selectPendingPickCount(usePendingPicksStore.getState())).toBe(1);
  });
});

describe('offline', () => {
  it('sends all pending picks in one request on reconnect', async () => {
    const { server } = await renderPicks();
    await setOnline(false);
    await pressTeams('Chiefs', 'Eagles');
    expect(screen.getByText(OFFLINE_STATUS)).toBeOnTheScreen();

    await reconnectPhone();

    expect(server.getRequests('put', PICK_SET_URL)).toHaveLength(1);
    expect(listSavedTeams(server)).toEqual(['KC', 'PHI']);
  });

  it('saves two of three picks after one game began, and shows the earlier value of the third', async () => {
    const { server } = await renderPicks({ picks: [buildTeamPick('BUF')] });
    await setOnline(false);
    await pressTeams('Chiefs', 'Eagles', '49ers');
    server.clockSkewMs = 3.5 * HOUR_MS;

    await reconnectPhone();

    expect(listSavedTeams(server)).toEqual(['BUF', 'PHI', 'SF']);
    expect(screen.getByText('Chiefs @ Bills: Chiefs')).toBeOnTheScreen();
    expect(screen.getByText('Week 1 · Picks are locked')).toBeOnTheScreen();
    expect(getTeamButton('Bills')).toBeChecked();
  });

  it('lists a rejected pick across a restart, until it is dismissed', async () => {
    const { server, restartApp } = await renderPicks();
    server.clockSkewMs = 3.5 * HOUR_MS;
    await pressTeams('Chiefs');
    await restartApp();
    await advanceTime(100);
    expect(screen.getByText('1 rejected')).toBeOnTheScreen();

    await pressButton('Dismiss rejected picks');

    expect(screen.queryByText('Chiefs @ Bills: Chiefs')).not.toBeOnTheScreen();
  });

  it("keeps another device's pick on another game", async () => {
    const { server } = await renderPicks();
    await setOnline(false);
    await pressTeams('Chiefs');
    server.picks.setPicks([buildTeamPick('DAL')]);

    await reconnectPhone();

    expect(listSavedTeams(server)).toEqual(['DAL', 'KC']);
  });

  it('sends a pending pick at launch, on another screen', async () => {
    const { server, restartApp } = await renderPicks();
    server.isReachable = false;
    await pressTeams('Chiefs');
    await restartApp('/profile');
    server.isReachable = true;

    await advanceTime(1000);

    expect(listSavedTeams(server)).toEqual(['KC']);
  });

  it('keeps a pick made before the stored ones were read', async () => {
    const { server } = await renderPicks();
    await setOnline(false);
    await pressTeams('Chiefs');
    const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
    await act(async () => usePendingPicksStore.setState({ edits: [] }));
    await pressTeams('Eagles');
    await AsyncStorage.setItem(STORAGE_KEY, storedValue!);

    await act(restorePendingPicks);
    await reconnectPhone();

    expect(listSavedTeams(server)).toEqual(['KC', 'PHI']);
  });

  it("warns within an hour of a pending pick's lock", async () => {
    const { server } = await renderPicks({
      arrangeServer: (server) => (server.clockSkewMs = 2.5 * HOUR_MS),
    });
    server.isReachable = false;

    await pressTeams('Chiefs');

    expect(screen.getByText(/^A pending pick locks in 29 min/)).toBeOnTheScreen();
  });
});
