import { matchQuery, queryOptions, type QueryClient } from '@tanstack/react-query';

import type { PickSet, PickSetId } from '@/utils/picks/types';

import type { Api } from '../api/types';
import { invalidatePool, queryKeys } from '../query/queryKeys';

export const PICK_SET_ROUTE = '/entries/{entryId}/weeks/{week}/picks';

export function getPickSetQueryKey({ poolId, entryId, week }: PickSetId) {
  return queryKeys.pool(poolId, 'picks', { entryId, week });
}

export function getCachedPickSet(queryClient: QueryClient, id: PickSetId): PickSet | undefined {
  return queryClient.getQueryData<PickSet>(getPickSetQueryKey(id));
}

/** `setQueryData` alone would create a query without `meta`, which is not persisted. */
export function setCachedPickSet(queryClient: QueryClient, id: PickSetId, pickSet: PickSet): void {
  const queryKey = getPickSetQueryKey(id);
  queryClient.setQueryDefaults(queryKey, { meta: { isPersisted: true } });
  queryClient.setQueryData(queryKey, pickSet);
}

/** Returns the response to `sendRequest`, unless a later revision was cached while it was slow. */
async function requestLatestPickSet(
  queryClient: QueryClient,
  id: PickSetId,
  sendRequest: () => Promise<PickSet>,
): Promise<PickSet> {
  const cachedBefore = getCachedPickSet(queryClient, id);
  const received = await sendRequest();
  const cached = getCachedPickSet(queryClient, id);
  const isOvertaken = cached && cached !== cachedBefore && cached.revision > received.revision;
  return isOvertaken ? cached : received;
}

/** Caches and returns the result of `requestLatestPickSet`. */
export async function cachePickSetResponse(
  queryClient: QueryClient,
  id: PickSetId,
  sendRequest: () => Promise<PickSet>,
): Promise<PickSet> {
  const pickSet = await requestLatestPickSet(queryClient, id, sendRequest);
  setCachedPickSet(queryClient, id, pickSet);
  return pickSet;
}

/** A save changes the picks due, the Field and the other weeks' used teams. */
export function invalidateDependentQueries(queryClient: QueryClient, id: PickSetId): Promise<void> {
  const unaffectedKeys = [
    getPickSetQueryKey(id),
    queryKeys.pool(id.poolId, 'games'),
    queryKeys.pool(id.poolId, 'rosters'),
  ];
  return invalidatePool(
    queryClient,
    id.poolId,
    (query) => !unaffectedKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  );
}

export function buildPickSetQuery(api: Api, id: PickSetId) {
  const path = { entryId: id.entryId, week: id.week };
  return queryOptions({
    queryKey: getPickSetQueryKey(id),
    queryFn: ({ client, signal }) =>
      requestLatestPickSet(client, id, () => api.get(PICK_SET_ROUTE, { path, signal })),
    meta: { isPersisted: true },
  });
}
