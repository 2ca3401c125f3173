import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Waits for the control, presses it and lets the resulting requests settle. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
