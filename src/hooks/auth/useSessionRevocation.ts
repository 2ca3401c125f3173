import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { revokeQueuedSessions } from '@/services/sessionRevocation';
import { useSessionStore } from '@/store/sessionStore';
import { getRetryDelayMs } from '@/utils/retryDelay';

/** Tells the server of each sign-out: at once, or else on reconnect or at a later launch. */
export function useSessionRevocation(): void {
  const services = useServices();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function attemptRevocation(retryCount: number) {
      revokeQueuedSessions(services).then((isComplete) => {
        if (isComplete || !isActive) return;
        const delayMs = getRetryDelayMs(retryCount);
        retryTimer = setTimeout(() => attemptRevocation(retryCount + 1), delayMs);
      }, services.crashReporter.reportError);
    }

    attemptRevocation(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [services, token, isOnline, isForeground]);
}
