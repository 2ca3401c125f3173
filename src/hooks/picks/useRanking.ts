import { useCallback, useMemo } from 'react';

import { usePickEditor } from '@/contexts/PickEditorContext';
import type { PoolGame } from '@/services/api/models';
import { setGameOrder, useGameOrder } from '@/store/gameOrders';
import { listRankedSelections, rankGames, type RankedGame } from '@/utils/picks/confidence';
import { buildSelection, upsertSelection } from '@/utils/picks/selections';

import { usePicks } from './usePicks';

/** The Confidence week in order of weight, and the actions that change it. */
export function useRanking() {
  const { target, games, changePicks } = usePickEditor();
  const picks = usePicks();
  const preferredOrder = useGameOrder(target);
  const rows = useMemo(
    () => rankGames(games, picks, preferredOrder),
    [games, picks, preferredOrder],
  );

  const pickTeam = useCallback(
    ({ id: gameId }: PoolGame, team: string) => {
      changePicks((selections) => {
        const row = rankGames(games, selections, preferredOrder).find(
          ({ game }) => game.id === gameId,
        );
        const selection = buildSelection({ gameId, team, confidence: row?.weight });
        return upsertSelection(selections, selection);
      }, gameId);
    },
    [games, preferredOrder, changePicks],
  );

  /** Returns whether the change was allowed. */
  function saveRows(changedRows: RankedGame[]): boolean {
    const isAllowed = changePicks(() => listRankedSelections(changedRows));
    const gameIds = changedRows.map(({ game }) => game.id);
    if (isAllowed) setGameOrder(target, gameIds);
    return isAllowed;
  }

  return { rows, picks, pickTeam, saveRows };
}
