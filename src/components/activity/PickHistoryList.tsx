import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { LogDayHeading } from '@/components/LogDayHeading';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, spacing } from '@/constants/theme';
import { usePickHistory } from '@/hooks/activity/useActivity';
import { useServerNow } from '@/hooks/useServerNow';
import type { Pool } from '@/services/api/models';
import { getWeekLabel } from '@/utils/weeks';

import { PickChangeCard } from './PickChangeCard';

const SKELETON_CARD_HEIGHTS = [72, 120, 72, 168, 72];

export function PickHistorySkeleton() {
  return (
    <Skeleton label="Loading pick history">
      <SkeletonBlock width={96} style={styles.heading} />
      {SKELETON_CARD_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} style={styles.card} />
      ))}
    </Skeleton>
  );
}

export function PickHistoryList({ pool, entryId }: { pool: Pool; entryId: string }) {
  const historyQuery = usePickHistory(pool.id, entryId);
  const now = useServerNow(60_000);
  const isOwnEntry = pool.myEntries.some((entry) => entry.id === entryId);

  return (
    <PagedList
      query={historyQuery}
      skeleton={<PickHistorySkeleton />}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title="No picks yet"
          message="Each saved pick is listed here, with the second that it reached Hashmark."
        >
          {isOwnEntry && (
            <Button
              label="Make picks"
              onPress={() => router.dismissTo(`/pools/${pool.id}?tab=picks&entryId=${entryId}`)}
            />
          )}
        </EmptyState>
      }
      renderItem={(change, previousChange) => (
        <>
          <LogDayHeading time={change.savedAt} previousTime={previousChange?.savedAt} now={now} />
          <PickChangeCard change={change} weekLabel={getWeekLabel(pool, change.week)} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
  card: { marginTop: spacing.sm },
});
