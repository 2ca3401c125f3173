import { useQueryClient } from '@tanstack/react-query';

import { usePickEditor } from '@/contexts/PickEditorContext';
import { invalidatePool } from '@/services/query/queryKeys';

export function usePickRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { target } = usePickEditor();
  return () => invalidatePool(queryClient, target.poolId);
}
