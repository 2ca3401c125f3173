import { useLocalSearchParams } from 'expo-router';

import { ScheduleScreen } from '@/components/schedule/games/ScheduleScreen';

export default function ScheduleRoute() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  return <ScheduleScreen poolId={poolId} />;
}
