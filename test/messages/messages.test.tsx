import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServer } from '../fakeServer';
import { createErrorResponse } from '../fakeServer/core';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/renderApp';

async function openMessages({ isCommissioner }: { isCommissioner: boolean }) {
  const server = createFakeServer();
  server.pools.addPool({ isCommissioner });
  const app = await renderApp({ route: '/pools/pool-1/messages', server });
  await advanceTime(100);
  return app;
}

async function sendMessage(body: string) {
  await pressButton('Write a message');
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  await pressButton('Send');
}

it('gives a member no way to write', async () => {
  await openMessages({ isCommissioner: false });
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write a message' })).toBeNull();
});

it('shows a message as soon as the server announces it', async () => {
  const { server, services } = await openMessages({ isCommissioner: false });
  server.messages.addMessage('Bagels on Monday');
  act(() => services.sockets[0]!.emitMessage({ poolId: 'pool-1', poolVersion: 2 }));
  await advanceTime(2000);
  expect(screen.getByText('Bagels on Monday')).toBeOnTheScreen();
});

it('lists the message that the commissioner sends', async () => {
  await openMessages({ isCommissioner: true });
  await sendMessage('Bagels on Monday');
  expect(screen.getByText('Bagels on Monday')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['blank', '  ', 'Write a message first.'],
  ['too long', 'x'.repeat(1001), 'Use 1000 characters or fewer.'],
])('refuses a message that is %s', async (_, body, expectedError) => {
  await openMessages({ isCommissioner: true });
  await sendMessage(body);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('keeps the text when sending fails', async () => {
  const { server } = await openMessages({ isCommissioner: true });
  server.on('post', '/pools/{poolId}/messages', () =>
    createErrorResponse(503, 'unavailable', 'Try again soon'),
  );
  await sendMessage('Bagels on Monday');
  expect(screen.getByText('Try again soon')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bagels on Monday')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openMessages({ isCommissioner: true });
  await pressButton('Write a message');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Bagels');
  await advanceTime(100);
  fireEvent(screen.getByLabelText('Message the pool'), 'accessibilityEscape');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
