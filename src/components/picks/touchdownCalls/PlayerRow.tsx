import { memo } from 'react';
import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { SOURCE_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useSlotPick } from '@/hooks/picks/usePicks';
import { isGameOpen } from '@/utils/picks/games';
import type { PlayerItem } from '@/utils/picks/playerSearch';
import { buildSelection, toggleSelection } from '@/utils/picks/selections';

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
      aria-label={`${name}, ${detail}`}
      onPress={() => changePicks((selections) => toggleSelection(selections, selection), game.id)}
      style={styles.row}
    >
      <TeamBadge team={team} size={34} />
      <RowContent title={name} subtitle={detail} />
      <View style={styles.mark}>
        {pick && <Icon name="checkmark-circle" size={28} color="success" />}
        {!pick && isGameOpen(game) && <Icon name="add-circle-outline" size={28} />}
        {!pick && !isGameOpen(game) && <Icon name="lock-closed" size={16} color="textSecondary" />}
      </View>
    </Touchable>
  );
});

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
