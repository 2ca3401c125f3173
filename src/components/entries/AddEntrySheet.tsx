import { useAddEntry } from '@/hooks/entries/useAddEntry';
import { MAX_ENTRY_NAME_LENGTH } from '@/schemas/entries';
import type { Pool } from '@/services/api/models';
import { useSessionStore } from '@/store/sessionStore';
import { pluralize } from '@/utils/formatText';

import { EntryNameSheet } from './EntryNameSheet';

type AddEntrySheetProps = { pool: Pool; onAdded?: (entryId: string) => void; onClose: () => void };

/** "Dana", then "Dana 2". */
function suggestEntryName(displayName: string, entryNumber: number): string {
  const suffix = entryNumber > 1 ? ` ${entryNumber}` : '';
  const characters = Array.from(displayName).slice(0, MAX_ENTRY_NAME_LENGTH - suffix.length);
  return characters.join('') + suffix;
}

export function AddEntrySheet({ pool, onAdded, onClose }: AddEntrySheetProps) {
  const displayName = useSessionStore((session) => session.user?.displayName ?? '');
  const addEntry = useAddEntry(pool.id);

  async function submitEntry(name: string) {
    const entry = await addEntry.mutateAsync(name);
    onAdded?.(entry.id);
  }

  return (
    <EntryNameSheet
      title="Add an entry"
      subtitle={`This pool allows ${pluralize(pool.maxEntries, 'entry', 'entries')} per member.`}
      submitLabel="Create entry"
      initialName={suggestEntryName(displayName, pool.myEntries.length + 1)}
      onSubmit={submitEntry}
      onClose={onClose}
    />
  );
}
