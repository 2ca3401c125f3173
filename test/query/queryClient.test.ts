import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { connectQueryManagers, createQueryClient } from '@/services/query/queryClient';
import { MAX_CACHE_LENGTH, startQueryPersistence } from '@/services/query/queryPersistence';

jest.useFakeTimers();

it('goes offline when NetInfo reports no connection', () => {
  connectQueryManagers();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: false } as never);
  expect(onlineManager.isOnline()).toBe(false);
});

it('loses focus when the app moves to the background', () => {
  connectQueryManagers();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener('background');
  expect(focusManager.isFocused()).toBe(false);
});

it('reads the connection again on return to the foreground', () => {
  connectQueryManagers();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('drops a throttled write once the saved cache is deleted', async () => {
  const client = createQueryClient();
  client.setQueryDefaults([], { meta: { isPersisted: true } });
  const { restoration, stopSaving, deleteSavedCache } = startQueryPersistence(client, 'deleted');
  await restoration;
  client.setQueryData(['first'], 1);
  await jest.advanceTimersByTimeAsync(10);
  client.setQueryData(['second'], 2);

  stopSaving();
  await deleteSavedCache();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await AsyncStorage.getItem('deleted')).toBeNull();
});

it('persists only the newest queries that fit the size limit', async () => {
  const client = createQueryClient();
  client.setQueryDefaults([], { meta: { isPersisted: true } });
  await startQueryPersistence(client, 'cache').restoration;
  const largeValue = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  [1, 3, 2].forEach((updatedAt) => client.setQueryData([updatedAt], largeValue, { updatedAt }));
  await jest.advanceTimersByTimeAsync(3000);

  const { queries } = JSON.parse((await AsyncStorage.getItem('cache'))!).clientState;
  expect(queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});
