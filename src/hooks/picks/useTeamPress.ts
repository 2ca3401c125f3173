import { useCallback } from 'react';

import { usePickEditor } from '@/contexts/PickEditorContext';
import type { PoolGame } from '@/services/api/models';
import { buildSelection } from '@/utils/picks/selections';
import type { Selection } from '@/utils/picks/types';

/** Returns a stable handler that applies a tapped team to the pick set with `applySelection`. */
export function useTeamPress(
  applySelection: (selections: Selection[], selection: Selection) => Selection[],
) {
  const { changePicks } = usePickEditor();
  return useCallback(
    (game: PoolGame, team: string) => {
      const selection = buildSelection({ gameId: game.id, team });
      changePicks((selections) => applySelection(selections, selection), game.id);
    },
    [changePicks, applySelection],
  );
}
