import type { PoolFormat } from '@/constants/formats';
import type { Pool, PoolGame } from '@/services/api/models';

import { rankGames } from './confidence';
import { isGameOpen } from './games';
import { buildSelection } from './selections';
import type { PickSetId, Selection } from './types';

export type FillTeamField = 'favoriteTeam' | 'homeTeam';

type FillOptions = {
  games: PoolGame[];
  format: PoolFormat;
  field: FillTeamField;
  /** Confidence: the game ids in the order into which they were dragged. */
  preferredOrder: string[];
};

export type CopyTarget = PickSetId & { entryName: string; poolName: string };

/** Whether `format` takes a pick on every game. */
export function canFillGames(format: PoolFormat): boolean {
  return format === 'pickem' || format === 'confidence';
}

export function listEmptyGames(games: PoolGame[], selections: Selection[]): PoolGame[] {
  return games.filter(
    (game) => isGameOpen(game) && !selections.some(({ gameId }) => gameId === game.id),
  );
}

/** Adds a pick on each open game that has none. In Confidence each takes its row's weight. */
export function fillEmptyGames(
  selections: Selection[],
  { games, format, field, preferredOrder }: FillOptions,
): Selection[] {
  const rankedGames = format === 'confidence' ? rankGames(games, selections, preferredOrder) : [];
  const additions = listEmptyGames(games, selections).map((game) => {
    const confidence = rankedGames.find((row) => row.game === game)?.weight;
    return buildSelection({ gameId: game.id, team: game[field], confidence });
  });
  return [...selections, ...additions];
}

function hasSameSchedule(first: Pool, second: Pool): boolean {
  if (first.leagueId === null) return first.id === second.id;
  return first.leagueId === second.leagueId && first.season === second.season;
}

/** The user's other entries that can take a copy of pick set `source`, which is in `sourcePool`. */
export function listCopyTargets(pools: Pool[], sourcePool: Pool, source: PickSetId): CopyTarget[] {
  const { week } = source;
  return pools
    .filter((pool) => pool.hasQuickPicks && pool.format === sourcePool.format)
    .filter((pool) => hasSameSchedule(pool, sourcePool))
    .filter((pool) => pool.weeks.some((option) => option.week === week))
    .flatMap(({ id: poolId, name: poolName, myEntries }) =>
      myEntries
        .filter(({ id, eliminated }) => id !== source.entryId && !eliminated)
        .map(({ id, name }) => ({ poolId, poolName, entryId: id, entryName: name, week })),
    );
}
