import type { Pool, PoolGame } from '@/services/api/models';

import { buildPool } from '../../fixtures/pools';
import { createErrorResponse, type FakeServerCore } from '../core';

export function installPoolRoutes(server: FakeServerCore) {
  const poolsById = new Map<string, Pool>();
  const gamesByPoolId = new Map<string, PoolGame[]>();

  /** Every user is a member. Change the returned pool, or a game, to change the next response. */
  function addPool(fields: Partial<Pool> = {}, games: PoolGame[] = []): Pool {
    const pool = buildPool({ id: `pool-${poolsById.size + 1}`, ...fields });
    poolsById.set(pool.id, pool);
    gamesByPoolId.set(pool.id, games);
    return pool;
  }

  function getPool(poolId: string): Pool {
    const pool = poolsById.get(poolId);
    if (!pool) throw createErrorResponse(404, 'pool_not_found', 'Pool not found');
    return pool;
  }

  function removePool(poolId: string) {
    poolsById.delete(poolId);
  }

  /** A game is locked once the server's clock reaches its `lockTime`. */
  function listGames(poolId: string, week?: number): PoolGame[] {
    return gamesByPoolId
      .get(getPool(poolId).id)!
      .filter((game) => week === undefined || game.week === week)
      .map((game) => ({
        ...game,
        isLocked: game.isLocked || new Date(game.lockTime) <= server.getNow(),
      }));
  }

  server.on('get', '/pools', () => buildPage([...poolsById.values()]));
  server.on('get', '/pools/{poolId}', ({ path }) => getPool(path.poolId!));
  server.on('get', '/pools/{poolId}/games', ({ path, query }) =>
    buildPage(listGames(path.poolId!, query.week as number | undefined)),
  );

  return { addPool, getPool, removePool, listGames, listPools: () => [...poolsById.values()] };
}

export function buildPage<Item>(items: Item[]) {
  return { items, totalCount: items.length };
}
