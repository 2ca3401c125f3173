import { FlatList, StyleSheet, View } from 'react-native';

import { PushDeniedBanner } from '@/components/notifications/PushDeniedBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { usePickPrefetch } from '@/hooks/picks/usePickPrefetch';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';
import { useServerNow } from '@/hooks/useServerNow';
import type { Pool } from '@/services/api/models';
import { listPoolRows } from '@/utils/poolSections';

import { NoPoolsState } from './NoPoolsState';
import { PoolCard } from './PoolCard';

const COUNTDOWN_INTERVAL_MS = 10_000;

type PoolListProps = { pools: Pool[]; onRefresh: () => Promise<unknown> };

export function PoolList({ pools, onRefresh }: PoolListProps) {
  const now = useServerNow(COUNTDOWN_INTERVAL_MS);
  const paddingBottom = useListBottomPadding({ hasTabBar: true });
  usePickPrefetch(pools);

  if (pools.length === 0) return <NoPoolsState onRefresh={onRefresh} />;
  return (
    <FlatList
      data={listPoolRows(pools)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <View style={index > 0 && styles.laterHeading}>
            <SectionHeading title={item} />
          </View>
        ) : (
          <PoolCard pool={item} now={now} />
        )
      }
      ListHeaderComponent={<PushDeniedBanner />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  laterHeading: { paddingTop: spacing.sm },
});
