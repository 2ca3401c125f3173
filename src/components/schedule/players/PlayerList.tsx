import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { spacing } from '@/constants/theme';
import type { SchedulePlayer, useSchedulePlayers } from '@/hooks/schedule/useSchedulePlayers';
import { pluralize } from '@/utils/formatText';

type PlayerListProps = {
  query: ReturnType<typeof useSchedulePlayers>;
  emptyState: ReactElement;
  onEdit: (player: SchedulePlayer) => void;
};

export function PlayerList({ query, emptyState, onEdit }: PlayerListProps) {
  const firstPage = query.data?.pages[0];

  return (
    <PagedList
      query={query}
      search={firstPage?.search}
      skeleton={<ListSkeleton rowCount={8} label="Loading players" />}
      emptyState={emptyState}
      nextPageLabel="Show more"
      renderItem={(player, previousPlayer) => (
        <>
          {!previousPlayer && (
            <AppText variant="overline" color="textSecondary" style={styles.count}>
              {pluralize(firstPage?.totalCount ?? 0, 'player')}
            </AppText>
          )}
          <ListRow
            leading={<TeamBadge team={player.team} />}
            title={player.name}
            subtitle={[player.position, player.team.name].filter(Boolean).join(' · ')}
            onPress={() => onEdit(player)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ count: { paddingTop: spacing.md } });
