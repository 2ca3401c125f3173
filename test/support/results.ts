import { fireEvent, screen } from 'expo-router/testing-library';

import type { AdminGame, Pool } from '@/services/api/models';

import { advanceTime, renderApp } from './renderApp';
import { createFakeServer } from '../fakeServer';

export function createResultServer(games: AdminGame[] = [], poolFields: Partial<Pool> = {}) {
  const server = createFakeServer();
  server.pools.addPool({ isCommissioner: true, usesSpread: true, ...poolFields });
  server.results.games.push(...games);
  return server;
}

/** Opens `path` under the Admin of `pool-1`. */
export async function renderAdminRoute(path: string, server = createResultServer()) {
  const app = await renderApp({ route: `/pools/pool-1/admin/${path}`, server });
  await advanceTime(100);
  return app;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  // A sheet that the press opens after validation mounts in the first step, and presents in the next.
  await advanceTime(0);
  await advanceTime(500);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
