import { useLocalSearchParams } from 'expo-router';

import { PlayersScreen } from '@/components/schedule/players/PlayersScreen';

export default function PlayersRoute() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  return <PlayersScreen poolId={poolId} />;
}
