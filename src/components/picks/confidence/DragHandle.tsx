import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import type { PoolGame } from '@/services/api/models';
import { formatMatchup } from '@/utils/picks/games';
import type { DisplayedPick } from '@/utils/picks/types';

import { PickResult } from '../PickResult';

type DragHandleProps = {
  game: PoolGame;
  pick: DisplayedPick | undefined;
  isPinned: boolean;
  /** A screen reader cannot drag, so activating the handle leads to choosing a weight. */
  onActivate: (gameId: string) => void;
};

/** The end of a Confidence row: its handle, or its lock or result once it is pinned. */
export function DragHandle({ game, pick, isPinned, onActivate }: DragHandleProps) {
  const startDrag = useReorderableDrag();

  if (isPinned) {
    return (
      <View style={styles.cell}>
        {pick?.outcome ? (
          <PickResult outcome={pick.outcome} points={pick.points} isStacked />
        ) : (
          <Icon name="lock-closed" size={16} color="textSecondary" />
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Reorder ${formatMatchup(game)}`}
      onPressIn={startDrag}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate(game.id)}
      style={styles.cell}
    >
      <Icon name="reorder-three" size={26} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', minWidth: sizes.touchTarget },
});
