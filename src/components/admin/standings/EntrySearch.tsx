import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useEntrySearch } from '@/hooks/admin/useAdjustments';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const MAX_ROW_COUNT = 6;
const MAX_SEARCH_LENGTH = 60;
const SEARCH_DELAY_MS = 250;

export type FoundEntry = { id: string; name: string; memberName: string };

type EntrySearchProps = { poolId: string; onSelect: (entry: FoundEntry) => void };

export function EntrySearch({ poolId, onSelect }: EntrySearchProps) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  const entriesQuery = useEntrySearch(poolId, search);

  function renderEntries(entries: FoundEntry[]) {
    return (
      <View>
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <ListRow
            key={entry.id}
            leading={<Avatar name={entry.name} />}
            title={entry.name}
            subtitle={entry.memberName === entry.name ? undefined : entry.memberName}
            onPress={() => onSelect(entry)}
          />
        ))}
        {(entries.length === 0 || entries.length > MAX_ROW_COUNT) && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {entries.length === 0 ? 'No entry matches.' : 'Search to find the others.'}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <>
      <SearchField label="Search entries or members" value={text} onChangeText={setText} />
      <QueryView query={entriesQuery} skeleton={<ListSkeleton rowCount={MAX_ROW_COUNT} />}>
        {renderEntries}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm } });
