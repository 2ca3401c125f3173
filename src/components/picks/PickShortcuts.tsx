import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { usePrediction } from '@/hooks/picks/usePrediction';
import type { Pool } from '@/services/api/models';
import { isGameOpen } from '@/utils/picks/games';
import { canFillGames } from '@/utils/picks/quickPicks';

import { QuickPicksSheet } from './quickPicks/QuickPicksSheet';
import { TiebreakSheet } from './tiebreak/TiebreakSheet';

/** The status bar's row for the pool's options: a missing tiebreak, and Quick picks. */
export function PickShortcuts({ pool }: { pool: Pool }) {
  const { games, isEliminated, proxyEntryName } = usePickEditor();
  const prediction = usePrediction();
  const [openSheet, setOpenSheet] = useState<'tiebreak' | 'quickPicks'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isTiebreakMissing = prediction?.isEditable === true && prediction.totalPoints === null;
  const isOwnEntry = proxyEntryName === undefined;
  const hasQuickPicks =
    pool.hasQuickPicks &&
    !isEliminated &&
    games.some(isGameOpen) &&
    (isOwnEntry || canFillGames(pool.format));

  return (
    <>
      {(isTiebreakMissing || hasQuickPicks) && (
        <View style={styles.row}>
          {isTiebreakMissing && (
            <Button
              label="Add tiebreak"
              icon="alert-circle"
              isCompact
              onPress={() => setOpenSheet('tiebreak')}
              style={styles.button}
            />
          )}
          {hasQuickPicks && (
            <Button
              label="Quick picks"
              icon="flash"
              variant="outlined"
              isCompact
              onPress={() => setOpenSheet('quickPicks')}
              style={styles.button}
            />
          )}
        </View>
      )}
      {openSheet === 'tiebreak' && prediction && (
        <TiebreakSheet prediction={prediction} onClose={closeSheet} />
      )}
      {openSheet === 'quickPicks' && (
        <QuickPicksSheet pool={pool} canCopy={isOwnEntry} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
