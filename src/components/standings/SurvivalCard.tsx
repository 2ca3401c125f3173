import { FormatIcon } from '@/components/ui/FormatIcon';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';
import { describeSurvivors } from '@/utils/poolText';

import { describeStatus, formatTotal } from './standingText';
import { SummaryCard } from './SummaryCard';

type SurvivalCardProps = { pool: Pool; title: string; standing: Standing; onPress?: () => void };

/** Replaces the rank card in Survivor, where live entries are ranked only by when they joined. */
export function SurvivalCard({ pool, title, standing, onPress }: SurvivalCardProps) {
  const details = [
    standing.eliminated && describeStatus(standing),
    formatTotal(standing.points, pool.format),
    describeSurvivors(pool),
  ];
  return (
    <SummaryCard
      title={title}
      value={standing.eliminated ? 'Out' : describeStatus(standing)}
      caption={details.filter(Boolean).join(' · ')}
      graphic={<FormatIcon format={pool.format} size={56} />}
      onPress={onPress}
    />
  );
}
