import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRenameEntry } from '@/hooks/entries/useRenameEntry';
import type { MyEntry, Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';

import { AddEntrySheet } from './AddEntrySheet';
import { EntryNameSheet } from './EntryNameSheet';

function findAddEntryRefusal(pool: Pool): string | undefined {
  if (pool.myEntries.length >= pool.maxEntries) {
    return `This pool allows ${pluralize(pool.maxEntries, 'entry', 'entries')} per member`;
  }
  return pool.areEntriesOpen ? undefined : 'This pool takes no new entries';
}

export function MyEntriesSection({ pool }: { pool: Pool }) {
  const router = useRouter();
  const renameEntry = useRenameEntry(pool.id);
  const [isAdding, setIsAdding] = useState(false);
  const [renamedEntry, setRenamedEntry] = useState<MyEntry | null>(null);
  const refusal = findAddEntryRefusal(pool);

  return (
    <View>
      <SectionHeading
        title="Your entries"
        detail={`${pool.myEntries.length} of ${pool.maxEntries}`}
      />
      {pool.myEntries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<Avatar name={entry.name} />}
          title={entry.name}
          subtitle="Rename"
          trailing={<Icon name="pencil" size={18} color="textSecondary" />}
          onPress={() => setRenamedEntry(entry)}
        />
      ))}
      {refusal ? (
        <ListRow icon="lock-closed-outline" title="Add entry" subtitle={refusal} />
      ) : (
        <ListRow icon="add-circle-outline" title="Add entry" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <AddEntrySheet
          pool={pool}
          onAdded={(entryId) => router.setParams({ tab: 'picks', entryId })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {renamedEntry && (
        <EntryNameSheet
          title="Rename entry"
          subtitle="Everyone in the pool sees this name."
          submitLabel="Save"
          initialName={renamedEntry.name}
          onSubmit={(name) => renameEntry.mutateAsync({ entryId: renamedEntry.id, name })}
          onClose={() => setRenamedEntry(null)}
        />
      )}
    </View>
  );
}
