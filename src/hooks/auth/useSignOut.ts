import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { endSession } from '@/store/sessionStore';

export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { tokenStorage } = useServices();

  return async function signOut() {
    // The phone is cleared even when the server cannot be told.
    const revocation = Promise.allSettled([api.post('/auth/sign-out')]);
    await endSession(tokenStorage);
    await revocation;
  };
}
