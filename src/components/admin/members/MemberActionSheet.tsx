import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useMemberAction } from '@/hooks/admin/useMemberAction';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { buildConfirmation, type MemberAction } from '@/utils/admin/memberActions';

type MemberActionSheetProps = {
  pool: Pool;
  action: MemberAction;
  onDone: (action: MemberAction) => void;
  onClose: () => void;
};

/** Confirms and sends one action. Open for as long as it is mounted. */
export function MemberActionSheet({ pool, action, onDone, onClose }: MemberActionSheetProps) {
  const { mutate, isPending, error } = useMemberAction(pool.id);
  return (
    <ConfirmSheet
      isOpen
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(action, { onSuccess: () => onDone(action) })}
      onClose={onClose}
      {...buildConfirmation(action, pool)}
    />
  );
}
