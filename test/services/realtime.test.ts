import { connectRealtime } from '@/services/realtime';

import { createFakeServer } from '../fakeServer';
import { createFakeServices } from '../support/fakeServices';

jest.useFakeTimers();
jest.spyOn(Math, 'random').mockReturnValue(1);

function openConnection() {
  const { sockets, openSocket } = createFakeServices(createFakeServer());
  const onPoolChange = jest.fn();
  const disconnect = connectRealtime({ openSocket, token: 'token-1', onPoolChange });
  return { sockets, onPoolChange, disconnect };
}

/** Drops the latest socket and returns the delay until the next one opens. */
function dropSocket(sockets) {
  const droppedAt = Date.now();
  sockets.at(-1).close();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

it('sends the token as the first message', () => {
  const { sockets } = openConnection();
  sockets[0]!.emitOpen();
  expect(sockets[0]!.sentMessages).toEqual([{ token: 'token-1' }]);
});

it('doubles the retry delay up to 30 seconds', () => {
  const { sockets } = openConnection();
  const delays = Array.from({ length: 7 }, () => dropSocket(sockets));
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('restarts the back-off after a stable connection', () => {
  const { sockets } = openConnection();
  dropSocket(sockets);
  jest.advanceTimersByTime(60_000);
  expect(dropSocket(sockets)).toBe(1000);
});

it('reports a change to every pool after a reconnection', () => {
  const { sockets, onPoolChange } = openConnection();
  sockets[0]!.emitOpen();
  dropSocket(sockets);
  sockets[1]!.emitOpen();
  expect(onPoolChange.mock.calls).toEqual([[null]]);
});

it('does not reconnect after disconnecting', () => {
  const { sockets, disconnect } = openConnection();
  disconnect();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});
