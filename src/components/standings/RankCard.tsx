import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Schema } from '@/services/api/types';
import { formatOrdinal } from '@/utils/formatNumber';

import { RankChange } from './RankChange';
import { RankChart } from './RankChart';
import { describeRankChange, getRankChange } from './standingText';
import { SummaryCard } from './SummaryCard';

type RankCardProps = {
  title: string;
  standing: Standing;
  caption: string;
  weeks: Schema<'WeekTotalPublic'>[];
  onPress?: () => void;
};

export function RankCard({ title, standing, caption, weeks, onPress }: RankCardProps) {
  const change = getRankChange(standing);
  return (
    <SummaryCard
      title={title}
      value={formatOrdinal(standing.rank)}
      valueDetail={
        change !== 0 && (
          <View accessible role="img" aria-label={describeRankChange(change)} style={styles.change}>
            <RankChange change={change} isLarge />
          </View>
        )
      }
      caption={caption}
      graphic={<RankChart weeks={weeks} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ change: { marginBottom: spacing.xs } });
