import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EntryQuarters } from '@/components/box/EntryQuarters';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import { getServerNow } from '@/store/serverClock';
import { formatPoints, formatRecord, formatSignedPoints } from '@/utils/formatNumber';
import { pluralize } from '@/utils/formatText';
import { formatDate } from '@/utils/formatTime';

import { BreakdownWeek } from './BreakdownWeek';
import { RankCard } from './RankCard';
import { describeStatus, formatTotal } from './standingText';
import { SurvivalCard } from './SurvivalCard';
import { getTableRules } from './tableRules';

type EntryBreakdownProps = { pool: Pool; breakdown: Schema<'EntryBreakdownPublic'> };

export function EntryBreakdown({ pool, breakdown }: EntryBreakdownProps) {
  const { standing, weeks, adjustments } = breakdown;
  const { detail, emptyMessage } = getTableRules(pool.format);
  if (weeks.length === 0 && adjustments.length === 0) {
    return (
      <EmptyState icon="podium-outline" title="No results yet" message={emptyMessage}>
        <Button label="Go back" variant="outlined" onPress={router.back} />
      </EmptyState>
    );
  }

  const caption = [
    formatTotal(standing.points, pool.format),
    detail === 'record' && formatRecord(standing.wins, standing.losses, standing.ties),
    standing.eliminated && describeStatus(standing),
  ];
  return (
    <>
      {detail === 'status' ? (
        <SurvivalCard pool={pool} title="Status" standing={standing} />
      ) : (
        <RankCard
          title={`Rank among ${pluralize(pool.entryCount, 'entry', 'entries')}`}
          standing={standing}
          caption={caption.filter(Boolean).join(' · ')}
          weeks={weeks}
        />
      )}
      {weeks.length > 0 && pool.boxGame && (
        <EntryQuarters poolId={pool.id} entryId={standing.entryId} />
      )}
      {weeks.length > 0 && !pool.boxGame && (
        <View>
          <SectionHeading title="Week by week" />
          {weeks.map((total) => (
            <BreakdownWeek key={total.week} pool={pool} entryId={standing.entryId} total={total} />
          ))}
        </View>
      )}
      {adjustments.length > 0 && (
        <View>
          <SectionHeading title="Adjustments" />
          {adjustments.map(({ id, reason, points, createdAt }) => (
            <ListRow
              key={id}
              title={reason}
              subtitle={`By the commissioner · ${formatDate(createdAt, getServerNow())}`}
              trailing={<AppText variant="scoreMedium">{formatSignedPoints(points)}</AppText>}
            />
          ))}
        </View>
      )}
      <View accessible style={styles.total}>
        <AppText variant="heading">Total</AppText>
        <AppText variant="score">{formatPoints(standing.points)}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
