import { useCallback, useMemo } from 'react';

import { useToast } from '@/components/ui/Toast';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useTeamPress } from '@/hooks/picks/useTeamPress';
import { useUsedTeams } from '@/hooks/picks/useUsedTeams';
import type { PoolGame } from '@/services/api/models';
import { getTeam } from '@/utils/picks/games';
import { toggleSingleSelection } from '@/utils/picks/selections';

import { GameList } from './GameList';
import { SurvivorRun } from './SurvivorRun';
import type { FormatPicksProps } from './types';

export function SurvivorPicks({ pool, entry }: FormatPicksProps) {
  const ownerName = usePickEditor().proxyEntryName ?? 'You';
  const toast = useToast();
  const usedTeams = useUsedTeams();
  const pickTeam = useTeamPress(toggleSingleSelection);
  const usedWeeks = useMemo(
    () => new Map(usedTeams.map(({ team, week }) => [team.abbreviation, week])),
    [usedTeams],
  );

  const handlePressTeam = useCallback(
    (game: PoolGame, team: string) => {
      const usedWeek = usedWeeks.get(team);
      if (usedWeek === undefined) pickTeam(game, team);
      else
        toast.showError(
          `${ownerName} used the ${getTeam(game, team).nickname} in week ${usedWeek}`,
        );
    },
    [usedWeeks, pickTeam, toast, ownerName],
  );

  return (
    <GameList
      header={
        <SurvivorRun
          entry={entry}
          usedTeams={usedTeams}
          isPoolCompleted={pool.status === 'completed'}
        />
      }
      usedWeeks={usedWeeks}
      onPressTeam={handlePressTeam}
    />
  );
}
