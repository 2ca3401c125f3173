import { StyleSheet } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { YardLines } from '@/components/ui/YardLines';
import { OUTCOME_MARKS } from '@/constants/pickMarks';
import { radii, spacing } from '@/constants/theme';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useTeamColors } from '@/hooks/useTeamColors';
import type { PoolGame } from '@/services/api/models';
import { getTeam } from '@/utils/picks/games';
import { subtractSlots } from '@/utils/picks/selections';
import type { DisplayedPick } from '@/utils/picks/types';

type FilledSlotProps = {
  pick: DisplayedPick;
  game: PoolGame;
  badgeSize: number;
  title?: string;
  detail: string;
};

/** A pick in its slot. A tap removes it. */
export function FilledSlot({ pick, game, badgeSize, title, detail }: FilledSlotProps) {
  const { changePicks } = usePickEditor();
  const team = getTeam(game, pick.team);
  const { fill, text } = useTeamColors(team);
  const outcome = pick.outcome && OUTCOME_MARKS[pick.outcome];
  // Voice control matches a label against the visible text.
  const summary = [team.abbreviation, title, detail].filter(Boolean).join(' ');
  const textStyle = { color: text };

  return (
    <Touchable
      aria-label={game.isLocked ? `${summary}, ${outcome?.label ?? 'locked'}` : `Remove ${summary}`}
      onPress={() => changePicks((selections) => subtractSlots(selections, [pick]), game.id)}
      style={[styles.slot, { backgroundColor: fill }]}
    >
      <YardLines />
      <Icon
        name={outcome?.icon ?? (game.isLocked ? 'lock-closed' : 'close')}
        size={13}
        style={[styles.corner, textStyle]}
      />
      <TeamBadge team={team} size={badgeSize} />
      {title && (
        <AppText variant="bodyStrong" align="center" numberOfLines={2} style={textStyle}>
          {title}
        </AppText>
      )}
      <AppText variant="caption" align="center" style={textStyle}>
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  corner: { position: 'absolute', top: 3, right: 3 },
});
