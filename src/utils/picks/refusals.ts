import type { PoolGame } from '@/services/api/models';

import { getClosedReason, PICKS_LOCKED_MESSAGE } from './games';
import { getChangedGameIds, subtractChoices } from './selections';
import type { Selection } from './types';
import { pluralize } from '../formatText';

type PickChange = {
  before: Selection[];
  after: Selection[];
  /** The game that was tapped. It is checked even if the tap changes nothing. */
  gameId?: string;
};

/** Returns the message for a change that the server is known to refuse. */
export function findRefusal(
  { before, after, gameId }: PickChange,
  { games, pickLimit }: { games: PoolGame[]; pickLimit: number },
): string | undefined {
  // A pick that is already on a postponed game may be removed, or change its weight.
  const newChoices = subtractChoices(after, before);
  const closedReason = games
    .filter((game) => newChoices.some((choice) => choice.gameId === game.id))
    .map(getClosedReason)
    .find(Boolean);
  if (closedReason) return closedReason;

  const changedGameIds = getChangedGameIds(before, after);
  if (games.some(({ id, isLocked }) => isLocked && (id === gameId || changedGameIds.has(id)))) {
    return PICKS_LOCKED_MESSAGE;
  }
  if (after.length > pickLimit && after.length > before.length) {
    return `You already have ${pluralize(pickLimit, 'pick')}. Remove one to add another.`;
  }
  return undefined;
}
