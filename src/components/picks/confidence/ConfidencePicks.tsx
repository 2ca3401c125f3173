import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { sizes, spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useRanking } from '@/hooks/picks/useRanking';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { pluralize } from '@/utils/formatText';
import { dropRow, isMovable, sumPossiblePoints } from '@/utils/picks/confidence';
import { getVoidLabel } from '@/utils/picks/games';

import { ConfidenceRow } from './ConfidenceRow';
import { TypedWeightsSheet } from './TypedWeightsSheet';
import { WeightSheet } from './WeightSheet';
import { listStyles } from '../listStyles';
import { TiebreakCard } from '../tiebreak/TiebreakCard';

const HANDLE_COLUMN_WIDTH = sizes.touchTarget + spacing.gutter;
const DRAGGED_ROW_STYLE = { opacity: 1 };
/** A full NFL week. The list measures only the rows that it has rendered. */
const INITIAL_ROW_COUNT = 16;

export function ConfidencePicks() {
  const { target, validateChange } = usePickEditor();
  const refreshPool = useRefreshPool(target.poolId);
  const { rows, picks, pickTeam, saveRows } = useRanking();
  const [weightGameId, setWeightGameId] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const weightRow = rows.find((row) => row.game.id === weightGameId && isMovable(row));
  const isWeekOver = rows.every(({ game }) => game.status === 'final' || getVoidLabel(game));
  const canTypeWeights = rows.some((row) => isMovable(row) && row.team);
  const openHint =
    picks.length > 0 ? 'Drag your surest picks to the top' : 'Tap a winner in each game';

  // Confined to the handles, the drag competes with neither pull to refresh nor the back swipe.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH }),
    [],
  );
  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);
  const openWeightSheet = useCallback(
    (gameId: string) => {
      if (validateChange((selections) => selections, gameId)) setWeightGameId(gameId);
    },
    [validateChange],
  );

  function openTypedWeights() {
    setWeightGameId(undefined);
    setIsTyping(true);
  }

  return (
    <>
      <View style={[listStyles.content, styles.hints]}>
        <AppText variant="caption" color="textSecondary">
          {rows.some(isMovable) ? openHint : 'This week is locked'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {pluralize(sumPossiblePoints(rows, picks), 'pt')} {isWeekOver ? 'earned' : 'possible'}
        </AppText>
      </View>
      <ReorderableList
        data={rows}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item: { game, weight } }) => (
          <ConfidenceRow
            game={game}
            weight={weight}
            onPressTeam={pickTeam}
            onPressWeight={openWeightSheet}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        panGesture={panGesture}
        cellAnimations={DRAGGED_ROW_STYLE}
        shouldUpdateActiveItem
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => saveRows(dropRow(rows, from, to))}
        refreshControl={<PullToRefresh enabled={!isDragging} onRefresh={refreshPool} />}
        ListFooterComponent={
          <>
            <TiebreakCard />
            {canTypeWeights && (
              <Button
                label="Type weights"
                icon="keypad"
                variant="text"
                onPress={openTypedWeights}
              />
            )}
          </>
        }
        contentContainerStyle={styles.list}
      />
      {weightRow && (
        <WeightSheet
          row={weightRow}
          rows={rows}
          onSave={saveRows}
          onTypeWeights={canTypeWeights ? openTypedWeights : undefined}
          onClose={() => setWeightGameId(undefined)}
        />
      )}
      {isTyping && (
        <TypedWeightsSheet rows={rows} onSave={saveRows} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hints: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
