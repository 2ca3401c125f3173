import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

import { useToast } from '@/components/ui/Toast';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import { invalidatePool, queryKeys } from '@/services/query/queryKeys';

export type MutationFeedback = {
  successMessage?: string;
  /** Set when the caller shows the error itself, such as under a field, instead of a toast. */
  isErrorShownInline?: boolean;
};

type ApiMutationOptions<Data, Variables> = UseMutationOptions<Data, Error, Variables> &
  MutationFeedback & {
    /** The pool that the mutation changes. Without it, only My Pools is refetched. */
    poolId?: string;
  };

/** `useMutation` that toasts its outcome, and stays pending until the screen shows the change. */
export function useApiMutation<Data, Variables = void>({
  poolId,
  successMessage,
  isErrorShownInline = false,
  ...options
}: ApiMutationOptions<Data, Variables>) {
  const queryClient = useQueryClient();
  const toast = useToast();

  function refetchChangedData(): Promise<void> {
    if (poolId) return invalidatePool(queryClient, poolId);
    return queryClient.invalidateQueries({ queryKey: queryKeys.pools });
  }

  return useMutation({
    ...options,
    onSuccess: async (...parameters) => {
      await options.onSuccess?.(...parameters);
      await refetchChangedData();
      if (successMessage) toast.showSuccess(successMessage);
    },
    onError: (error, ...parameters) => {
      if (!isErrorShownInline) toast.showError(getErrorMessage(error));
      // A conflict means that the screen was out of date.
      if (error instanceof ApiError && error.status === 409) void refetchChangedData();
      return options.onError?.(error, ...parameters);
    },
  });
}
