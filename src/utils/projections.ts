import { supportsRule } from '@/schemas/poolRules';
import type { Pool, PoolGame } from '@/services/api/models';

import { getVoidLabel } from './picks/games';

export function canProjectStandings({ hasProjections, format }: Pool): boolean {
  return hasProjections && supportsRule(format, 'hasProjections');
}

/** Whether a scenario can choose the winner of `game`: it is locked and unfinished. */
export function isScenarioGame(game: PoolGame): boolean {
  return game.isLocked && game.status !== 'final' && getVoidLabel(game) === undefined;
}

/** What a scenario assumes, beyond the winners that the member chose. */
export function describeScenarioRules({ format }: Pool): string {
  const marginRule = ' A team you tap wins by its current lead, or by 1 if it isn’t ahead.';
  return `Games you skip don’t count.${format === 'margin' ? marginRule : ''}`;
}

/** What an unofficial table leaves out. */
export function listProjectionLimits({ format }: Pool, hasHiddenPicks: boolean): string[] {
  return [
    hasHiddenPicks && 'Other entries’ picks are hidden from you, so only yours are counted.',
    format === 'survivor' && 'Nobody is eliminated until their game is final.',
  ].filter((limit) => limit !== false);
}
