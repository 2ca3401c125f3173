import { StandingsAdminScreen } from '@/components/admin/standings/StandingsAdminScreen';

export default function StandingsAdminRoute() {
  return <StandingsAdminScreen />;
}
