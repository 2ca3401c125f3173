import type { AdminGame, PoolGame } from '@/services/api/models';
import { formatPoints } from '@/utils/formatNumber';

export const SPREAD_RANGE = { min: 0, max: 30, step: 0.5 } as const;

export type Side = 'away' | 'home';

/** The favorite is kept apart from the points, so that it survives a line of 0. */
export type Spread = { favorite: Side; points: number };

export type SpreadDraft = Spread & { isReset?: boolean };

export function buildSpread(homeLine: number): Spread {
  return { favorite: homeLine > 0 ? 'away' : 'home', points: Math.abs(homeLine) };
}

export function getHomeLine({ favorite, points }: Spread): number {
  return favorite === 'home' && points > 0 ? -points : points;
}

/** "Chiefs by 3.5" or "Even" */
export function describeSpread(game: PoolGame, { favorite, points }: Spread): string {
  return points === 0 ? 'Even' : `${game[favorite].nickname} by ${formatPoints(points)}`;
}

/** "Feed: Chiefs by 3.5" */
export function describeFeedLine(game: AdminGame): string {
  const { homeLine } = game.feed;
  return `Feed: ${homeLine === null ? 'no line' : describeSpread(game, buildSpread(homeLine))}`;
}

/** Whether saving `draft` would change anything in the pool. */
export function isSpreadChanged(game: AdminGame, draft: SpreadDraft): boolean {
  if (draft.isReset) return game.isLineOverridden;
  return !game.hasLine || getHomeLine(draft) !== game.homeLine;
}
