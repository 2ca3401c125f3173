import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApi } from '@/contexts/ApiContext';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { buildPickSetQuery } from '@/services/picks/pickSetQuery';
import { findEdit, usePendingPicksStore } from '@/store/pendingPicks';
import { listDisplayedPicks } from '@/utils/picks/pendingEdits';
import { getSlotKey } from '@/utils/picks/selections';
import type { DisplayedPick, PendingEdit, PickSet, PickSetId } from '@/utils/picks/types';

export function usePickSetQuery(id: PickSetId) {
  return useQuery(buildPickSetQuery(useApi(), id));
}

/** Subscribes to one part of the cached pick set on screen. It sends no request. */
export function useSavedPickSet<Data>(select: (pickSet: PickSet) => Data): Data | undefined {
  const { target } = usePickEditor();
  return useQuery({ ...buildPickSetQuery(useApi(), target), enabled: false, select }).data;
}

/** Whether no pick can change, because every game has locked or every slot holds a locked pick. */
export function useIsPickSetLocked(): boolean {
  const { games, pickLimit } = usePickEditor();
  const lockedGameIds = games.filter((game) => game.isLocked).map((game) => game.id);
  const lockedPickCount = useSavedPickSet(
    ({ picks }) => picks.filter((pick) => lockedGameIds.includes(pick.gameId)).length,
  );
  return lockedGameIds.length === games.length || lockedPickCount === pickLimit;
}

export function usePendingEdit(): PendingEdit | undefined {
  const { target } = usePickEditor();
  return usePendingPicksStore(({ edits }) => findEdit(edits, target));
}

/** The picks on screen: the saved ones with the pending edit applied. */
export function usePicks(): DisplayedPick[] {
  const savedPicks = useSavedPickSet((pickSet) => pickSet.picks);
  const edit = usePendingEdit();
  return useMemo(() => listDisplayedPicks(savedPicks ?? [], edit), [savedPicks, edit]);
}

/** The pick on one game or player (see `getSlotKey`). Changes to other picks cause no render. */
export function useSlotPick(slotKey: string): DisplayedPick | undefined {
  const { target } = usePickEditor();
  const savedPicks = useSavedPickSet(({ picks }) =>
    picks.filter((pick) => getSlotKey(pick) === slotKey),
  );
  return usePendingPicksStore(
    useShallow(({ edits }) =>
      listDisplayedPicks(savedPicks ?? [], findEdit(edits, target)).find(
        (pick) => getSlotKey(pick) === slotKey,
      ),
    ),
  );
}
