import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { spacing } from '@/constants/theme';
import type { Prediction } from '@/hooks/picks/usePrediction';
import { formatMatchup } from '@/utils/picks/games';

/** About the NFL's average. */
const DEFAULT_TOTAL_POINTS = 45;
const MAX_TOTAL_POINTS = 999;

type TiebreakSheetProps = { prediction: Prediction; onClose: () => void };

export function TiebreakSheet({ prediction, onClose }: TiebreakSheetProps) {
  const { game, saveTotalPoints } = prediction;
  const [initialTotalPoints] = useState(prediction.totalPoints ?? DEFAULT_TOTAL_POINTS);
  const [totalPoints, setTotalPoints] = useState(initialTotalPoints);
  const [isValid, setIsValid] = useState(true);

  function submitTotalPoints(value: number | null) {
    if (saveTotalPoints(value)) onClose();
  }

  return (
    <Sheet
      isOpen
      title="How many points in all?"
      subtitle={formatMatchup(game)}
      hasUnsavedChanges={totalPoints !== initialTotalPoints || !isValid}
      onClose={onClose}
    >
      <View style={styles.teams}>
        <TeamBadge team={game.away} size={56} />
        <AppText variant="score" color="textSecondary">
          +
        </AppText>
        <TeamBadge team={game.home} size={56} />
      </View>
      <Stepper
        label="Total points"
        isLabelHidden
        value={totalPoints}
        min={0}
        max={MAX_TOTAL_POINTS}
        onChange={setTotalPoints}
        onValidityChange={setIsValid}
      />
      <AppText color="textSecondary" align="center">
        If the week ends in a tie, the closest guess wins it.
      </AppText>
      <Button
        label="Save tiebreak"
        isDisabled={!isValid}
        onPress={() => submitTotalPoints(totalPoints)}
      />
      {prediction.totalPoints !== null && (
        <Button
          label="Remove tiebreak"
          variant="destructiveText"
          onPress={() => submitTotalPoints(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
