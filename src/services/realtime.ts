import { z } from 'zod';

import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/utils/retryDelay';

import type { Services, Socket, Unsubscribe } from './services';

const messageSchema = z.object({ poolId: z.string().nullable() });

type RealtimeOptions = {
  openSocket: Services['openSocket'];
  token: string;
  /** Called with null when any pool may have changed. */
  onPoolChange: (poolId: string | null) => void;
};

/** Keeps a WebSocket to /realtime open, reconnecting with exponential back-off. */
export function connectRealtime({ openSocket, token, onPoolChange }: RealtimeOptions): Unsubscribe {
  let socket: Socket;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket() {
    const startedAt = Date.now();
    socket = openSocket('/realtime');
    socket.onopen = () => {
      socket.send(JSON.stringify({ token }));
      const mayHaveMissedMessages = retryCount > 0;
      if (mayHaveMissedMessages) onPoolChange(null);
    };
    socket.onmessage = (event) => {
      const message = messageSchema.safeParse(JSON.parse(event.data)).data;
      if (message) onPoolChange(message.poolId);
    };
    socket.onclose = () => {
      // A connection that opens and closes at once must not restart the back-off.
      if (Date.now() - startedAt > MAX_RETRY_DELAY_MS) retryCount = 0;
      retryTimer = setTimeout(connectSocket, getRetryDelayMs(retryCount));
      retryCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
