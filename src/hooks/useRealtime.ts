import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { invalidatePool, queryKeys } from '@/services/query/queryKeys';
import { connectRealtime } from '@/services/realtime';
import { useSessionStore } from '@/store/sessionStore';
import { coalesceCalls } from '@/utils/coalesceCalls';

import { useIsOnline } from './useIsOnline';

/** Refetches a pool's queries when the server announces a change, while in the foreground. */
export function useRealtime(): void {
  const { openSocket } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return connectRealtime({
      openSocket,
      token,
      // Each invalidation cancels the fetch before it, so a burst of them would show nothing.
      onPoolChange: coalesceCalls((poolId: string | null) =>
        refetchChangedQueries(queryClient, poolId),
      ),
    });
  }, [openSocket, queryClient, token, isOnline, isForeground]);
}

function refetchChangedQueries(queryClient: QueryClient, poolId: string | null): Promise<unknown> {
  if (poolId === null) return queryClient.invalidateQueries();
  return Promise.all([
    invalidatePool(queryClient, poolId),
    queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  ]);
}
