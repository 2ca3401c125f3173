import type { StandingsPage } from '@/hooks/standings/useStandings';
import { useWeeklyWinners } from '@/hooks/standings/useWeekResults';
import type { Pool } from '@/services/api/models';

import { OwnRankCard } from './OwnRankCard';
import { Podium } from './Podium';
import { ResultCard } from './ResultCard';
import { formatTotal } from './standingText';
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
  return (
    <>
      <SeasonResult pool={pool} page={page} />
      {ownStanding && <OwnRankCard pool={pool} page={page} standing={ownStanding} />}
      {getTableRules(pool.format).hasWeekTables && (
        <WeeklyWinners pool={pool} results={weekResults} onSelectWeek={onSelectWeek} />
      )}
    </>
  );
}

function SeasonResult({ pool, page }: Pick<StandingsSummaryProps, 'pool' | 'page'>) {
  const [leader] = page.items;
  if (leader?.isSoleSurvivor) {
    return (
      <ResultCard
        format={pool.format}
        title="Sole survivor"
        winner={leader.entryName}
        caption={`Last of ${page.totalCount} entries · ${formatTotal(leader.points, pool.format)}`}
      />
    );
  }
  // An entry that never scored, as most in a Box pool, does not stand on the podium.
  const medalists = page.items.slice(0, 3).filter(({ wins }) => wins > 0);
  const hasPodium = pool.status === 'completed' && medalists.length > 0;
  return hasPodium && <Podium format={pool.format} standings={medalists} />;
}
