import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Pool } from '@/services/api/models';
import { describeSurvivors } from '@/utils/poolText';

import { describeStatus, formatTotal } from './standingText';

type SurvivalCardProps = { pool: Pool; title: string; standing: Standing; onPress?: () => void };

/** Replaces the rank card in Survivor, where live entries are ranked only by when they joined. */
export function SurvivalCard({ pool, title, standing, onPress }: SurvivalCardProps) {
  const details = [
    standing.eliminated && describeStatus(standing),
    formatTotal(standing.points, pool.format),
    describeSurvivors(pool),
  ];
  return (
    <Card onPress={onPress}>
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="scoreLarge">
        {standing.eliminated ? 'Out' : describeStatus(standing)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}
