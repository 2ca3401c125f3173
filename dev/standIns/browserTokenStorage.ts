import type { TokenStorage } from '@/services/services';

const TOKEN_KEY = 'hashmark.dev.token';
const SIGNED_OUT_TOKENS_KEY = 'hashmark.dev.signedOutTokens';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  getSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
  setSignedOutTokens: async (tokens) =>
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
