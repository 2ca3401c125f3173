import { QueryView } from '@/components/QueryView';
import { Banner } from '@/components/ui/Banner';
import { useBox, type Box } from '@/hooks/box/useBox';
import { useLockRefetch } from '@/hooks/pools/useLockRefetch';
import type { Pool } from '@/services/api/models';

import { Board } from './Board';
import { GridActions } from './GridActions';
import { GridSkeleton } from './GridSkeleton';
import { QuarterWinners } from './QuarterWinners';
import { SQUARE_COUNT } from './squares';

export function BoxAdmin({ pool }: { pool: Pool }) {
  const boxQuery = useBox(pool.id);
  useLockRefetch(pool.id, boxQuery.data && [boxQuery.data.game]);
  return (
    <QueryView query={boxQuery} skeleton={<GridSkeleton />}>
      {(box) => (
        <>
          <Banner
            icon={box.isLocked ? 'lock-closed' : 'lock-open'}
            title={`${describeStage(box)} · ${box.squares.length} of ${SQUARE_COUNT} claimed`}
            message="Tap a claimed square to see whose it is, or to unclaim it."
          />
          <Board pool={pool} box={box} />
          {box.rowDigits && <QuarterWinners box={box} />}
          <GridActions poolId={pool.id} box={box} />
        </>
      )}
    </QueryView>
  );
}

function describeStage({ isLocked, rowDigits }: Box): string {
  if (rowDigits) return 'Digits drawn';
  return isLocked ? 'Locked, ready to draw' : 'Open';
}
