import { useRouter } from 'expo-router';

import { PoolList } from '@/components/myPools/PoolList';
import { PoolListSkeleton } from '@/components/myPools/PoolListSkeleton';
import { PickAlerts } from '@/components/picks/PickAlerts';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';
import { useMyPools } from '@/hooks/pools/useMyPools';

export default function MyPoolsRoute() {
  const router = useRouter();
  const poolsQuery = useMyPools();
  const actions: HeaderAction[] = [
    {
      icon: 'enter-outline',
      label: 'Join a pool',
      size: 26,
      onPress: () => router.navigate('/join'),
    },
    { icon: 'add-circle', label: 'New pool', size: 30, onPress: () => router.navigate('/create') },
  ];

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<ScreenHeader leading={<Wordmark />} actions={actions} />}
    >
      <PickAlerts />
      <QueryView query={poolsQuery} skeleton={<PoolListSkeleton />}>
        {(pools) => <PoolList pools={pools} onRefresh={poolsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
