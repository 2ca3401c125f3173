import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SlantedFill, SLANT_WIDTH } from '@/components/ui/SlantedFill';
import { formats } from '@/constants/formats';
import { spacing } from '@/constants/theme';
import type { Pool } from '@/services/api/models';
import { getCardDetail, getCardHeadline, getCardSubtitle } from '@/utils/poolText';

import { PoolCardStatus } from './PoolCardStatus';

export const CARD_HEIGHT = 96;
export const STRIPE_WIDTH = 64;

export function PoolCard({ pool, now }: { pool: Pool; now: number }) {
  const router = useRouter();
  const format = formats[pool.format];
  const headline = getCardHeadline(pool);

  function openPool() {
    const dueEntry = pool.myEntries.find((entry) => entry.duePickCount > 0);
    const duePickParams = dueEntry && { entryId: dueEntry.id, week: pool.dueWeek };
    const tabParams = pool.status === 'completed' && pool.format !== 'box' && { tab: 'standings' };
    router.navigate({
      pathname: '/pools/[poolId]',
      params: { poolId: pool.id, ...duePickParams, ...tabParams },
    });
  }

  return (
    <Card isPadded={false} onPress={openPool} style={styles.card}>
      <View style={styles.stripe}>
        <SlantedFill color={format.color} slantedEdge="right" hasYardLines />
        <Icon name={format.icon} size={26} color="textOnColor" />
      </View>
      <View style={styles.content}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="subheading" numberOfLines={2}>
              {pool.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {getCardSubtitle(pool)}
            </AppText>
          </View>
          <View style={styles.headline}>
            <AppText variant="score" maxFontSizeMultiplier={1.3} style={styles.headlineValue}>
              {headline.value}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {headline.caption}
            </AppText>
          </View>
        </View>
        <View style={[styles.row, styles.footer]}>
          <AppText variant="caption" color="textSecondary">
            {getCardDetail(pool, now)}
          </AppText>
          <PoolCardStatus pool={pool} now={now} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: CARD_HEIGHT, marginTop: spacing.sm },
  stripe: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STRIPE_WIDTH,
    paddingRight: SLANT_WIDTH - spacing.xs,
  },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.sm,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
  titles: { flex: 1, paddingTop: spacing.xs },
  headline: { alignItems: 'flex-end' },
  headlineValue: { lineHeight: 30 },
  footer: { flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs },
});
