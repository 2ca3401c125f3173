import { PlayersScreen } from '@/components/schedule/players/PlayersScreen';

export default function PlayersRoute() {
  return <PlayersScreen />;
}
