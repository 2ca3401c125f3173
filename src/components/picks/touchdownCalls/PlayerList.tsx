import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/EmptyState';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { getServerNow } from '@/store/serverClock';
import { describeGameState, formatMatchup } from '@/utils/picks/games';
import {
  buildPlayerIndex,
  listPositions,
  searchPlayers,
  type PlayerListItem,
} from '@/utils/picks/playerSearch';
import type { Roster } from '@/utils/picks/types';

import { PlayerRow } from './PlayerRow';
import { PlayerSlots } from './PlayerSlots';
import { listStyles } from '../listStyles';

const ALL_POSITIONS_OPTION = { value: '', label: 'All' };

function renderItem({ item }: { item: PlayerListItem }) {
  if (item.type === 'player') return <PlayerRow player={item} />;
  const detail = describeGameState(item.game, getServerNow());
  return <SectionHeading title={formatMatchup(item.game)} detail={detail} />;
}

export function PlayerList({ rosters }: { rosters: Roster[] }) {
  const { target, games } = usePickEditor();
  const refreshPool = useRefreshPool(target.poolId);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const searchFieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [position, setPosition] = useState('');
  const index = useMemo(() => buildPlayerIndex(games, rosters), [games, rosters]);
  const positions = useMemo(() => listPositions(index), [index]);
  const items = useMemo(() => searchPlayers(index, { text, position }), [index, text, position]);

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {/* Above a keyboard, the slots would leave no room for the results. */}
          {!isKeyboardVisible && (
            <PlayerSlots onAddPlayer={() => searchFieldRef.current?.focus()} />
          )}
          <SearchField
            ref={searchFieldRef}
            label="Search players or teams"
            value={text}
            onChangeText={setText}
          />
          {positions.length > 0 && (
            <PillSwitch
              label="Position"
              options={[
                ALL_POSITIONS_OPTION,
                ...positions.map((value) => ({ value, label: value })),
              ]}
              value={position}
              onChange={setPosition}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No players found"
          message="Try another name or position. Only teams that play this week are listed."
        />
      }
      refreshControl={<PullToRefresh onRefresh={refreshPool} />}
      contentContainerStyle={listStyles.content}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.xs } });
