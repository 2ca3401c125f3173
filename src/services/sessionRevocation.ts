import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from './api/client';
import { ApiError } from './api/errors';
import type { Services, TokenStorage } from './services';

export async function queueRevocation(tokenStorage: TokenStorage, token: string): Promise<void> {
  await tokenStorage.setSignedOutTokens([...(await tokenStorage.getSignedOutTokens()), token]);
}

/** Returns whether the server no longer accepts `token`. */
async function revokeToken({ http, crashReporter }: Services, token: string): Promise<boolean> {
  const api = createApiClient({
    http,
    token,
    isOnline: () => onlineManager.isOnline(),
    reportError: crashReporter.reportError,
  });
  return api.post('/auth/sign-out').then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  );
}

/** Revokes the queued sessions, which stops their pushes. Returns false if one is still queued. */
export async function revokeQueuedSessions(services: Services): Promise<boolean> {
  const { tokenStorage } = services;
  for (const token of await tokenStorage.getSignedOutTokens()) {
    if (!(await revokeToken(services, token))) return false;
    const queuedTokens = await tokenStorage.getSignedOutTokens();
    await tokenStorage.setSignedOutTokens(queuedTokens.filter((other) => other !== token));
  }
  return true;
}
