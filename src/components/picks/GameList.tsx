import dayjs from 'dayjs';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickSetLocked } from '@/hooks/picks/usePicks';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import type { PoolGame } from '@/services/api/models';
import { isGameOpen } from '@/utils/picks/games';

import { DayHeading } from './DayHeading';
import { GameRow, type GameRowProps } from './GameRow';
import { listStyles } from './listStyles';
import { TiebreakCard } from './tiebreak/TiebreakCard';

type GameListProps = Omit<GameRowProps, 'game'> & { header?: ReactElement };

/** The `game` of a heading is the first of its day. */
type ListItem = { type: 'heading' | 'game'; game: PoolGame };

function isSameDay(first: PoolGame, second: PoolGame | undefined): boolean {
  return second !== undefined && dayjs(first.kickoff).isSame(second.kickoff, 'day');
}

function buildItems(games: PoolGame[]): ListItem[] {
  return games.flatMap((game, index): ListItem[] => {
    const item = { type: 'game', game } as const;
    return isSameDay(game, games[index - 1]) ? [item] : [{ type: 'heading', game }, item];
  });
}

/** The week's games under day headings. Give it stable props, or every row re-renders. */
export function GameList({ header, ...rowProps }: GameListProps) {
  const { target, games, isEliminated } = usePickEditor();
  const refreshPool = useRefreshPool(target.poolId);
  const items = useMemo(() => buildItems(games), [games]);
  const isLocked = useIsPickSetLocked();
  const nextGame = isEliminated || isLocked ? undefined : games.find(isGameOpen);
  const isWeekLock =
    games.length > 1 && games.every((game) => game.lockTime === nextGame?.lockTime);

  function renderItem({ item: { type, game } }: { item: ListItem }) {
    if (type === 'game') return <GameRow game={game} {...rowProps} />;
    const nextLockTime = isSameDay(game, nextGame) ? nextGame?.lockTime : undefined;
    return (
      <DayHeading kickoff={game.kickoff} nextLockTime={nextLockTime} isWeekLock={isWeekLock} />
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ type, game }) => `${type}/${game.id}`}
      initialNumToRender={12}
      ListHeaderComponent={header}
      ListFooterComponent={TiebreakCard}
      refreshControl={<PullToRefresh onRefresh={refreshPool} />}
      contentContainerStyle={listStyles.content}
    />
  );
}
