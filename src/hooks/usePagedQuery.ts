import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { getNextOffset, PAGE_SIZE, type Page } from '@/services/query/pagination';

type PagedQueryOptions<Result> = Pick<
  UseInfiniteQueryOptions<Result, Error, InfiniteData<Result>, QueryKey, number>,
  'queryKey' | 'meta' | 'placeholderData' | 'enabled'
> & {
  fetchPage: (range: { limit: number; offset: number }, signal: AbortSignal) => Promise<Result>;
};

/** An infinite query over a route that takes `limit` and `offset`. */
export function usePagedQuery<Result extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<Result>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ limit: PAGE_SIZE, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
  });
}
