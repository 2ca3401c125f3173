import { useLocalSearchParams } from 'expo-router';

import { AdminGuard } from '@/components/admin/AdminGuard';
import { CreatePoolScreen } from '@/components/createPool/CreatePoolScreen';
import { RenewPoolScreen } from '@/components/createPool/RenewPoolScreen';

export default function CreatePoolRoute() {
  const { renewedPoolId } = useLocalSearchParams<{ renewedPoolId?: string }>();
  if (!renewedPoolId) return <CreatePoolScreen />;
  return (
    <AdminGuard poolId={renewedPoolId}>
      <RenewPoolScreen />
    </AdminGuard>
  );
}
