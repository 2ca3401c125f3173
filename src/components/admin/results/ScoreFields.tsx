import { useController, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { SLANT_WIDTH, SlantedFill } from '@/components/ui/SlantedFill';
import { radii, spacing } from '@/constants/theme';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { ResultValues } from '@/schemas/result';
import type { AdminGame } from '@/services/api/models';
import type { Side } from '@/utils/admin/spreads';

import { ScoreInput } from './ScoreInput';

export function ScoreFields({ game }: { game: AdminGame }) {
  const { score } = useFormState<ResultValues>().errors;
  return (
    <View style={styles.field}>
      <View style={styles.board}>
        <TeamScoreField game={game} side="away" />
        <TeamScoreField game={game} side="home" />
      </View>
      <FieldError message={(score?.away ?? score?.home)?.message} />
    </View>
  );
}

function TeamScoreField({ game, side }: { game: AdminGame; side: Side }) {
  const team = game[side];
  const { fill, text } = useTeamColors(team);
  const { setFocus } = useFormContext<ResultValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ResultValues, `score.${Side}`>({ name: `score.${side}` });
  const isAway = side === 'away';

  return (
    <View style={styles.side}>
      <SlantedFill
        color={fill}
        slantedEdge={isAway ? 'right' : 'left'}
        style={isAway ? styles.awayFill : styles.homeFill}
      />
      <View style={styles.team}>
        <TeamBadge team={team} size={32} />
        <AppText variant="label" style={[styles.name, { color: text }]}>
          {team.nickname}
        </AppText>
      </View>
      <View>
        <ScoreInput
          ref={ref}
          label={`${team.nickname} score`}
          isLarge
          value={value}
          onChangeText={onChange}
          error={error?.message}
          enterKeyHint={isAway ? 'next' : 'done'}
          submitBehavior={isAway ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => isAway && setFocus('score.home')}
        />
      </View>
    </View>
  );
}

const SLANT_OVERLAP = 1 - SLANT_WIDTH / 2;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  board: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.card },
  side: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
  awayFill: { right: SLANT_OVERLAP },
  homeFill: { left: SLANT_OVERLAP },
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
