import type { StandingsPage } from '@/hooks/standings/useStandings';
import { useWeeklyWinners } from '@/hooks/standings/useWeekResults';
import type { Pool } from '@/services/api/models';

import { openBreakdown } from './openBreakdown';
import { OwnRankCard } from './OwnRankCard';
import { QuartersCard } from './QuartersCard';
import { SeasonResult } from './SeasonResult';
import { SurvivalCard } from './SurvivalCard';
import { getTableRules } from './tableRules';
import { WeeklyWinners } from './WeeklyWinners';
import { WeekRecapCard } from './WeekRecapCard';

type StandingsSummaryProps = {
  pool: Pool;
  page: StandingsPage;
  week: number | undefined;
  onSelectWeek: (week: number) => void;
};

/** The cards above the table. */
export function StandingsSummary({ pool, page, week, onSelectWeek }: StandingsSummaryProps) {
  const weekResults = useWeeklyWinners(pool.id).data?.items ?? [];
  if (week !== undefined) {
    const hasWinner = weekResults.some((result) => result.week === week);
    return hasWinner && <WeekRecapCard pool={pool} week={week} />;
  }

  const [ownStanding] = page.myItems;
  const { detail, hasWeekTables } = getTableRules(pool.format);
  return (
    <>
      <SeasonResult pool={pool} page={page} />
      {ownStanding && detail === 'record' && (
        <OwnRankCard pool={pool} page={page} standing={ownStanding} />
      )}
      {ownStanding && detail === 'status' && (
        <SurvivalCard
          pool={pool}
          title={page.myItems.length > 1 ? 'Your best entry' : 'Your entry'}
          standing={ownStanding}
          onPress={() => openBreakdown(pool.id, ownStanding.entryId)}
        />
      )}
      {ownStanding && detail === null && (
        <QuartersCard pool={pool} onPress={() => openBreakdown(pool.id, ownStanding.entryId)} />
      )}
      {hasWeekTables && (
        <WeeklyWinners pool={pool} results={weekResults} onSelectWeek={onSelectWeek} />
      )}
    </>
  );
}
