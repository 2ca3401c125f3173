import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Schema } from '@/services/api/types';
import { formatOrdinal } from '@/utils/formatNumber';

import { RankChange } from './RankChange';
import { RankChart } from './RankChart';
import { describeRankChange, getRankChange } from './standingText';

type RankCardProps = {
  title: string;
  standing: Standing;
  caption: string;
  weeks: Schema<'WeekTotalPublic'>[];
  onPress?: () => void;
};

export function RankCard({ title, standing, caption, weeks, onPress }: RankCardProps) {
  const rank = formatOrdinal(standing.rank);
  const change = getRankChange(standing);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="overline" color="textSecondary">
          {title}
        </AppText>
        <View style={styles.rank}>
          <AppText variant="scoreLarge">{rank}</AppText>
          {change !== 0 && (
            <View
              accessible
              role="img"
              aria-label={describeRankChange(change)}
              style={styles.change}
            >
              <RankChange change={change} isLarge />
            </View>
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <RankChart weeks={weeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  rank: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  change: { marginBottom: spacing.xs },
});
