import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_MAX_AGE_MS } from './queryClient';

/** Android's AsyncStorage cannot read back a value over about 2 MB. */
export const MAX_CACHE_LENGTH = 1_000_000;

/** Restores the queries marked `isPersisted` from `storageKey`, then saves them as they change. */
export function startQueryPersistence(queryClient: QueryClient, storageKey: string) {
  let isDeleted = false;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister throttles its writes, so one may still be scheduled at the deletion.
      setItem: (key, value) => (isDeleted ? undefined : AsyncStorage.setItem(key, value)),
    },
    key: storageKey,
    serialize: serializeCache,
  });
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    // A new release may expect fields that the saved responses lack.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default drops a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });

  function deleteSavedCache() {
    isDeleted = true;
    return persister.removeClient();
  }

  return { restoration, stopSaving, deleteSavedCache };
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const length = JSON.stringify(query).length;
    if (length > remainingLength) continue;
    remainingLength -= length;
    // An error loses its class in JSON, so only the data is kept.
    queries.push({ ...query, state: { ...query.state, status: 'success', error: null } });
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
