import { QueryView } from '@/components/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePickSetQuery } from '@/hooks/picks/usePicks';
import { usePoolGames } from '@/hooks/pools/usePoolGames';
import type { Pool } from '@/services/api/models';

import { PickSetEditor } from './PickSetEditor';
import { PicksSkeleton } from './PicksSkeleton';
import type { PickingEntry } from './types';

type PicksTabProps = { pool: Pool; entry: PickingEntry; week: number };

export function PicksTab({ pool, entry, week }: PicksTabProps) {
  const gamesQuery = usePoolGames(pool.id, week);
  const pickSetQuery = usePickSetQuery({ poolId: pool.id, entryId: entry.id, week });

  return (
    <QueryView query={gamesQuery} skeleton={<PicksSkeleton />}>
      {(games) =>
        games.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title="No games this week"
            message="Choose another week to make your picks."
          />
        ) : (
          <QueryView query={pickSetQuery} skeleton={<PicksSkeleton />}>
            {({ pickLimit }) => (
              <PickSetEditor
                key={`${entry.id}/${week}`}
                pool={pool}
                entry={entry}
                week={week}
                games={games}
                pickLimit={pickLimit}
              />
            )}
          </QueryView>
        )
      }
    </QueryView>
  );
}
