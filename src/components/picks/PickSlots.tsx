import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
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
  renderPick: (pick: DisplayedPick, game: PoolGame) => ReactNode;
};

/** One slot for each pick of the week's limit, filled in kickoff order. */
export function PickSlots({ columnCount, slotHeight, emptyLabel, renderPick }: PickSlotsProps) {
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
          <View style={styles.emptySlot}>
            <Icon name={canPick ? 'add' : 'lock-closed'} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" align="center">
              {canPick ? emptyLabel : 'No pick'}
            </AppText>
          </View>
        </View>
      ))}
    </View>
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
