import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { invalidateLiveData } from '@/services/query/queryKeys';
import { connectRealtime } from '@/services/realtime';
import { useSessionStore } from '@/store/sessionStore';
import { coalesceCalls } from '@/utils/coalesceCalls';

import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Refetches a pool's queries when the server announces a change, while in the foreground. */
export function useRealtime(): void {
  const { openSocket } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return connectRealtime({
      openSocket,
      token,
      // Each invalidation cancels the fetch before it, so a burst of them would show nothing.
      onPoolChange: coalesceCalls((poolId: string | null) =>
        poolId === null ? queryClient.invalidateQueries() : invalidateLiveData(queryClient, poolId),
      ),
    });
  }, [openSocket, queryClient, token, isOnline, isForeground]);
}
