import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SearchField } from '@/components/ui/SearchField';
import { useMembers } from '@/hooks/admin/useMembers';
import { useSearchText } from '@/hooks/admin/useSearch';
import { flattenPages } from '@/services/query/pagination';
import type { Member } from '@/utils/admin/memberText';

const MAX_MATCH_COUNT = 5;

/** A member or an entry. */
export type SearchMatch = { id: string; name: string; description?: string };

type MemberSearchProps = {
  poolId: string;
  label: string;
  /** Returns the rows that a matching member contributes. */
  listMatches: (member: Member) => SearchMatch[];
  /** Shown when the rows on screen are all the matches. */
  endNote: string;
  onSelect: (match: SearchMatch) => void;
};

/** A sheet's search of the pool's current members, by their names or their entries'. */
export function MemberSearch({ poolId, label, listMatches, endNote, onSelect }: MemberSearchProps) {
  const { searchText, setSearchText, search } = useSearchText();
  const membersQuery = useMembers(poolId, { search, isRemoved: false });

  function renderMatches(matches: SearchMatch[]) {
    const hasMoreMatches = matches.length > MAX_MATCH_COUNT || membersQuery.hasNextPage;
    return (
      <>
        <View>
          {matches.slice(0, MAX_MATCH_COUNT).map((match) => (
            <ListRow
              key={match.id}
              leading={<Avatar name={match.name} />}
              title={match.name}
              subtitle={match.description}
              onPress={() => onSelect(match)}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {hasMoreMatches ? 'Search to find the others.' : endNote}
        </AppText>
      </>
    );
  }

  return (
    <>
      <SearchField label={label} value={searchText} onChangeText={setSearchText} />
      <QueryView query={membersQuery} skeleton={<ListSkeleton rowCount={MAX_MATCH_COUNT} />}>
        {(data) => renderMatches(flattenPages(data).flatMap(listMatches))}
      </QueryView>
    </>
  );
}
