import { useRouter } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAdminSummary } from '@/hooks/admin/useAdminSummary';

/** The Picks tab has an empty state for each of these. */
const EMPTY_STATE_KINDS = ['emptySchedule', 'emptyRosters'];

/** Tells the commissioner that Admin lists something to fix, such as a missing spread or score. */
export function AttentionLink({ poolId }: { poolId: string }) {
  const styles = useStyles();
  const router = useRouter();
  const items = useAdminSummary(poolId).data?.attentionItems ?? [];
  const [firstItem, ...otherItems] = items.filter(({ kind }) => !EMPTY_STATE_KINDS.includes(kind));
  if (!firstItem) return null;
  const suffix = otherItems.length > 0 ? ` · ${otherItems.length} more to fix` : '';

  return (
    <Touchable onPress={() => router.navigate(`/pools/${poolId}/admin`)} style={styles.strip}>
      <StatusLabel
        icon="warning"
        color="warning"
        variant="bodyStrong"
        label={firstItem.title + suffix}
      />
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningSurface,
  },
}));
