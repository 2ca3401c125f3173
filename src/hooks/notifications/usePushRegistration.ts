import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { useHasPool } from '@/hooks/pools/useMyPools';
import { queryKeys } from '@/services/query/queryKeys';

import { usePushPermission } from './usePushPermission';

/** Runs once per launch or sign-in. Only a failure is repeated, on reconnect or foreground. */
const ONCE_PER_LAUNCH = {
  staleTime: (query: { state: { data: unknown } }) =>
    query.state.data === undefined ? 0 : 'static',
  gcTime: 0,
} as const;

/** Asks for permission once the user has a pool, and keeps the server's device token current. */
export function usePushRegistration(): void {
  const api = useApi();
  const token = useDeviceToken();

  async function registerDevice(deviceToken: string) {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    await api.put('/me/devices', { body: { token: deviceToken, platform } });
    return deviceToken;
  }

  useQuery({
    queryKey: queryKeys.deviceRegistration(token),
    queryFn: token ? () => registerDevice(token) : skipToken,
    ...ONCE_PER_LAUNCH,
  });
}

function useDeviceToken(): string | null {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const hasPool = useHasPool();
  const isGranted = usePushPermission() === 'granted';
  const [changedToken, setChangedToken] = useState<string | null>(null);

  useEffect(() => pushGateway.onTokenChange(setChangedToken), [pushGateway]);

  const { data: initialToken = null } = useQuery({
    // Allowing notifications in the system settings changes the key, and so registers.
    queryKey: queryKeys.deviceToken(isGranted),
    queryFn: async () => {
      const token = await pushGateway.register();
      void queryClient.invalidateQueries({ queryKey: queryKeys.pushPermission });
      return token;
    },
    enabled: hasPool || isGranted,
    ...ONCE_PER_LAUNCH,
  });
  return changedToken ?? initialToken;
}
