import type { LeagueSeason, Pool, PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { buildPage, type installPoolRoutes } from './pools';
import { buildEntry, buildPool, buildRules } from '../../fixtures/pools';
import { createErrorResponse, FakeResponse, type FakeServerCore } from '../core';

/** Leagues, creating and joining pools, and a member's own entries. */
export function installPoolSetupRoutes(
  server: FakeServerCore,
  pools: ReturnType<typeof installPoolRoutes>,
) {
  const leagues: LeagueSeason[] = [];
  const leagueGames: PoolGame[] = [];
  const unjoinedPools: Pool[] = [];

  function addLeague(league: LeagueSeason, games: PoolGame[] = []) {
    leagues.push(league);
    leagueGames.push(...games);
  }

  /** A pool that appears in My Pools only once its code is accepted. */
  function addUnjoinedPool(fields: Partial<Pool> = {}): Pool {
    const pool = buildPool({ id: `unjoined-${unjoinedPools.length + 1}`, ...fields });
    unjoinedPools.push(pool);
    return pool;
  }

  function getInvitedPool(code: string) {
    const inviteCode = code.toUpperCase().replace(/[\s-]/g, '');
    const joinedPools = pools.listPools();
    const pool = [...joinedPools, ...unjoinedPools].find((item) => item.inviteCode === inviteCode);
    if (!pool) throw createErrorResponse(404, 'code_not_found', 'Code not found');
    const isJoined = joinedPools.includes(pool);
    const refusal = isJoined || pool.isJoiningOpen ? null : "This pool isn't taking new members";
    return { pool, isJoined, refusal };
  }

  function createPool({ body: { shouldCreateEntry = true, ...fields }, user }) {
    const pool = pools.addPool({
      ...fields,
      status: 'setup',
      isCommissioner: true,
      commissionerId: user.id,
      commissionerName: user.displayName,
      memberCount: 1,
      myEntries: shouldCreateEntry ? [buildEntry({ name: user.displayName })] : [],
      ...(fields.leagueId === null && { weeks: [], currentWeek: null }),
    });
    return new FakeResponse(201, pool);
  }

  function previewInvite({ body }): Schema<'InvitePreviewPublic'> {
    const { pool, isJoined, refusal } = getInvitedPool(body.code);
    const joinedPoolId = isJoined ? pool.id : null;
    return { ...pool, summary: 'Pick every winner.', joinedPoolId, refusalMessage: refusal };
  }

  function acceptInvite({ body }) {
    const { pool, isJoined, refusal } = getInvitedPool(body.code);
    if (refusal) return createErrorResponse(409, 'joining_closed', refusal);
    return isJoined ? pool : pools.addPool(pool);
  }

  function addEntry({ path, body }) {
    const { myEntries, maxEntries } = pools.getPool(path.poolId);
    if (myEntries.length >= maxEntries) {
      const limit = maxEntries === 1 ? '1 entry' : `${maxEntries} entries`;
      return createErrorResponse(
        409,
        'max_entries_reached',
        `This pool allows ${limit} per member`,
      );
    }
    const entry = buildEntry({ id: `entry-${myEntries.length + 1}`, name: body.name });
    myEntries.push(entry);
    return new FakeResponse(201, entry);
  }

  function renameEntry({ path, body }) {
    const entries = pools.listPools().flatMap((pool) => pool.myEntries);
    return Object.assign(
      entries.find(({ id }) => id === path.entryId)!,
      body,
    );
  }

  server.on('get', '/leagues', () => buildPage(leagues));
  server.on('get', '/leagues/{leagueId}/{season}/games', ({ query }) =>
    buildPage(leagueGames.filter((game) => game.week === query.week)),
  );
  server.on('post', '/pools', createPool);
  server.on('post', '/invites/preview', previewInvite);
  server.on('post', '/invites/accept', acceptInvite);
  server.on('post', '/pools/{poolId}/entries', addEntry);
  server.on('patch', '/entries/{entryId}', renameEntry);
  server.on('post', '/pools/{poolId}/leave', ({ path }) => pools.removePool(path.poolId!));
  server.on('get', '/pools/{poolId}/rules', ({ path }) => buildRules(pools.getPool(path.poolId!)));

  return { addLeague, addUnjoinedPool };
}
