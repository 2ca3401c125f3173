import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import { useServerClock } from '@/store/serverClock';
import { useSessionStore } from '@/store/sessionStore';
import { clearUserData } from '@/store/userData';

import { createFakeServer, type FakeServer } from '../fakeServer';
import { createFakeServices, type FakeServices } from './fakeServices';
import type { FakeUser } from '../fakeServer/core';

type RenderOptions = {
  route?: string;
  server?: FakeServer;
  services?: FakeServices;
  /** The signed-in user: a new one by default, or null to start signed out. */
  user?: FakeUser | null;
  /** Route files to add or replace, by their path under src/app without the extension. */
  extraRoutes?: Record<string, ComponentType>;
};

beforeEach(async () => {
  await resetMemory();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

/** Renders the whole app at `route` against a fake server, under Jest's fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  const { route = '/', server = createFakeServer(), extraRoutes = {} } = options;
  const { services = createFakeServices(server), user = server.auth.addUser() } = options;
  if (user) {
    await services.tokenStorage.setToken(server.auth.createToken(user));
    useSessionStore.setState({ user: { ...user } });
  }

  async function launchApp(initialUrl: string) {
    renderRouter(
      { appDir: 'src/app', overrides: extraRoutes },
      {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      },
    );
    await advanceTime(0);
  }

  /** Kills and relaunches the app. List the persisted user stores that must reload from storage. */
  async function restartApp(
    initialUrl = route,
    stores: { persist: { rehydrate(): unknown } }[] = [],
  ) {
    // The query cache is saved at most once a second.
    await advanceTime(2000);
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();
    await resetMemory();
    await AsyncStorage.multiSet(storedItems as [string, string][]);
    await Promise.all(stores.map((store) => store.persist.rehydrate()));
    await launchApp(initialUrl);
  }

  await launchApp(route);
  return { server, services, user, restartApp };
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Switches airplane mode. For a server that is down, set `server.isReachable` instead. */
export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function setForeground(isForeground: boolean): Promise<void> {
  await act(async () => focusManager.setFocused(isForeground));
}

async function resetMemory() {
  useSessionStore.setState(useSessionStore.getInitialState());
  useServerClock.setState(useServerClock.getInitialState());
  await clearUserData();
}
