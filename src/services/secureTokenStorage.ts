import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './services';

const TOKEN_KEY = 'hashmark.sessionToken';

// iOS may start the app before the phone is unlocked, and a backup must not carry the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
