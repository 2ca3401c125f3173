import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectionControls } from '@/components/projections/ProjectionControls';
import { ProjectionTable } from '@/components/projections/ProjectionTable';
import { QueryView } from '@/components/QueryView';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { spacing } from '@/constants/theme';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import {
  useScoredWeeks,
  useStandings,
  useStandingsPageOptions,
} from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';
import { canProjectStandings } from '@/utils/projections';
import { getWeekLabel, hasLiveGames } from '@/utils/weeks';

import { StandingsSkeleton } from './StandingsSkeleton';
import { StandingsSummary } from './StandingsSummary';
import { StandingsTable } from './StandingsTable';
import { getTableRules } from './tableRules';
import { UnscoredStandings } from './UnscoredStandings';

export function StandingsTab({ pool }: { pool: Pool }) {
  const [selectedWeek, setSelectedWeek] = useState<number>();
  const [isProjectionOn, setIsProjectionOn] = useState(false);
  const scoredWeeks = useScoredWeeks(pool.id);
  // A cleared result can leave the selected week without a table.
  const week = scoredWeeks.find((scoredWeek) => scoredWeek === selectedWeek);
  const switchWeek = week ?? scoredWeeks.at(-1);
  const standings = useStandings(pool.id, week);
  const getPageOptions = useStandingsPageOptions(pool.id, week);
  const { hasWeekTables } = getTableRules(pool.format);
  const refreshPool = useRefreshPool(pool.id);
  const isPastWeek = week !== undefined && week !== pool.currentWeek;
  const hasProjections = canProjectStandings(pool) && pool.status !== 'completed' && !isPastWeek;
  const isLive = hasLiveGames(pool, week);
  const isProjecting = hasProjections && isLive && isProjectionOn;

  return (
    <View style={styles.tab}>
      {hasWeekTables && switchWeek !== undefined && (
        <View style={styles.switch}>
          <PillSwitch
            label="Standings for"
            options={[
              { value: 'season', label: 'Season' },
              { value: 'week', label: getWeekLabel(pool, switchWeek) },
            ]}
            value={week === undefined ? 'season' : 'week'}
            onChange={(value) => setSelectedWeek(value === 'week' ? switchWeek : undefined)}
          />
        </View>
      )}
      {week !== undefined && scoredWeeks.length > 1 && (
        <WeekSelector
          weeks={pool.weeks.filter((option) => scoredWeeks.includes(option.week))}
          selectedWeek={week}
          onSelect={setSelectedWeek}
        />
      )}
      {hasProjections && (
        <ProjectionControls
          poolId={pool.id}
          isLive={isLive}
          isProjecting={isProjecting}
          onChange={setIsProjectionOn}
        />
      )}
      {isProjecting ? (
        <ProjectionTable key={week} pool={pool} assumption={{ week }} />
      ) : (
        <QueryView
          query={standings}
          skeleton={
            <StandingsSkeleton hasSummary hasSwitch={hasWeekTables && switchWeek === undefined} />
          }
        >
          {(page) =>
            page.scoredWeeks.length === 0 && page.items.every(({ points }) => points === 0) ? (
              <UnscoredStandings pool={pool} onRefresh={refreshPool} />
            ) : (
              <StandingsTable
                key={week}
                pool={pool}
                week={week}
                firstPage={page}
                getPageOptions={getPageOptions}
                onRefresh={refreshPool}
                header={
                  <StandingsSummary
                    pool={pool}
                    page={page}
                    week={week}
                    onSelectWeek={setSelectedWeek}
                  />
                }
              />
            )
          }
        </QueryView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  switch: { paddingHorizontal: spacing.gutter },
});
