import { AdminScreen } from '@/components/admin/AdminScreen';
import { BoxAdmin } from '@/components/box/BoxAdmin';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';

export default function BoxAdminRoute() {
  const pool = useAdminPool();
  const refreshPool = useRefreshPool(pool.id);
  return (
    <AdminScreen title="Box squares" subtitle={pool.name} onRefresh={refreshPool}>
      <BoxAdmin pool={pool} />
    </AdminScreen>
  );
}
