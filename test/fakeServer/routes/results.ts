import type { AdminGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { createErrorResponse, type FakeServerCore } from '../core';
import { slicePage } from '../paging';

/** Every pool shares one list of games and one of adjustments. */
export function installResultRoutes(server: FakeServerCore) {
  const games: AdminGame[] = [];
  const adjustments: Schema<'AdjustmentPublic'>[] = [];
  const getGame = (gameId?: string) => games.find(({ id }) => id === gameId)!;

  server.on('get', '/pools/{poolId}/admin/games', ({ query }) =>
    slicePage(
      games.filter(({ week }) => week === query.week),
      query,
    ),
  );
  server.on('patch', '/pools/{poolId}/spreads', ({ body }) => {
    const homeLines = Object.entries<number | null>(body.homeLines);
    const gameIds = Object.keys(body.homeLines).filter((gameId) => getGame(gameId).isLocked);
    if (gameIds.length > 0) {
      return createErrorResponse(409, 'spread_locked', 'The spread locked', { gameIds });
    }
    for (const [gameId, homeLine] of homeLines) {
      const game = getGame(gameId);
      game.homeLine = homeLine ?? game.feed.homeLine ?? 0;
      game.isLineOverridden = homeLine !== null;
    }
  });
  server.on('put', '/pools/{poolId}/results/{gameId}', ({ path, body }) =>
    Object.assign(getGame(path.gameId), body, { isResultOverridden: true }),
  );
  server.on('delete', '/pools/{poolId}/results/{gameId}', ({ path }) => {
    const game = getGame(path.gameId);
    return Object.assign(game, game.feed, { isResultOverridden: false });
  });
  server.on('put', '/pools/{poolId}/shared-results/{gameId}', ({ path }) => ({
    changedPools: [{ id: path.poolId }, ...getGame(path.gameId).otherPools],
  }));

  server.on('get', '/pools/{poolId}/adjustments', ({ query }) => slicePage(adjustments, query));
  server.on('post', '/entries/{entryId}/adjustments', ({ path, body }) => {
    const id = `adjustment-${adjustments.length + 1}`;
    const createdAt = server.getNow().toISOString();
    adjustments.push({ id, entryId: path.entryId, entryName: 'Wen', createdAt, ...body });
    return adjustments.at(-1);
  });
  server.on('delete', '/entries/{entryId}/adjustments/{adjustmentId}', ({ path }) => {
    adjustments.splice(
      adjustments.findIndex(({ id }) => id === path.adjustmentId),
      1,
    );
  });

  return { games, adjustments };
}
