import { useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';

import { useToast } from '@/components/ui/Toast';
import type { PickEditor, PickUpdate } from '@/contexts/PickEditorContext';
import { getCachedPickSet } from '@/services/picks/pickSetQuery';
import { findEdit, recordEdit, usePendingPicksStore } from '@/store/pendingPicks';
import { buildEditedGame } from '@/utils/picks/games';
import { listDisplayedPicks } from '@/utils/picks/pendingEdits';
import { findRefusal } from '@/utils/picks/refusals';
import { buildSelection, getChangedGameIds } from '@/utils/picks/selections';

const ELIMINATED_MESSAGE = 'This entry is out and can’t pick';

type PickEditorOptions = Omit<PickEditor, 'validateChange' | 'changePicks'>;

export function useCreatePickEditor(options: PickEditorOptions): PickEditor {
  const { target, games, pickLimit, usesSpread, isEliminated } = options;
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMemo(() => {
    /** Reads the stores rather than a render's values, so that two quick taps both count. */
    function buildChange(update: PickUpdate) {
      const savedPicks = getCachedPickSet(queryClient, target)?.picks ?? [];
      const edit = findEdit(usePendingPicksStore.getState().edits, target);
      const before = listDisplayedPicks(savedPicks, edit).map(buildSelection);
      return { before, after: update(before) };
    }

    function validateChange(update: PickUpdate, gameId?: string): boolean {
      const refusal = isEliminated
        ? ELIMINATED_MESSAGE
        : findRefusal({ ...buildChange(update), gameId }, { games, pickLimit });
      if (refusal) toast.showError(refusal);
      return refusal === undefined;
    }

    function changePicks(update: PickUpdate, gameId?: string): boolean {
      if (!validateChange(update, gameId)) return false;
      const { before, after } = buildChange(update);
      const changedGameIds = getChangedGameIds(before, after);
      const editedGames = games.filter((game) => changedGameIds.has(game.id)).map(buildEditedGame);
      if (editedGames.length > 0) {
        recordEdit({ target, selections: after, games: editedGames });
        void impactAsync(ImpactFeedbackStyle.Light);
      }
      return true;
    }

    return { target, games, pickLimit, usesSpread, isEliminated, validateChange, changePicks };
  }, [target, games, pickLimit, usesSpread, isEliminated, queryClient, toast]);
}
