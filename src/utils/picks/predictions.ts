import type { PoolGame } from '@/services/api/models';

import { PICKS_LOCKED_MESSAGE } from './games';
import type { PendingEdit, PickSet, RejectedPrediction } from './types';

type PredictionConflict = {
  saved: Pick<PickSet, 'totalPointsPrediction' | 'predictionGameId'>;
  games: PoolGame[];
  refusedGameIds: string[];
};

/** Returns `edit` without its prediction if that equals `savedTotalPoints`. */
export function trimPrediction(edit: PendingEdit, savedTotalPoints?: number | null): PendingEdit {
  const isSaved = edit.prediction?.totalPoints === savedTotalPoints;
  return isSaved ? { ...edit, prediction: undefined } : edit;
}

export function listPredictionRejections(edit: PendingEdit, reason: string): RejectedPrediction[] {
  return edit.prediction ? [{ target: edit.target, ...edit.prediction, reason }] : [];
}

/** After a conflict: keeps the prediction of `edit` pending while its game is open, else rejects it. */
export function resolvePrediction(
  edit: PendingEdit,
  { saved, games, refusedGameIds }: PredictionConflict,
): { edit: PendingEdit; rejections: RejectedPrediction[] } {
  const unsavedEdit = trimPrediction(edit, saved.totalPointsPrediction);
  const game = games.find(({ id }) => id === saved.predictionGameId);
  if (game && !game.isLocked && !refusedGameIds.includes(game.id)) {
    return { edit: unsavedEdit, rejections: [] };
  }
  return {
    edit: { ...edit, prediction: undefined },
    rejections: listPredictionRejections(unsavedEdit, PICKS_LOCKED_MESSAGE),
  };
}
