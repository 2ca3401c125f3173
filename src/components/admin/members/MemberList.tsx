import { PagedList } from '@/components/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useMembers, type MemberFilter } from '@/hooks/admin/useMembers';
import { describeEntries, findMemberBadge, type Member } from '@/utils/admin/memberText';

type MemberListProps = {
  poolId: string;
  filter: MemberFilter;
  onSelect: (member: Member) => void;
  onClearFilter: () => void;
};

export function MemberList({ poolId, filter, onSelect, onClearFilter }: MemberListProps) {
  const membersQuery = useMembers(poolId, filter);
  const emptyText = filter.search
    ? ({
        icon: 'search-outline',
        title: 'No matches',
        message: `No ${filter.isRemoved ? 'removed ' : ''}member or entry has “${filter.search}” in its name.`,
      } as const)
    : ({
        icon: 'people-outline',
        title: 'Nobody has been removed',
        message: 'Members and entries that you remove wait here, so that you can restore them.',
      } as const);

  return (
    <PagedList
      query={membersQuery}
      search={filter.search}
      nextPageLabel="Show more"
      skeleton={<ListSkeleton rowCount={9} label="Loading members" />}
      emptyState={
        <EmptyState {...emptyText}>
          <Button label="Show all members" variant="outlined" onPress={onClearFilter} />
        </EmptyState>
      }
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={describeEntries(member)}
          badge={findMemberBadge(member)}
          badgeTone={member.status === 'removed' ? 'error' : 'neutral'}
          onPress={() => onSelect(member)}
        />
      )}
    />
  );
}
