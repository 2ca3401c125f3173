import { router, useLocalSearchParams, type Href } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useForwardHistory } from '@/store/forwardHistory';
import { endSession } from '@/store/sessionStore';

import { advanceTime, renderApp } from '../support/renderApp';

function NumberedScreen() {
  return <Text>Screen {useLocalSearchParams().number}</Text>;
}

async function navigate(action: () => unknown) {
  await act(async () => action());
  await advanceTime(100);
}

async function openScreens(...paths: string[]) {
  const app = await renderApp({ extraRoutes: { '(app)/screens/[number]': NumberedScreen } });
  for (const path of paths) await navigate(() => router.push(path as Href));
  return app;
}

function swipeFrom(edge: 'left' | 'right', distance = 120, endState: State = State.END) {
  const translationX = edge === 'left' ? distance : -distance;
  return navigate(() =>
    fireGestureHandler(getByGestureTestId(`${edge}-edge-swipe`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]),
  );
}

describe('a swipe from the right edge', () => {
  it('reopens the closed screen with its parameters', async () => {
    await openScreens('/screens/1?tab=field');
    await navigate(router.back);
    await swipeFrom('right');
    expect(screen).toHavePathnameWithParams('/screens/1?tab=field');
  });

  it('reopens several closed screens in order', async () => {
    await openScreens('/screens/1', '/screens/2');
    await navigate(router.back);
    await navigate(router.back);
    await swipeFrom('right');
    expect(screen).toHavePathname('/screens/1');
    await swipeFrom('right');
    expect(screen).toHavePathname('/screens/2');
  });

  it.each([
    ['is too short', 40, State.END],
    ['is cancelled', 120, State.CANCELLED],
  ])('does nothing if it %s', async (_, distance, endState) => {
    await openScreens('/screens/1');
    await navigate(router.back);
    await swipeFrom('right', distance, endState);
    expect(screen).toHavePathname('/');
  });

  it.each(['/screens/2', '/profile'])('does nothing after a navigation to %s', async (path) => {
    await openScreens('/screens/1');
    await navigate(router.back);
    await navigate(() => router.navigate(path as Href));
    await swipeFrom('right');
    expect(screen).toHavePathname(path);
  });
});

it('clears the forward history at sign-out', async () => {
  const { services } = await openScreens('/screens/1');
  await navigate(router.back);
  await navigate(() => endSession(services.tokenStorage));
  expect(useForwardHistory.getState().locations).toEqual([]);
});

describe('a swipe from the left edge', () => {
  it('goes back on Android, and is left to the native stack on iOS', async () => {
    await openScreens('/screens/1', '/screens/2');
    await swipeFrom('left');
    expect(screen).toHavePathname(Platform.OS === 'android' ? '/screens/1' : '/screens/2');
  });

  it('does nothing on the first screen', async () => {
    await openScreens();
    await swipeFrom('left');
    expect(screen).toHavePathname('/');
  });
});
