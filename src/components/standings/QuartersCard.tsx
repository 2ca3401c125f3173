import { FormatIcon } from '@/components/ui/FormatIcon';
import type { Pool } from '@/services/api/models';
import { formatOrdinal } from '@/utils/formatNumber';
import { pluralize } from '@/utils/formatText';

import { SummaryCard } from './SummaryCard';

/** Replaces the rank card in a Box pool, where most entries are tied with no points. */
export function QuartersCard({ pool, onPress }: { pool: Pool; onPress: () => void }) {
  const wonQuarters = pool.myEntries.flatMap((entry) => entry.wonQuarters).sort();
  const squareCount = pool.myEntries.reduce((sum, entry) => sum + entry.squareCount, 0);
  const details = [
    ...wonQuarters.map((quarter) => `${formatOrdinal(quarter)} quarter`),
    pluralize(squareCount, 'square'),
  ];
  return (
    <SummaryCard
      title="Quarters you won"
      value={String(wonQuarters.length)}
      caption={details.join(' · ')}
      graphic={<FormatIcon format={pool.format} size={56} />}
      onPress={onPress}
    />
  );
}
