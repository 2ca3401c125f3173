import type { PoolFormat } from '@/constants/formats';
import type { PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

export type PickSet = Schema<'PickSetPublic'>;
export type SavedPick = Schema<'PickPublic'>;
export type Selection = Pick<SavedPick, 'gameId' | 'team' | 'confidence' | 'margin' | 'playerName'>;
export type Team = Schema<'TeamPublic'>;
export type UsedTeam = Schema<'UsedTeamPublic'>;
export type Roster = Schema<'RosterPublic'>;

/** A pick as the screen shows it: the saved one, or the pending edit that covers it. */
export type DisplayedPick = SavedPick & { isPending: boolean };

export type PickSetId = { poolId: string; entryId: string; week: number };

/** A pick set, with what is needed to merge and describe its edits when no pool is cached. */
export type PickTarget = PickSetId & {
  format: PoolFormat;
  poolName: string;
  /** Undefined for the user's only entry in the pool. */
  entryName?: string;
};

export type EditedGame = Pick<PoolGame, 'id' | 'away' | 'home' | 'lockTime'>;

/** A weekly tiebreak: the total points predicted for `game`. Null removes the prediction. */
export type PendingPrediction = { game: EditedGame; totalPoints: number | null };

/** The edits to one pick set that the server has not confirmed. */
export type PendingEdit = {
  target: PickTarget;
  /** The whole pick set as the user last saw it. Ignored while `games` is empty. */
  selections: Selection[];
  /** The games whose selections the user changed. */
  games: EditedGame[];
  /** The picks that the user removed or replaced, as opposed to those that they never saw. */
  discardedSelections?: Selection[];
  /** Undefined leaves the saved prediction unchanged. */
  prediction?: PendingPrediction;
  /** Whether the last attempt to send this edit failed and is waiting for a retry. */
  hasFailed?: boolean;
};

export type RejectedPick = {
  target: PickTarget;
  game: EditedGame;
  selection: Selection;
  /** True when the refused edit was the removal of `selection`. */
  isRemoval: boolean;
  /** Set when `selection` was saved by another device, and an edit of this one replaced it. */
  isOverwritten?: true;
  reason: string;
};

export type RejectedPrediction = PendingPrediction & { target: PickTarget; reason: string };

export type Rejection = RejectedPick | RejectedPrediction;
