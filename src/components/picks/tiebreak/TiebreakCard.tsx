import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import { usePrediction, type Prediction } from '@/hooks/picks/usePrediction';
import { pluralize } from '@/utils/formatText';
import { formatMatchup } from '@/utils/picks/games';

import { TiebreakSheet } from './TiebreakSheet';

/** The last card of the week's list. It renders nothing in a pool without the weekly tiebreak. */
export function TiebreakCard() {
  const prediction = usePrediction();
  const [isEditing, setIsEditing] = useState(false);
  if (!prediction) return null;
  const { game, totalPoints, isEditable } = prediction;

  return (
    <>
      <Card
        variant="outlined"
        onPress={isEditable ? () => setIsEditing(true) : undefined}
        style={styles.card}
      >
        <View style={styles.texts}>
          <AppText variant="overline" color="textSecondary">
            Tiebreak · total points
          </AppText>
          <AppText variant="label">{formatMatchup(game)}</AppText>
          <TiebreakStatus prediction={prediction} />
        </View>
        <AppText
          variant="scoreLarge"
          color={totalPoints === null ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {totalPoints ?? '?'}
        </AppText>
        {isEditable && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Card>
      {isEditing && <TiebreakSheet prediction={prediction} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function TiebreakStatus({ prediction }: { prediction: Prediction }) {
  const { game, totalPoints, isDelayed } = prediction;
  if (isDelayed) return <StatusLabel icon="time" color="warning" label="Pending" />;
  if (game.status === 'final') {
    const finalTotal = (game.awayScore ?? 0) + (game.homeScore ?? 0);
    const result =
      totalPoints === null ? 'no guess' : `off by ${Math.abs(finalTotal - totalPoints)}`;
    return (
      <StatusLabel icon="flag" label={`Final: ${pluralize(finalTotal, 'point')} · ${result}`} />
    );
  }
  if (game.isLocked) return <StatusLabel icon="lock-closed" label="Locked" />;
  if (totalPoints === null) {
    return <StatusLabel icon="alert-circle" color="warning" label="No guess yet" />;
  }
  return <StatusLabel icon="checkmark-circle" label="The closest guess wins a tied week" />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
