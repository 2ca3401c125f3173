import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { listMovableWeights, moveGame, type RankedGame } from '@/utils/picks/confidence';
import { formatMatchup } from '@/utils/picks/games';

type WeightSheetProps = {
  row: RankedGame;
  rows: RankedGame[];
  onSave: (rows: RankedGame[]) => boolean;
  onTypeWeights: (() => void) | undefined;
  onClose: () => void;
};

/** Reorders without a drag: the game takes the chosen weight and the others shift. */
export function WeightSheet({ row, rows, onSave, onTypeWeights, onClose }: WeightSheetProps) {
  const styles = useStyles();

  function chooseWeight(index: number) {
    if (onSave(moveGame(rows, row.game.id, index))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={formatMatchup(row.game)}
      subtitle="Choose its weight. The other games move to make room."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Weight" style={styles.grid}>
        {listMovableWeights(rows).map((weight, index) => (
          <Touchable
            key={weight}
            role="radio"
            aria-checked={weight === row.weight}
            onPress={() => chooseWeight(index)}
            style={[styles.option, weight === row.weight && styles.selected]}
          >
            <AppText variant="scoreMedium" color={weight === row.weight ? 'textInverse' : 'text'}>
              {weight}
            </AppText>
          </Touchable>
        ))}
      </View>
      {onTypeWeights && (
        <Button label="Type all weights" icon="keypad" variant="outlined" onPress={onTypeWeights} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
}));
