import { router } from 'expo-router';
import { useState } from 'react';

import { LogDayHeading } from '@/components/LogDayHeading';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OptionList } from '@/components/ui/OptionList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useActivity } from '@/hooks/activity/useActivity';
import { usePool } from '@/hooks/pools/usePool';
import { useServerNow } from '@/hooks/useServerNow';

import { ActivityRow } from './ActivityRow';
import { activityCategories, listFilterOptions, type ActivityCategory } from './categories';

export function ActivityScreen({ poolId }: { poolId: string }) {
  const pool = usePool(poolId).data;
  const now = useServerNow(60_000);
  const [category, setCategory] = useState<ActivityCategory>();
  const [isFiltering, setIsFiltering] = useState(false);
  const activityQuery = useActivity(poolId, category);
  const filterAction: HeaderAction = {
    icon: category ? 'funnel' : 'funnel-outline',
    label: 'Filter',
    onPress: () => setIsFiltering(true),
  };

  function selectCategory(value: ActivityCategory | 'all') {
    setCategory(value === 'all' ? undefined : value);
    setIsFiltering(false);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Activity log"
          subtitle={category ? `${activityCategories[category].label} only` : pool?.name}
          onBack={router.back}
          actions={pool ? [filterAction] : []}
        />
      }
    >
      <PagedList
        key={category}
        query={activityQuery}
        skeleton={<ListSkeleton rowCount={9} label="Loading the Activity log" />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="Nothing logged"
            message="When the commissioner makes a change like this, every member can read it here."
          >
            {category && (
              <Button
                label="Show everything"
                variant="outlined"
                onPress={() => selectCategory('all')}
              />
            )}
          </EmptyState>
        }
        renderItem={(event, previousEvent) => (
          <>
            <LogDayHeading
              time={event.createdAt}
              previousTime={previousEvent?.createdAt}
              now={now}
            />
            <ActivityRow event={event} />
          </>
        )}
      />
      {pool && (
        <Sheet isOpen={isFiltering} onClose={() => setIsFiltering(false)} title="Show">
          <OptionList
            label="Kind of change"
            isLabelHidden
            options={listFilterOptions(pool)}
            value={category ?? 'all'}
            onChange={selectCategory}
          />
        </Sheet>
      )}
    </Screen>
  );
}
