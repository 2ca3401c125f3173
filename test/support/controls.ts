import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Longer than a sheet's animation and a search's debounce. */
const SETTLE_TIME_MS = 500;

async function waitForUpdates() {
  // A sheet that opens after validation mounts in the first step, and presents in the second.
  await advanceTime(0);
  await advanceTime(SETTLE_TIME_MS);
}

/** Waits for the control, presses it and waits for the resulting requests. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForUpdates();
}
