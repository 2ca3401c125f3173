import { useLocalSearchParams } from 'expo-router';

import { ProxyScreen } from '@/components/admin/proxy/ProxyScreen';
import { useAdminPool } from '@/contexts/AdminPoolContext';

export default function ProxyRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <ProxyScreen pool={useAdminPool()} entryId={entryId} />;
}
