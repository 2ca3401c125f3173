import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { palette, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/picks/useIsNarrow';
import type { Pool } from '@/services/api/models';

import { openOwnPicks } from './proxyNavigation';

export function ProxyBanner({ pool, entryName }: { pool: Pool; entryName: string }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.banner}>
      {!isNarrow && <Icon name="people" color="textOnHighlight" />}
      <View style={styles.texts}>
        <AppText role="heading" variant="label" color="textOnHighlight">
          {pool.format === 'box' ? 'Claiming' : 'Picking'} for {entryName}
        </AppText>
        <AppText variant="caption" color="textOnHighlight">
          This goes in the Activity log
        </AppText>
      </View>
      <Button
        label={pool.myEntries.length > 0 ? 'My entry' : 'Done'}
        variant="onColor"
        isCompact
        onPress={() => openOwnPicks(pool.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: palette.highlight,
  },
  texts: { flex: 1 },
});
