import { FlatList, StyleSheet } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import type { SchedulePlayer, useSchedulePlayers } from '@/hooks/schedule/useSchedulePlayers';
import { pluralize } from '@/utils/formatText';

type PlayerListProps = {
  query: ReturnType<typeof useSchedulePlayers>;
  onEdit: (player: SchedulePlayer) => void;
};

export function PlayerList({ query, onEdit }: PlayerListProps) {
  const { players = [], totalCount = 0 } = query.data ?? {};

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={players}
      keyExtractor={(player) => player.id}
      renderItem={({ item: player }) => (
        <ListRow
          leading={<TeamBadge team={player.team} />}
          title={player.name}
          subtitle={[player.position, player.team.name].filter(Boolean).join(' · ')}
          onPress={() => onEdit(player)}
        />
      )}
      ListHeaderComponent={
        totalCount > 0 ? (
          <AppText variant="overline" color="textSecondary">
            {pluralize(totalCount, 'player')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No player matches"
          message="Check the spelling, or add the player."
        />
      }
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : null}
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.gutter } });
