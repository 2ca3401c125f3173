import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError, getErrorMessage, isTransientError } from '@/services/api/errors';

import { ErrorState } from './ui/ErrorState';
import { OfflineLabel } from './ui/OfflineLabel';

type QueryViewProps<Data> = {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isFetching' | 'isPaused'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** True under a QueryView that shows the offline label, so that nested ones do not repeat it. */
export const HasOfflineLabelContext = createContext(false);

/** Whether a query's cached data needs the offline label, given its last `error`. */
export function useIsOutOfDate(error: unknown): boolean {
  return !useIsOnline() || isTransientError(error);
}

/** Renders a query's loading, error and offline states, or `children` with its data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOutOfDate = useIsOutOfDate(query.error);
  const hasOuterLabel = use(HasOfflineLabelContext);
  const { data, error, dataUpdatedAt, isFetching, isPaused, refetch } = query;
  // A refusal, such as a 404 after removal from a pool, also withdraws the cached data.
  const isRefused = error instanceof ApiError && [403, 404].includes(error.status);

  if (data !== undefined && !isRefused) {
    return (
      <HasOfflineLabelContext value={hasOuterLabel || isOutOfDate}>
        {isOutOfDate && !hasOuterLabel && <OfflineLabel updatedAt={dataUpdatedAt} />}
        {children(data)}
      </HasOfflineLabelContext>
    );
  }
  if (isPaused) {
    return (
      <ErrorState
        title="You’re offline"
        message="This will load as soon as you reconnect."
        onRetry={refetch}
      />
    );
  }
  if (error) {
    return (
      <ErrorState message={getErrorMessage(error)} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  return skeleton;
}
