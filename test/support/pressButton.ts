import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Presses a button and waits for the requests that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}
