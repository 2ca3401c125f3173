import { useRouter } from 'expo-router';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLeavePool } from '@/hooks/pools/useLeavePool';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';

/** Open for as long as it is mounted. */
export function LeavePoolSheet({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const router = useRouter();
  const leavePool = useLeavePool(pool, { onLeft: () => router.dismissTo('/') });
  const hasOtherMembers = pool.memberCount > 1;

  function openAdmin() {
    onClose();
    router.navigate(
      hasOtherMembers ? `/pools/${pool.id}/admin/members` : `/pools/${pool.id}/admin/settings`,
    );
  }

  if (pool.isCommissioner) {
    return (
      <ConfirmSheet
        isOpen
        isDestructive={false}
        title="A pool needs a commissioner"
        consequence={
          hasOtherMembers
            ? 'Make another member the commissioner, and then you can leave.'
            : 'You’re the only member, so delete the pool in Settings instead.'
        }
        confirmLabel={hasOtherMembers ? 'Choose a member' : 'Open Settings'}
        onConfirm={openAdmin}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isOpen
      title={`Leave ${pool.name}?`}
      consequence="Your entries come off the standings. If you rejoin with the code while joining is open, you get them back."
      confirmLabel="Leave"
      isLoading={leavePool.isPending}
      error={leavePool.error ? getErrorMessage(leavePool.error) : undefined}
      onConfirm={() => leavePool.mutate()}
      onClose={onClose}
    />
  );
}
