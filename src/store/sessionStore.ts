import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Href } from 'expo-router';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schema } from '@/services/api/types';
import type { TokenStorage } from '@/services/services';

import { clearUserData } from './userData';

type User = Schema<'UserPublic'>;

type SessionState = {
  isRestored: boolean;
  token: string | null;
  /** The owner of the data on this phone. It outlives an expired token, as pending picks do. */
  user: User | null;
  /** A link that was opened while signed out. */
  pendingHref: Href | null;
};

type SessionStatus = 'restoring' | 'signedOut' | 'needsUser' | 'needsProfile' | 'signedIn';

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      isRestored: false,
      token: null,
      user: null,
      pendingHref: null,
    }),
    {
      name: 'hashmark.session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ user, pendingHref }) => ({ user, pendingHref }),
      skipHydration: true,
    },
  ),
);

export function selectStatus({ isRestored, token, user }: SessionState): SessionStatus {
  if (!isRestored) return 'restoring';
  if (!token) return 'signedOut';
  // The iOS keychain keeps the token through a reinstall, which deletes the stored user.
  if (!user) return 'needsUser';
  return user.displayName ? 'signedIn' : 'needsProfile';
}

export function selectUserId({ token, user }: SessionState): string | null {
  return token && user ? user.id : null;
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.persist.rehydrate();
  try {
    useSessionStore.setState({ token: await tokenStorage.getToken() });
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function setSessionUser(user: User): Promise<void> {
  const previousUser = useSessionStore.getState().user;
  if (previousUser && previousUser.id !== user.id) await clearUserData();
  useSessionStore.setState({ user });
}

export async function startSession(
  tokenStorage: TokenStorage,
  { token, user }: Schema<'SessionPublic'>,
): Promise<void> {
  await setSessionUser(user);
  await tokenStorage.setToken(token);
  useSessionStore.setState({ token });
}

/** Handles a 401 for `token`. The user's own data stays, for when they sign in again. */
export async function expireSession(tokenStorage: TokenStorage, token: string | null) {
  if (useSessionStore.getState().token !== token) return;
  useSessionStore.setState({ token: null });
  await tokenStorage.deleteToken();
}

/** Removes the session and everything that belongs to its user from this phone. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: null, user: null, pendingHref: null });
  await Promise.all([tokenStorage.deleteToken(), clearUserData()]);
}
