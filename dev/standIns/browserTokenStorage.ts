import type { TokenStorage } from '@/services/services';

const TOKEN_KEY = 'hashmark.dev.token';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
