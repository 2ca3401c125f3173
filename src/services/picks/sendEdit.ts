import type { QueryClient } from '@tanstack/react-query';

import { findEdit, settleEdit, usePendingPicksStore } from '@/store/pendingPicks';
import { listOverwrittenPicks, listRejections, resolveConflict } from '@/utils/picks/conflicts';
import { listOverwrittenSelections, mergeEdit } from '@/utils/picks/mergeEdit';
import { trimEdit } from '@/utils/picks/pendingEdits';
import {
  listPredictionRejections,
  resolvePrediction,
  trimPrediction,
} from '@/utils/picks/predictions';
import { buildSelection } from '@/utils/picks/selections';
import type { PendingEdit, PickSet, PickSetId, Rejection } from '@/utils/picks/types';

import {
  cachePickSetResponse,
  getCachedPickSet,
  invalidateDependentQueries,
  PICK_SET_ROUTE,
} from './pickSetQuery';
import { canRebaseEdit, isRefusal, listRefusedGameIds } from './refusalErrors';
import type { ApiError } from '../api/errors';
import { MAX_PAGE_SIZE, type PoolGame } from '../api/models';
import type { Api } from '../api/types';
import { invalidatePool } from '../query/queryKeys';

export type SyncContext = {
  api: Api;
  queryClient: QueryClient;
  /** Aborted when the session ends, after which no response may reach the store. */
  signal: AbortSignal;
  onRejection: (rejections: Rejection[]) => void;
};

/** The stored edit includes the taps that were made during the request. */
function getStoredEdit({ signal }: SyncContext, id: PickSetId): PendingEdit | undefined {
  return signal.aborted ? undefined : findEdit(usePendingPicksStore.getState().edits, id);
}

function fetchPickSet({ api, queryClient }: SyncContext, id: PickSetId): Promise<PickSet> {
  const path = { entryId: id.entryId, week: id.week };
  return cachePickSetResponse(queryClient, id, () => api.get(PICK_SET_ROUTE, { path }));
}

async function fetchGames({ api }: SyncContext, { poolId, week }: PickSetId): Promise<PoolGame[]> {
  const query = { week, limit: MAX_PAGE_SIZE };
  return (await api.get('/pools/{poolId}/games', { path: { poolId }, query })).items;
}

async function saveEdit(context: SyncContext, edit: PendingEdit): Promise<void> {
  const { api, queryClient } = context;
  const { target } = edit;
  const saved = getCachedPickSet(queryClient, target) ?? (await fetchPickSet(context, target));
  const picks = mergeEdit(saved, edit);
  const overwrittenSelections = listOverwrittenSelections(saved, edit);
  const games = overwrittenSelections.length > 0 ? await fetchGames(context, target) : [];
  const totalPointsPrediction = edit.prediction?.totalPoints;
  await cachePickSetResponse(queryClient, target, () =>
    api.put(PICK_SET_ROUTE, {
      path: { entryId: target.entryId, week: target.week },
      body: { picks, revision: saved.revision, totalPointsPrediction },
    }),
  );

  const storedEdit = getStoredEdit(context, target);
  if (!storedEdit) return;
  const selections = mergeEdit({ picks, pickLimit: saved.pickLimit }, storedEdit);
  const unsentEdit = trimPrediction({ ...storedEdit, selections }, totalPointsPrediction);
  const overwritten = listOverwrittenPicks(target, overwrittenSelections, games);
  settleEdit(target, trimEdit(unsentEdit, picks), overwritten);
  if (overwritten.length > 0) context.onRejection(overwritten);
  void invalidateDependentQueries(queryClient, target);
}

async function rebaseEdit(context: SyncContext, id: PickSetId, error: ApiError): Promise<void> {
  const [saved, games] = await Promise.all([fetchPickSet(context, id), fetchGames(context, id)]);
  const storedEdit = getStoredEdit(context, id);
  if (!storedEdit) return;
  const conflict = {
    saved,
    games,
    refusedGameIds: listRefusedGameIds(error),
    message: error.message,
  };
  const predictionResolution = resolvePrediction(storedEdit, conflict);
  const resolution = resolveConflict(predictionResolution.edit, conflict);
  const rejections = [...resolution.rejections, ...predictionResolution.rejections];
  settleEdit(id, resolution.edit, rejections);
  reportRejections(context, id, rejections);
}

function rejectEdit(context: SyncContext, edit: PendingEdit, error: ApiError): void {
  const { target, selections } = edit;
  // A tap during the request may have corrected the cause, so the newer edit gets its own attempt.
  if (getStoredEdit(context, target)?.selections !== selections) return;
  const kept = getCachedPickSet(context.queryClient, target)?.picks.map(buildSelection) ?? [];
  const rejections = [
    ...listRejections(edit, { intended: selections, kept }, () => error.message),
    ...listPredictionRejections(edit, error.message),
  ];
  settleEdit(target, undefined, rejections);
  reportRejections(context, target, rejections);
}

function reportRejections(context: SyncContext, id: PickSetId, rejections: Rejection[]): void {
  if (rejections.length === 0) return;
  context.onRejection(rejections);
  void invalidatePool(context.queryClient, id.poolId);
}

/** Sends `edit` once and updates the store. Throws, with the edit still pending, to be retried. */
export async function sendEdit(
  context: SyncContext,
  edit: PendingEdit,
): Promise<'settled' | 'conflict'> {
  try {
    await saveEdit(context, edit);
    return 'settled';
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (canRebaseEdit(edit, error)) {
      await rebaseEdit(context, edit.target, error);
      return 'conflict';
    }
    rejectEdit(context, edit, error);
    return 'settled';
  }
}
