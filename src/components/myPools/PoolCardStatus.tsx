import dayjs from 'dayjs';

import { Badge } from '@/components/ui/Badge';
import { LiveLabel } from '@/components/ui/LiveLabel';
import { StatusLabel } from '@/components/ui/StatusLabel';
import type { Pool } from '@/services/api/models';
import { countPendingPicks, usePendingPicksStore } from '@/store/pendingPicks';
import { pluralize } from '@/utils/formatText';
import { countRefusals } from '@/utils/picks/syncStatus';
import { findBestEntry, isChampion } from '@/utils/poolText';

/** While a lock is this near, a member wants to know that their picks are in more than the score. */
const NEAR_LOCK_HOURS = 12;

export function PoolCardStatus({ pool, now }: { pool: Pool; now: number }) {
  const entry = findBestEntry(pool);
  const rejectedCount = usePendingPicksStore(({ rejections }) =>
    countRefusals(rejections.filter(({ target }) => target.poolId === pool.id)),
  );
  const pendingCount = usePendingPicksStore(({ edits }) =>
    countPendingPicks(edits.filter(({ target }) => target.poolId === pool.id)),
  );

  if (rejectedCount > 0) {
    return <Badge tone="error" label={`${pluralize(rejectedCount, 'pick')} rejected`} />;
  }
  if (pendingCount > 0) {
    const label = `${pluralize(pendingCount, 'pick')} pending`;
    return <StatusLabel icon="cloud-offline" color="warning" label={label} />;
  }
  if (pool.duePickCount > 0) {
    return (
      <Badge label={pool.duePickCount === 1 ? 'Pick due' : `${pool.duePickCount} picks due`} />
    );
  }
  if (pool.format === 'box') return <BoxStatus pool={pool} />;
  if (pool.status === 'completed') {
    return isChampion(pool) ? <StatusLabel icon="trophy" color="warning" label="Champion" /> : null;
  }

  const canPick = entry?.eliminated === false && pool.nextLockAt !== null;
  const isLockNear = canPick && dayjs(pool.nextLockAt).diff(now, 'hour') < NEAR_LOCK_HOURS;
  if (pool.liveGameCount > 0 && !isLockNear) return <LiveLabel />;
  if (!canPick) return null;
  // A distant lock may be in a week that is not due yet, whatever picks the entry has for it.
  const label = isLockNear ? 'All picks in' : 'No picks due';
  return <StatusLabel icon="checkmark-circle" color="success" label={label} />;
}

function BoxStatus({ pool }: { pool: Pool }) {
  const needsDraw = pool.isGridLocked && !pool.areDigitsDrawn;
  if (needsDraw && pool.isCommissioner) return <Badge label="Draw digits" />;
  if (pool.liveGameCount > 0) return <LiveLabel />;
  if (pool.status === 'completed' || !pool.boxGame || pool.isGridLocked) return null;

  const hasNoSquares = pool.myEntries.every(({ squareCount }) => squareCount === 0);
  const shouldClaim = pool.myEntries.length > 0 && hasNoSquares;
  return shouldClaim ? <Badge label="Claim squares" /> : <Badge tone="neutral" label="Grid open" />;
}
