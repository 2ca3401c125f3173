import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { buildScorers, MAX_SCORER_COUNT, type ResultValues, type Scorer } from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';

import { ScorerRow } from './ScorerRow';
import { ScorerSheet } from './ScorerSheet';

function isSameScorer(first: Scorer, second?: Scorer): boolean {
  return first.team === second?.team && first.playerName === second.playerName;
}

function getResetLabel(hasFeed: boolean, game: AdminGame): string {
  if (hasFeed) return 'Use the feed’s scorers';
  return game.feed.touchdownScorers ? 'Use the imported scorers' : 'Mark as not recorded';
}

export function ScorerFields({ pool, game }: { pool: Pool; game: AdminGame }) {
  const { setValue } = useFormContext<ResultValues>();
  const enteredScorers = useWatch<ResultValues, 'scorers'>({ name: 'scorers' });
  const [search, setSearch] = useState<{ replacedScorer?: Scorer }>();
  const recordedScorers = enteredScorers ?? buildScorers(game, game.feed.touchdownScorers);
  const scorers = recordedScorers ?? [];
  const hasFeed = pool.leagueId !== null;
  const setScorers = (value: Scorer[] | null) => setValue('scorers', value, { shouldDirty: true });

  function addScorer(scorer: Scorer) {
    const keptScorers = scorers.filter(
      (item) => !isSameScorer(item, scorer) && !isSameScorer(item, search?.replacedScorer),
    );
    setScorers([...keptScorers, scorer]);
    setSearch(undefined);
  }

  return (
    <View style={styles.section}>
      <View>
        <SectionHeading
          title="Touchdown scorers"
          detail={hasFeed && !enteredScorers ? 'From the feed' : undefined}
        />
        {scorers.map((scorer, index) => (
          <ScorerRow
            key={index}
            game={game}
            scorer={scorer}
            onReplace={() => setSearch({ replacedScorer: scorer })}
            onRemove={() => setScorers(scorers.filter((item) => item !== scorer))}
          />
        ))}
      </View>
      {scorers.length === 0 && (
        <AppText color="textSecondary">
          {recordedScorers
            ? 'No touchdowns in this game.'
            : 'Not recorded yet. Touchdown calls are scored once they are.'}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label="Add scorer"
          icon="add"
          variant="outlined"
          isCompact
          isDisabled={scorers.length >= MAX_SCORER_COUNT}
          onPress={() => setSearch({})}
          style={styles.fill}
        />
        {!recordedScorers && (
          <Button
            label="No touchdowns"
            variant="outlined"
            isCompact
            onPress={() => setScorers([])}
            style={styles.fill}
          />
        )}
      </View>
      {enteredScorers && (
        <Button
          label={getResetLabel(hasFeed, game)}
          variant="text"
          icon="arrow-undo-outline"
          isCompact
          onPress={() => setScorers(null)}
        />
      )}
      {search && (
        <ScorerSheet
          poolId={pool.id}
          game={game}
          replacedScorer={search.replacedScorer}
          onSelect={addScorer}
          onClose={() => setSearch(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
