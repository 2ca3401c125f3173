import { z } from 'zod';

import { getEditedGameIds } from '@/utils/picks/pendingEdits';
import type { PendingEdit } from '@/utils/picks/types';

import { ApiError, UNEXPECTED_RESPONSE_CODE } from '../api/errors';

const REFUSAL_STATUSES = [403, 404, 409, 413, 422];
const CONFLICT_CODES = ['revision_conflict', 'picks_locked', 'game_not_playable'];
const SCHEDULE_CHANGE_CODES = ['game_not_in_week', 'team_not_in_game', 'player_not_on_roster'];

const gameIdsSchema = z.array(z.string()).catch([]);

/** A proxy's error page says nothing about the picks, whatever its status. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== UNEXPECTED_RESPONSE_CODE &&
    REFUSAL_STATUSES.includes(error.status)
  );
}

export function listRefusedGameIds(error: ApiError): string[] {
  return gameIdsSchema.parse(error.extra.gameIds);
}

/** Whether `edit` can succeed on the refetched pick set, without the games that `error` names. */
export function canRebaseEdit(edit: PendingEdit, error: ApiError): boolean {
  const editedGameIds = getEditedGameIds(edit);
  const hasRefusedGame = listRefusedGameIds(error).some((gameId) => editedGameIds.has(gameId));
  return (
    CONFLICT_CODES.includes(error.code) ||
    (SCHEDULE_CHANGE_CODES.includes(error.code) && hasRefusedGame)
  );
}
