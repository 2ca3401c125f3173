import { act, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '../fakeServer/core';
import { buildPage } from '../fakeServer/routes/pools';
import { openPoolRoute } from '../support/openPoolRoute';
import { advanceTime, setOnline } from '../support/renderApp';

it('tells a member who runs the pool, and requests no Admin data', async () => {
  const { server } = await openPoolRoute('admin/members', { pool: { isCommissioner: false } });
  expect(screen.getByText(/Priya runs Third Floor Picks/)).toBeOnTheScreen();
  expect(server.getRequests('get', '/pools/pool-1/members')).toEqual([]);
});

it('closes Admin when the pool is deleted on another device', async () => {
  const { server, services } = await openPoolRoute('admin');
  server.on('get', '/pools', () => buildPage([]));
  server.on('get', '/pools/{poolId}', () => createErrorResponse(404, 'pool_not_found', 'Gone'));
  act(() => services.sockets[0]!.emitMessage({ poolId: null, poolVersion: null }));
  await advanceTime(2000);
  expect(screen.getByText('This pool isn’t available')).toBeOnTheScreen();
});

it('keeps the screen and shows one offline label', async () => {
  await openPoolRoute('admin');
  await setOnline(false);
  expect(screen.getAllByText(/Offline – last updated/)).toHaveLength(1);
  expect(screen.getByText('12 of 12 are in')).toBeOnTheScreen();
});
