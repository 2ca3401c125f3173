import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './services';

const TOKEN_KEY = 'hashmark.sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'hashmark.signedOutTokens';

// iOS may start the app before the phone is unlocked, and a backup must not carry the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  getSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, OPTIONS)) ?? '[]'),
  setSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
