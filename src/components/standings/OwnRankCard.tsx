import { useEntryBreakdown } from '@/hooks/standings/useEntryBreakdown';
import type { Standing, StandingsPage } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';

import { openBreakdown } from './openBreakdown';
import { RankCard } from './RankCard';
import { describeGap } from './standingText';

type OwnRankCardProps = { pool: Pool; page: StandingsPage; standing: Standing };

export function OwnRankCard({ pool, page, standing }: OwnRankCardProps) {
  const breakdown = useEntryBreakdown(pool.id, standing.entryId);
  return (
    <RankCard
      title={page.myItems.length > 1 ? 'Your best rank' : 'Your rank'}
      standing={standing}
      caption={describeGap(standing, page, pool)}
      weeks={breakdown.data?.weeks ?? []}
      onPress={() => openBreakdown(pool.id, standing.entryId)}
    />
  );
}
