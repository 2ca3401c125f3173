import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { getUserStorageKey, registerUserStore } from '@/store/userData';

import { createFakeServer } from '../fakeServer';
import { FakeResponse } from '../fakeServer/core';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, renderApp, setForeground, setOnline } from '../support/renderApp';
import { signIn } from '../support/signIn';

const useDraftStore = create(() => ({ draft: '' }));
registerUserStore(useDraftStore);

function SignOutRoute() {
  return <Button label="End session" onPress={useSignOut()} />;
}

const atSignOutRoute = { route: '/exit', extraRoutes: { '(app)/exit': SignOutRoute } };

async function signOut() {
  fireEvent.press(await screen.findByRole('button', { name: 'End session' }));
  await screen.findByLabelText('E-mail');
}

async function refetchQueries() {
  await advanceTime(1000);
  await setForeground(false);
  await setForeground(true);
  await advanceTime(5000);
}

describe('start-up', () => {
  it('opens signed in with no network', async () => {
    await setOnline(false);
    await renderApp();
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
  });

  it('fetches the user when only the token is stored', async () => {
    const server = createFakeServer();
    const services = createFakeServices(server);
    await services.tokenStorage.setToken(server.auth.createToken(server.auth.addUser()));
    await renderApp({ server, services, user: null });
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
  });

  it('shows Sign in when the token cannot be read', async () => {
    const server = createFakeServer();
    const services = createFakeServices(server);
    services.tokenStorage.getToken = () => Promise.reject(new Error('Keystore is unavailable.'));
    await renderApp({ server, services });
    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('gives the crash reporter the user id', async () => {
    const { services } = await renderApp();
    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith('user-1');
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { server } = await renderApp(atSignOutRoute);
    await signOut();
    expect(server.usersByToken.has('token-1')).toBe(false);
  });

  it('deletes the token even when offline', async () => {
    const { services } = await renderApp(atSignOutRoute);
    await setOnline(false);
    await signOut();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('revokes an offline sign-out on reconnect', async () => {
    const { server } = await renderApp(atSignOutRoute);
    await setOnline(false);
    await signOut();
    await setOnline(true);
    await advanceTime(10);
    expect(server.usersByToken.has('token-1')).toBe(false);
  });

  it('retries the revocation after a restart until the server is reachable', async () => {
    const { server, restartApp } = await renderApp(atSignOutRoute);
    server.isReachable = false;
    await signOut();
    await restartApp('/');
    server.isReachable = true;
    await advanceTime(1000);
    expect(server.usersByToken.has('token-1')).toBe(false);
  });

  it('discards a token that the server has already revoked', async () => {
    const { server, services } = await renderApp(atSignOutRoute);
    await advanceTime(100);
    server.auth.revokeSessions();
    await signOut();
    await advanceTime(10);
    expect(await services.tokenStorage.getSignedOutTokens()).toEqual([]);
  });

  it('leaves nothing about the user in storage', async () => {
    await renderApp(atSignOutRoute);
    await AsyncStorage.setItem(getUserStorageKey('draft'), 'user-1');
    await advanceTime(2000);
    await signOut();
    await advanceTime(2000);
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toContain('user-1');
  });

  it('resets the registered stores', async () => {
    await renderApp(atSignOutRoute);
    useDraftStore.setState({ draft: 'KC' });
    await signOut();
    expect(useDraftStore.getState().draft).toBe('');
  });

  it('starts the next user at My Pools', async () => {
    const { server } = await renderApp(atSignOutRoute);
    await signOut();
    await signIn(server.auth.addUser().email);
    await screen.findByRole('tab', { name: 'My Pools' });
    expect(screen).toHavePathname('/');
  });
});

describe('an expired session', () => {
  async function renderExpiredSession() {
    const app = await renderApp();
    useDraftStore.setState({ draft: 'KC' });
    app.server.auth.revokeSessions();
    await refetchQueries();
    return app;
  }

  it('shows Sign in with the address filled in', async () => {
    await renderExpiredSession();
    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('user-1@example.com');
  });

  it('keeps the user stores for the same user', async () => {
    await renderExpiredSession();
    await signIn('user-1@example.com');
    await screen.findByRole('tab', { name: 'My Pools' });
    expect(useDraftStore.getState().draft).toBe('KC');
  });

  it('clears the user stores for a different user', async () => {
    const { server } = await renderExpiredSession();
    await signIn(server.auth.addUser().email);
    await screen.findByRole('tab', { name: 'My Pools' });
    expect(useDraftStore.getState().draft).toBe('');
  });
});

it('stays signed in after a server error', async () => {
  const { server, services } = await renderApp();
  server.on('get', '/me', () => new FakeResponse(503));
  await refetchQueries();
  expect(await services.tokenStorage.getToken()).toBe('token-1');
});
