import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getNextOffset, PAGE_SIZE } from '@/services/query/pagination';
import { queryKeys } from '@/services/query/queryKeys';
import { describeOutcome, findUndoAction, type MemberAction } from '@/utils/admin/memberActions';

export type MemberFilter = { search: string; isRemoved: boolean };

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 60;

/** `searchText` is what the field shows; `search` is its debounced value for `useMembers`. */
export function useMemberSearch() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  return { searchText, setSearchText, search };
}

export function useMembers(poolId: string, filter: MemberFilter) {
  const api = useApi();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: queryKeys.pool(poolId, 'members', filter),
    queryFn: ({ pageParam, signal }) =>
      api.get('/pools/{poolId}/members', {
        path: { poolId },
        query: { ...filter, limit: PAGE_SIZE, offset: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    // Offline, the previous rows would pass for the results of the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { isPersisted: filter.search === '' },
  });
}

export function useMemberAction(poolId: string) {
  const api = useApi();
  const toast = useToast();

  function sendAction({ kind, id }: MemberAction) {
    const member = { path: { poolId, userId: id } };
    const entry = { path: { entryId: id } };
    switch (kind) {
      case 'removeMember':
        return api.delete('/pools/{poolId}/members/{userId}', member);
      case 'restoreMember':
        return api.post('/pools/{poolId}/members/{userId}/restore', member);
      case 'makeCommissioner':
        return api.put('/pools/{poolId}/commissioner', { path: { poolId }, body: { userId: id } });
      case 'removeEntry':
        return api.delete('/entries/{entryId}', entry);
      case 'restoreEntry':
        return api.post('/pools/{poolId}/entries/{entryId}/restore', {
          path: { poolId, entryId: id },
        });
      case 'markEliminated':
        return api.post('/entries/{entryId}/mark-eliminated', entry);
      case 'markActive':
        return api.post('/entries/{entryId}/mark-active', entry);
    }
  }

  return useApiMutation({
    poolId,
    isErrorShownInline: true,
    mutationFn: sendAction,
    onSuccess: (_, action) => {
      if (action.kind === 'makeCommissioner') router.dismissTo(`/pools/${poolId}`);
      // A removal is reported by the bar that offers to undo it.
      if (!findUndoAction(action)) toast.showSuccess(describeOutcome(action));
    },
  });
}
