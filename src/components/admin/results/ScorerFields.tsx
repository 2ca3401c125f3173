import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRowStyles } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import { buildScorers, MAX_SCORER_COUNT, type ResultValues, type Scorer } from '@/schemas/result';
import type { AdminGame, Pool } from '@/services/api/models';
import { getTeam } from '@/utils/picks/games';

import { ScorerSheet } from './ScorerSheet';

function isSameScorer(first: Scorer, second?: Scorer): boolean {
  return first.team === second?.team && first.playerName === second.playerName;
}

export function ScorerFields({ pool, game }: { pool: Pool; game: AdminGame }) {
  const rowStyles = useRowStyles();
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
          <View key={index} style={[rowStyles.row, styles.row]}>
            <TeamBadge team={getTeam(game, scorer.team)} size={34} />
            <View style={styles.fill}>
              <AppText variant="label">{scorer.playerName}</AppText>
              {scorer.isUnmatched && (
                <StatusLabel icon="warning" color="warning" label="Not on the roster" />
              )}
            </View>
            {scorer.isUnmatched && (
              <Button
                label="Choose"
                accessibilityLabel={`Choose the player for ${scorer.playerName}`}
                variant="outlined"
                isCompact
                onPress={() => setSearch({ replacedScorer: scorer })}
              />
            )}
            <IconButton
              icon="close"
              label={`Remove ${scorer.playerName}`}
              color="textSecondary"
              onPress={() => setScorers(scorers.filter((item) => item !== scorer))}
            />
          </View>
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
      {hasFeed && enteredScorers && (
        <Button
          label="Use the feed’s scorers"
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
  row: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
