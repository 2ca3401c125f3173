import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { dismissRejections, getRejectionKey } from '@/store/pendingPicks';
import { describeSelection, formatMatchup } from '@/utils/picks/games';
import { describeRejections } from '@/utils/picks/syncStatus';
import type { Rejection } from '@/utils/picks/types';

type RejectedPicksProps = { rejections: Rejection[]; hasPoolNames: boolean };

function describeRejectedPick(rejection: Rejection): string {
  if ('totalPoints' in rejection) {
    const { game, totalPoints } = rejection;
    const change = totalPoints === null ? 'removing the tiebreak' : `tiebreak of ${totalPoints}`;
    return `${formatMatchup(game)}: ${change}`;
  }
  const { game, selection, isRemoval } = rejection;
  const action = isRemoval ? 'removing ' : '';
  return `${formatMatchup(game)}: ${action}${describeSelection(selection, game)}`;
}

/** "Office Pool · Long Shots · Week 9 · Picks are locked" */
function describeCause({ target, reason }: Rejection, hasPoolName: boolean): string {
  const { poolName, entryName, week } = target;
  return [hasPoolName && poolName, entryName, `Week ${week}`, reason].filter(Boolean).join(' · ');
}

export function RejectedPicks({ rejections, hasPoolNames }: RejectedPicksProps) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="alert-circle" size={20} color="error" />
        <AppText variant="bodyStrong" style={styles.title}>
          {describeRejections(rejections)}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss rejected picks"
          size={20}
          color="textSecondary"
          onPress={() => dismissRejections(rejections)}
        />
      </View>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.list}>
        {rejections.map((rejection) => (
          <View key={getRejectionKey(rejection)} accessible style={styles.item}>
            <AppText>{describeRejectedPick(rejection)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {describeCause(rejection, hasPoolNames)}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingLeft: spacing.md, borderRadius: radii.card, backgroundColor: colors.errorSurface },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // Two and a half items, so that a longer list is seen to scroll.
  list: { maxHeight: 128 },
  item: { paddingRight: spacing.md, paddingBottom: spacing.md, paddingLeft: 20 + spacing.sm },
}));
