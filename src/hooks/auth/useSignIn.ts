import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { startSession } from '@/store/sessionStore';

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email } }),
  });
}

export function useVerifyCode(email: string) {
  const api = useApi();
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async (code: string) => {
      const session = await api.post('/auth/verify', { body: { email, code } });
      await startSession(tokenStorage, session);
    },
  });
}
