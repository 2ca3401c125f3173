import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { OUTCOME_MARKS } from '@/constants/pickMarks';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/picks/useIsNarrow';
import type { UsedTeam } from '@/utils/picks/types';

import { listStyles } from './listStyles';
import type { PickingEntry } from './types';

type SurvivorRunProps = { entry: PickingEntry; usedTeams: UsedTeam[]; isPoolCompleted: boolean };

type RunStatus = Pick<ComponentProps<typeof StatusLabel>, 'label' | 'icon' | 'color'> & {
  note?: string;
};

function getRunStatus({ entry, usedTeams, isPoolCompleted }: SurvivorRunProps): RunStatus {
  if (entry.eliminated) {
    const note = `Out in week ${entry.eliminatedWeek}. Follow the rest in Standings and the Field.`;
    return { label: 'Eliminated', icon: 'close-circle', color: 'error', note };
  }
  if (entry.isSoleSurvivor) {
    const note = isPoolCompleted
      ? 'The last one standing.'
      : 'The last one standing. Keep picking to see how far the run goes.';
    return { label: 'Winner', icon: 'trophy', color: 'warning', note };
  }
  if (entry.revivedWeek !== null) {
    const note = `Everyone left went out in week ${entry.revivedWeek}, so you all play on.`;
    return { label: 'Revived', icon: 'refresh-circle', color: 'success', note };
  }
  const note =
    usedTeams.length > 0 ? undefined : 'Pick one team to win. You can use each team only once.';
  return { label: 'Alive', icon: 'checkmark-circle', color: 'success', note };
}

export function SurvivorRun(props: SurvivorRunProps) {
  const { entry, usedTeams } = props;
  const { note, ...status } = getRunStatus(props);
  const badgeSize = useIsNarrow() ? 30 : 34;

  return (
    <Card style={[styles.card, listStyles.header]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="label" style={styles.title}>
          {entry.name}’s run
        </AppText>
        <StatusLabel {...status} />
      </View>
      {usedTeams.length > 0 && (
        <View style={styles.teams}>
          {usedTeams.map(({ week, team, outcome }) => (
            <View
              key={week}
              accessible
              role="img"
              aria-label={`Week ${week}: ${team.name}, ${outcome ? OUTCOME_MARKS[outcome].label : 'picked'}`}
              style={styles.team}
            >
              <TeamBadge team={team} size={badgeSize} />
              <View style={styles.weekRow}>
                {outcome === 'loss' && <Icon name="close" size={12} color="error" />}
                <AppText variant="footnote" color={outcome === 'loss' ? 'error' : 'textSecondary'}>
                  W{week}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      )}
      {note && <AppText color="textSecondary">{note}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  teams: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  team: { alignItems: 'center', gap: 2, width: '12.5%', minWidth: 34 },
  weekRow: { flexDirection: 'row', alignItems: 'center' },
});
