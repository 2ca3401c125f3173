import { Stack, useLocalSearchParams } from 'expo-router';

import { AdminGuard } from '@/components/admin/AdminGuard';

export default function AdminLayout() {
  const { poolId } = useLocalSearchParams<{ poolId: string }>();
  return (
    <AdminGuard poolId={poolId}>
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </AdminGuard>
  );
}
