import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerNow } from '@/hooks/useServerNow';
import { usePendingPicksStore } from '@/store/pendingPicks';
import { describeLockRisk } from '@/utils/picks/syncStatus';
import type { PendingEdit, PickTarget } from '@/utils/picks/types';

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
      edits.filter(isInScope).filter((edit) => !isOnline || edit.hasFailed),
    ),
  );

  return (
    <>
      {delayedEdits.length > 0 && <LockWarning edits={delayedEdits} />}
      {rejections.length > 0 && <RejectedPicks rejections={rejections} hasPoolNames={!poolId} />}
    </>
  );
}

function LockWarning({ edits }: { edits: PendingEdit[] }) {
  const message = describeLockRisk(edits, useServerNow(CLOCK_INTERVAL_MS));
  return message ? <Banner tone="warning" message={message} /> : null;
}
