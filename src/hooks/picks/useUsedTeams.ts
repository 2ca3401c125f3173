import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePickEditor } from '@/contexts/PickEditorContext';
import { usePendingPicksStore } from '@/store/pendingPicks';
import { getTeam } from '@/utils/picks/games';
import type { PendingEdit, UsedTeam } from '@/utils/picks/types';

import { useSavedPickSet } from './usePicks';

function listPendingTeams({ target, selections, games }: PendingEdit): UsedTeam[] {
  return games.flatMap((game) =>
    selections
      .filter((selection) => selection.gameId === game.id)
      .map(({ team }) => ({ week: target.week, team: getTeam(game, team), outcome: null })),
  );
}

/** Survivor: the entry's teams in the other weeks, pending picks included, in week order. */
export function useUsedTeams(): UsedTeam[] {
  const { entryId, week } = usePickEditor().target;
  const savedTeams = useSavedPickSet((pickSet) => pickSet.usedTeams);
  const otherEdits = usePendingPicksStore(
    useShallow(({ edits }) =>
      edits.filter(({ target }) => target.entryId === entryId && target.week !== week),
    ),
  );

  return useMemo(() => {
    const editedWeeks = otherEdits.map(({ target }) => target.week);
    const uneditedTeams = (savedTeams ?? []).filter((used) => !editedWeeks.includes(used.week));
    return [...uneditedTeams, ...otherEdits.flatMap(listPendingTeams)].sort(
      (first, second) => first.week - second.week,
    );
  }, [savedTeams, otherEdits]);
}
