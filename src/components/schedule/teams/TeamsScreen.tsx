import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { QueryView } from '@/components/QueryView';
import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { usePrivateSchedule, type ScheduleTeam } from '@/hooks/schedule/usePrivateSchedule';
import { pluralize } from '@/utils/formatText';

import { TeamSheet } from './TeamSheet';

export function TeamsScreen() {
  const pool = useAdminPool();
  const refreshPool = useRefreshPool(pool.id);
  const scheduleQuery = usePrivateSchedule(pool.id);
  const [editedTeam, setEditedTeam] = useState<ScheduleTeam>();

  function renderTeams(teams: ScheduleTeam[]) {
    if (teams.length === 0) {
      return (
        <EmptyState
          icon="shield-outline"
          title="No teams yet"
          message="A team appears here when you add its first game."
        >
          <Button
            label="Add games"
            icon="add"
            onPress={() => router.replace(`/pools/${pool.id}/admin/schedule`)}
          />
        </EmptyState>
      );
    }
    return (
      <View>
        <AppText variant="overline" color="textSecondary">
          {pluralize(teams.length, 'team')}
        </AppText>
        {teams.map((team) => (
          <ListRow
            key={team.abbreviation}
            leading={
              <View aria-hidden>
                <TeamBadge team={team} />
              </View>
            }
            title={team.name}
            onPress={() => setEditedTeam(team)}
          />
        ))}
      </View>
    );
  }

  return (
    <AdminScreen title="Teams" subtitle={pool.name} onRefresh={refreshPool}>
      <QueryView
        query={scheduleQuery}
        skeleton={<ListSkeleton rowCount={8} label="Loading teams" />}
      >
        {({ teams }) => renderTeams(teams)}
      </QueryView>
      {editedTeam && (
        <TeamSheet poolId={pool.id} team={editedTeam} onClose={() => setEditedTeam(undefined)} />
      )}
    </AdminScreen>
  );
}
