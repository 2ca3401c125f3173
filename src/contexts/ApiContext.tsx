import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';

import { createApiClient } from '@/services/api/client';
import type { Api } from '@/services/api/types';
import { recordServerTime } from '@/store/serverClock';
import { expireSession, useSessionStore } from '@/store/sessionStore';

import { useServices } from './ServicesContext';

const ApiContext = createContext<Api | null>(null);

export function ApiProvider({ children }: PropsWithChildren) {
  const { http, tokenStorage, crashReporter } = useServices();
  const token = useSessionStore((session) => session.token);
  const api = useMemo(
    () =>
      createApiClient({
        http,
        token,
        isOnline: () => onlineManager.isOnline(),
        onServerTime: recordServerTime,
        onTokenRejected: () => expireSession(tokenStorage, token),
        reportError: crashReporter.reportError,
      }),
    [http, token, tokenStorage, crashReporter],
  );
  return <ApiContext value={api}>{children}</ApiContext>;
}

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi was called outside ApiProvider.');
  return api;
}
