import { act } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { advanceTime } from './renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// React Native's BackHandler registers nothing under the iOS preset.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

/** Calls the listeners as Android does: the newest first, until one returns true. */
export async function pressHardwareBack() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  await act(async () => void [...listeners].reverse().some((listener) => listener(event)));
  await advanceTime(500);
}
