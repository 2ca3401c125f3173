import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { requestCode, signIn, submitDisplayName } from '../support/signIn';

const LINK = '/linked/K7PM4Q';
const extraRoutes = {
  '(app)/linked/[code]': () => <Text>Linked screen</Text>,
  '(app)/broken': () => {
    throw new Error('Render failed.');
  },
};

async function createAccount() {
  await signIn('dana@example.com');
  await submitDisplayName('Dana');
}

async function openLink(link = LINK) {
  await act(async () => router.navigate(link));
  await advanceTime(0);
}

describe('a link opened while signed out', () => {
  it('survives sign-in and Profile setup', async () => {
    await renderApp({ route: LINK, user: null, extraRoutes });
    await createAccount();
    await screen.findByText('Linked screen');
    expect(screen).toHavePathname(LINK);
  });

  it('survives when the app was already running', async () => {
    await renderApp({ user: null, extraRoutes });
    await openLink();
    await createAccount();
    await screen.findByText('Linked screen');
    expect(screen).toHavePathname(LINK);
  });

  it('keeps its query string', async () => {
    await renderApp({ route: `${LINK}?tab=field&week=2`, user: null, extraRoutes });
    await createAccount();
    await screen.findByText('Linked screen');
    expect(screen).toHavePathnameWithParams(`${LINK}?tab=field&week=2`);
  });

  it('keeps its query string when the app was already running', async () => {
    await renderApp({ user: null, extraRoutes });
    await openLink(`${LINK}?week=2`);
    await createAccount();
    await screen.findByText('Linked screen');
    expect(screen).toHavePathnameWithParams(`${LINK}?week=2`);
  });

  it('mounts the signed-in stack once', async () => {
    const { services } = await renderApp({ route: LINK, user: null, extraRoutes });
    await createAccount();
    await screen.findByText('Linked screen');
    expect(services.sockets.filter((socket) => !socket.isClosed)).toHaveLength(1);
  });

  it('survives a restart', async () => {
    const { restartApp } = await renderApp({ route: LINK, user: null, extraRoutes });
    await restartApp('/');
    await createAccount();
    expect(await screen.findByText('Linked screen')).toBeOnTheScreen();
  });

  it('does not restart a sign-in that is in progress', async () => {
    await renderApp({ user: null, extraRoutes });
    await requestCode('dana@example.com');
    await openLink();
    expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  });
});

it('goes back from a linked screen to My Pools', async () => {
  await renderApp({ route: LINK, extraRoutes });
  await act(async () => router.back());
  expect(screen).toHavePathname('/');
});

it('keeps a signed-in user out of Sign in', async () => {
  await renderApp({ route: '/sign-in' });
  expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
});

it('switches tabs', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await advanceTime(0);
  expect(screen).toHavePathname('/profile');
});

it('leads from an unknown link to My Pools', async () => {
  await renderApp({ route: '/no/such/route' });
  fireEvent.press(await screen.findByRole('button', { name: 'Go to My Pools' }));
  expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const { services } = await renderApp({ route: '/broken', extraRoutes });
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(new Error('Render failed.'));
  });

  it('offers a way back from the launch screen', async () => {
    await renderApp({ route: '/broken', extraRoutes });
    fireEvent.press(await screen.findByRole('button', { name: 'Back to My Pools' }));
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
  });

  it('offers a way back from a pushed screen', async () => {
    await renderApp({ extraRoutes });
    await act(async () => router.push('/broken'));
    fireEvent.press(await screen.findByRole('button', { name: 'Back to My Pools' }));
    expect(await screen.findByRole('tab', { name: 'My Pools' })).toBeSelected();
  });
});
