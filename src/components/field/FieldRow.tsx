import { memo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { openBreakdown } from '@/components/standings/openBreakdown';
import { useTableStyles } from '@/components/standings/tableStyles';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { FieldEntry } from '@/hooks/field/useField';
import { formatPoints } from '@/utils/formatNumber';
import { formatEntryName } from '@/utils/formatText';

import { EntryNoteLine } from './EntryNoteLine';
import { buildPickChip, FieldCell } from './FieldCell';
import { MAX_FONT_SCALE, ROW_HEIGHT, type FieldLayout } from './fieldLayout';
import { describeFieldEntry, listEntryNotes } from './fieldText';
import { PinnedCell } from './PinnedCell';

type FieldRowProps = {
  poolId: string;
  entry: FieldEntry;
  layout: FieldLayout;
  scrollX: SharedValue<number>;
};

export const FieldRow = memo(function FieldRow({ poolId, entry, layout, scrollX }: FieldRowProps) {
  const styles = useStyles();
  const { ownMarker } = useTableStyles();
  const { isMine, totalPointsPrediction } = entry;
  const cellsByGameId = new Map(entry.cells.map((cell) => [cell.gameId, cell]));

  return (
    <View style={styles.row}>
      <PinnedCell width={layout.entryWidth} scrollX={scrollX}>
        <Touchable onPress={() => openBreakdown(poolId, entry.entryId)} style={styles.button}>
          <View role="img" aria-label={describeFieldEntry(entry, layout)} style={styles.entry}>
            {isMine && <View style={ownMarker} />}
            <View style={styles.texts}>
              <AppText
                variant={isMine ? 'captionStrong' : 'caption'}
                color={entry.eliminated ? 'textSecondary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatEntryName(entry)}
              </AppText>
              {listEntryNotes(entry, layout).map((note, index) => (
                <EntryNoteLine key={index} {...note} />
              ))}
            </View>
            <AppText variant="scoreSmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatPoints(entry.weekPoints)}
            </AppText>
          </View>
        </Touchable>
      </PinnedCell>
      {/* The entry's label reads the whole row, so screen readers skip the cells. */}
      <View aria-hidden style={styles.cells}>
        {layout.games.map(({ id }) => {
          const cell = cellsByGameId.get(id);
          return (
            <FieldCell
              key={id}
              width={layout.cellWidth}
              isHidden={cell?.isHidden ?? true}
              chips={cell?.picks.map(buildPickChip) ?? []}
            />
          );
        })}
        {layout.hasPrediction && (
          <FieldCell
            width={layout.cellWidth}
            isHidden={entry.isPredictionHidden}
            chips={totalPointsPrediction === null ? [] : [{ label: `${totalPointsPrediction}` }]}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    minHeight: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: { flex: 1 },
  entry: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
  cells: { flexDirection: 'row' },
}));
