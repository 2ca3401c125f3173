import { AdminScreen } from '@/components/admin/AdminScreen';
import { AdminHome } from '@/components/admin/home/AdminHome';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useAdminSummary } from '@/hooks/admin/useAdminSummary';

export default function AdminRoute() {
  const pool = useAdminPool();
  const summaryQuery = useAdminSummary(pool.id);
  return (
    <AdminScreen title="Admin" onRefresh={summaryQuery.refetch}>
      <AdminHome pool={pool} summaryQuery={summaryQuery} />
    </AdminScreen>
  );
}
