import { useLocalSearchParams } from 'expo-router';

import { ActivityScreen } from '@/components/activity/ActivityScreen';

export default function ActivityRoute() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  return <ActivityScreen poolId={poolId} />;
}
