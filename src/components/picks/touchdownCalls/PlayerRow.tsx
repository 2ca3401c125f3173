import { memo } from 'react';
import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useSlotPick } from '@/hooks/picks/usePicks';
import type { PoolGame } from '@/services/api/models';
import { isGameOpen } from '@/utils/picks/games';
import type { PlayerItem } from '@/utils/picks/playerSearch';
import { buildSelection, toggleSelection } from '@/utils/picks/selections';
import type { DisplayedPick } from '@/utils/picks/types';

import { PickResult } from '../PickResult';

export const PlayerRow = memo(function PlayerRow({ player }: { player: PlayerItem }) {
  const styles = useStyles();
  const { changePicks } = usePickEditor();
  const { game, team, name, position } = player;
  const pick = useSlotPick(player.key);
  const sourceNote = pick?.source && SOURCE_MARKS[pick.source]?.label;
  const detail = [position, team.nickname, sourceNote].filter(Boolean).join(' · ');
  const selection = buildSelection({ gameId: game.id, team: team.abbreviation, playerName: name });

  return (
    <Touchable
      role="checkbox"
      aria-checked={pick !== undefined}
      aria-label={[name, detail, pick?.outcome && OUTCOME_MARKS[pick.outcome].label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => changePicks((selections) => toggleSelection(selections, selection), game.id)}
      style={styles.row}
    >
      <TeamBadge team={team} size={34} />
      <RowContent title={name} subtitle={detail} />
      <View style={styles.mark}>
        <PlayerMark game={game} pick={pick} />
      </View>
    </Touchable>
  );
});

function PlayerMark({ game, pick }: { game: PoolGame; pick: DisplayedPick | undefined }) {
  if (pick?.outcome) return <PickResult outcome={pick.outcome} points={pick.points} isStacked />;
  // During a game, a green check mark would say that the player has scored.
  if (pick)
    return <Icon name="checkmark-circle" size={28} color={game.isLocked ? 'text' : 'success'} />;
  if (isGameOpen(game)) return <Icon name="add-circle-outline" size={28} />;
  return <Icon name="lock-closed" size={16} color="textSecondary" />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  mark: { alignItems: 'center', width: 28 },
}));
