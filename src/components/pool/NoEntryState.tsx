import { EmptyState } from '@/components/ui/EmptyState';
import type { Pool } from '@/services/api/models';

export function NoEntryState({ pool }: { pool: Pool }) {
  return (
    <EmptyState
      icon="ticket-outline"
      title="You don’t have an entry"
      message={pool.areEntriesOpen ? 'Add one to make picks.' : 'New entries are closed.'}
    />
  );
}
