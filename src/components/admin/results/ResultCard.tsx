import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import type { AdminGame, Pool } from '@/services/api/models';
import { findResultProblem, STATUS_LABELS } from '@/utils/admin/resultText';
import { formatTime } from '@/utils/formatTime';

import { GameSummary } from '../GameSummary';
import { FeedStatus } from './FeedStatus';

type ResultCardProps = { pool: Pool; game: AdminGame; onPress: () => void };

export function ResultCard({ pool, game, onPress }: ResultCardProps) {
  const hasFeed = pool.leagueId !== null;
  const problem = findResultProblem(pool, game);

  return (
    <Card onPress={onPress} style={styles.card}>
      <GameSummary game={game}>
        {game.status === 'live' ? (
          <LiveLabel />
        ) : (
          <AppText>
            {game.status === 'scheduled' ? formatTime(game.kickoff) : STATUS_LABELS[game.status]}
          </AppText>
        )}
        {hasFeed && game.isResultOverridden && <Badge label="Override" />}
      </GameSummary>
      {problem && <StatusLabel icon="warning" color="warning" label={problem} />}
      {hasFeed && <FeedStatus game={game} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
