import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { queryKeys } from '@/services/query/queryKeys';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse, FakeResponse } from '../fakeServer/core';
import { advanceTime, renderApp, setForeground, setOnline } from '../support/renderApp';

const OFFLINE_LABEL = /^Offline – last updated/;

function ProbeRoute({ isPersisted }) {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.pool('pool-1', 'probe'),
    queryFn: () => api.get('/me'),
    meta: { isPersisted },
  });
  const rename = useApiMutation({
    poolId: 'pool-1',
    successMessage: 'Renamed',
    mutationFn: () => api.patch('/me', { body: { displayName: 'Sam' } }),
  });
  return (
    <>
      <QueryView query={query} skeleton={<Text>Skeleton</Text>}>
        {(user) => (
          <QueryView query={query} skeleton={null}>
            {() => <Text>Name: {user.displayName}</Text>}
          </QueryView>
        )}
      </QueryView>
      <Button label="Rename" onPress={rename.mutate} />
    </>
  );
}

function renderProbe({ server = createFakeServer(), isPersisted = true } = {}) {
  const extraRoutes = { '(app)/probe': () => <ProbeRoute isPersisted={isPersisted} /> };
  return renderApp({ route: '/probe', server, extraRoutes });
}

async function renderLoadedProbe(options?) {
  const app = await renderProbe(options);
  await screen.findByText('Name: Dana');
  return app;
}

describe('QueryView', () => {
  it('shows the skeleton while loading', async () => {
    const server = createFakeServer();
    server.on('get', '/me', () => new Promise(() => {}));
    await renderProbe({ server });
    expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  });

  it('recovers from an error with "Try again"', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await renderProbe({ server });
    await advanceTime(5000);
    server.isReachable = true;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Name: Dana')).toBeOnTheScreen();
  });

  it('says that the phone is offline when nothing is cached', async () => {
    await setOnline(false);
    await renderProbe();
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('labels cached data once while offline', async () => {
    await renderLoadedProbe();
    await setOnline(false);
    expect(screen.getAllByText(OFFLINE_LABEL)).toHaveLength(1);
  });

  it('withdraws cached data that the server now refuses', async () => {
    const { server, restartApp } = await renderLoadedProbe();
    server.on('get', '/me', () => createErrorResponse(404, 'not_found', 'Pool not found'));
    await restartApp();
    await screen.findByText('Pool not found');
    expect(screen.queryByText('Name: Dana')).toBeNull();
  });
});

describe('the persisted cache', () => {
  it('is shown after an offline restart', async () => {
    const { restartApp } = await renderLoadedProbe();
    await setOnline(false);
    await restartApp();
    expect(await screen.findByText('Name: Dana')).toBeOnTheScreen();
  });

  it('survives a failed refetch', async () => {
    const { server, restartApp } = await renderLoadedProbe();
    server.on('get', '/me', () => new FakeResponse(502));
    await restartApp();
    await advanceTime(5000);
    await restartApp();
    expect(await screen.findByText('Name: Dana')).toBeOnTheScreen();
  });

  it('omits a query that is not marked isPersisted', async () => {
    const { restartApp } = await renderLoadedProbe({ isPersisted: false });
    await setOnline(false);
    await restartApp();
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('useApiMutation', () => {
  it('refetches the pool before it reports success', async () => {
    await renderLoadedProbe();
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    await screen.findByText('Renamed');
    expect(screen.getByText('Name: Sam')).toBeOnTheScreen();
  });

  it('toasts the message of a refusal', async () => {
    const { server } = await renderLoadedProbe();
    server.on('patch', '/me', () => createErrorResponse(409, 'picks_locked', 'Picks are locked'));
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    expect(await screen.findByText('Picks are locked')).toBeOnTheScreen();
  });

  it('fails at once when offline, and is not sent later', async () => {
    const { server } = await renderLoadedProbe();
    await setOnline(false);
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    await screen.findByText('You’re offline. Reconnect and try again.');
    await setOnline(true);
    await advanceTime(1000);
    expect(server.getRequests('patch', '/me')).toEqual([]);
  });
});

describe('live updates', () => {
  it.each(['pool-1', null])('refetch after a message with poolId %s', async (poolId) => {
    const { services, user } = await renderLoadedProbe();
    user!.displayName = 'Sam';
    await act(async () => services.sockets[0]!.emitMessage({ poolId, poolVersion: 2 }));
    expect(await screen.findByText('Name: Sam')).toBeOnTheScreen();
  });

  it('turn a burst of messages into two refetches', async () => {
    const { server, services } = await renderLoadedProbe();
    server.requests.length = 0;
    await act(async () => {
      [2, 3, 4, 5].forEach((poolVersion) =>
        services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion }),
      );
    });
    await advanceTime(1000);
    expect(server.getRequests('get', '/me')).toHaveLength(2);
  });

  it('leave other pools alone', async () => {
    const { services, user } = await renderLoadedProbe();
    user!.displayName = 'Sam';
    await act(async () => services.sockets[0]!.emitMessage({ poolId: 'pool-2', poolVersion: 2 }));
    await advanceTime(1000);
    expect(screen.getByText('Name: Dana')).toBeOnTheScreen();
  });

  it('disconnect in the background and reconnect in the foreground', async () => {
    const { services } = await renderLoadedProbe();
    await setForeground(false);
    await setForeground(true);
    expect(services.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
  });
});
