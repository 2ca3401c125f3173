import { useLocalSearchParams } from 'expo-router';

import { PickHistoryScreen, type PickHistoryParams } from '@/components/activity/PickHistoryScreen';

export default function HistoryRoute() {
  const { poolId, entryId, entryName } = useLocalSearchParams<PickHistoryParams>();
  return <PickHistoryScreen poolId={poolId} entryId={entryId} entryName={entryName} />;
}
