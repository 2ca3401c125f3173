import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isTransientError } from '../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data on the phone, to show when the app opens offline. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Two weeks: a member may open the app only once a week, and skip one. */
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // By default an offline mutation waits, and would be applied long after the user gave up.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes queries pause while offline, and refetch on reconnect and on return to the foreground. */
export function connectQueryManagers(): void {
  // NetInfo would otherwise poll a Google URL for `isInternetReachable`, which the app never reads.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports no change of connection that happened while the app was in the background.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state !== 'background');
    });
    return () => subscription.remove();
  });
}
