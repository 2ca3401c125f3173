import { router } from 'expo-router';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Pool } from '@/services/api/models';
import type { MemberAction, MemberActionKind } from '@/utils/admin/memberActions';
import { describeEntryState, type MemberEntry } from '@/utils/admin/memberText';

import { getProxyActionLabel, openEntryPicks } from '../proxy/proxyNavigation';

type EntrySheetProps = {
  pool: Pool;
  entry: MemberEntry;
  onAssign: () => void;
  onRename: () => void;
  onSelectAction: (action: MemberAction) => void;
  onClose: () => void;
};

export function EntrySheet(props: EntrySheetProps) {
  const { pool, entry, onAssign, onRename, onSelectAction, onClose } = props;
  const sheetProps = {
    isOpen: true,
    title: entry.name,
    subtitle: `${entry.isManaged ? 'Managed entry' : 'Entry'} · ${describeEntryState(entry)}`,
    onClose,
  };

  function selectAction(kind: MemberActionKind) {
    onSelectAction({ kind, id: entry.id, name: entry.name });
  }

  function openPicks() {
    onClose();
    openEntryPicks(pool, entry.id);
  }

  function openHistory() {
    onClose();
    router.push({
      pathname: '/pools/[poolId]/history',
      params: { poolId: pool.id, entryId: entry.id, entryName: entry.name },
    });
  }

  if (entry.isRemoved) {
    return (
      <Sheet {...sheetProps}>
        <ListRow
          icon="arrow-undo-outline"
          title="Restore entry"
          onPress={() => selectAction('restoreEntry')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      <View>
        {pool.allowsProxyPicks && entry.eliminatedWeek === null && (
          <ListRow icon="create-outline" title={getProxyActionLabel(pool)} onPress={openPicks} />
        )}
        {entry.isManaged && (
          <ListRow icon="swap-horizontal-outline" title="Hand to a member" onPress={onAssign} />
        )}
        <ListRow icon="pencil-outline" title="Rename" onPress={onRename} />
        {pool.format !== 'box' && (
          <ListRow icon="receipt-outline" title="Pick history" onPress={openHistory} />
        )}
        {entry.eliminatedWeek === null ? (
          <ListRow
            icon="close-circle-outline"
            title="Mark eliminated"
            onPress={() => selectAction('markEliminated')}
          />
        ) : (
          <ListRow
            icon="checkmark-circle-outline"
            title="Mark active"
            onPress={() => selectAction('markActive')}
          />
        )}
        <ListRow
          icon="trash-outline"
          title="Remove entry"
          isDestructive
          onPress={() => selectAction('removeEntry')}
        />
      </View>
    </Sheet>
  );
}
