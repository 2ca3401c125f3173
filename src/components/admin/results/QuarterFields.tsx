import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import {
  buildQuarters,
  hasEveryBoxQuarter,
  QUARTER_INDEXES,
  SIDES,
  type ResultValues,
} from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';
import type { Side } from '@/utils/admin/spreads';
import { formatOrdinal } from '@/utils/formatNumber';

import { ScoreInput } from './ScoreInput';

const BADGE_SIZE = 34;

export function QuarterFields({ pool, game }: { pool: Pool; game: AdminGame }) {
  const { setValue, trigger } = useFormContext<ResultValues>();
  const { errors, isSubmitted } = useFormState<ResultValues>();
  const enteredQuarters = useWatch<ResultValues, 'quarters'>({ name: 'quarters' });
  const quarters = enteredQuarters ?? buildQuarters(game.feed.quarterScores);
  const status = useWatch<ResultValues, 'status'>({ name: 'status' });
  const isIncomplete = status === 'final' && !hasEveryBoxQuarter(pool, quarters);
  const hasFeed = pool.leagueId !== null;
  const getError = (index: number, side: Side) => errors.quarters?.[index]?.[side]?.message;
  const messages = QUARTER_INDEXES.flatMap((index) => SIDES.map((side) => getError(index, side)));

  function setQuarters(newQuarters: ResultValues['quarters']) {
    setValue('quarters', newQuarters, { shouldDirty: true });
    // A quarter can be the cause of an error on any later score.
    if (isSubmitted) void trigger();
  }

  function setScore(index: number, side: Side, text: string) {
    setQuarters(
      quarters.map((item, itemIndex) => (itemIndex === index ? { ...item, [side]: text } : item)),
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Quarter scores"
        detail={hasFeed && !enteredQuarters ? 'From the feed' : undefined}
      />
      <View aria-hidden style={[styles.row, styles.headings]}>
        {QUARTER_INDEXES.map((index) => (
          <AppText key={index} variant="overline" align="center" style={styles.heading}>
            {formatOrdinal(index + 1)}
          </AppText>
        ))}
      </View>
      {SIDES.map((side) => (
        <View key={side} style={styles.row}>
          <TeamBadge team={game[side]} size={BADGE_SIZE} />
          {quarters.map((quarter, index) => (
            <ScoreInput
              key={index}
              label={`${game[side].nickname} after the ${formatOrdinal(index + 1)} quarter`}
              value={quarter[side]}
              onChangeText={(text) => setScore(index, side, text)}
              error={getError(index, side)}
            />
          ))}
        </View>
      ))}
      <FieldError message={messages.find(Boolean)} />
      <AppText variant="caption" color="textSecondary">
        The running total at the end of each quarter. The 4th is before any overtime.
      </AppText>
      {isIncomplete && (
        <Banner tone="warning" message="A quarter has no winner until it has both scores." />
      )}
      {hasFeed && enteredQuarters && (
        <Button
          label="Use the feed’s quarters"
          variant="text"
          icon="arrow-undo-outline"
          isCompact
          onPress={() => setQuarters(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headings: { paddingLeft: BADGE_SIZE + spacing.sm },
  heading: { flex: 1 },
});
