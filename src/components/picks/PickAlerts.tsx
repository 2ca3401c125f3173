import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerNow } from '@/hooks/useServerNow';
import { usePendingPicksStore } from '@/store/pendingPicks';
import { isEditDelayed } from '@/utils/picks/pendingEdits';
import { describeLockRisk } from '@/utils/picks/syncStatus';
import type { PickTarget } from '@/utils/picks/types';

import { RejectedPicks } from './RejectedPicks';

const CLOCK_INTERVAL_MS = 10_000;

/** Rejected picks, and pending ones that are close to their lock: of one pool, or of all. */
export function PickAlerts({ poolId }: { poolId?: string }) {
  const isOnline = useIsOnline();
  const isInScope = ({ target }: { target: PickTarget }) => !poolId || target.poolId === poolId;
  const rejections = usePendingPicksStore(
    useShallow((state) => state.rejections.filter(isInScope)),
  );
  const delayedEdits = usePendingPicksStore(
    useShallow(({ edits }) =>
      edits.filter(isInScope).filter((edit) => isEditDelayed(edit, isOnline)),
    ),
  );
  const lockWarning = describeLockRisk(delayedEdits, useServerNow(CLOCK_INTERVAL_MS));

  if (!lockWarning && rejections.length === 0) return null;
  return (
    <View style={[styles.stack, !poolId && styles.inset]}>
      {lockWarning && <Banner tone="warning" message={lockWarning} />}
      {rejections.length > 0 && <RejectedPicks rejections={rejections} hasPoolNames={!poolId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
