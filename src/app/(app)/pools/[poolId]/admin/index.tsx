import { AdminHome } from '@/components/admin/home/AdminHome';
import { useAdminPool } from '@/contexts/AdminPoolContext';

export default function AdminRoute() {
  return <AdminHome pool={useAdminPool()} />;
}
