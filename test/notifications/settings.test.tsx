import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '../fakeServer/core';
import { advanceTime, renderApp } from '../support/renderApp';

async function turnOff(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }));
  await advanceTime(100);
}

it.each([
  ['24 hours before lock', 'isEarlyReminderEnabled'],
  ['1 hour before lock', 'isFinalReminderEnabled'],
  ['Results posted', 'isResultsPushEnabled'],
  ['Pool messages', 'isMessagePushEnabled'],
])('saves "%s" as %s', async (name, field) => {
  const { server } = await renderApp({ route: '/notification-settings' });
  await turnOff(name);
  expect(server.getRequests('patch', '/me')[0]?.body).toEqual({ [field]: false });
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('shows the new value while it saves', async () => {
  const { server } = await renderApp({ route: '/notification-settings' });
  server.on('patch', '/me', () => new Promise(() => {}));
  await turnOff('Pool messages');
  expect(screen.getByRole('switch', { name: 'Pool messages' })).not.toBeChecked();
});

it('restores the switch and says so when the save fails', async () => {
  const { server } = await renderApp({ route: '/notification-settings' });
  server.on('patch', '/me', () => createErrorResponse(503, 'unavailable', 'Try again soon'));
  await turnOff('Pool messages');
  expect(screen.getByRole('switch', { name: 'Pool messages' })).toBeChecked();
  expect(screen.getByText('Try again soon')).toBeOnTheScreen();
});
