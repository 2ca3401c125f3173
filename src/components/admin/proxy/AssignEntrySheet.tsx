import { useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useAssignEntry } from '@/hooks/admin/useManagedEntries';
import { useMembers, useMemberSearch } from '@/hooks/admin/useMembers';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { flattenPages } from '@/services/query/pagination';
import { describeEntries, type Member, type MemberEntry } from '@/utils/admin/memberText';
import { pluralize } from '@/utils/formatText';

const MAX_MATCH_COUNT = 5;

type AssignEntrySheetProps = { pool: Pool; entry: MemberEntry; onClose: () => void };

/** Hands a managed entry to a member: a search, then a confirmation. */
export function AssignEntrySheet({ pool, entry, onClose }: AssignEntrySheetProps) {
  const { mutate, reset, isPending, error } = useAssignEntry(pool.id, entry.id);
  const [member, setMember] = useState<Member>();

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
    <Sheet isOpen title={`Who takes over ${entry.name}?`} onClose={onClose}>
      <MemberSearch poolId={pool.id} onSelect={setMember} />
    </Sheet>
  );
}

function MemberSearch({
  poolId,
  onSelect,
}: {
  poolId: string;
  onSelect: (member: Member) => void;
}) {
  const { searchText, setSearchText, search } = useMemberSearch();
  const membersQuery = useMembers(poolId, { search, isRemoved: false });

  function renderMatches(members: Member[]) {
    return (
      <>
        <View>
          {members.slice(0, MAX_MATCH_COUNT).map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={describeEntries(member)}
              onPress={() => onSelect(member)}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {members.length > MAX_MATCH_COUNT
            ? 'Search to find the others.'
            : 'Not here? They need to join the pool first.'}
        </AppText>
      </>
    );
  }

  return (
    <>
      <SearchField label="Search members" value={searchText} onChangeText={setSearchText} />
      <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(data) => renderMatches(flattenPages(data).filter(({ hasAccount }) => hasAccount))}
      </QueryView>
    </>
  );
}
