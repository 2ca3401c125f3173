import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { WeekSelector } from '@/components/ui/WeekSelector';
import { spacing } from '@/constants/theme';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { useScoredWeeks, useStandings } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';
import { getWeekLabel } from '@/utils/weeks';

import { StandingsSkeleton } from './StandingsSkeleton';
import { StandingsSummary } from './StandingsSummary';
import { StandingsTable } from './StandingsTable';
import { getTableRules } from './tableRules';
import { UnscoredStandings } from './UnscoredStandings';

export function StandingsTab({ pool }: { pool: Pool }) {
  const [selectedWeek, setSelectedWeek] = useState<number>();
  const scoredWeeks = useScoredWeeks(pool.id);
  // A cleared result can leave the selected week without a table.
  const week = scoredWeeks.find((scoredWeek) => scoredWeek === selectedWeek);
  const switchWeek = week ?? scoredWeeks.at(-1);
  const standings = useStandings(pool.id, week);
  const { hasWeekTables } = getTableRules(pool.format);
  const refreshPool = useRefreshPool(pool.id);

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
      <QueryView
        query={standings}
        skeleton={<StandingsSkeleton hasSwitch={hasWeekTables && switchWeek === undefined} />}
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
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  switch: { paddingHorizontal: spacing.gutter },
});
