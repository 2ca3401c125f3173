import { TeamsScreen } from '@/components/schedule/teams/TeamsScreen';

export default function TeamsRoute() {
  return <TeamsScreen />;
}
