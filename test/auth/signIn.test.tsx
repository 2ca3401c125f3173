import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { SIGN_IN_CODE } from '../fakeServer/routes/auth';
import { pressHardwareBack } from '../support/backButton';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterCode, requestCode, signIn, submitDisplayName } from '../support/signIn';

const EMAIL = 'dana@example.com';

describe('sign-in', () => {
  it('leads a new account through Profile setup to My Pools', async () => {
    const { server } = await renderApp({ user: null });
    await signIn(EMAIL);
    await submitDisplayName(' Dana ');
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
    expect(server.getRequests('patch', '/me')[0]?.body).toEqual({ displayName: 'Dana' });
  });

  it('skips Profile setup for an existing account', async () => {
    const server = createFakeServer();
    server.auth.addUser({ email: EMAIL });
    await renderApp({ server, user: null });
    await signIn(EMAIL);
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
  });

  it('refuses a malformed address without calling the server', async () => {
    const { server } = await renderApp({ user: null });
    await requestCode('dana');
    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('offers "Try again" when the server is unreachable', async () => {
    const { server } = await renderApp({ user: null });
    server.isReachable = false;
    await requestCode(EMAIL);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.isReachable = true;
    fireEvent.press(retryButton);
    expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('shows the message of a rate limit', async () => {
    const { server } = await renderApp({ user: null });
    const refuse = () => createErrorResponse(429, 'rate_limited', 'Too many codes');
    server.on('post', '/auth/code', refuse, { isPublic: true });
    await requestCode(EMAIL);
    expect(await screen.findByText('Too many codes')).toBeOnTheScreen();
  });

  it('clears a wrong code and says why', async () => {
    await renderApp({ user: null });
    await requestCode(EMAIL);
    await enterCode('111111');
    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('says when a code has expired', async () => {
    const { server } = await renderApp({ user: null });
    await requestCode(EMAIL);
    server.clockSkewMs = 10 * 60 * 1000;
    await enterCode(SIGN_IN_CODE);
    expect(await screen.findByText('That code has expired. Request a new one.')).toBeOnTheScreen();
  });

  it('keeps a code that did not reach the server', async () => {
    const { server } = await renderApp({ user: null });
    await requestCode(EMAIL);
    server.isReachable = false;
    await enterCode(SIGN_IN_CODE);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.isReachable = true;
    fireEvent.press(retryButton);
    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('accepts a code pasted with surrounding text', async () => {
    await renderApp({ user: null });
    await requestCode(EMAIL);
    await enterCode('Code: 042 917');
    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('disables resending during the cool-down', async () => {
    await renderApp({ user: null });
    await requestCode(EMAIL);
    expect(await screen.findByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();
  });

  it('resends a code after the cool-down', async () => {
    const { server } = await renderApp({ user: null });
    await requestCode(EMAIL);
    await screen.findByLabelText('Sign-in code');
    await advanceTime(30_000);
    fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));
    await screen.findByText('We sent you a new code');
    expect(server.getRequests('post', '/auth/code')).toHaveLength(2);
  });

  it('keeps the address when the user goes back to change it', async () => {
    await renderApp({ user: null });
    await requestCode(EMAIL);
    fireEvent.press(await screen.findByRole('button', { name: 'Change e-mail' }));
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it('returns from the code to the address on the back button', async () => {
    await renderApp({ user: null });
    await requestCode(EMAIL);
    await screen.findByLabelText('Sign-in code');
    await pressHardwareBack();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('Profile setup', () => {
  it.each([
    ['   ', 'Enter your name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name "%s"', async (displayName, expectedMessage) => {
    await renderApp({ user: null });
    await signIn(EMAIL);
    await submitDisplayName(displayName);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('resumes after a restart', async () => {
    const { restartApp } = await renderApp({ user: null });
    await signIn(EMAIL);
    await restartApp();
    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });
});
