import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EntrySwitcher } from '@/components/entries/EntrySwitcher';
import { QueryView } from '@/components/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { usePool } from '@/hooks/pools/usePool';

import { PickHistoryList, PickHistorySkeleton } from './PickHistoryList';

/** `entryName` accompanies another member's `entryId`, which only the commissioner can open. */
export type PickHistoryParams = { poolId: string; entryId?: string; entryName?: string };

export function PickHistoryScreen(params: PickHistoryParams) {
  const poolQuery = usePool(params.poolId);
  const myEntries = poolQuery.data?.myEntries ?? [];
  const entryId = params.entryId ?? myEntries[0]?.id;
  const myEntry = myEntries.find((entry) => entry.id === entryId);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Pick history"
          subtitle={myEntry?.name ?? params.entryName}
          onBack={router.back}
        />
      }
    >
      <QueryView
        query={poolQuery}
        skeleton={
          <View style={styles.gutter}>
            <PickHistorySkeleton />
          </View>
        }
      >
        {(pool) => (
          <>
            {myEntry && myEntries.length > 1 && (
              <EntrySwitcher
                entries={myEntries}
                selectedEntryId={myEntry.id}
                onSelect={(id) => router.setParams({ entryId: id })}
              />
            )}
            {entryId ? (
              <PickHistoryList key={entryId} pool={pool} entryId={entryId} />
            ) : (
              <EmptyState
                icon="receipt-outline"
                title="You have no entry"
                message="Add one on the pool’s Rules tab, and its picks will be listed here."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
