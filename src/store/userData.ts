import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

const USER_KEY_PREFIX = 'hashmark.user.';

const storeResets = new Set<() => void>();

/** Returns an AsyncStorage key that `clearUserData` deletes, even if its store was never loaded. */
export function getUserStorageKey(name: string): string {
  return USER_KEY_PREFIX + name;
}

/** Makes `clearUserData` return `store` to its initial state. */
export function registerUserStore<State>(store: StoreApi<State>): void {
  storeResets.add(() => store.setState(store.getInitialState(), true));
}

/** Runs at sign-out and when a different user signs in, but not when a session expires. */
export async function clearUserData(): Promise<void> {
  storeResets.forEach((resetStore) => resetStore());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}
