import type { Schema } from '@/services/api/types';

import { createErrorResponse, type FakeServerCore } from '../core';

export function installAccountRoutes(server: FakeServerCore) {
  const deletionPreview: Schema<'DeletionPreviewPublic'> = {
    poolsToReassign: [],
    poolsToDelete: [],
    poolsWithEntriesRemoved: [],
    poolsWithEntriesAnonymized: [],
  };

  server.on('get', '/me/deletion-preview', () => deletionPreview);
  server.on('delete', '/me', ({ token }) => {
    if (deletionPreview.poolsToReassign.length > 0) {
      throw createErrorResponse(409, 'pools_need_reassignment', 'Hand over your pools first');
    }
    server.usersByToken.delete(token!);
  });

  return { deletionPreview };
}
