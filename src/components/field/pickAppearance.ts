import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';
import { formatKickoff } from '@/utils/formatTime';
import { getVoidLabel } from '@/utils/picks/games';

type Mark = { label: string; icon: IconName };

export const OUTCOMES: Record<Schema<'Outcome'>, Mark & { color: ColorName; fill: ColorName }> = {
  win: { label: 'Right', icon: 'checkmark', color: 'success', fill: 'successSurface' },
  loss: { label: 'Wrong', icon: 'close', color: 'error', fill: 'errorSurface' },
  tie: { label: 'Tie', icon: 'reorder-two', color: 'warning', fill: 'warningSurface' },
};

/** A pick that the member made has no mark. */
export const SOURCES: Partial<Record<Schema<'PickSource'>, Mark>> = {
  automatic: { label: 'Automatic', icon: 'flash' },
  commissioner: { label: 'By the commissioner', icon: 'person' },
};

export function hasScore({ status }: PoolGame): boolean {
  return status === 'live' || status === 'final';
}

/** "KC 7, BUF 10 · Live", or "KC @ BUF · Today 4:25 PM" */
export function describeGameState(game: PoolGame): string {
  const { awayTeam, homeTeam, awayScore, homeScore, status } = game;
  if (!hasScore(game)) {
    const state = getVoidLabel(game) ?? formatKickoff(game.kickoff, getServerNow());
    return `${awayTeam} @ ${homeTeam} · ${state}`;
  }
  const score = `${awayTeam} ${awayScore ?? 0}, ${homeTeam} ${homeScore ?? 0}`;
  return `${score} · ${status === 'live' ? 'Live' : 'Final'}`;
}
