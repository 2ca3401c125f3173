import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickSetLocked, useSlotPick } from '@/hooks/picks/usePicks';
import type { PoolGame } from '@/services/api/models';
import { formatMatchup, formatTeamLine, getTeamScore, getVoidLabel } from '@/utils/picks/games';

import { GameStatus } from './GameStatus';
import { PickNote } from './PickNote';
import { TeamButton } from './TeamButton';
import type { TeamPressHandler } from './types';

export type GameRowProps = {
  game: PoolGame;
  onPressTeam: TeamPressHandler;
  /** Shows "No pick" on the game while it has none. */
  isPickRequired?: boolean;
  /** Survivor: the week in which each team was used, by abbreviation. */
  usedWeeks?: Map<string, number>;
};

export const GameRow = memo(function GameRow(props: GameRowProps) {
  const { game, onPressTeam, isPickRequired = false, usedWeeks } = props;
  const { usesSpread, isEliminated } = usePickEditor();
  const pick = useSlotPick(game.id);
  const hasNoFreeSlot = useIsPickSetLocked() && !game.isLocked;
  const isUnavailable = isEliminated || hasNoFreeSlot || getVoidLabel(game) !== undefined;

  function renderTeam(side: 'away' | 'home') {
    const { abbreviation } = game[side];
    const isPicked = pick?.team === abbreviation;
    const usedWeek = isPicked ? undefined : usedWeeks?.get(abbreviation);
    const marginLabel = isPicked && pick.margin !== null ? `by ${pick.margin}` : undefined;
    const usedLabel = usedWeek === undefined ? undefined : `Used week ${usedWeek}`;

    return (
      <TeamButton
        team={game[side]}
        layout={side}
        detail={usedLabel ?? marginLabel ?? formatTeamLine(game, abbreviation, usesSpread)}
        score={getTeamScore(game, abbreviation)}
        isPicked={isPicked}
        isGreyedOut={!isPicked && (isUnavailable || usedWeek !== undefined)}
        onPress={() => onPressTeam(game, abbreviation)}
      />
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View role="radiogroup" aria-label={formatMatchup(game)} style={styles.row}>
        {renderTeam('away')}
        <GameStatus game={game} pick={pick} isPickRequired={isPickRequired && !isEliminated} />
        {renderTeam('home')}
      </View>
      <PickNote source={pick?.source} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', minHeight: 72 },
});
