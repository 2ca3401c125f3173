import { useServices } from '@/contexts/ServicesContext';
import { queueRevocation } from '@/services/sessionRevocation';
import { endSession, useSessionStore } from '@/store/sessionStore';

/** Clears the phone without waiting for the server, which `useSessionRevocation` informs. */
export function useSignOut(): () => Promise<void> {
  const { tokenStorage, crashReporter } = useServices();

  return async function signOut() {
    const { token } = useSessionStore.getState();
    if (token) await queueRevocation(tokenStorage, token).catch(crashReporter.reportError);
    await endSession(tokenStorage);
  };
}
