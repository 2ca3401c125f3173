import { useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { ResultBody } from '@/schemas/result';
import type { AdminGame } from '@/services/api/models';
import { invalidatePool } from '@/services/query/queryKeys';
import { pluralize } from '@/utils/formatText';
import { formatMatchup } from '@/utils/picks/games';

/** Without `body` the override is cleared. `isShared` includes the commissioner's other pools. */
type ResultChange = { body?: ResultBody; isShared: boolean };

export function useSaveResult(poolId: string, game: AdminGame) {
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const path = { poolId, gameId: game.id };

  /** Returns how many pools changed, or null for a change to this pool alone. */
  async function sendChange({ body, isShared }: ResultChange): Promise<number | null> {
    if (isShared) {
      const route = '/pools/{poolId}/shared-results/{gameId}';
      const report = await (body ? api.put(route, { path, body }) : api.delete(route, { path }));
      for (const { id } of game.otherPools) void invalidatePool(queryClient, id);
      return report.changedPools.length;
    }
    const route = '/pools/{poolId}/results/{gameId}';
    await (body ? api.put(route, { path, body }) : api.delete(route, { path }));
    return null;
  }

  return useApiMutation({
    poolId,
    isErrorShownInline: true,
    mutationFn: sendChange,
    onSuccess: (poolCount, { body }) => {
      const outcome = `${formatMatchup(game)} ${body ? 'saved' : 'cleared'}`;
      toast.showSuccess(poolCount ? `${outcome} in ${pluralize(poolCount, 'pool')}` : outcome);
    },
  });
}
