import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useAssignEntry } from '@/hooks/admin/useManagedEntries';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { describeEntries, type Member, type MemberEntry } from '@/utils/admin/memberText';
import { pluralize } from '@/utils/formatText';

import { MemberSearch, type SearchMatch } from '../MemberSearch';

type AssignEntrySheetProps = { pool: Pool; entry: MemberEntry; onClose: () => void };

function listOwnerMatches(member: Member): SearchMatch[] {
  const { id, name, hasAccount } = member;
  return hasAccount ? [{ id, name, description: describeEntries(member) }] : [];
}

/** Hands a managed entry to a member: a search, then a confirmation. */
export function AssignEntrySheet({ pool, entry, onClose }: AssignEntrySheetProps) {
  const { mutate, reset, isPending, error } = useAssignEntry(pool.id, entry.id);
  const [member, setMember] = useState<SearchMatch>();

  function clearMember() {
    reset();
    setMember(undefined);
  }

  if (member) {
    return (
      <ConfirmSheet
        isOpen
        title={`Hand ${entry.name} to ${member.name}?`}
        consequence={`It becomes their entry, with everything it has played and scored. This can’t be undone. A member can hold ${pluralize(pool.maxEntries, 'entry', 'entries')} here.`}
        confirmLabel="Hand over"
        isDestructive={false}
        isLoading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate(member.id, { onSuccess: onClose })}
        onClose={clearMember}
      />
    );
  }
  return (
    <Sheet isOpen title="Who gets this entry?" subtitle={entry.name} onClose={onClose}>
      <MemberSearch
        poolId={pool.id}
        label="Search members"
        listMatches={listOwnerMatches}
        endNote="Not here? They need to join the pool first."
        onSelect={setMember}
      />
    </Sheet>
  );
}
