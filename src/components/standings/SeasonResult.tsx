import type { StandingsPage } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';

import { Podium } from './Podium';
import { formatWinners } from './recapText';
import { ResultCard } from './ResultCard';
import { formatTotal } from './standingText';
import { getTableRules } from './tableRules';

/** The pool's winners. It renders nothing until they are decided. */
export function SeasonResult({ pool, page }: { pool: Pool; page: StandingsPage }) {
  const topStandings = page.items.slice(0, 3);
  const [leader] = topStandings;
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
  if (pool.status !== 'completed') return null;

  // Survivors with equal wins are ranked by entry creation time, which is no basis for a podium.
  if (getTableRules(pool.format).detail === 'status' && pool.activeEntryCount > 1) {
    const winners = topStandings.filter(({ eliminated }) => !eliminated);
    return (
      <ResultCard
        format={pool.format}
        title="Survived the season"
        winner={formatWinners({ winners, winnerCount: pool.activeEntryCount })}
        caption={`${pool.activeEntryCount} of ${page.totalCount} entries`}
      />
    );
  }

  // An entry that never scored, as most in a Box pool, is left off the podium.
  const medalists = topStandings.filter(({ wins, points }) => wins > 0 || points > 0);
  if (medalists.length > 1) return <Podium format={pool.format} standings={medalists} />;
  if (!leader || !medalists.includes(leader)) return null;
  return (
    <ResultCard
      format={pool.format}
      title="Final standings"
      winner={`${leader.entryName} wins`}
      caption={formatTotal(leader.points, pool.format)}
    />
  );
}
