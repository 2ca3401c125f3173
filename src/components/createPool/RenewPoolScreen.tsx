import { useAdminPool } from '@/contexts/AdminPoolContext';

import { CreatePoolScreen } from './CreatePoolScreen';

export function RenewPoolScreen() {
  return <CreatePoolScreen renewedPool={useAdminPool()} />;
}
