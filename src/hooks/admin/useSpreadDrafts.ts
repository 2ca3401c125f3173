import { useState } from 'react';
import { z } from 'zod';

import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { hasErrorCode } from '@/services/api/errors';
import type { AdminGame } from '@/services/api/models';
import { getHomeLine, isSpreadChanged, type SpreadDraft } from '@/utils/admin/spreads';

type Edit = { game: AdminGame; draft: SpreadDraft };

const gameIdsSchema = z.array(z.string()).catch([]);

/**
 * Holds the edits of every week until one request saves them, because members are notified of
 * each save. `games` are the ones on screen, which may be newer than those in the edits.
 */
export function useSpreadDrafts(poolId: string, games: AdminGame[] = []) {
  const api = useApi();
  const [edits, setEdits] = useState<Edit[]>([]);
  const changes = edits.filter(({ game, draft }) =>
    isSpreadChanged(games.find(({ id }) => id === game.id) ?? game, draft),
  );

  function removeEdits(shouldRemove: (edit: Edit) => boolean) {
    setEdits((current) => current.filter((edit) => !shouldRemove(edit)));
  }

  const mutation = useApiMutation({
    poolId,
    successMessage: 'Spreads saved',
    isErrorShownInline: true,
    mutationFn: (sentEdits: Edit[]) => {
      const homeLines = Object.fromEntries(
        sentEdits.map(({ game, draft }) => [game.id, draft.isReset ? null : getHomeLine(draft)]),
      );
      return api.patch('/pools/{poolId}/spreads', { path: { poolId }, body: { homeLines } });
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'spread_locked')) return;
      const lockedGameIds = gameIdsSchema.parse(error.extra.gameIds);
      removeEdits(({ game }) => lockedGameIds.includes(game.id));
    },
  });

  return {
    changeCount: changes.length,
    isSaving: mutation.isPending,
    error: mutation.error,
    dismissError: mutation.reset,
    getDraft: (game: AdminGame) => edits.find((edit) => edit.game.id === game.id)?.draft,
    setDraft: (game: AdminGame, draft: SpreadDraft) =>
      setEdits((current) => [
        ...current.filter((edit) => edit.game.id !== game.id),
        { game, draft },
      ]),
    // An edit made during the request is a new object, so it stays.
    saveChanges: () =>
      mutation.mutate(changes, { onSuccess: () => removeEdits((edit) => edits.includes(edit)) }),
  };
}
