import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { YardLineBackdrop } from '@/components/ui/YardLineBackdrop';
import { formats, type PoolFormat } from '@/constants/formats';
import { radii, spacing } from '@/constants/theme';
import type { Standing } from '@/hooks/standings/useStandings';
import { formatOrdinal } from '@/utils/formatNumber';

import { MEDAL_COLORS } from './RankBadge';
import { describeStanding, describeTie, formatTotal } from './standingText';

const STEP_HEIGHTS = [72, 54, 42];
/** Second, first and third, from left to right. */
const STEP_ORDER = [1, 0, 2];

export function Podium({ format, standings }: { format: PoolFormat; standings: Standing[] }) {
  const label = standings.map((standing) => describeStanding(standing, format)).join('. ');
  const tieNote = describeTie(standings);
  return (
    <Card style={styles.card}>
      <YardLineBackdrop color={formats[format].color} />
      <AppText role="heading" variant="overline" color="textOnColor" align="center">
        Final standings
      </AppText>
      {tieNote && (
        <AppText variant="caption" color="textOnColor" align="center">
          {tieNote}
        </AppText>
      )}
      {/* One label reads the steps in rank order, which differs from their visual order. */}
      <View accessible role="img" aria-label={label} style={styles.steps}>
        {STEP_ORDER.map((index) => {
          const standing = standings.find(({ rank }) => rank === index + 1);
          if (!standing) return null;
          const stepStyle = { height: STEP_HEIGHTS[index], backgroundColor: MEDAL_COLORS[index] };
          return (
            <View key={index} style={styles.column}>
              {index === 0 && <Icon name="trophy" size={26} color="textOnColor" />}
              <AppText variant="bodyStrong" color="textOnColor" align="center" style={styles.name}>
                {standing.entryName}
              </AppText>
              <AppText variant="caption" color="textOnColor">
                {formatTotal(standing.points, format)}
              </AppText>
              <View style={[styles.step, stepStyle]}>
                <AppText variant="scoreMedium" color="textOnHighlight">
                  {formatOrdinal(standing.rank)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
