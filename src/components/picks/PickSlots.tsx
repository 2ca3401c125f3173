import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { usePicks } from '@/hooks/picks/usePicks';
import type { PoolGame } from '@/services/api/models';
import { isGameOpen } from '@/utils/picks/games';
import { getSlotKey } from '@/utils/picks/selections';
import type { DisplayedPick } from '@/utils/picks/types';

type PickSlotsProps = {
  columnCount: number;
  slotHeight: number;
  emptyLabel: string;
  onPressEmpty?: () => void;
  renderPick: (pick: DisplayedPick, game: PoolGame) => ReactNode;
};

/** One slot for each pick of the week's limit, filled in kickoff order. */
export function PickSlots(props: PickSlotsProps) {
  const { columnCount, slotHeight, emptyLabel, onPressEmpty, renderPick } = props;
  const styles = useStyles();
  const { games, pickLimit, isEliminated } = usePickEditor();
  const picks = usePicks();
  const canPick = !isEliminated && games.some(isGameOpen);
  const cellStyle = [
    styles.cell,
    { width: `${100 / columnCount}%`, minHeight: slotHeight } as const,
  ];

  return (
    <View style={styles.grid}>
      {games.flatMap((game) =>
        picks
          .filter((pick) => pick.gameId === game.id)
          .map((pick) => (
            <View key={getSlotKey(pick)} style={cellStyle}>
              {renderPick(pick, game)}
            </View>
          )),
      )}
      {Array.from({ length: pickLimit - picks.length }, (_, index) => (
        <View key={index} style={cellStyle}>
          {canPick ? (
            <EmptySlot icon="add" label={emptyLabel} onPress={onPressEmpty} />
          ) : (
            <EmptySlot icon="lock-closed" label="No pick" />
          )}
        </View>
      ))}
    </View>
  );
}

type EmptySlotProps = { icon: IconName; label: string; onPress?: () => void };

function EmptySlot({ icon, label, onPress }: EmptySlotProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.emptySlot}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.emptySlot}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  emptySlot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
}));
