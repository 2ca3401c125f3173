import type { Pool } from '@/services/api/models';
import type { PickSet, Roster, SavedPick } from '@/utils/picks/types';

import { buildPage, type installPoolRoutes } from './pools';
import { buildPick } from '../../fixtures/picks';
import { createErrorResponse, type FakeServerCore } from '../core';

const ROUTE = '/entries/{entryId}/weeks/{week}/picks';

function getPickLimit({ format, tdPicksPerWeek }: Pool, gameCount: number): number {
  if (format === 'pickem' || format === 'confidence') return gameCount;
  if (format === 'high5') return Math.min(5, gameCount);
  return format === 'tdcalls' ? tdPicksPerWeek : 1;
}

function subtractPicks(picks: SavedPick[], others: SavedPick[]): SavedPick[] {
  const serializePick = (pick: SavedPick) =>
    [pick.gameId, pick.team, pick.confidence, pick.margin, pick.playerName].join();
  return picks.filter((pick) => !others.map(serializePick).includes(serializePick(pick)));
}

/** Stores pick sets and checks revisions and locks. It neither validates a format nor scores. */
export function installPickRoutes(
  server: FakeServerCore,
  pools: ReturnType<typeof installPoolRoutes>,
) {
  const pickSets = new Map<string, PickSet>();
  const rosters: Roster[] = [];

  function findPool(entryId: string): Pool {
    const pool =
      pools.listPools().find(({ myEntries }) => myEntries.some(({ id }) => id === entryId)) ??
      pools.listPools().find(({ isCommissioner }) => isCommissioner);
    if (!pool) throw createErrorResponse(404, 'entry_not_found', 'Entry not found');
    return pool;
  }

  /** Change the returned pick set to change the next response. */
  function getPickSet(entryId = 'entry-1', week = 1): PickSet {
    const pool = findPool(entryId);
    const games = pools.listGames(pool.id, week);
    const pickSet = pickSets.get(`${entryId}/${week}`) ?? {
      entryId,
      week,
      picks: [],
      revision: 0,
      savedAt: null,
      pickLimit: getPickLimit(pool, games.length),
      duePickCount: 0,
      usedTeams: [],
      totalPointsPrediction: null,
      predictionGameId: pool.hasWeeklyTiebreak ? games.at(-1)!.id : null,
    };
    pickSets.set(`${entryId}/${week}`, pickSet);
    return pickSet;
  }

  /** Saves without any check, as an earlier request or another device did. */
  function setPicks(picks: SavedPick[], entryId = 'entry-1', week = 1): PickSet {
    const pickSet = getPickSet(entryId, week);
    const savedAt = server.getNow().toISOString();
    return Object.assign(pickSet, { picks, savedAt, revision: pickSet.revision + 1 });
  }

  function putPickSet({ path, body }) {
    const saved = getPickSet(path.entryId, Number(path.week));
    const picks = body.picks.map(buildPick);
    const added = subtractPicks(picks, saved.picks);
    const removed = subtractPicks(saved.picks, picks);
    const { totalPointsPrediction = saved.totalPointsPrediction } = body;
    const changedGameIds: unknown[] = [...added, ...removed].map((pick) => pick.gameId);
    if (totalPointsPrediction !== saved.totalPointsPrediction)
      changedGameIds.push(saved.predictionGameId);
    if (changedGameIds.length === 0) return saved;
    if (body.revision !== undefined && body.revision !== saved.revision) {
      const message = 'These picks were changed on another device';
      return createErrorResponse(409, 'revision_conflict', message);
    }
    const gameIds = pools
      .listGames(findPool(saved.entryId).id, saved.week)
      .filter(({ id, isLocked }) => isLocked && changedGameIds.includes(id))
      .map(({ id }) => id);
    if (gameIds.length > 0) {
      return createErrorResponse(409, 'picks_locked', 'Picks are locked', { gameIds });
    }
    saved.totalPointsPrediction = totalPointsPrediction;
    return setPicks([...subtractPicks(saved.picks, removed), ...added], saved.entryId, saved.week);
  }

  server.on('get', ROUTE, ({ path }) => getPickSet(path.entryId, Number(path.week)));
  server.on('put', ROUTE, putPickSet);
  server.on('get', '/pools/{poolId}/rosters', () => buildPage(rosters));

  return { getPickSet, setPicks, putPickSet, rosters };
}
