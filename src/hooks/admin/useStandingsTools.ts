import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';

export type CsvExport = { title: string; kind: 'standings' | 'picks'; week?: number };

export function useRecalculateStandings(poolId: string) {
  const api = useApi();
  return useApiMutation({
    poolId,
    successMessage: 'Standings recalculated',
    mutationFn: () => api.post('/pools/{poolId}/standings/recalculate', { path: { poolId } }),
  });
}

/** Downloads a CSV file and opens the share sheet with it. */
export function useShareExport(pool: Pool) {
  const api = useApi();
  const toast = useToast();
  const { sharing } = useServices();
  const path = { poolId: pool.id };

  return useMutation({
    mutationFn: async ({ title, kind, week }: CsvExport) => {
      const text = await (kind === 'standings'
        ? api.downloadText('/pools/{poolId}/exports/standings', { path })
        : api.downloadText('/pools/{poolId}/exports/picks', { path, query: { week } }));
      await sharing.shareFile({
        name: `${pool.name} - ${title}.csv`,
        // Decoding may drop the byte order mark, without which Excel misreads UTF-8.
        contents: text.replace(/^\uFEFF?/, '\uFEFF'),
        mimeType: 'text/csv',
      });
    },
    onError: (error) => toast.showError(getErrorMessage(error)),
  });
}
