import type { Href } from 'expo-router';

import type { PushData } from '@/schemas/notifications';

/** Returns the screen that a push, or its row in the Notifications tab, opens. */
export function getNotificationHref({ poolId, kind, week, inviteCode }: PushData): Href {
  if (kind === 'renewal' && inviteCode) {
    return { pathname: '/join/[code]', params: { code: inviteCode } };
  }
  if (kind === 'message') {
    return { pathname: '/pools/[poolId]/messages', params: { poolId } };
  }
  if (kind === 'commissionerRole') {
    return { pathname: '/pools/[poolId]/admin', params: { poolId } };
  }
  const tab = kind === 'results' ? 'standings' : 'picks';
  return { pathname: '/pools/[poolId]', params: { poolId, tab, week: week ?? undefined } };
}
