import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { startPickSync } from '@/services/picks/pickSync';
import { describeRejections } from '@/utils/picks/syncStatus';
import type { Rejection } from '@/utils/picks/types';

/** Sends pending picks for as long as the user is signed in, whichever screen is open. */
export function usePickSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { reportError } = useServices().crashReporter;
  const toast = useToast();
  const isOnMyPools = usePathname() === '/';

  const showRejections = useEffectEvent((rejections: Rejection[]) => {
    // My Pools lists every rejection where the toast would appear.
    if (!isOnMyPools) toast.showError(describeRejections(rejections));
  });

  useEffect(() => {
    const controller = new AbortController();
    startPickSync({
      api,
      queryClient,
      signal: controller.signal,
      onRejection: (rejections) => showRejections(rejections),
      reportError,
    }).catch(reportError);
    return () => controller.abort();
  }, [api, queryClient, reportError]);
}
