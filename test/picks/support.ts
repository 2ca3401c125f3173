import { fireEvent, screen } from 'expo-router/testing-library';

import type { Pool, PoolGame } from '@/services/api/models';
import type { SavedPick } from '@/utils/picks/types';

import { buildWeek } from './weekFixtures';
import { createFakeServer, type FakeServer } from '../fakeServer';
import { advanceTime, renderApp, setOnline } from '../support/renderApp';

export const PICK_SET_ROUTE = '/entries/{entryId}/weeks/{week}/picks';
export const PICK_SET_URL = '/entries/entry-1/weeks/1/picks';
export const HOUR_MS = 3_600_000;

type PicksOptions = {
  pool?: Partial<Pool>;
  games?: PoolGame[];
  picks?: SavedPick[];
  route?: string;
  arrangeServer?: (server: FakeServer) => unknown;
};

export async function renderPicks(options: PicksOptions = {}) {
  const { pool, games = buildWeek(), picks, route = '/pools/pool-1', arrangeServer } = options;
  const server = createFakeServer();
  server.pools.addPool(pool, games);
  if (picks) server.picks.setPicks(picks);
  arrangeServer?.(server);
  const app = await renderApp({ route, server });
  await advanceTime(100);
  return app;
}

export function getTeamButton(nickname: string) {
  return screen.getByRole('radio', { name: new RegExp(nickname) });
}

export async function pressTeams(...nicknames: string[]) {
  for (const nickname of nicknames) {
    fireEvent.press(getTeamButton(nickname));
    await advanceTime(10);
  }
}

export async function reconnectPhone() {
  await setOnline(true);
  await advanceTime(100);
}

export function listSavedTeams(server: FakeServer): string[] {
  return server.picks
    .getPickSet()
    .picks.map((pick) => pick.team)
    .sort();
}

/** Makes each save wait at the server until the returned function is called. */
export function holdSaves(server: FakeServer): () => Promise<void> {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  server.on('put', PICK_SET_ROUTE, async (request) => {
    await release;
    return server.picks.putPickSet(request);
  });
  return () => {
    releaseRequests();
    return advanceTime(10);
  };
}
