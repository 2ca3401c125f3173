import { IsRestoringProvider, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { connectQueryManagers, createQueryClient } from '@/services/query/queryClient';
import { startQueryPersistence } from '@/services/query/queryPersistence';
import { selectUserId, useSessionStore } from '@/store/sessionStore';
import { getUserStorageKey } from '@/store/userData';

import { useServices } from './ServicesContext';

/** Gives each user their own cache, so a late response can never reach the next user. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const userId = useSessionStore(selectUserId);
  const { client, storageKey } = useMemo(
    () => ({
      client: createQueryClient(),
      storageKey: userId && getUserStorageKey(`queries.${userId}`),
    }),
    [userId],
  );
  const [restoredClient, setRestoredClient] = useState<QueryClient>();

  useEffect(connectQueryManagers, []);

  useEffect(() => {
    if (!storageKey) return;
    const { restoration, stopSaving, deleteSavedCache } = startQueryPersistence(client, storageKey);
    restoration.catch(crashReporter.reportError).finally(() => setRestoredClient(client));
    return () => {
      stopSaving();
      const hasUserChanged = selectUserId(useSessionStore.getState()) !== userId;
      if (hasUserChanged) {
        client.clear();
        deleteSavedCache();
      }
    };
  }, [client, storageKey, userId, crashReporter]);

  return (
    <QueryClientProvider client={client}>
      <IsRestoringProvider value={storageKey !== null && restoredClient !== client}>
        {children}
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
