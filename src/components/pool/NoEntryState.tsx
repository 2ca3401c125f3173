import { useState } from 'react';

import { AddEntrySheet } from '@/components/entries/AddEntrySheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Pool } from '@/services/api/models';

export function NoEntryState({ pool }: { pool: Pool }) {
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <EmptyState
        icon="ticket-outline"
        title={pool.isCommissioner ? 'You’re running this one' : 'You don’t have an entry'}
        message={
          pool.areEntriesOpen
            ? 'Add an entry if you’d like to make picks too.'
            : 'New entries are closed, but you can follow the Standings and the Field.'
        }
      >
        {pool.areEntriesOpen && (
          <Button label="Add entry" icon="add" onPress={() => setIsAdding(true)} />
        )}
      </EmptyState>
      {isAdding && <AddEntrySheet pool={pool} onClose={() => setIsAdding(false)} />}
    </>
  );
}
