import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickEditorContext } from '@/contexts/PickEditorContext';
import { useAutoPickRefetch } from '@/hooks/picks/useAutoPickRefetch';
import { useCreatePickEditor } from '@/hooks/picks/useCreatePickEditor';
import { useLockedGames } from '@/hooks/picks/useLockedGames';
import type { Pool, PoolGame } from '@/services/api/models';

import { pickFormats } from './pickFormats';
import { PickShortcuts } from './PickShortcuts';
import { PickStatusBar } from './PickStatusBar';
import type { PickingEntry } from './types';

type PickSetEditorProps = {
  pool: Pool;
  entry: PickingEntry;
  week: number;
  games: PoolGame[];
  pickLimit: number;
};

export const PickSetEditor = memo(function PickSetEditor(props: PickSetEditorProps) {
  const { pool, entry, week, games, pickLimit } = props;
  const { id: poolId, name: poolName, format } = pool;
  const isOwnEntry = pool.myEntries.some(({ id }) => id === entry.id);
  const entryName = isOwnEntry && pool.myEntries.length === 1 ? undefined : entry.name;
  const target = useMemo(
    () => ({ poolId, poolName, format, entryId: entry.id, entryName, week }),
    [poolId, poolName, format, entry.id, entryName, week],
  );
  const editor = useCreatePickEditor({
    target,
    games: useLockedGames(poolId, games),
    pickLimit,
    usesSpread: pool.usesSpread,
    isEliminated: entry.eliminated,
    proxyEntryName: isOwnEntry ? undefined : entry.name,
  });
  useAutoPickRefetch(target, editor.games, pool.autoPickWeekLimit > 0);
  const pickFormat = pickFormats[format];
  if (!pickFormat) return null;

  return (
    <PickEditorContext value={editor}>
      <View style={styles.content}>
        <pickFormat.Picks pool={pool} entry={entry} />
      </View>
      <PickStatusBar
        getProgress={pickFormat.getProgress}
        shortcuts={<PickShortcuts pool={pool} />}
      />
    </PickEditorContext>
  );
});

const styles = StyleSheet.create({ content: { flex: 1 } });
