import { StyleSheet, View } from 'react-native';

import { TeamButton } from '@/components/picks/TeamButton';
import { Card } from '@/components/ui/Card';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import {
  describeGameState,
  formatMatchup,
  formatTeamLine,
  getTeamScore,
} from '@/utils/picks/games';

type ScenarioGameCardProps = {
  game: PoolGame;
  usesSpread: boolean;
  /** Sets the teams side by side across the screen instead of stacking them. */
  isWide: boolean;
  /** The abbreviation of the chosen team. */
  winner: string | undefined;
  onPressTeam: (team: string) => void;
};

export function ScenarioGameCard(props: ScenarioGameCardProps) {
  const { game, usesSpread, isWide, winner, onPressTeam } = props;

  function renderTeam(side: 'away' | 'home', note: string) {
    const { abbreviation } = game[side];
    const line = usesSpread && formatTeamLine(game, abbreviation, usesSpread);
    // The score is part of the detail, because TeamButton shows no check mark beside a `score`.
    const score = getTeamScore(game, abbreviation);
    const scoreText = score !== null && `Score ${score}`;
    return (
      <View style={[styles.row, isWide && styles.half]}>
        <TeamButton
          team={game[side]}
          layout={isWide ? side : 'compact'}
          detail={[line, scoreText || note].filter(Boolean).join(' · ')}
          isPicked={winner === abbreviation}
          onPress={() => onPressTeam(abbreviation)}
        />
      </View>
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View role="radiogroup" aria-label={formatMatchup(game)} style={isWide && styles.row}>
        {renderTeam('away', describeGameState(game, getServerNow()))}
        {renderTeam('home', 'Home')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Narrow enough that a third card shows at the edge of a phone, so the row is seen to scroll.
  card: { flexGrow: 1, width: 156 },
  row: { flexDirection: 'row' },
  half: { flex: 1, minHeight: 72 },
});
