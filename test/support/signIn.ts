import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';
import { SIGN_IN_CODE } from '../fakeServer/routes/auth';

export async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime(0);
}

export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  await advanceTime(0);
}

export async function signIn(email: string) {
  await requestCode(email);
  await enterCode(SIGN_IN_CODE);
}

export async function submitDisplayName(displayName: string) {
  fireEvent.changeText(await screen.findByLabelText('Display name'), displayName);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(0);
}
