import { useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';

import { useToast } from '@/components/ui/Toast';
import type { PickEditor, PickUpdate } from '@/contexts/PickEditorContext';
import { getCachedPickSet } from '@/services/picks/pickSetQuery';
import { findEdit, usePendingPicksStore } from '@/store/pendingPicks';
import { buildEdit, listDisplayedPicks } from '@/utils/picks/pendingEdits';
import { findRefusal } from '@/utils/picks/refusals';
import { buildSelection } from '@/utils/picks/selections';

import { useRecordEdit } from './useRecordEdit';

const ELIMINATED_MESSAGE = 'This entry is out and can’t pick';

type PickEditorOptions = Omit<PickEditor, 'validateChange' | 'changePicks'>;

export function useCreatePickEditor(options: PickEditorOptions): PickEditor {
  const { target, games, pickLimit, usesSpread, isEliminated, proxyEntryName } = options;
  const queryClient = useQueryClient();
  const toast = useToast();
  const recordEdit = useRecordEdit();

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
      const edit = buildEdit(target, games, buildChange(update));
      if (edit.games.length > 0) {
        recordEdit(edit);
        void impactAsync(ImpactFeedbackStyle.Light);
      }
      return true;
    }

    return {
      target,
      games,
      pickLimit,
      usesSpread,
      isEliminated,
      proxyEntryName,
      validateChange,
      changePicks,
    };
  }, [
    target,
    games,
    pickLimit,
    usesSpread,
    isEliminated,
    proxyEntryName,
    queryClient,
    toast,
    recordEdit,
  ]);
}
