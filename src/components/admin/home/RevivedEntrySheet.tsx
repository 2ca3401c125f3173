import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMemberAction } from '@/hooks/admin/useMemberAction';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import type { MemberActionKind } from '@/utils/admin/memberActions';

type RevivedEntrySheetProps = { pool: Pool; entry: Schema<'EntryPublic'>; onClose: () => void };

export function RevivedEntrySheet({ pool, entry, onClose }: RevivedEntrySheetProps) {
  const { mutate, isPending, variables, error } = useMemberAction(pool.id);

  function getButtonProps(kind: MemberActionKind) {
    return {
      isLoading: isPending && variables.kind === kind,
      isDisabled: isPending && variables.kind !== kind,
      onPress: () => mutate({ kind, ...entry }, { onSuccess: onClose }),
    };
  }

  return (
    <Sheet
      isOpen
      isBusy={isPending}
      onClose={onClose}
      title={`Bring ${entry.name} back?`}
      subtitle="A wrong result showed this entry as out, so it couldn’t pick. Marking it active forgives every week so far. Either choice goes in the Activity log."
    >
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button label="Mark active" {...getButtonProps('markActive')} />
      <Button label="Keep eliminated" variant="outlined" {...getButtonProps('markEliminated')} />
    </Sheet>
  );
}
