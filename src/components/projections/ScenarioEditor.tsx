import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EdgeSwipeBlocker } from '@/components/navigation/EdgeSwipeBlocker';
import { Button } from '@/components/ui/Button';
import { RowContent } from '@/components/ui/RowContent';
import { spacing } from '@/constants/theme';
import type { Pool, PoolGame } from '@/services/api/models';
import { describeScenarioRules } from '@/utils/projections';

import { ProjectionTable } from './ProjectionTable';
import { ScenarioGameCard } from './ScenarioGameCard';

type ScenarioEditorProps = { pool: Pool; week: number; games: PoolGame[] };

/** A row of `games` to choose winners in, pinned over the week's table that follows from them. */
export function ScenarioEditor({ pool, week, games }: ScenarioEditorProps) {
  const [teamsByGameId, setTeamsByGameId] = useState<Partial<Record<string, string>>>({});
  const winners = games.flatMap(({ id: gameId }) => {
    const team = teamsByGameId[gameId];
    return team ? [{ gameId, team }] : [];
  });

  function toggleWinner(gameId: string, team: string) {
    void selectionAsync();
    setTeamsByGameId((teams) => ({
      ...teams,
      [gameId]: teams[gameId] === team ? undefined : team,
    }));
  }

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <RowContent
          title={pool.usesSpread ? 'Tap who covers' : 'Tap who wins'}
          subtitle={describeScenarioRules(pool)}
        />
        <Button
          label="Clear"
          variant="text"
          isCompact
          isDisabled={winners.length === 0}
          onPress={() => setTeamsByGameId({})}
        />
      </View>
      <EdgeSwipeBlocker>
        <ScrollView horizontal style={styles.games} contentContainerStyle={styles.gamesContent}>
          {games.map((game) => (
            <ScenarioGameCard
              key={game.id}
              game={game}
              usesSpread={pool.usesSpread}
              isWide={games.length === 1}
              winner={teamsByGameId[game.id]}
              onPressTeam={(team) => toggleWinner(game.id, team)}
            />
          ))}
        </ScrollView>
      </EdgeSwipeBlocker>
      <ProjectionTable pool={pool} assumption={{ week, winners }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter },
  games: { flexGrow: 0, flexShrink: 0 },
  gamesContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
