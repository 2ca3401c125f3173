import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillSwitch } from '@/components/ui/PillSwitch';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useSearchText } from '@/hooks/admin/useSearch';
import type { Pool } from '@/services/api/models';
import { describeMembership } from '@/utils/admin/adminRows';
import { describeOutcome, findUndoAction, type MemberAction } from '@/utils/admin/memberActions';
import type { Member } from '@/utils/admin/memberText';

import { MemberList } from './MemberList';
import { MemberSheets } from './MemberSheets';
import { UndoBar } from './UndoBar';
import { AdminScreen } from '../AdminScreen';
import { AddManagedEntryButton } from '../proxy/AddManagedEntryButton';

const LIST_OPTIONS = [
  { value: 'current', label: 'In the pool' },
  { value: 'removed', label: 'Removed' },
] as const;

export function MembersScreen({ pool }: { pool: Pool }) {
  const { searchText, setSearchText, search } = useSearchText();
  const [list, setList] = useState<'current' | 'removed'>('current');
  const [member, setMember] = useState<Member>();
  const [lastAction, setLastAction] = useState<MemberAction>();
  const undoAction = lastAction && findUndoAction(lastAction);

  function clearFilter() {
    setSearchText('');
    setList('current');
  }

  function finishAction(action: MemberAction) {
    setMember(undefined);
    setLastAction(action);
  }

  return (
    <AdminScreen
      title="Members"
      subtitle={describeMembership(pool)}
      isScrollable={false}
      footer={
        undoAction && (
          <UndoBar
            key={undoAction.id}
            poolId={pool.id}
            message={describeOutcome(lastAction)}
            undoAction={undoAction}
            onClose={() => setLastAction(undefined)}
          />
        )
      }
    >
      <View style={styles.filters}>
        <SearchField
          label="Search members and entries"
          value={searchText}
          onChangeText={setSearchText}
        />
        <PillSwitch
          label="Members to show"
          options={LIST_OPTIONS}
          value={list}
          onChange={setList}
        />
        {pool.allowsProxyPicks && pool.areEntriesOpen && <AddManagedEntryButton poolId={pool.id} />}
      </View>
      <MemberList
        key={list}
        poolId={pool.id}
        filter={{ search, isRemoved: list === 'removed' }}
        onSelect={setMember}
        onClearFilter={clearFilter}
      />
      {member && (
        <MemberSheets
          pool={pool}
          member={member}
          onDone={finishAction}
          onClose={() => setMember(undefined)}
        />
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
