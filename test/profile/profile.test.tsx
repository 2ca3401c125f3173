import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { usePreferencesStore } from '@/store/preferences';

import { pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

async function saveName(name: string) {
  await pressButton(/Display name/);
  fireEvent.changeText(screen.getByDisplayValue('Dana'), name);
  await pressButton('Save');
}

it('shows the new display name after a save', async () => {
  await renderApp({ route: '/profile' });
  await saveName('Dana R.');
  expect(screen.getByText('Dana R.')).toBeOnTheScreen();
});

it('keeps the typed name when the save fails', async () => {
  const { server } = await renderApp({ route: '/profile' });
  server.isReachable = false;
  await saveName('Dana R.');
  expect(screen.getByDisplayValue('Dana R.')).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await renderApp({ route: '/profile' });
  await saveName(' ');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

it('stores the chosen theme', async () => {
  await renderApp({ route: '/profile' });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime(100);
  expect(usePreferencesStore.getState().themePreference).toBe('dark');
});

it('opens the server’s privacy page', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ route: '/profile' });
  await pressButton(/Privacy/);
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/\/privacy$/));
});
