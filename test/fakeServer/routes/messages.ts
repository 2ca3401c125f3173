import type { Schema } from '@/services/api/types';

import type { FakeServerCore } from '../core';
import { slicePage } from '../paging';

export function installMessageRoutes(server: FakeServerCore) {
  const messages: Schema<'MessagePublic'>[] = [];

  /** Every pool lists it. */
  function addMessage(body: string) {
    const createdAt = server.getNow().toISOString();
    messages.unshift({ id: String(messages.length + 1), authorName: 'Dana', body, createdAt });
    return messages[0];
  }

  server.on('get', '/pools/{poolId}/messages', ({ query }) => slicePage(messages, query));
  server.on('post', '/pools/{poolId}/messages', ({ body }) => addMessage(body.body));

  return { addMessage };
}
