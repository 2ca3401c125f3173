import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useIsPickDelayed } from '@/hooks/picks/useIsPickDelayed';
import type { PoolGame } from '@/services/api/models';
import { formatTime } from '@/utils/formatTime';
import { getVoidLabel } from '@/utils/picks/games';
import type { DisplayedPick } from '@/utils/picks/types';

import { PickResult } from './PickResult';

type GameStatusProps = { game: PoolGame; pick: DisplayedPick | undefined; isPickRequired: boolean };

/** The middle of a game row: the state of the game, over the state of its pick. */
export function GameStatus(props: GameStatusProps) {
  const { game } = props;
  const label =
    getVoidLabel(game) ?? (game.status === 'final' ? 'Final' : formatTime(game.kickoff));
  return (
    <View style={[styles.column, game.status === 'final' && styles.finalColumn]}>
      {game.status === 'live' ? <LiveLabel /> : <AppText variant="caption">{label}</AppText>}
      <PickState {...props} />
    </View>
  );
}

function PickState({ game, pick, isPickRequired }: GameStatusProps) {
  const isDelayed = useIsPickDelayed(pick);

  if (isDelayed) return <StatusLabel icon="time" iconSize={11} color="warning" label="Pending" />;
  if (pick?.outcome) return <PickResult outcome={pick.outcome} points={pick.points} />;
  if (getVoidLabel(game)) return null;
  const isMissing = !pick && isPickRequired;
  if (game.isLocked && game.status !== 'final') {
    return (
      <StatusLabel icon="lock-closed" iconSize={11} label={isMissing ? 'No pick' : 'Locked'} />
    );
  }
  if (!isMissing) return null;
  return (
    <AppText variant="caption" color={game.isLocked ? 'textSecondary' : 'warning'}>
      No pick
    </AppText>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'center', minWidth: 58 },
  finalColumn: { minWidth: 46 },
});
