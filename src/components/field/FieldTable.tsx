import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { EdgeSwipeBlocker } from '@/components/navigation/EdgeSwipeBlocker';
import { PageErrorBanner } from '@/components/PageErrorBanner';
import { Card } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import {
  useFieldRows,
  usePickDistribution,
  type FieldEntry,
  type FieldPage,
} from '@/hooks/field/useField';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { getRowKey } from '@/hooks/usePagedRows';
import type { Pool, PoolGame } from '@/services/api/models';

import { DistributionSheet } from './DistributionSheet';
import { FieldHeader } from './FieldHeader';
import { useFieldLayout } from './fieldLayout';
import { FieldRow } from './FieldRow';
import { FieldPlaceholderRow } from './FieldSkeleton';

type FieldTableProps = { pool: Pool; games: PoolGame[]; firstPage: FieldPage };

/** A vertical list inside a horizontal scroll view, so the header and the rows scroll as one. */
export function FieldTable({ pool, games, firstPage }: FieldTableProps) {
  const poolId = pool.id;
  const layout = useFieldLayout(pool.format, games, firstPage.predictionGameId !== null);
  const { rows, hasPageError, onViewableItemsChanged } = useFieldRows(poolId, firstPage);
  const distributions = usePickDistribution(poolId, firstPage.week).data?.items ?? [];
  const refreshPool = useRefreshPool(poolId);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [selectedGameId, setSelectedGameId] = useState<string>();
  const selectedGame = games.find(({ id }) => id === selectedGameId);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  // The list centers its own spinner on the whole table, often out of view, so the header has one.
  function handleRefresh() {
    setIsRefreshing(true);
    return refreshPool().finally(() => setIsRefreshing(false));
  }

  const renderRow = useCallback(
    ({ item }: { item: FieldEntry | null }) =>
      item ? (
        <FieldRow poolId={poolId} entry={item} layout={layout} scrollX={scrollX} />
      ) : (
        <FieldPlaceholderRow columnCount={layout.games.length} />
      ),
    [poolId, layout, scrollX],
  );

  return (
    <>
      {hasPageError && <PageErrorBanner onRetry={refreshPool} />}
      <Card variant="outlined" isPadded={false} style={styles.frame}>
        <EdgeSwipeBlocker>
          <Animated.ScrollView
            horizontal
            bounces={false}
            overScrollMode="never"
            onScroll={handleScroll}
            scrollEventThrottle={1}
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.scrollContent, { width: layout.tableWidth }]}>
              <FieldHeader
                games={games}
                layout={layout}
                scrollX={scrollX}
                entryCount={firstPage.totalCount}
                distributions={distributions}
                isRefreshing={isRefreshing}
                onSelectGame={setSelectedGameId}
              />
              <FlashList
                // FlashList 2 throws if its data shrinks while a row's layout event is pending.
                key={rows.length}
                data={rows}
                renderItem={renderRow}
                keyExtractor={getRowKey}
                onViewableItemsChanged={onViewableItemsChanged}
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={<PullToRefresh onRefresh={handleRefresh} />}
              />
            </View>
          </Animated.ScrollView>
        </EdgeSwipeBlocker>
      </Card>
      {selectedGame && (
        <DistributionSheet
          pool={pool}
          week={firstPage.week}
          game={selectedGame}
          onClose={() => setSelectedGameId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1 },
});
