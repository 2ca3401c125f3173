import type { PoolGame } from '@/services/api/models';

import { reweightSelections } from './confidence';
import { buildEditedGame, getClosedReason } from './games';
import { mergeEdit } from './mergeEdit';
import { trimEdit } from './pendingEdits';
import {
  buildSelection,
  getChangedGameIds,
  partitionByGame,
  subtractSelections,
  subtractSlots,
} from './selections';
import type { PendingEdit, PickSet, PickTarget, RejectedPick, Selection } from './types';

const NO_ROOM_REASON = 'An earlier pick locked first, and it stays';
const OVERWRITTEN_REASON = 'Saved on another device, then replaced from this phone';

type Conflict = {
  /** The pick set and the games, both fetched after the refusal. */
  saved: Pick<PickSet, 'picks' | 'pickLimit'>;
  games: PoolGame[];
  /** The `gameIds` and the `message` of the refusal. */
  refusedGameIds: string[];
  message: string;
};

type Resolution = { edit: PendingEdit | undefined; rejections: RejectedPick[] };

/** Lists the differences between the `intended` and the `kept` selections on the edited games. */
export function listRejections(
  edit: PendingEdit,
  { intended, kept }: { intended: Selection[]; kept: Selection[] },
  getReason: (gameId: string) => string,
): RejectedPick[] {
  function buildRejections(selections: Selection[], isRemoval: boolean): RejectedPick[] {
    return edit.games.flatMap((game) =>
      selections
        .filter((selection) => selection.gameId === game.id)
        .map((selection) => {
          return { target: edit.target, game, selection, isRemoval, reason: getReason(game.id) };
        }),
    );
  }

  const additions = buildRejections(subtractSelections(intended, kept), false);
  // A moved pick is a removal and an addition. The user thinks of it as the addition alone.
  return additions.length > 0 ? additions : buildRejections(subtractSlots(kept, intended), true);
}

/** Describes `selections`, which another device saved on `games` and a save has overwritten. */
export function listOverwrittenPicks(
  target: PickTarget,
  selections: Selection[],
  games: PoolGame[],
): RejectedPick[] {
  const fields = { isRemoval: false, isOverwritten: true, reason: OVERWRITTEN_REASON } as const;
  return games
    .map(buildEditedGame)
    .flatMap((game) =>
      selections
        .filter((selection) => selection.gameId === game.id)
        .map((selection) => ({ ...fields, target, game, selection })),
    );
}

/**
 * Returns at most `slotCount` selections. Saved ones keep their slots ahead of new ones, and a
 * removed one returns when the pick that was to replace it has been refused.
 */
function fitSelections(intended: Selection[], saved: Selection[], slotCount: number): Selection[] {
  const added = subtractSlots(intended, saved);
  const retained = subtractSlots(intended, added);
  const removed = subtractSlots(saved, intended);
  return [...retained, ...added, ...removed].slice(0, Math.max(0, slotCount));
}

/** Rebuilds `edit` on the server's pick set, without its changes to games that are closed. */
export function resolveConflict(edit: PendingEdit, conflict: Conflict): Resolution {
  const { saved, games, refusedGameIds, message } = conflict;
  const lockedGameIds = games.filter((game) => game.isLocked).map((game) => game.id);
  const closedGameIds = new Set([...refusedGameIds, ...lockedGameIds]);
  const savedSelections = saved.picks.map(buildSelection);
  const intended = mergeEdit(saved, edit);
  const [savedClosed, savedOpen] = partitionByGame(savedSelections, closedGameIds);
  const [intendedClosed, intendedOpen] = partitionByGame(intended, closedGameIds);

  const pickCount = Math.max(intended.length, savedClosed.length + intendedOpen.length);
  const slotCount = Math.min(pickCount, saved.pickLimit) - savedClosed.length;
  let keptOpen = fitSelections(intendedOpen, savedOpen, slotCount);

  const rejections = listRejections(
    edit,
    { intended, kept: [...savedClosed, ...keptOpen] },
    (gameId) => {
      if (!closedGameIds.has(gameId)) return NO_ROOM_REASON;
      const game = games.find(({ id }) => id === gameId);
      return (game && getClosedReason(game)) ?? message;
    },
  );

  const hasClosedChanges = getChangedGameIds(intendedClosed, savedClosed).size > 0;
  if (edit.target.format === 'confidence' && hasClosedChanges) {
    keptOpen = reweightSelections(keptOpen, savedClosed, saved.pickLimit);
  }
  // New weights can change any game of the week. `trimEdit` keeps the games that did change.
  const selections = [...savedClosed, ...keptOpen];
  const rebasedEdit = { ...edit, selections, games: games.map(buildEditedGame) };
  return { edit: trimEdit(rebasedEdit, savedSelections), rejections };
}
