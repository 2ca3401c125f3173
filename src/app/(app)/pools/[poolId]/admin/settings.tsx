import { SettingsScreen } from '@/components/admin/settings/SettingsScreen';
import { useAdminPool } from '@/contexts/AdminPoolContext';

export default function SettingsRoute() {
  return <SettingsScreen pool={useAdminPool()} />;
}
