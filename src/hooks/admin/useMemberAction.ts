import { router } from 'expo-router';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { describeOutcome, findUndoAction, type MemberAction } from '@/utils/admin/memberActions';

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
