import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import { useFieldEntry, type FieldEntry } from '@/hooks/field/useField';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { Pool, PoolGame } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';
import { formatSignedPoints, formatSpread } from '@/utils/formatNumber';
import { describeSelection, formatScoreLine, getTeam, getTeamLine } from '@/utils/picks/games';

type BreakdownPicksProps = { pool: Pool; entryId: string; week: number };

export function BreakdownPicks({ pool, entryId, week }: BreakdownPicksProps) {
  const entryQuery = useFieldEntry(pool.id, entryId, week);
  const gamesQuery = usePoolGames(pool.id, week);
  const skeleton = <ListSkeleton rowCount={2} label="Loading picks" />;
  return (
    <Card style={styles.card}>
      <QueryView query={entryQuery} skeleton={skeleton}>
        {(entry) => (
          <QueryView query={gamesQuery} skeleton={skeleton}>
            {(games) => <PickList pool={pool} entry={entry} games={games} />}
          </QueryView>
        )}
      </QueryView>
    </Card>
  );
}

function PickList({ pool, entry, games }: { pool: Pool; entry: FieldEntry; games: PoolGame[] }) {
  const picks = entry.cells.flatMap((cell) => cell.picks);
  const hasHiddenGames = entry.cells.some(({ isHidden }) => isHidden);
  const hiddenMessage =
    pool.visibility === 'never'
      ? 'Picks stay private in this pool.'
      : 'Picks on the remaining games show when they lock.';

  return (
    <>
      {picks.map((pick, index) => {
        const game = games.find(({ id }) => id === pick.gameId);
        return game && <PickLine key={index} pick={pick} game={game} hasLine={pool.usesSpread} />;
      })}
      {hasHiddenGames && <StatusLabel icon="lock-closed" label={hiddenMessage} />}
      {!hasHiddenGames && picks.length === 0 && (
        <StatusLabel icon="remove-circle-outline" label="No picks this week." />
      )}
    </>
  );
}

type PickLineProps = { pick: Schema<'PickPublic'>; game: PoolGame; hasLine: boolean };

function PickLine({ pick, game, hasLine }: PickLineProps) {
  const outcome = pick.outcome && OUTCOME_MARKS[pick.outcome];
  const line = hasLine ? ` ${formatSpread(getTeamLine(game, pick.team))}` : '';
  const details = [formatScoreLine(game, getServerNow()), SOURCE_MARKS[pick.source]?.label];
  return (
    <View accessible style={styles.line}>
      <TeamBadge team={getTeam(game, pick.team)} size={32} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{describeSelection(pick, game) + line}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {outcome && <StatusLabel icon={outcome.icon} color={outcome.color} label={outcome.label} />}
      <AppText variant="scoreSmall" align="right" style={styles.points}>
        {pick.points === null ? '–' : formatSignedPoints(pick.points)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  points: { minWidth: 28 },
});
