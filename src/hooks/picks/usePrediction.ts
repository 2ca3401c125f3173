import { useToast } from '@/components/ui/Toast';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PoolGame } from '@/services/api/models';
import { buildEditedGame, PICKS_LOCKED_MESSAGE } from '@/utils/picks/games';
import { isEditDelayed } from '@/utils/picks/pendingEdits';

import { usePendingEdit, useSavedPickSet } from './usePicks';
import { useRecordEdit } from './useRecordEdit';

export type Prediction = {
  game: PoolGame;
  totalPoints: number | null;
  isEditable: boolean;
  /** Whether it waits for a connection or a retry. */
  isDelayed: boolean;
  /** Records a pending edit; null removes the prediction. Returns whether it was allowed. */
  saveTotalPoints: (totalPoints: number | null) => boolean;
};

/** The weekly tiebreak of the pick set on screen, or undefined in a pool without one. */
export function usePrediction(): Prediction | undefined {
  const { target, games, isEliminated } = usePickEditor();
  const toast = useToast();
  const recordEdit = useRecordEdit();
  const isOnline = useIsOnline();
  const edit = usePendingEdit();
  const gameId = useSavedPickSet((pickSet) => pickSet.predictionGameId);
  const savedTotalPoints = useSavedPickSet((pickSet) => pickSet.totalPointsPrediction);
  const game = games.find(({ id }) => id === gameId);
  if (!game) return undefined;

  return {
    game,
    totalPoints: edit?.prediction ? edit.prediction.totalPoints : (savedTotalPoints ?? null),
    isEditable: !game.isLocked && !isEliminated,
    isDelayed: edit?.prediction !== undefined && isEditDelayed(edit, isOnline),
    saveTotalPoints: (totalPoints) => {
      if (game.isLocked) {
        toast.showError(PICKS_LOCKED_MESSAGE);
        return false;
      }
      const prediction = { game: buildEditedGame(game), totalPoints };
      recordEdit({ target, selections: [], games: [], prediction });
      return true;
    },
  };
}
