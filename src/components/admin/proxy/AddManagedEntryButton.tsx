import { useState } from 'react';

import { EntryNameSheet } from '@/components/entries/EntryNameSheet';
import { Button } from '@/components/ui/Button';
import { useAddManagedEntry } from '@/hooks/admin/useManagedEntries';

export function AddManagedEntryButton({ poolId }: { poolId: string }) {
  const addEntry = useAddManagedEntry(poolId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <Button
        label="Add someone without the app"
        icon="person-add-outline"
        variant="outlined"
        isCompact
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <EntryNameSheet
          title="Add a managed entry"
          subtitle="You play it for them, and can hand it over if they join later."
          submitLabel="Add entry"
          initialName=""
          onSubmit={addEntry.mutateAsync}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
