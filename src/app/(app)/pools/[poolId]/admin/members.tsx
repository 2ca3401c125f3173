import { MembersScreen } from '@/components/admin/members/MembersScreen';
import { useAdminPool } from '@/contexts/AdminPoolContext';

export default function MembersRoute() {
  return <MembersScreen pool={useAdminPool()} />;
}
