import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { getServerNow } from '@/store/serverClock';
import type { MemberAction } from '@/utils/admin/memberActions';
import { describeEntryState, type Member, type MemberEntry } from '@/utils/admin/memberText';
import { formatDate } from '@/utils/formatTime';

type MemberSheetProps = {
  member: Member;
  onSelectEntry: (entry: MemberEntry) => void;
  onSelectAction: (action: MemberAction) => void;
  onClose: () => void;
};

export function MemberSheet({ member, onSelectEntry, onSelectAction, onClose }: MemberSheetProps) {
  const isActive = member.status === 'active';
  const subtitle = `Joined ${formatDate(member.joinedAt, getServerNow())}`;

  return (
    <Sheet isOpen title={member.name} subtitle={subtitle} onClose={onClose}>
      {member.entries.length > 0 && (
        <View>
          <SectionHeading title={member.entries.length === 1 ? 'Entry' : 'Entries'} />
          {member.entries.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<Avatar name={entry.name} />}
              title={entry.name}
              subtitle={describeEntryState(entry)}
              onPress={isActive ? () => onSelectEntry(entry) : undefined}
            />
          ))}
        </View>
      )}
      <MembershipActions member={member} onSelectAction={onSelectAction} />
    </Sheet>
  );
}

function MembershipActions({
  member: { id, name, status, isCommissioner },
  onSelectAction,
}: Pick<MemberSheetProps, 'member' | 'onSelectAction'>) {
  if (isCommissioner) {
    return (
      <Banner
        icon="key"
        message="You’re the commissioner. To step down or leave, first make another member the commissioner."
      />
    );
  }
  if (status === 'left') {
    return <Banner message={`${name} left the pool, and can come back with the invite code.`} />;
  }
  return (
    <View>
      <SectionHeading title="Membership" />
      {status === 'removed' ? (
        <ListRow
          icon="arrow-undo-outline"
          title="Restore to pool"
          onPress={() => onSelectAction({ kind: 'restoreMember', id, name })}
        />
      ) : (
        <>
          <ListRow
            icon="key-outline"
            title="Make commissioner"
            onPress={() => onSelectAction({ kind: 'makeCommissioner', id, name })}
          />
          <ListRow
            icon="person-remove-outline"
            title="Remove from pool"
            isDestructive
            onPress={() => onSelectAction({ kind: 'removeMember', id, name })}
          />
        </>
      )}
    </View>
  );
}
