import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickDelayed } from '@/hooks/picks/useIsPickDelayed';
import { useSlotPick } from '@/hooks/picks/usePicks';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import {
  describeGameState,
  formatMatchup,
  formatTeamLine,
  getTeamScore,
  getVoidLabel,
} from '@/utils/picks/games';

import { DragHandle } from './DragHandle';
import { PickNote } from '../PickNote';
import { TeamButton } from '../TeamButton';
import type { TeamPressHandler } from '../types';

type ConfidenceRowProps = {
  game: PoolGame;
  weight: number | null;
  onPressTeam: TeamPressHandler;
  onPressWeight: (gameId: string) => void;
};

/** A cell has room for "4:25 PM", "Mon 8:15 PM" or "Nov 22", but not for "Nov 22, 1:00 PM". */
function describeGameBriefly(game: PoolGame): string {
  return describeGameState(game, getServerNow()).replace(/^Today |, .*$/, '');
}

export const ConfidenceRow = memo(function ConfidenceRow(props: ConfidenceRowProps) {
  const { game, weight, onPressTeam, onPressWeight } = props;
  const { usesSpread, isEliminated } = usePickEditor();
  const pick = useSlotPick(game.id);
  const isDelayed = useIsPickDelayed(pick);
  const isDragged = useIsActive();
  const matchup = formatMatchup(game);
  const isPinned = game.isLocked || weight === null || isEliminated;

  function renderTeam(side: 'away' | 'home', note: string) {
    const { abbreviation } = game[side];
    const isPicked = pick?.team === abbreviation;
    const score = getTeamScore(game, abbreviation);
    const line = score === null && formatTeamLine(game, abbreviation, usesSpread);
    return (
      <TeamButton
        team={game[side]}
        layout="compact"
        detail={[line, isPicked && isDelayed ? 'Pending' : note].filter(Boolean).join(' · ')}
        score={score}
        isPicked={isPicked}
        isGreyedOut={!isPicked && getVoidLabel(game) !== undefined}
        onPress={() => onPressTeam(game, abbreviation)}
      />
    );
  }

  return (
    <Card isPadded={false} style={[styles.card, isDragged && styles.dragged]}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${weight === null ? 'No weight' : `Weight ${weight}`} for ${matchup}`}
          disabled={weight === null}
          onPress={() => onPressWeight(game.id)}
          style={styles.weight}
        >
          <AppText
            variant="score"
            color={isPinned || !pick ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {weight ?? '–'}
          </AppText>
        </Touchable>
        <View role="radiogroup" aria-label={matchup} style={styles.teams}>
          {renderTeam('away', describeGameBriefly(game))}
          {renderTeam('home', 'Home')}
        </View>
        <DragHandle game={game} pick={pick} isPinned={isPinned} onActivate={onPressWeight} />
      </View>
      <PickNote source={pick?.source} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  dragged: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.35)', transform: [{ rotate: '-1deg' }] },
  row: { flexDirection: 'row', minHeight: 60 },
  weight: { alignItems: 'center', justifyContent: 'center' },
  teams: { flex: 1, flexDirection: 'row' },
});
